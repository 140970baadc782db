import type { Quote } from '@liftlane/core/api/pricing';
import type { Context } from '../context';
import type { Transaction } from '../database/connect';
import type { GateRow } from '../garages/tables';
import { payloadOf } from '../gates/gateCode';
import { ApiError } from '../http/ApiError';
import { getInvoice } from '../invoices/invoices';
import { getUnknownAttempt } from './attempts';
import { chargedUntil, chargeFor } from './price';
import { lockStay, updateStay } from './stays';
import type { Stay } from './tables';

/** Locks the stay, notes the scan if there is a new one, and holds the price. A hold that is running is not extended. */
export async function priceForExit(
  context: Context,
  trx: Transaction,
  stayId: string,
  scannedGate?: GateRow,
): Promise<{ stay: Stay; quote: Quote }> {
  const before = await lockStay(trx, stayId);
  if (before.status === 'closed_manual') {
    throw new ApiError('no_session');
  }
  const now = context.clock.now();
  const priceHeldAt = chargedUntil(before, now);
  const scan = scannedGate && {
    exitPayload: payloadOf(scannedGate),
    exitScannedAt: now,
  };
  const stay = await updateStay(trx, before, { priceHeldAt, ...scan });

  if (stay.invoiceId) {
    return { stay, quote: await getInvoice(trx, stay.invoiceId) };
  }
  if (stay.status === 'pending_payment') {
    return { stay, quote: (await getUnknownAttempt(trx, stay)).quote };
  }
  return {
    stay,
    quote: chargeFor(context, stay.tariff, stay.startedAt, priceHeldAt),
  };
}
