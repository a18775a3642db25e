import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getAuthor } from '@hei/register';
import { Button, Card, Divided, FactRow } from '../../components';
import { useSignOut } from '../../features/people/useSignOut';
import { RoleContext } from '../../hooks/useCan';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { useSync } from '../../hooks/useSync';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const { backendUrl, signIn } = useSync();
  const { data: name } = useRegisterQuery(getAuthor);
  const role = useContext(RoleContext);
  const signOut = useSignOut();
  return (
    <Card title={t('sync.account.title')}>
      <Divided>
        <FactRow label={t('sync.account.name')} value={name} testID="account-name" />
        <FactRow label={t('people.column.role')} value={role && t(`roles.name.${role}`)} testID="account-role" />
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
      <Button
        variant="outlined"
        icon="log-out-outline"
        label={t('login.signOut.action')}
        testID="sign-out"
        onPress={() => void signOut()}
      />
    </Card>
  );
}
