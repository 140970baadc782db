import type { CardRow } from '../accounts/tables';
import { lockUser } from '../accounts/users';
import type { Context } from '../context';
import type { Database, Transaction } from '../database/connect';
import { notFound } from '../http/ApiError';
import type { SavedMethod } from './PaymentGateway';

/** Our copy of the provider's list, oldest first. Gates read this one, so they never wait for the provider to list. */
export function listCards(db: Database, userId: string): Promise<CardRow[]> {
  return db
    .selectFrom('paymentMethods')
    .selectAll()
    .where('userId', '=', userId)
    .where('removed', '=', false)
    .orderBy('seq')
    .execute();
}

export function pickCard(cards: CardRow[], id: string): CardRow {
  const card = cards.find(own => own.id === id);
  if (!card) {
    throw notFound();
  }
  return card;
}

/** Brings our copy in step with the provider. If that does not answer, the copy has to do: a driver may be choosing a card at a gate. */
export async function syncCards(
  { db, payments, timeouts, log }: Context,
  userId: string,
): Promise<CardRow[]> {
  const known = await listCards(db, userId);
  let saved: SavedMethod[];
  try {
    saved = await payments.listMethods(
      userId,
      AbortSignal.timeout(timeouts.paymentMs),
    );
  } catch (err) {
    log.warn({ err }, 'could not list cards at the provider');
    return known;
  }

  const added = missingFrom(known, saved);
  const gone = missingFrom(saved, known);
  if (added.length + gone.length === 0) {
    return known;
  }
  return db.transaction().execute(async trx => {
    await lockUser(trx, userId);
    for (const { providerRef, label } of added) {
      await trx
        .insertInto('paymentMethods')
        .values({ userId, providerRef, label })
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
    for (const { id } of gone) {
      await trx.deleteFrom('paymentMethods').where('id', '=', id).execute();
    }
    await ensureDefaultCard(trx, userId);
    return listCards(trx, userId);
  });
}

export function chooseDefaultCard(
  db: Database,
  userId: string,
  id: string,
): Promise<void> {
  return db.transaction().execute(async trx => {
    await lockUser(trx, userId);
    await markDefault(trx, pickCard(await listCards(trx, userId), id));
  });
}

export async function ensureDefaultCard(
  trx: Transaction,
  userId: string,
): Promise<void> {
  const cards = await listCards(trx, userId);
  if (cards[0] && !cards.some(card => card.isDefault)) {
    await markDefault(trx, cards[0]);
  }
}

async function markDefault(
  trx: Transaction,
  { id, userId }: CardRow,
): Promise<void> {
  await trx
    .updateTable('paymentMethods')
    .set({ isDefault: false })
    .where('userId', '=', userId)
    .execute();
  await trx
    .updateTable('paymentMethods')
    .set({ isDefault: true })
    .where('id', '=', id)
    .execute();
}

function missingFrom<Method extends SavedMethod>(
  list: SavedMethod[],
  methods: Method[],
): Method[] {
  return methods.filter(
    method => !list.some(listed => listed.providerRef === method.providerRef),
  );
}
