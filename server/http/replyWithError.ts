import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './ApiError';

export function replyWithError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, body } = error instanceof ApiError ? error : explain(error);
  if (body.code === 'server_error') {
    request.log.error({ err: error }, 'request failed');
  }
  reply.status(status).type('application/json').send(body);
}

function explain({ validation, statusCode = 500 }: FastifyError): ApiError {
  if (validation) {
    const fields: Record<string, string> = {};
    for (const { instancePath, message = '' } of validation) {
      if (instancePath !== '/') {
        fields[instancePath.slice(1).replaceAll('/', '.')] ??= message;
      }
    }
    // An id in the path that is not even an id names nothing.
    return 'id' in fields
      ? new ApiError('not_found')
      : new ApiError('invalid_input', validation[0]?.message, fields);
  }
  if (statusCode === 413) {
    return new ApiError('too_large');
  }
  return statusCode < 500
    ? new ApiError('invalid_input', 'We could not read that request')
    : new ApiError('server_error');
}
