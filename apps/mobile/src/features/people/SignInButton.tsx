import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';

export function SignInButton(props: { busy: boolean; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return <Button icon="logo-microsoft" label={t('login.signIn')} testID="sign-in" {...props} />;
}
