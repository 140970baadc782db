import { sql } from 'kysely';
import type { CodePurpose } from '../accounts/tables';
import type { Database } from '../database/connect';

export interface JobPayloads {
  'email-code': { email: string; purpose: CodePurpose };
  'email-receipt': { invoiceId: string; userId: string };
  'remove-card': { paymentMethodId: string; providerRef: string };
  'remove-all-cards': { userId: string };
}

/** Inside a transaction, the job exists only if that commits. */
export async function enqueue<Name extends keyof JobPayloads>(
  db: Database,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  await sql`select 1 from graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)`.execute(
    db,
  );
}
