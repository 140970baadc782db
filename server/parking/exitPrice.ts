import type { Quote } from '@liftlane/core/api/pricing';
import type { Context } from '../context';
import type { GateRow } from '../garages/tables';
import { payloadOf } from '../gates/gateCode';
import { ApiError } from '../http/ApiError';
import { getInvoice } from '../invoices/invoices';
import { getUnknownAttempt } from './attempts';
import type { StayEdit } from './editStay';
import { chargedUntil, chargeFor } from './price';
import type { Stay } from './tables';

/** Notes the scan if there is a new one, and holds the price. A hold that is running is not extended. */
export async function priceForExit(
  context: Context,
  edit: StayEdit,
  scannedGate?: GateRow,
): Promise<{ stay: Stay; quote: Quote }> {
  if (edit.stay.status === 'closed_manual') {
    throw new ApiError('no_session');
  }
  const now = context.clock.now();
  const priceHeldAt = chargedUntil(edit.stay, now);
  const scan = scannedGate && {
    exitPayload: payloadOf(scannedGate),
    exitScannedAt: now,
  };
  const stay = edit.change({ priceHeldAt, ...scan });

  if (stay.invoiceId) {
    return { stay, quote: await getInvoice(edit.db, stay.invoiceId) };
  }
  if (stay.status === 'pending_payment') {
    return { stay, quote: (await getUnknownAttempt(edit.db, stay)).quote };
  }
  return {
    stay,
    quote: chargeFor(context, stay.tariff, stay.startedAt, priceHeldAt),
  };
}
