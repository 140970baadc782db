import { MS_PER_MINUTE } from '@liftlane/core/duration';
import type { Clock } from '../../server/context';

/** Runs at the real pace, and can be moved. */
export class MovableClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  advance(minutes: number): void {
    this.offsetMs += minutes * MS_PER_MINUTE;
  }

  set(instant: Date): void {
    this.offsetMs = instant.getTime() - Date.now();
  }
}
