import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countUnsent, type UnsentCounts } from '@hei/register';
import { Button, Callout, Card, QueryView, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { SyncNowButton } from '../../features/sync/SyncNowButton';

const KINDS = ['pending', 'rejected', 'photos', 'drafts'] as const;

export function UnsentWarning({ children }: PropsWithChildren): ReactElement {
  const unsent = useRegisterQuery(countUnsent);
  return (
    <>
      <QueryView query={unsent}>{(counts) => <Warning counts={counts} />}</QueryView>
      {!unsent.isPending && children}
    </>
  );
}

function Warning({ counts }: { counts: UnsentCounts }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const kinds = KINDS.filter((kind) => counts[kind] > 0);
  if (kinds.length === 0)
    return <Callout tone="pass" title={t('reset.allSent')} message={t('reset.sharedStays')} testID="reset-warning" />;

  return (
    <>
      <Callout alert tone="fail" title={t('reset.unsent.title')} testID="reset-warning">
        {kinds.map((kind) => (
          <Text key={kind} variant="strong">{`• ${t(`reset.unsent.${kind}`, { count: counts[kind] })}`}</Text>
        ))}
        <Text>{t('reset.sharedStays')}</Text>
      </Callout>
      <Card title={t('reset.send.title')}>
        {counts.drafts > 0 && <Text>{t('reset.send.drafts')}</Text>}
        {counts.rejected > 0 && <Text>{t('reset.send.rejected')}</Text>}
        <SyncNowButton />
        <Button variant="outlined" label={t('reset.send.review')} onPress={() => navigation.navigate('Sync')} />
      </Card>
    </>
  );
}
