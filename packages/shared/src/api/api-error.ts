import { z } from 'zod';
import { accountSchema } from './auth.types';
import { provisionStepSchema } from './provision.types';

/** The body of every 4xx and 5xx that the backend sends. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  requestId: z.string(),
  errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
  step: provisionStepSchema.optional(),
  account: accountSchema.optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/**
 * - `unreachable`: the backend gave no answer of its own. Nobody is signed out by it.
 * - `signed-out`: the backend itself said that the sign-in has ended.
 * - `refused`: any other error from the backend, told apart by `status` and `code`.
 */
export type ApiErrorKind = 'unreachable' | 'signed-out' | 'refused';

interface Failure extends Partial<ErrorBody> {
  code: string;
  message: string;
  status?: number;
  retryAfterMs?: number;
}

/** Holds nothing of the request, so no token can leak through it. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  /** The backend's code, or `timeout`, `network` or `not-a-backend`. */
  readonly code: string;
  readonly status?: number;
  readonly retryAfterMs?: number;
  readonly details: Omit<Partial<ErrorBody>, 'code' | 'message'>;

  constructor(kind: ApiErrorKind, { code, message, status, retryAfterMs, ...details }: Failure) {
    super(message);
    this.kind = kind;
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
    this.details = details;
  }
}
