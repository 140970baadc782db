import type { GarageInput } from '@liftlane/core/api/garages';
import type { Rates } from '@liftlane/core/api/pricing';
import { toE164 } from '../accounts/phone';
import type { Context } from '../context';
import type { Database, Transaction } from '../database/connect';
import { invalidField } from '../http/ApiError';
import type { GarageRow } from './tables';
import { findTimezone } from './timezone';

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

export function getGarage(db: Database, id: string): Promise<GarageRow> {
  return db
    .selectFrom('garages')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export function lockGarage(trx: Transaction, id: string): Promise<GarageRow> {
  return trx
    .selectFrom('garages')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export async function createGarage(
  { db, clock }: Context,
  operatorId: string,
  { phoneRegion, ...input }: GarageInput,
): Promise<GarageRow> {
  const columns = {
    ...input,
    timezone: knownTimezone(input.timezone),
    helpPhone: toE164('helpPhone', input.helpPhone, phoneRegion),
    hours: JSON.stringify(input.hours),
    rates: inKnownCurrency(input.rates),
    addedAt: clock.now(),
  };
  return db.transaction().execute(async trx => {
    const garage = await trx
      .insertInto('garages')
      .values(columns)
      .returningAll()
      .executeTakeFirstOrThrow();
    await trx
      .insertInto('garageOperators')
      .values({ garageId: garage.id, userId: operatorId })
      .execute();
    return garage;
  });
}

export async function changeGarage(
  db: Database,
  id: string,
  { phoneRegion, ...change }: Partial<GarageInput>,
): Promise<GarageRow> {
  const { timezone, helpPhone, hours, rates } = change;
  return db
    .updateTable('garages')
    .set({
      ...change,
      id,
      timezone: timezone && knownTimezone(timezone),
      helpPhone: helpPhone && toE164('helpPhone', helpPhone, phoneRegion),
      hours: hours && JSON.stringify(hours),
      rates: rates && inKnownCurrency(rates),
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

function knownTimezone(typed: string): string {
  const timezone = findTimezone(typed);
  if (!timezone) {
    throw invalidField('timezone', 'Enter a timezone like America/Chicago');
  }
  return timezone;
}

function inKnownCurrency(rates: Rates): Rates {
  if (!CURRENCIES.has(rates.currency)) {
    throw invalidField('rates.currency', 'Enter a currency code like USD');
  }
  return rates;
}
