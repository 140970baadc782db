import { emailSchema } from '@liftlane/core/api/accounts';
import { idParamsSchema, idSchema, listOf } from '@liftlane/core/api/fields';
import { teamMemberSchema } from '@liftlane/core/api/garages';
import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { addToTeam, getOperatedGarage, listTeam, removeFromTeam } from './team';

export function teamRoutes(api: Api, { db }: Context): void {
  const response = { 200: listOf(teamMemberSchema) };

  api.get(
    '/admin/garages/:id/operators',
    {
      schema: {
        summary: 'Who runs a garage',
        params: idParamsSchema,
        response,
      },
    },
    async ({ caller, params }) => {
      const garage = await getOperatedGarage(db, caller.id, params.id);
      return { items: await listTeam(db, garage.id) };
    },
  );

  api.post(
    '/admin/garages/:id/operators',
    {
      schema: {
        summary: 'Add an existing operator to a garage',
        params: idParamsSchema,
        body: z.object({ email: emailSchema }),
        response,
      },
    },
    async ({ caller, params, body }) => {
      const garage = await getOperatedGarage(db, caller.id, params.id);
      await addToTeam(db, garage.id, body.email);
      return { items: await listTeam(db, garage.id) };
    },
  );

  api.delete(
    '/admin/garages/:id/operators/:userId',
    {
      schema: {
        summary: 'Remove an operator from a garage',
        params: idParamsSchema.extend({ userId: idSchema }),
      },
    },
    async ({ caller, params }, reply) => {
      const garage = await getOperatedGarage(db, caller.id, params.id);
      await removeFromTeam(db, garage.id, params.userId);
      return reply.status(204).send();
    },
  );
}
