import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components';

export function PinWait({ time }: { time: string | undefined }): ReactElement | null {
  const { t } = useTranslation();
  if (!time) return null;
  return <Callout tone="warning" title={t('pin.mustWait')} message={t('pin.tryAgainIn', { time })} testID="pin-wait" />;
}
