import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects as a phone would, and collects what the server sends. */
export async function listen(url, token) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
  });
  onTestFinished(() => void socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, ...payload }));
  await new Promise((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return { socket, events };
}
