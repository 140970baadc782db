import { emailSchema } from '@liftlane/core/api/accounts';
import { makeOperator } from './accounts/users';
import { createPool, openDatabase } from './database/connect';
import { createLogger } from './http/logger';
import { readSettings, settingsSchema } from './settings';

const { DATABASE_URL } = readSettings(
  settingsSchema.pick({ DATABASE_URL: true }),
);
const { data: email } = emailSchema.safeParse(process.argv[2]);
if (!email) {
  console.error('Give the email of a registered user, like: ana@example.com');
  process.exit(1);
}

const db = openDatabase(
  createPool({ databaseUrl: DATABASE_URL, log: createLogger('warn') }, 1),
);
if (await makeOperator(db, email)) {
  console.log(`${email} is now an operator.`);
} else {
  console.error(
    `Nobody has registered as ${email}. Register in the app first.`,
  );
  process.exitCode = 1;
}
await db.destroy();
