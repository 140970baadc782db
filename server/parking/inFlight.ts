import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../database/connect';
import { getStay } from './stays';
import type { Stay, StayChange } from './tables';

const POLL_MS = 50;
// Time for the server that made the call to write down its result.
const RECORDING_MS = 1000;

export const NOTHING_IN_FLIGHT: StayChange = {
  inFlightId: null,
  inFlightUntil: null,
};

/** Tells other requests that a charge or a command is under way. It lapses by itself if this server dies. */
export function inFlight(id: string, timeoutMs: number): StayChange {
  return {
    inFlightId: id,
    inFlightUntil: new Date(Date.now() + timeoutMs + RECORDING_MS),
  };
}

export function isInFlight(stay: Stay): boolean {
  return stay.inFlightUntil !== null && stay.inFlightUntil > new Date();
}

/** Waits for the call in flight, on whichever server, and returns the stay as that left it. */
export async function joinInFlight(db: Database, stay: Stay): Promise<Stay> {
  let latest = stay;
  while (isInFlight(latest) && latest.inFlightId === stay.inFlightId) {
    await sleep(POLL_MS);
    latest = await getStay(db, stay.id);
  }
  return latest;
}
