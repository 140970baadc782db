import type { SocketEvents } from '@liftlane/core/api/parking';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { type DefaultEventsMap, Server } from 'socket.io';
import { type Caller, findCaller } from '../accounts/tokens';
import {
  createPool,
  type Database,
  type DatabaseAccess,
} from '../database/connect';
import type { Api } from '../http/api';

/** Reaches a user's phones, whichever server they are connected to. */
export interface Sockets {
  send<Event extends keyof SocketEvents>(
    userId: string,
    event: Event,
    payload: Parameters<SocketEvents[Event]>[0],
  ): void;
  disconnect(signInId: string): void;
}

export function attachSockets(
  api: Api,
  db: Database,
  access: DatabaseAccess,
): Sockets {
  const pool = createAdapterPool(access);
  const io = new Server<
    DefaultEventsMap,
    DefaultEventsMap,
    DefaultEventsMap,
    Caller
  >(api.server, {
    serveClient: false,
    maxHttpBufferSize: 4096,
    adapter: createAdapter(pool, {
      errorHandler: err =>
        access.log.warn({ err }, 'could not pass on a socket event'),
    }),
  });

  io.use((socket, next) => {
    const { token } = socket.handshake.auth;
    findCaller(db, typeof token === 'string' ? token : '').then(
      caller => {
        if (!caller) {
          return next(new Error('unauthorized'));
        }
        socket.data = caller;
        next();
      },
      () => next(new Error('server_error')),
    );
  });

  io.on('connection', socket => {
    const { id, signInId, tokenExpiresAt } = socket.data;
    socket.join([id, signInId]);
    const expiry = setTimeout(
      () => socket.disconnect(true),
      tokenExpiresAt.getTime() - Date.now(),
    );
    socket.on('disconnect', () => clearTimeout(expiry));
  });

  // Open sockets would keep the HTTP server from closing. The adapter stays up for the scans still in flight.
  api.addHook('preClose', async () => {
    io.engine.close();
  });
  api.addHook('onClose', async () => {
    await io.of('/').adapter.close();
    await pool.end();
  });

  return {
    send: (userId, event, payload) =>
      io.to(userId).emit<string>(event, payload),
    disconnect: signInId => io.in(signInId).disconnectSockets(true),
  };
}

/** One connection listens and one publishes, which keeps events in order. */
function createAdapterPool(access: DatabaseAccess): pg.Pool {
  const pool = createPool(access, 2);
  // When the adapter's listening connection drops it takes a new one, but never gives the old one back.
  const borrowed = new Set<pg.PoolClient>();
  pool.on('acquire', client => borrowed.add(client));
  pool.on('release', (_error, client) => borrowed.delete(client));
  pool.on('connect', client =>
    client.once('end', () => {
      if (borrowed.has(client) && client.listenerCount('notification') > 0) {
        client.release(true);
      }
    }),
  );
  return pool;
}
