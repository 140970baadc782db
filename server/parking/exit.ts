import type { PaymentChoice, Receipt } from '@liftlane/core/api/parking';
import { isFreeToLeave } from '@liftlane/core/stay';
import type { Context } from '../context';
import type { GarageRow, GateRow } from '../garages/tables';
import { ApiError } from '../http/ApiError';
import { getInvoice } from '../invoices/invoices';
import { listCards, pickCard } from '../payments/cards';
import {
  beginAttempt,
  type ClaimedAttempt,
  markPaid,
  recordOutcome,
  resumeAttempt,
  sendAttempt,
} from './attempts';
import {
  type Command,
  gateFault,
  newCommand,
  recordAnswer,
  sendCommand,
} from './commands';
import { editStay, type StayEdit } from './editStay';
import { priceForExit } from './exitPrice';
import { inFlight, isInFlight, joinInFlight } from './inFlight';
import type { Stay } from './tables';
import { announce, showSession } from './views';

interface Departure extends PaymentChoice {
  garage: GarageRow;
  /** Left out when the driver is paying a debt. */
  gate?: GateRow;
  isNewScan: boolean;
}

/** What a committed transaction has left this request to do. */
type GateStep =
  | { next: 'open'; stay: Stay; command: Command }
  | { next: 'join' | 'answer'; stay: Stay };
type Step = GateStep | ({ next: 'charge' } & ClaimedAttempt);

/**
 * An exit is three transactions around two outside calls:
 * write the attempt, charge, write the invoice and the command, open the gate, write its answer.
 * A crash between any two leaves a state that a retry carries on from.
 */
export async function payAndLeave(
  context: Context,
  lastSeen: Stay,
  departure: Departure,
): Promise<Receipt> {
  const { db } = context;
  const first = await editStay(db, lastSeen, edit =>
    planPayment(context, edit, departure),
  );
  if (first === 'price_changed') {
    throw new ApiError('price_changed');
  }
  const step =
    first.next === 'charge' ? await charge(context, first, departure) : first;

  let { stay } = step;
  if (step.next === 'open') {
    stay = await recordAnswer(
      context,
      stay,
      step.command,
      await sendCommand(context, step.command),
    );
  } else if (step.next === 'join') {
    stay = await joinInFlight(db, stay);
    if (hasYetToLeave(step.stay, stay)) {
      return payAndLeave(context, stay, departure);
    }
  }

  if (!stay.invoiceId) {
    throw new ApiError(
      stay.status === 'payment_failed' ? 'payment_declined' : 'payment_timeout',
    );
  }
  if (!stay.leftAt) {
    throw await gateFault(db, step.stay.inFlightId);
  }
  return {
    session: showSession(context, stay, departure.garage),
    invoice: await getInvoice(db, stay.invoiceId),
  };
}

/** A changed price is returned, not thrown, so that the new price's hold is committed. */
async function planPayment(
  context: Context,
  edit: StayEdit,
  departure: Departure,
): Promise<Step | 'price_changed'> {
  const { garage, gate, isNewScan, expectedTotalCents, paymentMethodId } =
    departure;
  const { stay, quote } = await priceForExit(
    context,
    edit,
    isNewScan ? gate : undefined,
  );

  if (stay.status === 'paid' || isInFlight(stay)) {
    return planGate(context, edit, departure);
  }
  if (
    expectedTotalCents !== undefined &&
    expectedTotalCents !== quote.totalCents
  ) {
    return 'price_changed';
  }
  if (stay.status === 'pending_payment') {
    return { next: 'charge', ...(await resumeAttempt(context, edit)) };
  }
  if (quote.totalCents === 0) {
    markPaid(context, edit, { garage, quote });
    return planGate(context, edit, departure);
  }

  const cards = await listCards(edit.db, stay.userId);
  const card = paymentMethodId
    ? pickCard(cards, paymentMethodId)
    : cards.find(({ isDefault }) => isDefault);
  if (!card) {
    throw new ApiError('payment_method_required');
  }
  return { next: 'charge', ...beginAttempt(context, edit, { quote, card }) };
}

async function charge(
  context: Context,
  claimed: ClaimedAttempt,
  departure: Departure,
): Promise<GateStep> {
  const { garage } = departure;
  const outcome = await sendAttempt(context, claimed);
  const step = await editStay(context.db, claimed.stay, async edit => {
    await recordOutcome(context, edit, {
      attempt: claimed.attempt,
      garage,
      outcome,
    });
    return planGate(context, edit, departure);
  });
  announce(context, step.stay, garage);
  return step;
}

function planGate(
  { clock, timeouts }: Context,
  edit: StayEdit,
  { gate, garage }: Departure,
): GateStep {
  const { stay } = edit;
  if (isInFlight(stay)) {
    return { next: 'join', stay };
  }
  if (!gate || !isFreeToLeave(stay)) {
    return { next: 'answer', stay };
  }
  const { command, record } = newCommand(
    { gate, garage },
    stay.id,
    clock.now(),
  );
  edit.include(record);
  edit.change({
    exitGateId: gate.id,
    ...inFlight(command.id, timeouts.gateMs),
  });
  return { next: 'open', command, stay: edit.stay };
}

/** True when the call that we joined was an entry command, or a charge that went through, rather than an exit command. */
function hasYetToLeave(beforeJoining: Stay, stay: Stay): boolean {
  return (
    ['pending_entry', 'active'].includes(beforeJoining.status) ||
    (beforeJoining.status === 'pending_payment' && isFreeToLeave(stay))
  );
}
