import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/liftlane_dev';

export const DATABASE_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

const NO_SUCH_DATABASE = '3D000';
// The second is what PostgreSQL answers when two processes create it at the same moment.
const ALREADY_EXISTS = ['42P04', '23505'];

/** Creates the database unless it exists. A failure is one message that says how to fix it. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  if (!URL.canParse(databaseUrl)) {
    throw new Error(
      `DATABASE_URL needs an address like ${DEFAULT_DATABASE_URL}`,
    );
  }
  try {
    await execute(databaseUrl, 'select 1').catch(
      async (error: pg.DatabaseError) => {
        if (error.code !== NO_SUCH_DATABASE) {
          throw error;
        }
        await execute(
          sibling(databaseUrl, 'postgres'),
          `create database ${quotedName(databaseUrl)} encoding 'UTF8' template template0`,
        );
      },
    );
  } catch (error) {
    const { code = '' } = error as pg.DatabaseError;
    if (!ALREADY_EXISTS.includes(code)) {
      throw new Error(explain(error as pg.DatabaseError, databaseUrl), {
        cause: error,
      });
    }
  }
}

/** An empty database beside the dev one, for a test or a benchmark. */
export async function createScratchDatabase(): Promise<{
  url: string;
  drop(): Promise<void>;
}> {
  const url = sibling(
    DATABASE_URL,
    `liftlane_scratch_${randomBytes(6).toString('hex')}`,
  );
  await ensureDatabase(url);
  return {
    url,
    drop: () =>
      execute(
        sibling(url, 'postgres'),
        `drop database ${quotedName(url)} with (force)`,
      ),
  };
}

function explain(
  { code = '', message }: pg.DatabaseError,
  databaseUrl: string,
): string {
  const { host, username } = new URL(databaseUrl);
  const orSetUrl =
    'Or set DATABASE_URL in .env, as postgres://user:password@host:5432/liftlane_dev';
  if (code.startsWith('E')) {
    return `PostgreSQL is not answering at ${host}. Start it, for example with: sudo service postgresql start\n${orSetUrl}`;
  }
  if (code === '42501') {
    return `The user "${username}" may not create databases. Allow it with: sudo -u postgres psql -c 'alter user "${username}" createdb'\n${orSetUrl}`;
  }
  const fix =
    databaseUrl === DEFAULT_DATABASE_URL
      ? `Give it the password that we try by default: sudo -u postgres psql -c "alter user postgres password 'postgres'"`
      : `Create the user with: sudo -u postgres createuser --createdb --pwprompt ${username}`;
  return `PostgreSQL at ${host} refused the user "${username}" (${message}).\n${fix}\n${orSetUrl}`;
}

async function execute(
  connectionString: string,
  statement: string,
): Promise<void> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: 20_000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function sibling(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

function quotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  );
}
