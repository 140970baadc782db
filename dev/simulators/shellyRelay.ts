import mqtt, { type MqttClient } from 'mqtt';

/**
 * What the relay does with a pulse. `silent` ignores it and `fail` refuses it.
 * `late` lifts the arm at once, and says so after `lateByMs`.
 */
export type RelayMode = 'ack' | 'silent' | 'fail' | 'late';

export interface Opening {
  commandId: string;
  at: Date;
}

interface Request {
  id: string;
  src: string;
  method: string;
  params: { id: number; on?: boolean; toggle_after?: number };
}

/** A Shelly Gen2 relay on a barrier, as its MQTT broker sees it. It starts offline. */
export class ShellyRelay {
  mode: RelayMode = 'ack';
  lateByMs = 12_000;
  /** Null is what an input that is set up as a button reports. */
  vehiclePresent: boolean | null = true;
  onOpen?: (opening: Opening) => void;
  readonly openings: Opening[] = [];
  /** Every request that reached the link, also while it was stalled. */
  readonly requests: Request[] = [];

  private client?: MqttClient;
  private contactClosedUntil = 0;
  private heldTraffic: (() => void)[] | null = null;

  constructor(
    readonly controllerId: string,
    private readonly brokerUrl: string,
  ) {}

  /** Resolves once the relay has announced itself. From then on it reconnects by itself. */
  goOnline(): Promise<void> {
    const topic = `${this.controllerId}/online`;
    const retained = { qos: 1, retain: true } as const;
    const client = mqtt.connect(this.brokerUrl, {
      clientId: this.controllerId,
      will: { topic, payload: 'false', ...retained },
      reconnectPeriod: 100,
      resubscribe: false,
    });
    this.client = client;
    client.on('message', (_topic, payload) => {
      const request: Request = JSON.parse(payload.toString());
      this.requests.push(request);
      this.carry(() => this.handle(request));
    });
    return new Promise((resolve, reject) => {
      client.on('error', reject);
      client.on('connect', () => {
        client.subscribe(`${this.controllerId}/rpc`, { qos: 1 });
        client.publish(topic, 'true', retained, () => resolve());
      });
    });
  }

  /** Cuts the connection as a power failure does, so the broker publishes the relay's will. */
  async goOffline(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    await client?.endAsync(true);
  }

  /** Holds requests and replies, like a link that is stuck but not yet known to be dead. */
  stall(): void {
    this.heldTraffic ??= [];
  }

  resume(): void {
    const held = this.heldTraffic ?? [];
    this.heldTraffic = null;
    held.forEach(deliver => deliver());
  }

  private carry(deliver: () => void): void {
    if (this.heldTraffic) {
      this.heldTraffic.push(deliver);
    } else {
      deliver();
    }
  }

  private handle(request: Request): void {
    const { method, params } = request;
    if (method === 'Switch.Set') {
      this.setSwitch(request);
    } else if (method === 'Switch.GetStatus') {
      const output = this.isContactClosed();
      this.reply(request, { result: { id: params.id, output } });
    } else if (method === 'Input.GetStatus') {
      const state = this.vehiclePresent;
      this.reply(request, { result: { id: params.id, state } });
    } else {
      const message = `No handler for ${method}`;
      this.reply(request, { error: { code: 404, message } });
    }
  }

  private setSwitch(request: Request): void {
    const { mode } = this;
    if (mode === 'silent') {
      return;
    }
    if (mode === 'fail') {
      const message = 'Precondition failed: overtemp';
      this.reply(request, { error: { code: -109, message } });
      return;
    }
    const result = { was_on: this.isContactClosed() };
    const { on, toggle_after: seconds = Infinity } = request.params;
    this.contactClosedUntil = on ? Date.now() + seconds * 1000 : 0;
    if (on) {
      const opening = { commandId: request.id, at: new Date() };
      this.openings.push(opening);
      this.onOpen?.(opening);
    }
    if (mode === 'late') {
      setTimeout(() => this.reply(request, { result }), this.lateByMs).unref();
    } else {
      this.reply(request, { result });
    }
  }

  private isContactClosed(): boolean {
    return Date.now() < this.contactClosedUntil;
  }

  private reply({ id, src }: Request, outcome: object): void {
    const frame = { id, src: this.controllerId, dst: src, ...outcome };
    this.carry(() =>
      this.client?.publish(`${src}/rpc`, JSON.stringify(frame), { qos: 1 }),
    );
  }
}
