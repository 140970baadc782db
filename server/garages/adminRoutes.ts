import {
  idParamsSchema,
  pageOf,
  pageQuerySchema,
} from '@liftlane/core/api/fields';
import {
  garageInputSchema,
  operatedGarageSchema,
} from '@liftlane/core/api/garages';
import type { Context } from '../context';
import { newestFirst } from '../database/paging';
import { type Api, originOf } from '../http/api';
import { changeGarage, createGarage } from './garages';
import { getOperatedGarage, operatedGarages } from './team';
import { showAllToOperator, showToOperator } from './views';

export function garageAdminRoutes(api: Api, context: Context): void {
  const { db } = context;
  const response = { 200: operatedGarageSchema };

  api.get(
    '/admin/garages',
    {
      schema: {
        summary: 'The operator’s garages, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageOf(operatedGarageSchema) },
      },
    },
    async request => {
      const page = await newestFirst(
        operatedGarages(db, request.caller.id),
        'garages',
        request.query,
      );
      const items = await showAllToOperator(
        context,
        page.items,
        originOf(request),
      );
      return { ...page, items };
    },
  );

  api.post(
    '/admin/garages',
    {
      schema: { summary: 'Create a garage', body: garageInputSchema, response },
    },
    async request => {
      const garage = await createGarage(
        context,
        request.caller.id,
        request.body,
      );
      return showToOperator(context, garage, originOf(request));
    },
  );

  api.get(
    '/admin/garages/:id',
    {
      schema: {
        summary: 'One of the operator’s garages',
        params: idParamsSchema,
        response,
      },
    },
    async request => {
      const garage = await getOperatedGarage(
        db,
        request.caller.id,
        request.params.id,
      );
      return showToOperator(context, garage, originOf(request));
    },
  );

  api.patch(
    '/admin/garages/:id',
    {
      schema: {
        summary: 'Change, deactivate or reactivate a garage',
        params: idParamsSchema,
        body: garageInputSchema.partial(),
        response,
      },
    },
    async request => {
      const { id } = await getOperatedGarage(
        db,
        request.caller.id,
        request.params.id,
      );
      return showToOperator(
        context,
        await changeGarage(db, id, request.body),
        originOf(request),
      );
    },
  );
}
