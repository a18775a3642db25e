import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PROVISION_STEPS, type ProvisionStep } from '@hei/shared';
import { Button, CentredCard, IconCircle, Text } from '../../components';
import { SPACE, useTheme } from '../../theme';
import { SignInError } from '../../features/people/SignInError';
import type { SetUpProgress } from './useLogin';

const LOOKS = {
  done: { name: 'checkmark', tone: 'pass' },
  failed: { name: 'close', tone: 'fail' },
  waiting: { name: 'ellipsis-horizontal', tone: 'neutral' },
} as const;

type StepState = keyof typeof LOOKS | 'running';

function stateOf(step: ProvisionStep, progress: SetUpProgress): StepState {
  if (step === progress.step) return progress.error ? 'failed' : 'running';
  return PROVISION_STEPS.indexOf(step) < PROVISION_STEPS.indexOf(progress.step) ? 'done' : 'waiting';
}

function Step({ step, state }: { step: ProvisionStep; state: StepState }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.step} testID={`step-${step}`}>
      {state === 'running' ? (
        <ActivityIndicator aria-hidden color={colors.primary.text} style={styles.spinner} />
      ) : (
        <IconCircle {...LOOKS[state]} />
      )}
      <View style={styles.words}>
        <Text variant="strong">{t(`login.setUp.step.${step}`)}</Text>
        <Text variant="caption" tone={state === 'failed' ? 'fail' : 'secondary'}>
          {t(`login.setUp.state.${state}`)}
        </Text>
      </View>
    </View>
  );
}

interface Props {
  backendUrl: string;
  progress: SetUpProgress;
  onLeave(): void;
}

export function SetUpWizard({ backendUrl, progress, onLeave }: Props): ReactElement {
  const { t } = useTranslation();
  const { step, error, retry } = progress;
  return (
    <CentredCard icon="server-outline" title={t('login.setUp.title')} subtitle={backendUrl} testID="set-up-wizard">
      {PROVISION_STEPS.map((each) => (
        <Step key={each} step={each} state={stateOf(each, progress)} />
      ))}
      {error && (
        <>
          <SignInError error={error} title={t('login.setUp.failed', { number: PROVISION_STEPS.indexOf(step) + 1 })} />
          <Button icon="refresh" label={t('sync.retry')} testID="set-up-retry" onPress={retry} />
          <Button variant="plain" label={t('common.back')} testID="set-up-back" onPress={onLeave} />
        </>
      )}
    </CentredCard>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  spinner: { width: 40, height: 40 },
  words: { flex: 1 },
});
