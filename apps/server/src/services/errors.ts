import { t, type ErrorBody } from '@hei/shared';

type Details = Pick<ErrorBody, 'errors' | 'step' | 'account'>;

/** A refusal whose message is safe to send to the caller. */
export class ServiceError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}

const MAX_FIELD_ERRORS = 20;
const MAX_FIELD_LENGTH = 200;

export function invalidRequest(part: string, issues: { path: PropertyKey[]; message?: string }[]): ServiceError {
  const errors = issues
    .slice(0, MAX_FIELD_ERRORS)
    .map(({ path, message = '' }) => ({ field: path.join('.').slice(0, MAX_FIELD_LENGTH), message }));
  return new ServiceError(400, 'invalid', `The request's ${part} is not valid.`, { errors });
}

export const tooLarge = (message: string): ServiceError => new ServiceError(413, 'too-large', message);

export const readOnlyDatabase = (): ServiceError => new ServiceError(503, 'database-read-only', t('access.readOnly'));
