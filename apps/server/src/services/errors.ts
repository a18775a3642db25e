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

export const readOnlyDatabase = (): ServiceError => new ServiceError(503, 'database-read-only', t('access.readOnly'));
