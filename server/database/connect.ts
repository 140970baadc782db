import {
  CamelCasePlugin,
  type Compilable,
  Kysely,
  PostgresDialect,
  type QueryCreator,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { withPreparedStatements } from './preparedStatements';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

/** An insert or an update that has not been run yet, so that it can be part of a larger statement. */
export type Write = (
  db: QueryCreator<Tables>,
) => Compilable & { execute(): Promise<unknown> };

export interface DatabaseAccess {
  databaseUrl: string;
  log: Logger;
}

const types = new pg.TypeOverrides();
// Amounts and counts stay far below 2^53.
types.setTypeParser(pg.types.builtins.INT8, Number);
// A calendar day is not an instant.
types.setTypeParser(pg.types.builtins.DATE, String);

export function createPool(
  { databaseUrl, log }: DatabaseAccess,
  size: number,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    types,
    connectionTimeoutMillis: 10_000,
    // A server that vanishes mid-transaction must not keep a driver's stay locked.
    idle_in_transaction_session_timeout: 15_000,
  });
  // A dropped connection emits on the pool when idle and on the client when in use. Unheard, either ends the process.
  const logDrop = (err: Error): void =>
    log.warn({ err }, 'lost a database connection');
  pool.on('error', logDrop);
  pool.on('connect', client => client.on('error', logDrop));
  return pool;
}

export function openDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
