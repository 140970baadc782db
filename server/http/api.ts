import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../package.json';
import { notFound } from './ApiError';
import { replyWithError } from './replyWithError';
import type { Metrics } from './metrics';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

const MAX_BODY_BYTES = 64 * 1024;

/** Fastify with everything but our routes. */
export async function createApi(
  { log, trustedProxies }: { log: FastifyBaseLogger; trustedProxies: string[] },
  metrics: Metrics,
): Promise<Api> {
  const api = Fastify({
    loggerInstance: log,
    trustProxy: trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 120_000,
    frameworkErrors: replyWithError,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  // The type provider's own serialiser runs a schema backwards, which zod cannot compile.
  api.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return reply => JSON.stringify(compiled.parse(reply));
  });
  api.setErrorHandler(replyWithError);
  api.setNotFoundHandler(() => {
    throw notFound();
  });
  api.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  api.addHook('onResponse', async (request, reply) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'unknown',
      status: reply.statusCode,
    };
    metrics.requestSeconds.observe(labels, reply.elapsedTime / 1000);
  });

  await api.register(helmet);
  await api.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: 'Liftlane API', version: manifest.version },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      },
    },
  });
  await api.register(swaggerUi, { routePrefix: '/docs' });
  return api;
}

/** Our address as the caller reached it, so that the links in a reply work from wherever they are. */
export function originOf(request: FastifyRequest): string {
  return `${request.protocol}://${request.host}`;
}

/** `filename` is ours: no text of a user's belongs in a header. */
export function asDownload(
  reply: FastifyReply,
  mimeType: string,
  filename: string,
): FastifyReply {
  return reply
    .type(mimeType)
    .header('content-disposition', `attachment; filename="${filename}"`);
}
