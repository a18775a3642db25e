import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, CentredCard } from '../../components';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { ResetConfirmation } from './ResetConfirmation';

interface Props {
  reason: 'forgotten-pin' | 'newer-database' | 'cannot-open' | 'pin-lost' | 'signed-out';
  onCancel(): void;
}

/** App Reset from outside the register. It shows no counts and offers no backup, which would be a way round the PIN. */
export function ClosedResetScreen({ reason, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  useAndroidBack(onCancel);
  return (
    <CentredCard icon="warning-outline" tone="fail" title={t('reset.title')} subtitle={t(`reset.closed.${reason}`)}>
      <Callout tone="fail" title={t('reset.closed.title')} message={t('reset.closed.body')} testID="reset-warning" />
      <ResetConfirmation />
      <Button variant="outlined" label={t('reset.closed.keep')} testID="reset-cancel" onPress={onCancel} />
    </CentredCard>
  );
}
