import { t, type ErrorBody } from '@hei/shared';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseDown } from '../db/postgres-pool';
import { readOnlyDatabase, ServiceError } from '../services/errors';

const MAX_FIELD_ERRORS = 20;
const READ_ONLY_SQLSTATE = '25006';

function explain(error: FastifyError, request: FastifyRequest): ServiceError {
  if (error instanceof ServiceError) return error;
  if (error.validation) {
    const errors = error.validation.slice(0, MAX_FIELD_ERRORS).map(({ instancePath, message = '' }) => ({
      field: instancePath.slice(1).replaceAll('/', '.'),
      message,
    }));
    return new ServiceError(400, 'invalid', `The request's ${error.validationContext} is not valid.`, { errors });
  }
  if (error.statusCode === 413) {
    return new ServiceError(413, 'too-large', `The body is larger than ${request.routeOptions.bodyLimit} bytes.`);
  }
  if (error.statusCode && error.statusCode < 500) return new ServiceError(error.statusCode, 'malformed', error.message);
  if (error.code === READ_ONLY_SQLSTATE) return readOnlyDatabase();
  if (isDatabaseDown(error)) return new ServiceError(503, 'database-down', t('access.databaseDown'));
  return new ServiceError(500, 'internal', 'The backend failed. Its log has the cause, under this request id.');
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
