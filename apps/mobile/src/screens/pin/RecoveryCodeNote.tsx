import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Text } from '../../components';

export function RecoveryCodeNote({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Callout tone="warning" title={t('pin.recovery.writeDown')}>
      <Text selectable variant="strong" testID="recovery-code">
        {code}
      </Text>
      <Text>{t('pin.recovery.why')}</Text>
    </Callout>
  );
}
