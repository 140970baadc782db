import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'pino';

// The queue reports every finished job as "info", which is too much for our log.
const LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
} as const;

export function jobLogger(log: Logger): JobLogger {
  return new JobLogger(
    scope => (level, message) => log[LEVELS[level]](scope, message),
  );
}
