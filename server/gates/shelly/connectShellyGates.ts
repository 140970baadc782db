import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Logger } from 'pino';
import type { GateController } from '../GateController';
import { RelayLink, type RpcReply } from './RelayLink';

const FIRST_CHANNEL = 0;
const PULSE_SECONDS = 1;

/** Resolves once the first attempt to reach the broker has ended, either way. It keeps trying by itself. */
export async function connectShellyGates({
  brokerUrl,
  log,
}: {
  brokerUrl: string;
  log: Logger;
}): Promise<GateController & { close(): Promise<void> }> {
  const link = new RelayLink(brokerUrl, log);
  await once(link, 'attemptEnded');

  async function readStatus(
    controllerId: string,
    method: 'Switch.GetStatus' | 'Input.GetStatus',
    signal: AbortSignal,
  ): Promise<RpcReply['result']> {
    const request = { id: randomUUID(), method, params: { id: FIRST_CHANNEL } };
    const reply = await link.call(controllerId, request, signal);
    return typeof reply === 'string' ? undefined : reply.result;
  }

  return {
    async open({ commandId, controllerId }, signal) {
      // A stalled link delivers late. Let it hold a harmless question, and not the pulse.
      if (!(await readStatus(controllerId, 'Switch.GetStatus', signal))) {
        return signal.aborted ? 'silent' : 'failed';
      }
      const pulse = {
        id: commandId,
        method: 'Switch.Set',
        params: { id: FIRST_CHANNEL, on: true, toggle_after: PULSE_SECONDS },
      };
      const reply = await link.call(controllerId, pulse, signal);
      if (reply === 'unanswered') {
        return 'silent';
      }
      return reply !== 'unsent' && confirmsPulse(reply) ? 'acked' : 'failed';
    },

    async readLane(controllerId, signal) {
      const input = await readStatus(controllerId, 'Input.GetStatus', signal);
      // An input that is set up as a button has a null state.
      if (typeof input?.state !== 'boolean') {
        return 'unknown';
      }
      return input.state ? 'occupied' : 'empty';
    },

    isOnline: controllerId => link.isOnline(controllerId),

    onUnawaitedAck(listener) {
      link.on('unawaitedReply', (controllerId, reply) => {
        if (confirmsPulse(reply)) {
          listener({ commandId: reply.id, controllerId });
        }
      });
    },

    close: () => link.close(),
  };
}

/** Of the methods that we call, only `Switch.Set` answers with `was_on`. */
function confirmsPulse(reply: RpcReply): boolean {
  return typeof reply.result?.was_on === 'boolean';
}
