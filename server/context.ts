import type { Logger } from 'pino';
import type { Database } from './database/connect';
import type { Catalog } from './garages/catalog';
import type { GateController } from './gates/GateController';
import type { Metrics } from './http/metrics';
import type { RateLimits, Throttles } from './http/throttles';
import type { Mailer } from './mail/Mailer';
import type { PaymentGateway } from './payments/PaymentGateway';
import type { Sockets } from './realtime/sockets';
import type { Router } from './routing/Router';
import type { RunSlowTask } from './slowWork/tasks';

/** Parking time. Sign-ins and calls in flight run on the machine's own clock instead. */
export interface Clock {
  now(): Date;
}

export interface Timeouts {
  gateMs: number;
  paymentMs: number;
  sensorMs: number;
}

export const TIMEOUTS: Timeouts = {
  gateMs: 10_000,
  paymentMs: 8000,
  sensorMs: 1000,
};

/** The outside world, handed in by whoever starts the server. */
export interface ServerParts {
  databaseUrl: string;
  payments: PaymentGateway;
  gates: GateController;
  mailer: Mailer;
  router: Router;
  runSlowTask: RunSlowTask;
  clock: Clock;
  timeouts: Timeouts;
  rateLimits: RateLimits;
  /** The proxies whose X-Forwarded headers are believed. */
  trustedProxies: string[];
  log: Logger;
}

/** What every feature works with: the parts, and what the server makes from them. */
export interface Context extends ServerParts {
  db: Database;
  catalog: Catalog;
  sockets: Sockets;
  throttles: Throttles;
  metrics: Metrics;
}
