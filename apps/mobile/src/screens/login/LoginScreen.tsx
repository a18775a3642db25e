import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { secureUrlSchema } from '@hei/shared';
import { Button, Card, CentredPage, Text, TextField } from '../../components';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useModeMachine } from '../../hooks/useMode';
import { signInBrowser } from '../../platform/sign-in';
import { SPACE } from '../../theme';
import { SetUpWizard } from './SetUpWizard';
import { SignInHelp } from './SignInHelp';
import { SignInButton } from '../../features/people/SignInButton';
import { SignInError } from '../../features/people/SignInError';
import { useLogin } from './useLogin';

export function LoginScreen(): ReactElement {
  const { t } = useTranslation();
  const machine = useModeMachine();
  const { signIn, setUp, leaveSetUp } = useLogin();
  const [typed, setTyped] = useState<string>();
  const [urlError, setUrlError] = useState<string>();
  const address = typed ?? signIn.request?.backendUrl ?? signInBrowser.suggestedBackendUrl;
  useAndroidBack(setUp ? leaveSetUp : machine.backToModeSelect);

  function start(setsUp: boolean): void {
    const { data: backendUrl, error } = secureUrlSchema.safeParse(address);
    setUrlError(error?.issues[0]?.message);
    if (backendUrl) signIn.start({ backendUrl, setsUp });
  }

  if (setUp) return <SetUpWizard backendUrl={address} progress={setUp} onLeave={leaveSetUp} />;

  return (
    <CentredPage icon="cloud-outline" title={t('login.title')} subtitle={t('login.subtitle')} testID="login">
      <Card style={styles.card}>
        <TextField
          label={t('login.backendUrl')}
          hint={t('login.backendUrlHint')}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          testID="backend-url"
          value={address}
          error={urlError}
          onChange={(text) => {
            setTyped(text);
            setUrlError(undefined);
          }}
          onSubmitEditing={() => start(false)}
        />
        {signIn.error && <SignInError error={signIn.error} />}
        <SignInButton busy={signIn.busy} onPress={() => start(false)} />
        <SignInHelp signIn={signIn} />
      </Card>
      <Card style={styles.card}>
        <Text tone="secondary">{t('login.setUp.hint')}</Text>
        <Button
          variant="outlined"
          icon="server-outline"
          label={t('login.setUp.title')}
          disabled={signIn.busy}
          testID="set-up-backend"
          onPress={() => start(true)}
        />
      </Card>
      <Button
        variant="plain"
        label={t('modes.backToSelect')}
        testID="back-to-mode-select"
        onPress={() => void machine.backToModeSelect()}
      />
    </CentredPage>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACE.xl, gap: SPACE.lg } });
