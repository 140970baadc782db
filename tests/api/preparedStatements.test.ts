import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { createScratchDatabase } from '../../dev/database';
import { createPool, openDatabase } from '../../server/database/connect';
import { createLogger } from '../../server/http/logger';

async function oneConnection() {
  const scratch = await createScratchDatabase();
  const db = openDatabase(
    createPool({ databaseUrl: scratch.url, log: createLogger('silent') }, 1),
  );
  onTestFinished(async () => {
    await db.destroy();
    await scratch.drop();
  });
  await sql`create table bays as select 7 as level`.execute(db);
  const findBay = level =>
    db.selectFrom('bays').selectAll().where('level', '=', level).execute();
  return { db, findBay };
}

it('prepares a query once, whatever its values', async () => {
  const { db, findBay } = await oneConnection();
  await findBay(7);
  await findBay(8);
  const { rows } = await sql`select from pg_prepared_statements`.execute(db);
  expect(rows).toHaveLength(1);
});

it('replaces a connection whose statements a migration has outdated', async () => {
  const { db, findBay } = await oneConnection();
  await findBay(7);
  await sql`alter table bays add column width int`.execute(db);
  await expect(findBay(7)).rejects.toThrow('cached plan');
  expect(await findBay(7)).toEqual([{ level: 7, width: null }]);
});
