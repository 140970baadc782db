import { idParamsSchema, listOf } from '@liftlane/core/api/fields';
import { gateInputSchema, gateSchema } from '@liftlane/core/api/gates';
import type { Context } from '../context';
import { getOperatedGarage } from '../garages/team';
import { type Api, asDownload } from '../http/api';
import { newCodeSecret, payloadOf } from './gateCode';
import {
  addGate,
  changeGate,
  getOperatedGate,
  listGates,
  showGate,
} from './gates';

export function gateRoutes(api: Api, context: Context): void {
  const { db } = context;
  const response = { 200: gateSchema };

  api.get(
    '/admin/garages/:id/gates',
    {
      schema: {
        summary: 'A garage’s gates',
        params: idParamsSchema,
        response: { 200: listOf(gateSchema) },
      },
    },
    async ({ caller, params }) => {
      const garage = await getOperatedGarage(db, caller.id, params.id);
      const gates = await listGates(db, garage.id);
      return { items: gates.map(gate => showGate(context, gate)) };
    },
  );

  api.post(
    '/admin/garages/:id/gates',
    {
      schema: {
        summary: 'Add a gate',
        params: idParamsSchema,
        body: gateInputSchema,
        response,
      },
    },
    async ({ caller, params, body }) => {
      const garage = await getOperatedGarage(db, caller.id, params.id);
      return showGate(context, await addGate(db, garage.id, body));
    },
  );

  api.patch(
    '/admin/gates/:id',
    {
      schema: {
        summary: 'Change or deactivate a gate',
        params: idParamsSchema,
        body: gateInputSchema.partial(),
        response,
      },
    },
    async ({ caller, params, body }) => {
      const { gate } = await getOperatedGate(db, caller.id, params.id);
      return showGate(context, await changeGate(db, gate, body));
    },
  );

  api.post(
    '/admin/gates/:id/rotate-code',
    {
      schema: {
        summary: 'Give a gate a new code; printed signs stop working',
        params: idParamsSchema,
        response,
      },
    },
    async ({ caller, params }) => {
      const { gate } = await getOperatedGate(db, caller.id, params.id);
      return showGate(
        context,
        await changeGate(db, gate, { codeSecret: newCodeSecret() }),
      );
    },
  );

  api.get(
    '/admin/gates/:id/sign.pdf',
    { schema: { summary: 'A gate’s printable sign', params: idParamsSchema } },
    async ({ caller, params }, reply) => {
      const { gate, garage } = await getOperatedGate(db, caller.id, params.id);
      const pdf = await context.runSlowTask('renderSign', {
        payload: payloadOf(gate),
        direction: gate.direction,
        gateName: gate.name,
        garageName: garage.name,
        helpPhone: garage.helpPhone,
      });
      return asDownload(
        reply,
        'application/pdf',
        `liftlane-${gate.direction}-sign.pdf`,
      ).send(pdf);
    },
  );
}
