import type { IconName } from '../../components';
import type { Mode } from '../../platform/flags';

export const MODE_ICONS: Record<Mode, IconName> = {
  evaluation: 'flask-outline',
  single: 'phone-portrait-outline',
  sync: 'sync-outline',
};
