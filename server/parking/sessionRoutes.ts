import {
  idParamsSchema,
  pageOf,
  pageQuerySchema,
} from '@liftlane/core/api/fields';
import { activeSessionSchema, sessionSchema } from '@liftlane/core/api/parking';
import { isInProgress } from '@liftlane/core/stay';
import type { Context } from '../context';
import { getGarage } from '../garages/garages';
import type { Api } from '../http/api';
import { listHistory } from './history';
import { findNewestStay, getOwnStay } from './stays';
import { showSession } from './views';

export function sessionRoutes(api: Api, context: Context): void {
  const { db, clock } = context;

  api.get(
    '/sessions',
    {
      schema: {
        summary: 'The driver’s history, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageOf(sessionSchema) },
      },
    },
    ({ caller, query }) => listHistory(context, caller.id, query),
  );

  api.get(
    '/sessions/active',
    {
      schema: {
        summary: 'The stay in progress, if any, and the server’s time',
        response: { 200: activeSessionSchema },
      },
    },
    async ({ caller }) => {
      const stay = await findNewestStay(db, caller.id);
      const session =
        stay && isInProgress(stay)
          ? showSession(context, stay, await getGarage(db, stay.garageId))
          : null;
      return { serverTime: clock.now().toISOString(), session };
    },
  );

  api.get(
    '/sessions/:id',
    {
      schema: {
        summary: 'One of the driver’s sessions',
        params: idParamsSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ caller, params }) => {
      const stay = await getOwnStay(db, caller.id, params.id);
      return showSession(context, stay, await getGarage(db, stay.garageId));
    },
  );
}
