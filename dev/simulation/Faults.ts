import { setTimeout as sleep } from 'node:timers/promises';
import type { Fault, Operation } from '../simulators/hyperswitch';
import type { RelayMode } from '../simulators/shellyRelay';
import type { Deployment } from './deployment';
import type { Dice } from './Dice';

// In percent of gate commands, charges and look-ups.
const GATE_FAULTS = { silent: 3, fail: 3, late: 3 };
const LOOK_UP_FAULTS = { lose_reply: 5, error_before_work: 25 };
const CHARGE_FAULTS = {
  decline: 10,
  lose_reply: 7,
  never_arrives: 2,
  error_before_work: 3,
  error_after_work: 3,
  processing: 3,
};

/** Everything that goes wrong on purpose, and a count of each kind. */
export class Faults {
  areOn = true;
  readonly counts: Record<string, number> = {};

  count(name: string): void {
    this.counts[name] = (this.counts[name] ?? 0) + 1;
  }

  forGate(dice: Dice): RelayMode {
    return this.inject('gate', dice.outcome(GATE_FAULTS)) ?? 'ack';
  }

  forProvider(dice: Dice, operation: Operation): Fault | undefined {
    return operation === 'charge'
      ? this.inject('charge', dice.outcome(CHARGE_FAULTS))
      : this.inject('look-up', dice.outcome(LOOK_UP_FAULTS));
  }

  /** By turns, cuts every database connection and replaces a server, at least once each. */
  async harass(dice: Dice, deployment: Deployment): Promise<void> {
    do {
      await sleep(dice.between(1000, 4000));
      await deployment.dropConnections();
      this.count('database connections dropped');

      await sleep(dice.between(1000, 4000));
      const serving = deployment.servers.filter(server => server.isServing);
      await dice.pick(serving).stop('SIGKILL');
      this.count('server killed');
      await deployment.startServer();
    } while (this.areOn);
  }

  private inject<Name extends string>(
    target: string,
    fault: Name | undefined,
  ): Name | undefined {
    if (!fault || !this.areOn) {
      return undefined;
    }
    this.count(`${target}: ${fault}`);
    return fault;
  }
}
