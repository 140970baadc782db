import type { List } from '@liftlane/core/api/fields';
import type { Direction, Gate } from '@liftlane/core/api/gates';
import type { Rates } from '@liftlane/core/api/pricing';
import { DEMO_GARAGES } from '../demo/city/garages';
import { APPROVING_CARD } from '../simulators/hyperswitchVault';
import type { ShellyRelay } from '../simulators/shellyRelay';
import type { Deployment } from './deployment';
import type { Dice } from './Dice';
import { Phone } from './Phone';

export interface Lane {
  gate: Gate;
  relay: ShellyRelay;
}

/** Drivers share garages but not lanes, so an opening is traced to its driver without asking our tables. */
export interface Driver {
  dice: Dice;
  phone: Phone;
  vehicleId: string;
  cardIds: string[];
  entry: Lane;
  exit: Lane;
  operator: Phone;
}

export interface TownPlan {
  deployment: Deployment;
  dice: Dice;
  timeIsUp: AbortSignal;
}

interface Created {
  id: string;
}

export const DRIVERS_PER_GARAGE = 20;
export const TIER_MINUTES = 10;
export const TIERS = 30;

/** Sets up a garage, its operator and its drivers, through the API. */
export async function openGarage(
  { deployment, dice, timeIsUp }: TownPlan,
  name: string,
): Promise<Driver[]> {
  const operator = new Phone(deployment.servers, timeIsUp);
  await operator.register(`${name}@example.com`);
  await deployment.makeOperator(`${name}@example.com`);
  const garage = await operator.insist<Created>('/admin/garages', {
    ...DEMO_GARAGES[0],
    name,
    hours: [0, 1, 2, 3, 4, 5, 6].map(weekday => ({ weekday, is24h: true })),
    rates: drawRates(dice.for(name)),
  });

  async function addLane(
    direction: Direction,
    hasVehicleSensor: boolean,
  ): Promise<Lane> {
    const relay = await deployment.addRelay();
    const { controllerId } = relay;
    const gate = await operator.insist<Gate>(
      `/admin/garages/${garage.id}/gates`,
      { name: controllerId, direction, controllerId, hasVehicleSensor },
    );
    return { gate, relay };
  }

  async function addDriver(email: string): Promise<Driver> {
    const ownDice = dice.for(email);
    const phone = new Phone(deployment.servers, timeIsUp);
    await phone.register(email);
    const vehicle = await phone.insist<Created>('/vehicles', {
      plate: `SIM${ownDice.between(1000, 9999)}`,
      region: 'IL',
    });
    await saveCard(phone);
    await saveCard(phone);
    const cards = await phone.insist<List<Created>>('/payment-methods');
    return {
      dice: ownDice,
      phone,
      vehicleId: vehicle.id,
      cardIds: cards.items.map(({ id }) => id),
      entry: await addLane('entry', ownDice.chance(50)),
      exit: await addLane('exit', ownDice.chance(50)),
      operator,
    };
  }

  return Promise.all(
    Array.from({ length: DRIVERS_PER_GARAGE }, (_, index) =>
      addDriver(`${name}-driver-${index + 1}@example.com`),
    ),
  );
}

async function saveCard(phone: Phone): Promise<void> {
  const { url } = await phone.insist<{ url: string }>(
    '/payment-methods/setup',
    {},
  );
  await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ cardNumber: APPROVING_CARD }),
    redirect: 'manual',
  });
}

/** The first tier is free, and no two cost the same. */
function drawRates(dice: Dice): Rates {
  const stepCents = dice.between(60, 200);
  return {
    currency: dice.pick(['USD', 'EUR', 'JPY']),
    tiers: Array.from({ length: TIERS }, (_, index) => ({
      upToMinutes: (index + 1) * TIER_MINUTES,
      priceCents: index * stepCents,
    })),
    dailyMaxCents: TIERS * stepCents,
    taxPercent: dice.pick([0, 10, 18.375]),
    taxIncluded: dice.chance(50),
    specials: [],
  };
}
