import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type { Database } from '../database/connect';
import { getGarage } from '../garages/garages';
import type { GarageRow, GateRow } from '../garages/tables';
import { ApiError } from '../http/ApiError';

export interface ScannedGate {
  gate: GateRow;
  garage: GarageRow;
}

const PAYLOAD = /^pk1:([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}):[\w-]{43}$/;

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
  const gate =
    gateId &&
    (await db
      .selectFrom('gates')
      .selectAll()
      .where('id', '=', gateId)
      .executeTakeFirst());
  if (
    !gate ||
    !gate.active ||
    !timingSafeEqual(Buffer.from(payload), Buffer.from(payloadOf(gate)))
  ) {
    throw new ApiError('not_participating_gate');
  }
  return { gate, garage: await getGarage(db, gate.garageId) };
}
