import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CentredPage } from '../../components';

export function OtherTabScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <CentredPage
      icon="browsers-outline"
      title={t('modes.otherTab.title')}
      subtitle={t('modes.otherTab.body')}
      testID="other-tab"
    />
  );
}
