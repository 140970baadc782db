import { runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import { jobLogger } from '../jobs/jobLogger';
import { createPool, type DatabaseAccess, openDatabase } from './connect';
import { accounts } from './migrations/001-accounts';
import { garages } from './migrations/002-garages';
import { parking } from './migrations/003-parking';
import { bookkeeping } from './migrations/004-bookkeeping';
import { coordination } from './migrations/005-coordination';

function run(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(statements).execute(db);
    },
  };
}

// A migration that has been released never changes. Add a new one.
const MIGRATIONS = {
  '001-accounts': run(accounts),
  '002-garages': run(garages),
  '003-parking': run(parking),
  '004-bookkeeping': run(bookkeeping),
  '005-coordination': run(coordination),
};

/** Brings our tables and the job queue's up to date. Servers that start together take turns. */
export async function migrate(access: DatabaseAccess): Promise<void> {
  const pool = createPool(access, 2);
  const turn = await pool.connect();
  try {
    // Held until the pool ends.
    await turn.query(
      `select pg_advisory_lock(hashtext('liftlane migrations'))`,
    );
    const provider = { getMigrations: async () => MIGRATIONS };
    const { error } = await new Migrator({
      db: openDatabase(pool),
      provider,
    }).migrateToLatest();
    if (error) {
      throw error;
    }
    await runMigrations({ pgPool: pool, logger: jobLogger(access.log) });
  } finally {
    turn.release();
    await pool.end();
  }
}
