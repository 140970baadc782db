import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../database/connect';
import type { GarageRow, GateRow } from '../garages/tables';
import { ApiError } from '../http/ApiError';

export interface ScannedGate {
  gate: GateRow;
  garage: GarageRow;
}

const PAYLOAD = /^pk1:([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}):[\w-]{43}$/;

// Nested, because a gate and its garage share column names.
const GATE_AS_JSON = sql<GateRow>`json_build_object(
  'id', gates.id, 'seq', gates.seq, 'garageId', garage_id, 'name', gates.name,
  'direction', direction, 'controllerId', controller_id, 'codeSecret', code_secret,
  'hasVehicleSensor', has_vehicle_sensor, 'active', gates.active)`;

export function newCodeSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function payloadOf(gate: GateRow): string {
  const signature = createHmac('sha256', gate.codeSecret)
    .update(gate.id)
    .digest('base64url');
  return `pk1:${gate.id}:${signature}`;
}

/** An unknown, forged, rotated or deactivated code gets one and the same refusal. */
export async function readGateCode(
  db: Database,
  scanned: string,
): Promise<ScannedGate> {
  const payload = scanned.trim();
  const gateId = PAYLOAD.exec(payload)?.[1];
  const found = gateId && (await findGate(db, gateId));
  if (
    !found ||
    !found.gate.active ||
    !timingSafeEqual(Buffer.from(payload), Buffer.from(payloadOf(found.gate)))
  ) {
    throw new ApiError('not_participating_gate');
  }
  return found;
}

async function findGate(
  db: Database,
  id: string,
): Promise<ScannedGate | undefined> {
  const row = await db
    .selectFrom('gates')
    .innerJoin('garages', 'garages.id', 'garageId')
    .selectAll('garages')
    .select(GATE_AS_JSON.as('gate'))
    .where('gates.id', '=', id)
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }
  const { gate, ...garage } = row;
  return { gate, garage };
}
