import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow, RowsCard } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSignOut } from './useSignOut';

/** For Settings, in Synchronised mode. */
export function AccountRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signOut = useSignOut();
  return (
    <RowsCard>
      <LinkRow
        icon="people-outline"
        title={t('people.title')}
        subtitle={t('people.hint')}
        needs="manage-people"
        testID="settings-people"
        onPress={() => navigation.navigate('People')}
      />
      <LinkRow
        icon="log-out-outline"
        title={t('login.signOut.action')}
        subtitle={t('login.signOut.hint')}
        testID="settings-sign-out"
        onPress={() => void signOut()}
      />
    </RowsCard>
  );
}
