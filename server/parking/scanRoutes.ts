import { idParamsSchema } from '@liftlane/core/api/fields';
import {
  checkInSchema,
  entryScanSchema,
  exitScanSchema,
  paymentChoiceSchema,
  receiptSchema,
  scanPreviewSchema,
  scanSchema,
} from '@liftlane/core/api/parking';
import type { Context } from '../context';
import { readGateCode } from '../gates/gateCode';
import type { Api } from '../http/api';
import { enter, previewEntry } from './entry';
import { exit, previewExit, retryExit } from './exitScans';

export function scanRoutes(api: Api, context: Context): void {
  api.post(
    '/scan/preview',
    {
      schema: {
        summary: 'Read a gate’s code; opens and charges nothing',
        body: scanSchema,
        response: { 200: scanPreviewSchema },
      },
    },
    async ({ caller, body }) => {
      const scanned = await readGateCode(context.db, body.payload);
      const preview =
        scanned.gate.direction === 'entry' ? previewEntry : previewExit;
      return preview(context, caller.id, scanned);
    },
  );

  api.post(
    '/scan/entry',
    {
      schema: {
        summary: 'Check in and open the entry gate',
        body: entryScanSchema,
        response: { 200: checkInSchema },
      },
    },
    ({ caller, body }) => enter(context, caller.id, body),
  );

  api.post(
    '/scan/exit',
    {
      schema: {
        summary: 'Pay and open the exit gate',
        body: exitScanSchema,
        response: { 200: receiptSchema },
      },
    },
    ({ caller, body }) => exit(context, caller.id, body),
  );

  api.post(
    '/sessions/:id/retry-payment',
    {
      schema: {
        summary: 'Repeat the last exit scan, or pay a debt',
        params: idParamsSchema,
        body: paymentChoiceSchema.nullish(),
        response: { 200: receiptSchema },
      },
    },
    ({ caller, params, body }) =>
      retryExit(context, caller.id, params.id, body ?? {}),
  );
}
