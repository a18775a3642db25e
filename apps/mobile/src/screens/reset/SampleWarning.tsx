import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components';

export function SampleWarning({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Callout title={t('reset.sample.title')} message={t('reset.sample.body')} testID="reset-warning" />
      {children}
    </>
  );
}
