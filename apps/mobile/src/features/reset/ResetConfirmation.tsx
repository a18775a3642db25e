import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, TextField } from '../../components';
import { useAttempt } from '../../hooks/useAttempt';
import { useModeMachine } from '../../hooks/useMode';

const RESET_WORD = 'RESET';

export function ResetConfirmation(): ReactElement {
  const { t } = useTranslation();
  const machine = useModeMachine();
  const [word, setWord] = useState('');
  const { run, pending, error } = useAttempt();
  const isConfirmed = word.trim() === RESET_WORD;
  return (
    <>
      {/* Enter does not submit: the last step is a deliberate press. */}
      <TextField
        label={t('reset.typeWord', { word: RESET_WORD })}
        hint={t('reset.inCapitals')}
        value={word}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        testID="reset-word"
        onChange={setWord}
      />
      {error !== undefined && <Callout alert tone="fail" title={t('common.notChanged')} message={error} />}
      <Button
        tone="fail"
        icon="trash-outline"
        label={t('reset.confirm')}
        busy={pending}
        disabled={!isConfirmed}
        testID="reset-confirm"
        onPress={() => void run(machine.reset)}
      />
    </>
  );
}
