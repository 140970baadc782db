import type { Position } from '@liftlane/core/api/fields';

export interface Route {
  meters: number;
  seconds: number;
  /** True for a straight-line estimate. */
  estimated: boolean;
}

export interface Router {
  /** Names every place that drivers are routed to. Routes to new ones are prepared in the background. */
  setDestinations(destinations: Position[]): void;

  /** Finds the origin on the roads once, and returns a look-up of the drive to any destination. */
  from(origin: Position): (destination: Position) => Route;

  close(): Promise<void>;
}
