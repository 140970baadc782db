import { idParamsSchema, listOf } from '@liftlane/core/api/fields';
import { vehicleInputSchema, vehicleSchema } from '@liftlane/core/api/vehicles';
import type { Context } from '../context';
import type { Api } from '../http/api';
import {
  addVehicle,
  changeVehicle,
  getVehicle,
  listVehicles,
  removeVehicle,
  showVehicle,
} from './vehicles';

export function vehicleRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.get(
    '/vehicles',
    {
      schema: {
        summary: 'The driver’s vehicles, last used first',
        response: { 200: listOf(vehicleSchema) },
      },
    },
    async ({ caller }) => ({
      items: (await listVehicles(db, caller.id)).map(showVehicle),
    }),
  );

  api.post(
    '/vehicles',
    {
      schema: {
        summary: 'Add a vehicle',
        body: vehicleInputSchema,
        response: { 200: vehicleSchema },
      },
    },
    async ({ caller, body }) =>
      showVehicle(await addVehicle(context, caller.id, body)),
  );

  api.patch(
    '/vehicles/:id',
    {
      schema: {
        summary: 'Change a vehicle',
        params: idParamsSchema,
        body: vehicleInputSchema.partial(),
        response: { 200: vehicleSchema },
      },
    },
    async ({ caller, params, body }) => {
      const vehicle = await getVehicle(db, caller.id, params.id);
      return showVehicle(await changeVehicle(context, vehicle, body));
    },
  );

  api.delete(
    '/vehicles/:id',
    { schema: { summary: 'Delete a vehicle', params: idParamsSchema } },
    async ({ caller, params }, reply) => {
      await removeVehicle(context, await getVehicle(db, caller.id, params.id));
      return reply.status(204).send();
    },
  );
}
