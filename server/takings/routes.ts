import { Readable } from 'node:stream';
import { idParamsSchema, listOf } from '@liftlane/core/api/fields';
import { periodSchema, takingsSchema } from '@liftlane/core/api/takings';
import type { Context } from '../context';
import { getOperatedGarage } from '../garages/team';
import { type Api, asDownload } from '../http/api';
import { takingsCsv } from './csv';
import { sumTakings } from './takings';

export function takingsRoutes(api: Api, { db }: Context): void {
  const request = { params: idParamsSchema, querystring: periodSchema };

  api.get(
    '/admin/garages/:id/takings',
    {
      schema: {
        summary: 'Takings by day',
        ...request,
        response: { 200: listOf(takingsSchema) },
      },
    },
    async ({ caller, params, query }) => {
      const garage = await getOperatedGarage(db, caller.id, params.id);
      return { items: await sumTakings(db, garage, query) };
    },
  );

  api.get(
    '/admin/garages/:id/takings.csv',
    {
      schema: { summary: 'The period’s invoices and credit notes', ...request },
    },
    async ({ caller, params, query }, reply) => {
      const garage = await getOperatedGarage(db, caller.id, params.id);
      const csv = Readable.from(takingsCsv(db, garage.id, query), {
        objectMode: false,
      });
      return asDownload(
        reply,
        'text/csv; charset=utf-8',
        `takings-${query.from}-to-${query.to}.csv`,
      ).send(csv);
    },
  );
}
