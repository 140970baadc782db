import Fastify, { type FastifyInstance } from 'fastify';
import {
  collectDefaultMetrics,
  Counter,
  Histogram,
  Registry,
} from 'prom-client';

export interface Metrics {
  registry: Registry;
  requestSeconds: Histogram<'method' | 'route' | 'status'>;
  gateAnswers: Counter<'answer'>;
  chargeOutcomes: Counter<'outcome'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestSeconds: new Histogram({
      name: 'liftlane_request_seconds',
      help: 'Time to answer a request',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    gateAnswers: new Counter({
      name: 'liftlane_gate_commands_total',
      help: 'Gate commands, by how the gate answered',
      labelNames: ['answer'],
      registers,
    }),
    chargeOutcomes: new Counter({
      name: 'liftlane_charges_total',
      help: 'Charges sent or looked up, by outcome',
      labelNames: ['outcome'],
      registers,
    }),
  };
}

/** On a port of its own, so that the public one never exposes it. */
export async function serveMetrics(
  { registry }: Metrics,
  address: { host: string; port: number },
): Promise<FastifyInstance> {
  collectDefaultMetrics({ register: registry });
  const server = Fastify();
  server.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  await server.listen(address);
  return server;
}
