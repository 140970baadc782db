import { randomInt } from 'node:crypto';
import { addMinutes } from '@liftlane/core/duration';
import type { Context } from '../context';
import { invalidField } from '../http/ApiError';
import { enqueue, type JobPayloads } from '../jobs/enqueue';
import type { CodePurpose } from './tables';
import { hashToken } from './tokens';
import { findUserByEmail } from './users';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;

const PURPOSES: Record<CodePurpose, string> = {
  confirm_email: 'confirm your email address',
  reset_password: 'choose a new password',
};

/** A job looks the address up, so the answer and its timing are the same whether or not it has an account. */
export async function requestCode(
  { db, throttles }: Context,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  await throttles.codesThisHour.spend(`${purpose} ${email}`);
  await throttles.codesToday.spend(`${purpose} ${email}`);
  await enqueue(db, 'email-code', { email, purpose });
}

export async function emailCode(
  { db, clock, mailer }: Context,
  { email, purpose }: JobPayloads['email-code'],
): Promise<void> {
  const user = await findUserByEmail(db, email);
  if (!user) {
    return;
  }
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: hashToken(code),
    triesLeft: CODE_TRIES,
    expiresAt: addMinutes(clock.now(), CODE_MINUTES),
  };
  await db
    .insertInto('emailedCodes')
    .values({ userId: user.id, purpose, ...fresh })
    .onConflict(conflict =>
      conflict.columns(['userId', 'purpose']).doUpdateSet(fresh),
    )
    .execute();
  await mailer.send({
    to: email,
    subject: `${code} is your Liftlane code`,
    text: [
      `Enter ${code} in the Liftlane app to ${PURPOSES[purpose]}. The code works for ${CODE_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  });
}

/** Uses the code up, and returns the id of its user. */
export async function redeemCode(
  { db, clock }: Context,
  email: string,
  purpose: CodePurpose,
  code: string,
): Promise<string> {
  const owner = db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('deletedAt', 'is', null);
  const typedHash = hashToken(code);
  // One statement counts the try, so parallel guesses cannot share one.
  const tried = await db
    .updateTable('emailedCodes')
    .set(row => ({
      triesLeft: row
        .case()
        .when('codeHash', '=', typedHash)
        .then(0)
        .else(row('triesLeft', '-', 1))
        .end(),
    }))
    .where('userId', '=', owner)
    .where('purpose', '=', purpose)
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', clock.now())
    .returning(['userId', 'codeHash'])
    .executeTakeFirst();
  if (tried?.codeHash !== typedHash) {
    throw invalidField('code', 'That code is wrong or has expired');
  }
  return tried.userId;
}
