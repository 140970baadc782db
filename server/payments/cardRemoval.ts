import { isOpen } from '@liftlane/core/stay';
import { lockUser } from '../accounts/users';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { ApiError } from '../http/ApiError';
import { enqueue, type JobPayloads } from '../jobs/enqueue';
import { getUnknownAttempt } from '../parking/attempts';
import { closeIfUnanswered, lockNewestStay } from '../parking/stays';
import { ensureDefaultCard, listCards, pickCard } from './cards';

export function removeCard(
  db: Database,
  userId: string,
  id: string,
): Promise<void> {
  return db.transaction().execute(async trx => {
    await lockUser(trx, userId);
    const stay = await lockNewestStay(trx, userId);
    const cards = await listCards(trx, userId);
    const { providerRef } = pickCard(cards, id);

    if (
      stay?.status === 'pending_payment' &&
      (await getUnknownAttempt(trx, stay)).providerRef === providerRef
    ) {
      throw new ApiError(
        'session_open',
        'A payment on this card is still being confirmed',
      );
    }
    if (cards.length === 1) {
      if (stay && isOpen(stay)) {
        throw new ApiError(
          'session_open',
          'You need a card for your current stay. Add another one first',
        );
      }
      await closeIfUnanswered(trx, stay);
    }

    await trx
      .updateTable('paymentMethods')
      .set({ removed: true, isDefault: false })
      .where('id', '=', id)
      .execute();
    await ensureDefaultCard(trx, userId);
    await enqueue(trx, 'remove-card', { paymentMethodId: id, providerRef });
  });
}

export async function removeCardAtProvider(
  { db, payments, timeouts }: Context,
  card: JobPayloads['remove-card'],
): Promise<void> {
  await payments.removeMethod(
    card.providerRef,
    AbortSignal.timeout(timeouts.paymentMs),
  );
  await db
    .deleteFrom('paymentMethods')
    .where('id', '=', card.paymentMethodId)
    .execute();
}

export async function removeAllCardsAtProvider(
  { payments, timeouts }: Context,
  { userId }: JobPayloads['remove-all-cards'],
): Promise<void> {
  const saved = await payments.listMethods(
    userId,
    AbortSignal.timeout(timeouts.paymentMs),
  );
  for (const { providerRef } of saved) {
    await payments.removeMethod(
      providerRef,
      AbortSignal.timeout(timeouts.paymentMs),
    );
  }
}
