import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import mqtt, { type MqttClient } from 'mqtt';
import type { Logger } from 'pino';
import { z } from 'zod';

export interface RpcRequest {
  id: string;
  method: string;
  params: object;
}

/** A reply without a `result` carries an `error`. */
const rpcReplySchema = z.object({
  id: z.guid(),
  result: z.record(z.string(), z.unknown()).optional(),
  error: z.object({ code: z.number(), message: z.string() }).optional(),
});
export type RpcReply = z.infer<typeof rpcReplySchema>;

// A relay replies on `<src>/rpc`. With `src` under the relay's own prefix, the broker's
// permissions vouch for who replied, and every server hears it.
const REPLY_CHANNEL = 'liftlane';

/** Shelly Gen2 RPC over one connection to the MQTT broker. */
export class RelayLink extends EventEmitter<{
  unawaitedReply: [controllerId: string, reply: RpcReply];
  attemptEnded: [];
}> {
  private readonly client: MqttClient;
  private readonly presence = new Map<string, boolean>();
  private readonly awaited = new Map<string, (reply: RpcReply) => void>();
  private isSubscribed = false;
  private lastError: string | null = null;

  constructor(
    brokerUrl: string,
    private readonly log: Logger,
  ) {
    super();
    this.client = mqtt.connect(brokerUrl, {
      clientId: `liftlane-${randomUUID()}`,
      // Neither the client nor the broker may keep a request for later.
      clean: true,
      queueQoSZero: false,
      resubscribe: false,
      reconnectOnConnackError: true,
      connectTimeout: 5_000,
      keepalive: 10,
    });
    this.client.on('connect', () => this.subscribe());
    this.client.on('close', () => this.forgetConnection());
    this.client.on('error', error => this.logOnce(error));
    this.client.on('message', (topic, payload, { retain }) => {
      const [controllerId = '', channel] = topic.split('/');
      if (channel === 'online') {
        this.presence.set(controllerId, payload.toString() === 'true');
      } else if (!retain) {
        this.receiveReply(controllerId, payload.toString());
      }
    });
  }

  isOnline(controllerId: string): boolean {
    return this.presence.get(controllerId) === true;
  }

  /** Sends the request now or not at all, and waits for its reply until the signal aborts. */
  async call(
    controllerId: string,
    request: RpcRequest,
    signal: AbortSignal,
  ): Promise<RpcReply | 'unsent' | 'unanswered'> {
    if (signal.aborted || !this.mayReach(controllerId)) {
      return 'unsent';
    }
    const key = `${controllerId}/${request.id}`;
    return new Promise(resolve => {
      const giveUp = (): void => finish('unanswered');
      const finish = (reply: RpcReply | 'unanswered'): void => {
        this.awaited.delete(key);
        signal.removeEventListener('abort', giveUp);
        resolve(reply);
      };
      this.awaited.set(key, finish);
      signal.addEventListener('abort', giveUp);
      this.client.publish(
        `${controllerId}/rpc`,
        JSON.stringify({ ...request, src: `${controllerId}/${REPLY_CHANNEL}` }),
        { qos: 0, retain: false },
      );
    });
  }

  async close(): Promise<void> {
    this.isSubscribed = false;
    await this.client.endAsync(true);
  }

  /** A relay that has announced nothing is still worth asking. */
  private mayReach(controllerId: string): boolean {
    return this.isSubscribed && this.presence.get(controllerId) !== false;
  }

  private subscribe(): void {
    this.client.subscribe(['+/online', `+/${REPLY_CHANNEL}/rpc`], error => {
      if (error) {
        this.logOnce(error);
        // Dropping the connection makes the client try again.
        this.client.stream.destroy();
        return;
      }
      this.isSubscribed = true;
      this.lastError = null;
      this.log.info('Connected to the gate broker');
      this.emit('attemptEnded');
    });
  }

  private forgetConnection(): void {
    if (this.isSubscribed) {
      this.log.error('Lost the gate broker');
    }
    this.isSubscribed = false;
    this.presence.clear();
    this.emit('attemptEnded');
  }

  /** The client retries every second, and an outage should not flood the log. */
  private logOnce({ message }: Error): void {
    if (message !== this.lastError) {
      this.lastError = message;
      this.log.error({ reason: message }, 'Cannot use the gate broker');
    }
  }

  private receiveReply(controllerId: string, text: string): void {
    let reply: RpcReply;
    try {
      reply = rpcReplySchema.parse(JSON.parse(text));
    } catch {
      this.log.warn({ controllerId }, 'A relay sent an unreadable reply');
      return;
    }
    if (reply.error) {
      this.log.warn(
        { controllerId, ...reply.error },
        'A relay refused a request',
      );
    }
    const finish = this.awaited.get(`${controllerId}/${reply.id}`);
    if (finish) {
      finish(reply);
    } else {
      this.emit('unawaitedReply', controllerId, reply);
    }
  }
}
