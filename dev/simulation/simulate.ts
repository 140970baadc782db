import { type Deployment, startDeployment } from './deployment';
import { Dice } from './Dice';
import { type Diary, type Evidence, gatherEvidence } from './evidence';
import { Faults } from './Faults';
import { Stay } from './Stay';
import { type Driver, DRIVERS_PER_GARAGE, openGarage } from './town';

export interface Plan {
  seed: number;
  stays: number;
  garages: number;
}

export interface Result {
  evidence: Evidence;
  faults: Record<string, number>;
  seconds: number;
}

const LANES_PER_DRIVER = 2;
// When no stay has ended for this long, those that remain count as trapped.
const STANDSTILL_MS = 60_000;

/** Runs the stays against two production servers. The faults stop when the last stay begins. */
export async function simulate(plan: Plan): Promise<Result> {
  const deployment = await startDeployment(
    plan.garages * DRIVERS_PER_GARAGE * LANES_PER_DRIVER,
  );
  try {
    await Promise.all([deployment.startServer(), deployment.startServer()]);
    return await runStays(plan, deployment);
  } finally {
    await deployment.close();
  }
}

async function runStays(plan: Plan, deployment: Deployment): Promise<Result> {
  const dice = new Dice(`seed ${plan.seed}`);
  const deadline = new AbortController();
  const drivers: Driver[] = [];
  for (let garage = 1; garage <= plan.garages; garage++) {
    const town = { deployment, dice, timeIsUp: deadline.signal };
    drivers.push(...(await openGarage(town, `garage-${garage}`)));
  }

  const faults = new Faults();
  const providerDice = dice.for('provider');
  deployment.hyperswitch.pickFault = operation =>
    faults.forProvider(providerDice, operation);

  const standstill = setTimeout(
    () => deadline.abort(new Error('still trying when time ran out')),
    STANDSTILL_MS,
  ).unref();
  const diaries: Diary[] = [];
  let staysBegun = 0;

  async function keepParking(driver: Driver): Promise<void> {
    while (faults.areOn) {
      faults.areOn = ++staysBegun < plan.stays;
      const diary = await new Stay(driver, deployment, faults).live();
      diaries.push(diary);
      standstill.refresh();
      if (diary.stuckBecause) {
        faults.areOn = false;
      }
    }
  }

  const startedAt = Date.now();
  await Promise.all([
    ...drivers.map(keepParking),
    faults.harass(dice.for('servers'), deployment),
  ]);
  return {
    seconds: Math.round((Date.now() - startedAt) / 1000),
    evidence: await gatherEvidence(deployment, diaries),
    faults: faults.counts,
  };
}
