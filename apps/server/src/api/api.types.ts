import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { SignedIn } from '../services/sessions';

/** Routes take their validation, their types and their OpenAPI description from zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  /** What it takes from `SignedIn` is set only on the routes that need a sign-in. */
  interface FastifyRequest extends SignedIn {
    /** Set when the request carries a genuine access token. */
    sessionId?: string;
  }
}
