import { setTimeout as sleep } from 'node:timers/promises';
import type { Direction } from '@liftlane/core/api/gates';
import type { ActiveSession, Session } from '@liftlane/core/api/parking';
import type { Quote } from '@liftlane/core/api/pricing';
import { isOpen } from '@liftlane/core/stay';
import type { Deployment } from './deployment';
import type { Ask, Diary } from './evidence';
import type { Faults } from './Faults';
import { type Driver, TIER_MINUTES, TIERS } from './town';

const POLL_MS = 500;
const MINUTE_MS = 60_000;
// Longer than a price is held.
const DAWDLE_MS = 6 * MINUTE_MS;
// Half the drivers never call the operator, so a dead end cannot hide behind one.
const TRIES_BEFORE_CALLING = [3, Infinity];

/** One driver's way in and out again. They believe the arm rather than the reply: they drive when it lifts. */
export class Stay {
  private readonly diary: Diary = {
    sessionId: '',
    agreedTotals: [],
    asks: [],
    lifts: [],
  };

  constructor(
    private readonly driver: Driver,
    private readonly deployment: Deployment,
    private readonly faults: Faults,
  ) {}

  async live(): Promise<Diary> {
    this.watch('entry');
    this.watch('exit');
    try {
      await this.enter();
      await this.park();
      await this.leave();
      await this.payAnyDebt();
    } catch (error) {
      this.diary.stuckBecause = (error as Error).message;
    }
    return this.diary;
  }

  private async enter(): Promise<void> {
    const { phone, entry, vehicleId } = this.driver;
    const scan = { payload: entry.gate.payload, vehicleId };
    while (!this.hasLifted('entry')) {
      await this.driveUpTo('entry');
      await this.tap(() => this.ask('driver', 'entry', '/scan/entry', scan));
    }
    const { session } = await phone.insist<ActiveSession>('/sessions/active');
    if (!session) {
      throw new Error('the car is inside, but has no session');
    }
    this.diary.sessionId = session.id;
  }

  /** Until a moment before the price goes up, so that it does while the driver is paying. */
  private park(): Promise<void> {
    const { dice } = this.driver;
    const tierEndMs = dice.between(1, TIERS) * TIER_MINUTES * MINUTE_MS;
    return this.passTime(tierEndMs - dice.between(0, 1000));
  }

  private async leave(): Promise<void> {
    const patience = this.driver.dice.pick(TRIES_BEFORE_CALLING);
    for (let tries = 0; !this.hasLifted('exit'); tries++) {
      await this.driveUpTo('exit');
      if (tries >= patience && this.faults.areOn) {
        await this.callOperator();
      } else {
        await this.payAtExit(tries > 0);
      }
    }
  }

  private async payAtExit(hasTriedBefore: boolean): Promise<void> {
    const { dice, phone, exit, cardIds } = this.driver;
    const { payload } = exit.gate;
    const { quote } = await phone.insist<{ quote: Quote }>('/scan/preview', {
      payload,
    });
    if (dice.chance(5)) {
      this.faults.count('driver: outstays the held price');
      await this.passTime(DAWDLE_MS);
    }
    const expectedTotalCents = quote.totalCents;
    this.diary.agreedTotals.push(expectedTotalCents);

    if (hasTriedBefore && dice.chance(50)) {
      this.faults.count('driver: retries on two cards at once');
      await Promise.all(
        cardIds.map(paymentMethodId =>
          this.ask('driver', 'exit', this.retryPath(), {
            paymentMethodId,
            expectedTotalCents,
          }),
        ),
      );
    } else {
      await this.tap(() =>
        this.ask('driver', 'exit', '/scan/exit', {
          payload,
          expectedTotalCents,
        }),
      );
    }
  }

  private async callOperator(): Promise<void> {
    const { dice, operator, exit } = this.driver;
    const { sessionId } = this.diary;
    const reason = 'Called on the intercom';
    const resolution = dice.chance(80) ? 'charge' : 'waive';
    this.diary.operatorChose = resolution;

    while (!this.hasLifted('exit')) {
      await this.ask('operator', 'exit', `/admin/gates/${exit.gate.id}/open`, {
        reason,
        sessionId,
      });
      exit.relay.mode = 'ack';
      await sleep(POLL_MS);
    }
    const path = `/admin/sessions/${sessionId}/end`;
    while (
      (await operator.call(path, { reason, resolution })).outcome !== 'ok'
    ) {
      await sleep(POLL_MS);
    }
  }

  private async payAnyDebt(): Promise<void> {
    const { phone } = this.driver;
    const session = await phone.insist<Session>(
      `/sessions/${this.diary.sessionId}`,
    );
    if (isOpen(session)) {
      const expectedTotalCents = session.amountCents ?? 0;
      this.diary.agreedTotals.push(expectedTotalCents);
      await phone.call(this.retryPath(), { expectedTotalCents });
      await sleep(POLL_MS);
      await this.payAnyDebt();
    }
  }

  private async driveUpTo(direction: Direction): Promise<void> {
    const { dice } = this.driver;
    this.driver[direction].relay.mode = this.faults.forGate(dice);
    await sleep(dice.between(100, 500));
  }

  private async tap(press: () => Promise<void>): Promise<void> {
    if (this.driver.dice.chance(20)) {
      this.faults.count('driver: double tap');
      await Promise.all([press(), press()]);
    } else {
      await press();
    }
  }

  private async ask(
    by: Ask['by'],
    direction: Direction,
    path: string,
    body: object,
  ): Promise<void> {
    const phone = by === 'driver' ? this.driver.phone : this.driver.operator;
    const sentAt = Date.now();
    const { outcome } = await phone.call(path, body);
    this.diary.asks.push({
      by,
      direction,
      sentAt,
      answeredAt: Date.now(),
      outcome,
    });
  }

  private watch(direction: Direction): void {
    const { charges } = this.deployment.hyperswitch.ledger;
    this.driver[direction].relay.onOpen = ({ at }) =>
      this.diary.lifts.push({
        direction,
        at: at.getTime(),
        wasCharged: charges.some(
          ({ sessionId }) => sessionId === this.diary.sessionId,
        ),
      });
  }

  private hasLifted(direction: Direction): boolean {
    return this.diary.lifts.some(lift => lift.direction === direction);
  }

  private retryPath(): string {
    return `/sessions/${this.diary.sessionId}/retry-payment`;
  }

  /** A production server's clock cannot be moved, so the stay's own times are moved back instead. */
  private async passTime(ms: number): Promise<void> {
    await this.deployment.db.query(
      `update sessions set started_at = started_at - $2::interval,
        price_held_at = price_held_at - $2::interval, exit_scanned_at = exit_scanned_at - $2::interval
      where id = $1`,
      [this.diary.sessionId, `${ms} milliseconds`],
    );
  }
}
