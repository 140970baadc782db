import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** PostgreSQL's answer to a statement that was prepared before a migration changed its columns. */
const STALE_STATEMENT = '0A000';

// Values travel apart from the text, so there are only as many texts as the code has queries.
const namesByText = new Map<string, string>();

/** Has PostgreSQL plan each query once on a connection, not on every call. Kysely does not name its statements. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    connect: async () => preparing(await pool.connect()),
    end: () => pool.end(),
  };
}

function preparing(client: pg.PoolClient): PostgresPoolClient {
  let isStale = false;

  async function query(text: string, values: unknown[]): Promise<unknown> {
    // One with no values may be a whole migration, which cannot be prepared.
    const name = values.length > 0 ? nameOf(text) : undefined;
    try {
      return await client.query({ name, text, values });
    } catch (error) {
      isStale ||= (error as pg.DatabaseError).code === STALE_STATEMENT;
      throw error;
    }
  }

  return {
    query: query as PostgresPoolClient['query'],
    release: isBroken => client.release(isBroken || isStale),
  };
}

function nameOf(text: string): string {
  const name = namesByText.get(text) ?? `query_${namesByText.size}`;
  namesByText.set(text, name);
  return name;
}
