import { randomUUID } from 'node:crypto';
import mqtt from 'mqtt';
import { pino } from 'pino';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { startMosquitto } from '../../dev/simulators/mosquitto';
import { ShellyRelay } from '../../dev/simulators/shellyRelay';
import { connectShellyGates } from '../../server/gates/shelly/connectShellyGates';

// A call that ends under this signal did not wait for a timeout.
const never = new AbortController().signal;
let broker, relay, gates, command, deadline, logLines;

beforeEach(async () => {
  broker = await startMosquitto(['north', 'south']);
  relay = new ShellyRelay('north', broker.relayUrl('north'));
  await relay.goOnline();
  logLines = [];
  gates = await connectServer();
  command = { commandId: randomUUID(), controllerId: 'north' };
  deadline = new AbortController();
  return () => relay.goOffline().then(broker.close);
});

async function connectServer(brokerUrl = broker.serverUrl) {
  const log = pino({}, { write: line => logLines.push(line) });
  const server = await connectShellyGates({ brokerUrl, log });
  const unawaitedAcks = [];
  server.onUnawaitedAck(ack => unawaitedAcks.push(ack));
  onTestFinished(server.close);
  return { ...server, unawaitedAcks };
}

/** Messages keep their order, so once this is answered, all earlier ones have arrived. */
const readLane = (server = gates) => server.readLane('north', never);

/** Lifts the arm and holds the acknowledgement on the relay's link. */
async function openWithHeldAck() {
  relay.onOpen = () => relay.stall();
  const answer = gates.open(command, deadline.signal);
  await expect.poll(() => relay.openings).toHaveLength(1);
  return { answer };
}

describe('opening', () => {
  test('sends one pulse that the relay ends by itself', async () => {
    expect(await gates.open(command, never)).toBe('acked');
    expect(relay.requests).toMatchObject([
      { method: 'Switch.GetStatus' },
      { method: 'Switch.Set', params: { id: 0, on: true, toggle_after: 1 } },
    ]);
  });

  test('fails when the relay refuses the pulse', async () => {
    relay.mode = 'fail';
    expect(await gates.open(command, never)).toBe('failed');
  });

  test('is silent when the pulse gets no answer', async () => {
    relay.mode = 'silent';
    const answer = gates.open(command, deadline.signal);
    await expect.poll(() => relay.requests).toHaveLength(2);
    deadline.abort();
    expect(await answer).toBe('silent');
  });

  test('sends nothing once the signal has aborted', async () => {
    await gates.open(command, AbortSignal.abort());
    await readLane();
    expect(relay.requests).toMatchObject([{ method: 'Input.GetStatus' }]);
  });

  test('leaves the arm down when a stalled link recovers too late', async () => {
    relay.stall();
    const answer = gates.open(command, deadline.signal);
    await expect.poll(() => relay.requests).toHaveLength(1);
    deadline.abort();
    relay.resume();
    await readLane();
    expect(await answer).toBe('silent');
    expect(relay.openings).toEqual([]);
  });
});

describe('acknowledgements that nobody waits for', () => {
  test('a late one reaches every server', async () => {
    const other = await connectServer();
    Object.assign(relay, { mode: 'late', lateByMs: 1 });
    relay.onOpen = () => deadline.abort();
    expect(await gates.open(command, deadline.signal)).toBe('silent');
    await expect.poll(() => gates.unawaitedAcks).toEqual([command]);
    await expect.poll(() => other.unawaitedAcks).toEqual([command]);
  });

  test('one to a dead server reaches a server started since', async () => {
    await openWithHeldAck();
    await gates.close();
    const successor = await connectServer();
    relay.resume();
    await expect.poll(() => successor.unawaitedAcks).toEqual([command]);
  });

  test('a status reply or a refusal is not one', async () => {
    const other = await connectServer();
    relay.mode = 'fail';
    await gates.open(command, never);
    await readLane(other);
    expect(other.unawaitedAcks).toEqual([]);
  });
});

