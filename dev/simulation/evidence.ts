import type { Direction } from '@liftlane/core/api/gates';
import type { SessionStatus } from '@liftlane/core/stay';
import type { LedgerEntry } from '../simulators/hyperswitchProcessor';
import type { Deployment } from './deployment';
import type { Outcome } from './Phone';

/** A call that asked a gate to open. Times are in milliseconds. */
export interface Ask {
  direction: Direction;
  by: 'driver' | 'operator';
  sentAt: number;
  answeredAt: number;
  outcome: Outcome;
}

/** An arm that really lifted, as its relay saw it. */
export interface Lift {
  direction: Direction;
  at: number;
  /** Whether the provider had taken money for the stay by then. */
  wasCharged: boolean;
}

/** A stay as it was seen from outside the servers. */
export interface Diary {
  sessionId: string;
  /** The total on the driver's screen at each moment that they agreed to pay it. */
  agreedTotals: number[];
  asks: Ask[];
  lifts: Lift[];
  operatorChose?: 'charge' | 'waive';
  /** Why the driver never got out, or never got their stay settled. */
  stuckBecause?: string;
}

export interface InvoiceRow {
  sessionId: string;
  garageId: string;
  number: string;
  totalCents: number;
  currency: string;
  providerTxnId: string | null;
}

export interface Evidence {
  diaries: Diary[];
  charges: LedgerEntry[];
  sessions: { id: string; status: SessionStatus }[];
  invoices: InvoiceRow[];
  commands: { id: string; controllerId: string; status: string }[];
  pulses: { commandId: string; controllerId: string }[];
  /** The last words of each server that ended without being killed. */
  crashes: string[];
  /** The error behind each reply with status 500. */
  serverErrors: string[];
}

export async function gatherEvidence(
  { db, hyperswitch, relays, servers }: Deployment,
  diaries: Diary[],
): Promise<Evidence> {
  const sessions = await db.query('select id, status from sessions');
  const invoices = await db.query(`
    select session_id as "sessionId", garage_id as "garageId", number,
      total_cents::int as "totalCents", currency, provider_txn_id as "providerTxnId"
    from invoices`);
  const commands = await db.query(`
    select gate_commands.id, controller_id as "controllerId", status
    from gate_commands join gates on gates.id = gate_id`);
  return {
    diaries,
    charges: hyperswitch.ledger.charges,
    sessions: sessions.rows,
    invoices: invoices.rows,
    commands: commands.rows,
    pulses: relays.flatMap(({ controllerId, openings }) =>
      openings.map(({ commandId }) => ({ commandId, controllerId })),
    ),
    serverErrors: servers
      .flatMap(server => server.output)
      .filter(line => line.endsWith('"msg":"request failed"}'))
      .map(line => JSON.parse(line).err.message),
    crashes: servers
      .filter(server => server.hasCrashed)
      .map(server => server.output.slice(-5).join('\n')),
  };
}
