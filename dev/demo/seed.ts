import { garageInputSchema } from '@liftlane/core/api/garages';
import { sql } from 'kysely';
import { register } from '../../server/accounts/registration';
import { makeOperator } from '../../server/accounts/users';
import type { Context } from '../../server/context';
import { createGarage } from '../../server/garages/garages';
import { addGate } from '../../server/gates/gates';
import { syncCards } from '../../server/payments/cards';
import { addPhoto } from '../../server/photos/photos';
import { addVehicle } from '../../server/vehicles/vehicles';
import type { DevServer } from '../buildDevServer';
import { APPROVED_CARD } from '../standIns/payments';
import { DEMO_GARAGES } from './city/garages';
import { drawGaragePhotos } from './city/pictures';
import { DEMO_LOGINS } from './logins';

const phone = '+1 312 555 0199';

/** Fills a database that has no users yet. Two dev servers that start together take turns. */
export function seedOnce(server: DevServer): Promise<void> {
  return server.context.db.connection().execute(async turn => {
    await sql`select pg_advisory_lock(hashtext('liftlane seed'))`.execute(turn);
    if (
      !(await turn.selectFrom('users').select('id').limit(1).executeTakeFirst())
    ) {
      await seedDrivers(server);
      await seedGarages(server.context);
    }
    await sql`select pg_advisory_unlock_all()`.execute(turn);
  });
}

/** The first is ready to park. The second has no vehicle or card. */
async function seedDrivers({ context, payments }: DevServer): Promise<void> {
  const [ready, fresh] = DEMO_LOGINS.drivers;
  const { id } = await register(context, { ...ready, phone });
  await addVehicle(context, id, {
    plate: 'LFT2041',
    region: 'Illinois',
    make: 'Subaru',
    model: 'Outback',
    colour: 'Green',
  });
  payments.saveCard(id, APPROVED_CARD);
  await syncCards(context, id);
  await register(context, { ...fresh, phone });
}

async function seedGarages(context: Context): Promise<void> {
  const [first, second] = DEMO_LOGINS.operators;
  const firstId = await registerOperator(context, first);
  const secondId = await registerOperator(context, second);

  const garageIds: string[] = [];
  for (const [index, input] of DEMO_GARAGES.entries()) {
    const { id } = await createGarage(
      context,
      index % 2 === 0 ? firstId : secondId,
      garageInputSchema.parse(input),
    );
    await addGate(context.db, id, {
      name: 'Main entrance',
      direction: 'entry',
      controllerId: `demo-${index + 1}-entry`,
    });
    await addGate(context.db, id, {
      name: 'Main exit',
      direction: 'exit',
      controllerId: `demo-${index + 1}-exit`,
      hasVehicleSensor: true,
    });
    garageIds.push(id);
  }

  await Promise.all(
    garageIds.map(async (id, index) => {
      for (const photo of await drawGaragePhotos(index)) {
        await addPhoto(context, id, photo);
      }
    }),
  );
}

async function registerOperator(
  context: Context,
  login: (typeof DEMO_LOGINS.operators)[number],
): Promise<string> {
  const { id } = await register(context, { ...login, phone });
  await makeOperator(context.db, login.email);
  return id;
}