describe('the vehicle sensor', () => {
  test.each([
    [true, 'occupied'],
    [false, 'empty'],
    [null, 'unknown'],
  ])('reads an input of %s as %s', async (state, lane) => {
    relay.vehiclePresent = state;
    expect(await readLane()).toBe(lane);
  });

  test('is unknown when the relay does not answer', async () => {
    relay.stall();
    const lane = gates.readLane('north', deadline.signal);
    deadline.abort();
    expect(await lane).toBe('unknown');
  });
});

describe('outages', () => {
  test('a relay that went offline fails at once', async () => {
    await expect.poll(() => gates.isOnline('north')).toBe(true);
    await relay.goOffline();
    await expect.poll(() => gates.isOnline('north')).toBe(false);
    expect(await gates.open(command, never)).toBe('failed');
  });

  test('an open that met a dead broker is not delivered later', async () => {
    await expect.poll(() => gates.isOnline('north')).toBe(true);
    await broker.stop();
    await expect.poll(() => gates.isOnline('north')).toBe(false);
    expect(await gates.open(command, never)).toBe('failed');
    await broker.restart();
    await expect.poll(() => gates.isOnline('north')).toBe(true);
    await readLane();
    expect(relay.requests).toMatchObject([{ method: 'Input.GetStatus' }]);
  });

  test('a server that started without its broker finds it later', async () => {
    await broker.stop();
    const early = await connectServer();
    await broker.restart();
    await expect.poll(() => early.isOnline('north')).toBe(true);
    expect(await early.open(command, never)).toBe('acked');
  });

  test('a refused sign-in is logged without the password', async () => {
    const url = new URL(broker.serverUrl);
    url.password = 'mistyped-secret';
    await connectServer(url.href);
    expect(logLines.join()).toContain('Not authorized');
    expect(logLines.join()).not.toContain('mistyped-secret');
  });
});

describe("with another relay's account", () => {
  let south;
  const ack = () =>
    JSON.stringify({ id: command.commandId, result: { was_on: false } });

  beforeEach(async () => {
    // MQTT 5 tells a client when the broker refuses its message.
    south = await mqtt.connectAsync(broker.relayUrl('south'), {
      protocolVersion: 5,
    });
    return () => south.endAsync(true);
  });

  test.each([
    ['open the gate', 'north/rpc'],
    ['answer for the gate', 'north/liftlane/rpc'],
    ['mark the gate offline', 'north/online'],
    ['command every relay', 'shellies/command'],
  ])('nobody can %s', async (_deed, topic) => {
    const sent = south.publishAsync(topic, '{}', { qos: 1 });
    await expect(sent).rejects.toThrow('Not authorized');
  });

  test("nobody can overhear the gate's commands", async () => {
    const topics = [];
    south.on('message', topic => topics.push(topic));
    await south.subscribeAsync('#');
    await gates.open(command, never);
    gates.readLane('south', deadline.signal);
    await expect.poll(() => topics).toEqual(['south/rpc']);
  });

  test("a reply under the gate's command id does not count", async () => {
    const { answer } = await openWithHeldAck();
    await south.publishAsync('south/liftlane/rpc', ack());
    await expect.poll(() => gates.unawaitedAcks[0]?.controllerId).toBe('south');
    deadline.abort();
    expect(await answer).toBe('silent');
  });

  test('a retained reply is not replayed to a new server', async () => {
    const retained = { qos: 1, retain: true };
    await south.publishAsync('south/liftlane/rpc', ack(), retained);
    const newcomer = await connectServer();
    await readLane(newcomer);
    expect(newcomer.unawaitedAcks).toEqual([]);
  });

  test.each(['{', 'null', '{"id":"1","result":{"was_on":false}}'])(
    'the malformed reply %s is ignored',
    async text => {
      await south.publishAsync('south/liftlane/rpc', text, { qos: 1 });
      await readLane();
      expect(gates.unawaitedAcks).toEqual([]);
    },
  );
});
