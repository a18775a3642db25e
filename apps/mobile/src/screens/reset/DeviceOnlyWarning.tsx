import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countDeviceOnly } from '@hei/register';
import { Callout, Text } from '../../components';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';

const KINDS = ['rounds', 'mappings', 'columns'] as const;

export function DeviceOnlyWarning(): ReactElement | null {
  const { t } = useTranslation();
  const { data: counts } = useRegisterQuery(countDeviceOnly);
  const lines = KINDS.flatMap((kind) => (counts?.[kind] ? t(`reset.deviceOnly.${kind}`, { count: counts[kind] }) : []));
  if (lines.length === 0) return null;
  return (
    <Callout tone="warning" title={t('reset.deviceOnly.title')} testID="reset-device-only">
      {lines.map((line) => (
        <Text key={line}>{`• ${line}`}</Text>
      ))}
    </Callout>
  );
}
