import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getAuthor } from '@hei/register';
import { Button, Card, Divided, FactRow } from '../../components';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { useSync } from '../../hooks/useSync';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const { backendUrl, signIn } = useSync();
  const { data: name } = useRegisterQuery(getAuthor);
  return (
    <Card title={t('sync.account.title')}>
      <Divided>
        <FactRow label={t('sync.account.name')} value={name} testID="account-name" />
        <FactRow label={t('login.backendUrl')} value={backendUrl} />
      </Divided>
      <Button
        variant="outlined"
        icon="swap-horizontal"
        label={t('sync.account.switch')}
        busy={signIn.busy}
        testID="switch-account"
        onPress={() => signIn.start({ backendUrl })}
      />
    </Card>
  );
}
