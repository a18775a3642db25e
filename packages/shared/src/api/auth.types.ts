import { z } from 'zod';
import { ROLES } from '../permissions/actions';
import { secureUrlSchema } from './secure-url';

export const personSchema = z.object({
  id: z.string().describe('The tenant id and the account id, joined by a colon'),
  name: z.string(),
  role: z.enum(ROLES),
});
export type Person = z.infer<typeof personSchema>;

/** What one attempt to sign in needs. The nonce works once. */
export const signInSettingsSchema = z.object({
  authority: secureUrlSchema,
  tenantId: z.guid(),
  clientId: z.string(),
  nonce: z.string(),
});
export type SignInSettings = z.infer<typeof signInSettingsSchema>;

/** How the People screen lists a sign-in. It is the device's own word. */
const deviceSchema = z.object({ id: z.guid(), name: z.string().regex(/^\P{Cc}{1,200}$/u) });
export type Device = z.infer<typeof deviceSchema>;

export const signInRequestSchema = z.object({ idToken: z.string().min(1), device: deviceSchema.optional() });
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1) });

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const signInReplySchema = tokensSchema.extend({ person: personSchema, provisioned: z.boolean() });
export type SignInReply = z.infer<typeof signInReplySchema>;

/** What a refused person sends to their administrator. */
export const accountSchema = z.object({ name: z.string(), tenantId: z.string(), accountId: z.string() });
export type Account = z.infer<typeof accountSchema>;
