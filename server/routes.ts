import { sql } from 'kysely';
import { authRoutes, tokenRoutes } from './accounts/authRoutes';
import { deletionPageRoutes } from './accounts/deletionPage';
import { profileRoutes } from './accounts/profileRoutes';
import type { Context } from './context';
import { deskRoutes } from './desk/routes';
import { garageAdminRoutes } from './garages/adminRoutes';
import { garageRoutes } from './garages/routes';
import { teamRoutes } from './garages/teamRoutes';
import { gateRoutes } from './gates/routes';
import type { Api } from './http/api';
import { limitByAddress, requireOperator, requireSignIn } from './http/guards';
import { invoiceRoutes } from './invoices/routes';
import { scanRoutes } from './parking/scanRoutes';
import { sessionRoutes } from './parking/sessionRoutes';
import { cardReturnRoute, paymentMethodRoutes } from './payments/routes';
import { photoAdminRoutes, photoRoutes } from './photos/routes';
import { takingsRoutes } from './takings/routes';
import { vehicleRoutes } from './vehicles/routes';

/** Every route, grouped by who may call it. A guard covers the group that it opens. */
export function addRoutes(api: Api, context: Context): void {
  api.get(
    '/health',
    {
      logLevel: 'warn',
      schema: { summary: 'Answers 200 once ready to serve' },
    },
    async () => {
      await sql`select 1`.execute(context.db);
      return { status: 'ok' };
    },
  );
  tokenRoutes(api, context);
  photoRoutes(api, context);
  cardReturnRoute(api);

  api.register(async (visitors: Api) => {
    limitByAddress(visitors, context);
    authRoutes(visitors, context);
    visitors.register(async (page: Api) => deletionPageRoutes(page, context));
  });

  api.register(async (users: Api) => {
    requireSignIn(users, context);
    profileRoutes(users, context);
    vehicleRoutes(users, context);
    paymentMethodRoutes(users, context);
    garageRoutes(users, context);
    scanRoutes(users, context);
    sessionRoutes(users, context);
    invoiceRoutes(users, context);

    users.register(async (operators: Api) => {
      requireOperator(operators);
      garageAdminRoutes(operators, context);
      teamRoutes(operators, context);
      gateRoutes(operators, context);
      deskRoutes(operators, context);
      takingsRoutes(operators, context);
      operators.register(async (uploads: Api) =>
        photoAdminRoutes(uploads, context),
      );
    });
  });
}
