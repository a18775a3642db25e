import { z } from 'zod';

export const PROVISION_STEPS = ['sign-in', 'schema', 'connection'] as const;
export const provisionStepSchema = z.enum(PROVISION_STEPS);
export type ProvisionStep = z.infer<typeof provisionStepSchema>;

/** Every step passed. A failure is an error body that names its `step`. */
export const provisionReplySchema = z.object({
  steps: z.array(z.object({ step: provisionStepSchema, message: z.string() })),
});
export type ProvisionReply = z.infer<typeof provisionReplySchema>;
