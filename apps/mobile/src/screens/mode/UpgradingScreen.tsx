import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CentredCard, ProgressBar } from '../../components';

export function UpgradingScreen({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <CentredCard
      icon="sync-outline"
      title={t('modes.upgrading.title')}
      subtitle={t('modes.upgrading.why')}
      testID="upgrading"
    >
      <ProgressBar label={t('modes.upgrading.progress')} done={fraction} total={1} />
    </CentredCard>
  );
}
