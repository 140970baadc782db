import type { SocketEvents } from '@liftlane/core/api/parking';
import { io, type Socket } from 'socket.io-client';
import { socketChanged } from '../redux/connectionSlice';
import type { AppThunk } from '../redux/store';
import { api } from './api';
import { noteSession } from './sessions';

const REJOIN_MS = 3000;

/** Follows the driver's stay live. Returns a function that closes the socket. */
export function openSocket(): AppThunk<() => void> {
  return (dispatch, _getState, { apiUrl, tokens }) => {
    const socket: Socket<SocketEvents> = io(apiUrl, {
      // Long polling would need sticky sessions.
      transports: ['websocket'],
      forceNew: true,
      auth: async send => send({ token: (await tokens.read())?.accessToken }),
    });
    let rejoin: ReturnType<typeof setTimeout> | undefined;

    // The request also renews an expired token, and finds out whether we are offline.
    function catchUp(): void {
      dispatch(socketChanged(socket.connected));
      dispatch(api.util.invalidateTags(['ActiveSession']));
    }

    // socket.io reconnects by itself unless the server ended the socket, as it does when a token expires.
    function rejoinIfRefused(): void {
      if (!socket.active) {
        catchUp();
        rejoin = setTimeout(() => socket.connect(), REJOIN_MS);
      }
    }

    socket.on('connect', catchUp);
    socket.on('disconnect', catchUp);
    socket.on('disconnect', rejoinIfRefused);
    socket.on('connect_error', rejoinIfRefused);
    socket.on('gate:ack', catchUp);
    socket.on('session:update', session => {
      dispatch(noteSession(session));
      if (!session.inFlight) {
        dispatch(
          api.util.invalidateTags(['ActiveSession', 'History', 'Vehicles']),
        );
      }
    });

    return () => {
      clearTimeout(rejoin);
      socket.off().close();
      dispatch(socketChanged(false));
    };
  };
}
