import {
  deskQuerySchema,
  deskStayDetailSchema,
  deskStaySchema,
  logEntrySchema,
  manualOpeningSchema,
  refundRequestSchema,
  stayEndingSchema,
} from '@liftlane/core/api/desk';
import {
  idParamsSchema,
  pageOf,
  pageQuerySchema,
} from '@liftlane/core/api/fields';
import type { Context } from '../context';
import { getOperatedGarage } from '../garages/team';
import { getOperatedGate } from '../gates/gates';
import type { Api } from '../http/api';
import { getInvoice } from '../invoices/invoices';
import { getStay } from '../parking/stays';
import { endStay } from './endStay';
import { type Desk, listLog } from './log';
import { openByHand } from './openGate';
import { refundInvoice } from './refunds';
import { getDeskStay, listDeskStays } from './stayLists';

export function deskRoutes(api: Api, context: Context): void {
  const { db } = context;
  const response = { 200: deskStayDetailSchema };

  async function deskForStay(
    operatorId: string,
    stayId: string,
  ): Promise<Desk> {
    const { garageId } = await getStay(db, stayId);
    return {
      operatorId,
      garage: await getOperatedGarage(db, operatorId, garageId),
    };
  }

  api.get(
    '/admin/garages/:id/sessions',
    {
      schema: {
        summary: 'Stays that are parked, need attention or are past',
        params: idParamsSchema,
        querystring: deskQuerySchema,
        response: { 200: pageOf(deskStaySchema) },
      },
    },
    async ({ caller, params, query }) =>
      listDeskStays(
        context,
        await getOperatedGarage(db, caller.id, params.id),
        query,
      ),
  );

  api.get(
    '/admin/garages/:id/log',
    {
      schema: {
        summary: 'Who did what at the desk, when and why',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: pageOf(logEntrySchema) },
      },
    },
    async ({ caller, params, query }) =>
      listLog(db, await getOperatedGarage(db, caller.id, params.id), query),
  );

  api.post(
    '/admin/gates/:id/open',
    {
      schema: {
        summary: 'Open a gate by hand',
        params: idParamsSchema,
        body: manualOpeningSchema,
      },
    },
    async ({ caller, params, body }, reply) => {
      const { gate, garage } = await getOperatedGate(db, caller.id, params.id);
      await openByHand(context, { operatorId: caller.id, garage }, gate, body);
      return reply.status(204).send();
    },
  );

  api.get(
    '/admin/sessions/:id',
    {
      schema: {
        summary: 'One stay, with its invoice',
        params: idParamsSchema,
        response,
      },
    },
    async ({ caller, params }) => {
      const desk = await deskForStay(caller.id, params.id);
      return getDeskStay(context, desk.garage, params.id);
    },
  );

  api.post(
    '/admin/sessions/:id/end',
    {
      schema: {
        summary: 'End a stay, by charging or waiving it',
        params: idParamsSchema,
        body: stayEndingSchema,
        response,
      },
    },
    async ({ caller, params, body }) => {
      const desk = await deskForStay(caller.id, params.id);
      await endStay(context, desk, params.id, body);
      return getDeskStay(context, desk.garage, params.id);
    },
  );

  api.post(
    '/admin/invoices/:id/refunds',
    {
      schema: {
        summary: 'Refund all or part of an invoice',
        params: idParamsSchema,
        body: refundRequestSchema,
        response,
      },
    },
    async ({ caller, params, body }) => {
      const invoice = await getInvoice(db, params.id);
      const desk = await deskForStay(caller.id, invoice.sessionId);
      await refundInvoice(context, desk, invoice, body);
      return getDeskStay(context, desk.garage, invoice.sessionId);
    },
  );
}
