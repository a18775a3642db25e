import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CentredCard, ProgressBar } from '../../components';
import type { WipeProgress } from '../../mode/mode.types';

export function ResettingScreen({ progress }: { progress: WipeProgress }): ReactElement {
  const { t } = useTranslation();
  return (
    <CentredCard icon="trash-outline" title={t('reset.erasing')} subtitle={t('reset.carriesOn')} testID="resetting">
      <ProgressBar {...progress} />
    </CentredCard>
  );
}
