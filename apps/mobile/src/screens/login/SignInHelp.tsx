import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Stack, Text } from '../../components';
import type { SignIn } from '../../hooks/useSignIn';
import { signInBrowser } from '../../platform/sign-in';
import { explainCause, REFUSAL_CAUSES } from '../../sign-in/microsoft-refusals';

/** Microsoft often refuses on its own page and sends nothing back, so the person has to say which refusal it was. */
export function SignInHelp({ signIn: { request, busy, error } }: { signIn: SignIn }): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (!request || busy || error) return null;
  return (
    <>
      <Button
        variant="plain"
        icon={isOpen ? 'chevron-up' : 'help-circle-outline'}
        label={t('login.refusal.ask')}
        aria-expanded={isOpen}
        testID="sign-in-help"
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen &&
        REFUSAL_CAUSES.map((cause) => (
          <Stack key={cause} gap="xs">
            <Text variant="strong">{t(`login.refusal.${cause}.sign`)}</Text>
            <Text selectable>{explainCause(cause, signInBrowser.redirectUri)}</Text>
          </Stack>
        ))}
    </>
  );
}
