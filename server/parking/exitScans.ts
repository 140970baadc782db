import type {
  ExitScan,
  PaymentChoice,
  Receipt,
  ScanPreview,
} from '@liftlane/core/api/parking';
import { isInProgress } from '@liftlane/core/stay';
import type { Context } from '../context';
import { getGarage } from '../garages/garages';
import { readGateCode, type ScannedGate } from '../gates/gateCode';
import { requireVehicleInLane } from '../gates/lane';
import { ApiError } from '../http/ApiError';
import { editStay } from './editStay';
import { payAndLeave } from './exit';
import { priceForExit } from './exitPrice';
import { isInFlight } from './inFlight';
import { isFresh } from './price';
import { findNewestStay, getOwnStay } from './stays';
import type { Stay } from './tables';
import { showSession } from './views';

/** The Payment summary. It holds the price, and charges and opens nothing. */
export async function previewExit(
  context: Context,
  userId: string,
  scanned: ScannedGate,
): Promise<ScanPreview> {
  const found = await findStayAtExit(context, userId, scanned);
  const { stay, quote } = await editStay(context.db, found, edit =>
    priceForExit(context, edit, scanned.gate),
  );
  const session = showSession(context, stay, scanned.garage);
  return {
    direction: 'exit',
    gateName: scanned.gate.name,
    garage: session.garage,
    session,
    quote,
  };
}

export async function exit(
  context: Context,
  userId: string,
  { payload, ...choice }: ExitScan,
): Promise<Receipt> {
  const scanned = await readGateCode(context.db, payload);
  const stay = await findStayAtExit(context, userId, scanned);
  return payAndLeave(context, stay, {
    ...choice,
    ...scanned,
    isNewScan: true,
  });
}

/** Repeats the last exit scan while that is fresh. Once the car is out, it pays the debt and opens nothing. */
export async function retryExit(
  context: Context,
  userId: string,
  stayId: string,
  choice: PaymentChoice,
): Promise<Receipt> {
  const { db, clock } = context;
  const stay = await getOwnStay(db, userId, stayId);
  if (
    stay.status === 'closed_manual' ||
    stay.id !== (await findNewestStay(db, userId))?.id
  ) {
    throw new ApiError('no_session');
  }
  if (stay.leftAt) {
    return payAndLeave(context, stay, {
      ...choice,
      garage: await getGarage(db, stay.garageId),
      isNewScan: false,
    });
  }
  if (!stay.exitPayload || !isFresh(stay.exitScannedAt, clock.now())) {
    throw new ApiError('scan_again');
  }
  const scanned = await readGateCode(db, stay.exitPayload);
  await findStayAtExit(context, userId, scanned);
  return payAndLeave(context, stay, {
    ...choice,
    ...scanned,
    isNewScan: false,
  });
}

async function findStayAtExit(
  context: Context,
  userId: string,
  { gate, garage }: ScannedGate,
): Promise<Stay> {
  if (gate.direction !== 'exit') {
    throw new ApiError(
      'wrong_direction',
      'This is an entry code. Scan the code at the exit',
    );
  }
  const stay = await findNewestStay(context.db, userId);
  if (!stay || stay.status === 'closed_manual') {
    throw new ApiError('no_session');
  }
  if (stay.garageId !== garage.id) {
    throw new ApiError(isInProgress(stay) ? 'wrong_garage' : 'no_session');
  }
  // The lane is rightly empty for a repeat of an exit that has finished, or is just finishing.
  if (!stay.leftAt && !(stay.status === 'paid' && isInFlight(stay))) {
    await requireVehicleInLane(context, gate);
  }
  return stay;
}
