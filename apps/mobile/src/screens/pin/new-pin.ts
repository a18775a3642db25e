import { z } from 'zod';
import { t } from '@hei/shared';
import { pinSchema } from '../../mode/pin';

export const newPinSchema = z
  .object({ newPin: pinSchema, repeatPin: z.string() })
  .refine(({ newPin, repeatPin }) => newPin === repeatPin, { path: ['repeatPin'], error: t('pin.mismatch') });
