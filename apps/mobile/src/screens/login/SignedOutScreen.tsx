import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CentredCard, Text } from '../../components';
import { SignInButton } from '../../features/people/SignInButton';
import { SignInError } from '../../features/people/SignInError';
import { ClosedResetScreen } from '../../features/reset/ClosedResetScreen';
import { useModeMachine, useSecrets } from '../../hooks/useMode';
import { useSignIn } from '../../hooks/useSignIn';
import { createTokenStore } from '../../sign-in/token-store';
import { SignInHelp } from './SignInHelp';

/** After Sign out. The address cannot be changed, so only this register's own backend can let someone in. */
export function SignedOutScreen({ backendUrl }: { backendUrl: string }): ReactElement {
  const { t } = useTranslation();
  const machine = useModeMachine();
  const secrets = useSecrets();
  const [isResetting, setResetting] = useState(false);
  const signIn = useSignIn(async ({ client, person }) => {
    await createTokenStore(secrets, backendUrl).write(await client.tokens.read());
    await machine.signBackIn(person);
  });

  if (isResetting) return <ClosedResetScreen reason="signed-out" onCancel={() => setResetting(false)} />;
  return (
    <CentredCard
      icon="lock-closed-outline"
      title={t('login.signedOut.title')}
      subtitle={backendUrl}
      testID="signed-out"
    >
      <Text centred>{t('login.signedOut.message')}</Text>
      {signIn.error && <SignInError error={signIn.error} />}
      <SignInButton busy={signIn.busy} onPress={() => signIn.start({ backendUrl })} />
      <SignInHelp signIn={signIn} />
      <Button variant="plain" label={t('modes.lastResort')} testID="open-reset" onPress={() => setResetting(true)} />
    </CentredCard>
  );
}
