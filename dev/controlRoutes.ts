import { z } from 'zod';
import { purgeExpiredRecords } from '../server/accounts/deletion';
import { makeOperator } from '../server/accounts/users';
import type { Server } from '../server/buildServer';
import { settleUnknownRefunds } from '../server/desk/refunds';
import { settleUnknownAttempts } from '../server/parking/settlement';
import { expireRentals } from '../server/vehicles/rentals';
import { DEMO_LOGINS } from './demo/logins';
import { GATE_MODES, PAYMENT_MODES } from './standIns/modes';
import type { StandIns } from './standIns/standIns';

const JOBS = {
  'expire-rentals': expireRentals,
  'settle-payments': settleUnknownAttempts,
  'settle-refunds': settleUnknownRefunds,
  'purge-records': purgeExpiredRecords,
};

const MAX_CLOCK_MINUTES = 10_000_000;

/** The calls that steer the stand-ins. */
export function controlRoutes(
  { api, context }: Server,
  { gates, payments, mailer, clock }: StandIns,
): void {
  api.get('/dev/logins', () => DEMO_LOGINS);

  api.post(
    '/dev/operators',
    { schema: { body: z.object({ email: z.email() }) } },
    async ({ body }) => ({
      found: await makeOperator(context.db, body.email),
    }),
  );

  const params = z.object({ controllerId: z.string() });
  const barrierChange = z
    .object({ mode: z.enum(GATE_MODES), vehiclePresent: z.boolean() })
    .partial();
  api.get('/dev/gates/:controllerId', { schema: { params } }, request =>
    gates.barrier(request.params.controllerId),
  );
  api.put(
    '/dev/gates/:controllerId',
    { schema: { params, body: barrierChange } },
    request =>
      Object.assign(gates.barrier(request.params.controllerId), request.body),
  );

  api.get('/dev/payments', () => ({
    mode: payments.mode,
    charges: payments.charges.map(({ amountCents, currency }) => ({
      amountCents,
      currency,
    })),
  }));
  api.put(
    '/dev/payments',
    { schema: { body: z.object({ mode: z.enum(PAYMENT_MODES) }) } },
    ({ body }) => {
      payments.mode = body.mode;
      return body;
    },
  );

  api.get('/dev/mail', () => ({
    items: mailer.messages.map(({ to, subject, text }) => ({
      to,
      subject,
      text,
    })),
  }));

  const clockMove = z.object({
    advanceMinutes: z.number().min(-MAX_CLOCK_MINUTES).max(MAX_CLOCK_MINUTES),
  });
  api.post('/dev/clock', { schema: { body: clockMove } }, ({ body }) => {
    clock.advance(body.advanceMinutes);
    return { now: clock.now() };
  });

  for (const [name, job] of Object.entries(JOBS)) {
    api.post(`/dev/jobs/${name}`, async () => {
      await job(context);
      return { ran: name };
    });
  }
}
