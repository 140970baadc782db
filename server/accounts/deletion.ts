import { isOpen } from '@liftlane/core/stay';
import dayjs from 'dayjs';
import type { Context } from '../context';
import type { Transaction } from '../database/connect';
import { leaveAllTeams } from '../garages/team';
import { ApiError } from '../http/ApiError';
import { enqueue } from '../jobs/enqueue';
import { closeIfUnanswered, lockNewestStay } from '../parking/stays';
import { endSignInsOf } from './signIns';
import { lockUser, updateUser } from './users';

const ANONYMOUS_NAME = 'Deleted account';
const NO_PLATE = '—';
const INVOICE_RETENTION_YEARS = 7;

export async function deleteAccount(
  { db, clock, sockets }: Context,
  userId: string,
): Promise<void> {
  const endedSignIns = await db.transaction().execute(async trx => {
    await lockUser(trx, userId);
    const stay = await lockNewestStay(trx, userId);
    if (stay && isOpen(stay)) {
      throw new ApiError(
        'session_open',
        'Finish your current stay before you delete your account',
      );
    }
    await closeIfUnanswered(trx, stay);
    await leaveAllTeams(trx, userId);
    await anonymise(trx, userId, clock.now());
    await enqueue(trx, 'remove-all-cards', { userId });
    return endSignInsOf(trx, userId);
  });
  endedSignIns.forEach(sockets.disconnect);
}

async function anonymise(
  trx: Transaction,
  userId: string,
  deletedAt: Date,
): Promise<void> {
  await updateUser(trx, userId, {
    name: ANONYMOUS_NAME,
    email: '',
    emailConfirmed: false,
    phone: '',
    passwordHash: '',
    deletedAt,
  });
  await trx
    .updateTable('vehicles')
    .set({
      plate: NO_PLATE,
      region: '',
      make: null,
      model: null,
      colour: null,
      deletedAt,
    })
    .where('userId', '=', userId)
    .execute();
  await trx
    .updateTable('sessions')
    .set({ plate: NO_PLATE, plateKey: '' })
    .where('userId', '=', userId)
    .execute();
  await trx
    .updateTable('invoices')
    .set({ driverName: ANONYMOUS_NAME, plate: NO_PLATE })
    .where(
      'sessionId',
      'in',
      trx.selectFrom('sessions').select('id').where('userId', '=', userId),
    )
    .execute();
  await trx.deleteFrom('paymentMethods').where('userId', '=', userId).execute();
  await trx.deleteFrom('emailedCodes').where('userId', '=', userId).execute();
}

/** Removes the stays of deleted accounts, and their invoices with them, once they no longer have to be kept. */
export async function purgeExpiredRecords({
  db,
  clock,
}: Context): Promise<void> {
  const cutoff = dayjs(clock.now())
    .subtract(INVOICE_RETENTION_YEARS, 'year')
    .toDate();
  await db
    .deleteFrom('sessions')
    .where(
      'userId',
      'in',
      db.selectFrom('users').select('id').where('deletedAt', 'is not', null),
    )
    .where(({ fn }) => fn.coalesce('paidAt', 'startedAt'), '<', cutoff)
    .execute();
}
