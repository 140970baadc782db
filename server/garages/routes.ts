import { idParamsSchema, pageOf } from '@liftlane/core/api/fields';
import {
  garageListingSchema,
  garageQuerySchema,
  originQuerySchema,
  quoteQuerySchema,
  routedGarageSchema,
} from '@liftlane/core/api/garages';
import { quoteSchema } from '@liftlane/core/api/pricing';
import type { Context } from '../context';
import { type Api, originOf } from '../http/api';
import { chargeFor } from '../parking/price';
import { findGarages, getListedGarage, routesFrom } from './finder';
import { tariffAt } from './schedule';
import { showGarage, showListing } from './views';

export function garageRoutes(api: Api, context: Context): void {
  api.get(
    '/garages',
    {
      schema: {
        summary: 'Garages by driving distance, or by name without a position',
        querystring: garageQuerySchema,
        response: { 200: pageOf(garageListingSchema) },
      },
    },
    async request => {
      const { items, nextCursor } = await findGarages(context, request.query);
      const origin = originOf(request);
      return {
        items: items.map(found =>
          showListing(context, found, origin, request.query.stayMinutes),
        ),
        nextCursor,
      };
    },
  );

  api.get(
    '/garages/:id',
    {
      schema: {
        summary: 'One garage',
        params: idParamsSchema,
        querystring: originQuerySchema,
        response: { 200: routedGarageSchema },
      },
    },
    async request => {
      const garage = await getListedGarage(context, request.params.id);
      const routeTo = routesFrom(context.router, request.query);
      return {
        ...showGarage(context, garage, originOf(request)),
        route: routeTo(garage),
      };
    },
  );

  api.get(
    '/garages/:id/quote',
    {
      schema: {
        summary: 'What a stay would cost',
        params: idParamsSchema,
        querystring: quoteQuerySchema,
        response: { 200: quoteSchema },
      },
    },
    async ({ params, query }) => {
      const garage = await getListedGarage(context, params.id);
      const from = new Date(query.from);
      return chargeFor(
        context,
        tariffAt(garage, from),
        from,
        new Date(query.to),
      );
    },
  );
}
