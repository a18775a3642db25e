import type { ErrorBody } from '@hei/shared';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { explainDatabaseError } from '../services/database-errors';
import { invalidRequest, ServiceError, tooLarge } from '../services/errors';

function explain(error: FastifyError, request: FastifyRequest): ServiceError {
  if (error instanceof ServiceError) return error;
  if (error.validation) {
    const issues = error.validation.map(({ instancePath, message }) => ({
      path: instancePath.split('/').slice(1),
      message,
    }));
    return invalidRequest(String(error.validationContext), issues);
  }
  if (error.statusCode === 413) {
    return tooLarge(`The body is larger than ${request.routeOptions.bodyLimit} bytes.`);
  }
  if (error.statusCode && error.statusCode < 500) return new ServiceError(error.statusCode, 'malformed', error.message);
  return (
    explainDatabaseError(error) ??
    new ServiceError(500, 'internal', 'The backend failed. Its log has the cause, under this request id.')
  );
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
  defaults: Partial<ErrorBody> = {},
): void {
  const { status, code, message, details } = explain(error, request);
  request.log[status < 500 ? 'info' : 'error']({ code, err: status < 500 ? undefined : error }, 'request failed');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  const body: ErrorBody = { ...defaults, code, message, requestId: request.id, ...details };
  // A route that was about to send a photo has already named another type.
  void reply.status(status).type('application/json').header('cache-control', 'no-store').send(body);
}
