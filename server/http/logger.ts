import type { FastifyRequest } from 'fastify';
import {
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
  pino,
} from 'pino';

export function createLogger(
  level: LevelWithSilent,
  destination?: DestinationStream,
): Logger {
  const serializers = {
    // The query string holds the driver's position.
    req: ({ method, url }: FastifyRequest) => ({
      method,
      path: url.split('?')[0],
    }),
    // A database error's other fields quote the row, secrets and all.
    err: ({ name, message, code, stack }: NodeJS.ErrnoException) => ({
      type: name,
      message,
      code,
      stack,
    }),
  };
  return pino({ level, serializers }, destination);
}
