import type { Session, VisitedGarage } from '@liftlane/core/api/parking';
import type { Context } from '../context';
import { openingAt } from '../garages/schedule';
import type { GarageRow } from '../garages/tables';
import { utcOffsetAt } from '../garages/timezone';
import { isInFlight } from './inFlight';
import type { Stay } from './tables';

type StayTimes = Pick<
  Session,
  'startedAt' | 'endedAt' | 'leftAt' | 'utcOffsetMinutes'
>;

export function showVisitedGarage(
  { clock }: Context,
  garage: GarageRow,
): VisitedGarage {
  const { id, name, address, city, helpPhone } = garage;
  return {
    id,
    name,
    address,
    city,
    helpPhone,
    ...openingAt(garage, clock.now()),
  };
}

export function showTimes(
  stay: Pick<Stay, 'startedAt' | 'endedAt' | 'leftAt'>,
  garage: GarageRow,
): StayTimes {
  return {
    startedAt: stay.startedAt.toISOString(),
    endedAt: stay.endedAt?.toISOString() ?? null,
    leftAt: stay.leftAt?.toISOString() ?? null,
    utcOffsetMinutes: utcOffsetAt(stay.startedAt, garage.timezone),
  };
}

export function showSession(
  context: Context,
  stay: Stay,
  garage: GarageRow,
): Session {
  return {
    id: stay.id,
    userId: stay.userId,
    vehicleId: stay.vehicleId,
    garageId: stay.garageId,
    entryGateId: stay.entryGateId,
    exitGateId: stay.exitGateId,
    status: stay.status,
    inFlight: isInFlight(stay),
    ...showTimes(stay, garage),
    amountCents: stay.amountCents,
    refundedCents: stay.refundedCents,
    currency: stay.tariff.currency,
    invoiceId: stay.invoiceId,
    plate: stay.plate,
    tariff: stay.tariff,
    garage: showVisitedGarage(context, garage),
  };
}

/** Tells the driver's phones. Call it once the change is committed. */
export function announce(
  context: Context,
  stay: Stay,
  garage: GarageRow,
): void {
  context.sockets.send(
    stay.userId,
    'session:update',
    showSession(context, stay, garage),
  );
}
