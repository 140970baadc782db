import type { Gate, GateInput } from '@liftlane/core/api/gates';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Database, Transaction } from '../database/connect';
import type { GateRow } from '../garages/tables';
import { getOperatedGarage } from '../garages/team';
import { ApiError, invalidField, notFound } from '../http/ApiError';
import { newCodeSecret, payloadOf, type ScannedGate } from './gateCode';

const MAX_GATES = 50;

export function listGates(db: Database, garageId: string): Promise<GateRow[]> {
  return db
    .selectFrom('gates')
    .selectAll()
    .where('garageId', '=', garageId)
    .orderBy('seq')
    .execute();
}

export async function getOperatedGate(
  db: Database,
  operatorId: string,
  id: string,
): Promise<ScannedGate> {
  const gate = await db
    .selectFrom('gates')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return {
    gate,
    garage: await getOperatedGarage(db, operatorId, gate.garageId),
  };
}

export function addGate(
  db: Database,
  garageId: string,
  input: GateInput,
): Promise<GateRow> {
  return db.transaction().execute(async trx => {
    await claimController(trx, garageId, input.controllerId);
    if ((await listGates(trx, garageId)).length >= MAX_GATES) {
      throw new ApiError(
        'invalid_input',
        `A garage has at most ${MAX_GATES} gates`,
      );
    }
    return trx
      .insertInto('gates')
      .values({ ...input, garageId, codeSecret: newCodeSecret() })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export function changeGate(
  db: Database,
  { id, garageId }: GateRow,
  change: Partial<GateInput & { codeSecret: string }>,
): Promise<GateRow> {
  return db.transaction().execute(async trx => {
    if (change.controllerId) {
      await claimController(trx, garageId, change.controllerId);
    }
    return trx
      .updateTable('gates')
      .set({ ...change, id })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** A relay belongs to one garage. Otherwise any operator could open another's barrier by naming its relay. */
async function claimController(
  trx: Transaction,
  garageId: string,
  controllerId: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${controllerId}))`.execute(
    trx,
  );
  const elsewhere = await trx
    .selectFrom('gates')
    .select('id')
    .where('controllerId', '=', controllerId)
    .where('garageId', '<>', garageId)
    .executeTakeFirst();
  if (elsewhere) {
    throw invalidField(
      'controllerId',
      'Another garage already uses this relay',
    );
  }
}

export function showGate({ gates }: Context, gate: GateRow): Gate {
  const {
    id,
    garageId,
    name,
    direction,
    controllerId,
    hasVehicleSensor,
    active,
  } = gate;
  return {
    id,
    garageId,
    name,
    direction,
    controllerId,
    hasVehicleSensor,
    active,
    online: gates.isOnline(controllerId),
    payload: payloadOf(gate),
  };
}
