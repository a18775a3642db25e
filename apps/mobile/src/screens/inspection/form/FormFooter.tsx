import type { FormProgress, Problem } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Callout, ProblemsCallout, ProgressBar, Row } from '../../../components';

interface Props {
  progress: FormProgress;
  problems: Problem[];
  isUnsaved: boolean;
  isAddingPhoto: boolean;
  busy: boolean;
  onJump(field: string): void;
  onPassTheRest(): void;
  onSubmit(): void;
  /** Set during a walk-round. */
  onSkip?(): void;
}

/** Leads through the core checks, then passes the rest, then submits. */
function MainButton({ progress, isAddingPhoto, busy, onJump, onPassTheRest, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const { oneByOne, next, restLeft } = progress;
  if (next) {
    return (
      <Button
        variant="outlined"
        label={t('inspection.form.next', { number: oneByOne.indexOf(next) + 1 })}
        testID="next-check"
        style={styles.main}
        onPress={() => onJump(`answers.${next.id}`)}
      />
    );
  }
  if (restLeft > 0) {
    return (
      <Button
        tone="pass"
        icon="checkmark-done"
        label={t('inspection.form.passTheRest', { count: restLeft })}
        testID="pass-the-rest"
        style={styles.main}
        onPress={onPassTheRest}
      />
    );
  }
  return (
    <Button
      icon="checkmark"
      label={t('inspection.form.submit')}
      busy={busy || isAddingPhoto}
      testID="submit-inspection"
      style={styles.main}
      onPress={onSubmit}
    />
  );
}

export function FormFooter(props: Props): ReactElement {
  const { progress, problems, isUnsaved, isAddingPhoto, busy, onSkip } = props;
  const { t } = useTranslation();
  const { oneByOne, rest, done, failed } = progress;
  const total = oneByOne.length + rest.length;
  return (
    <>
      <ProblemsCallout problems={problems.slice(0, 1)} />
      {isUnsaved && problems.length === 0 && (
        <Callout alert tone="warning" message={t('inspection.form.draftFailed')} />
      )}
      {isAddingPhoto && <Callout alert message={t('photos.adding')} testID="adding-photo" />}
      <ProgressBar
        label={t(failed > 0 ? 'inspection.form.progressWithFails' : 'inspection.form.progress', {
          done,
          total,
          failed,
        })}
        done={done}
        total={total}
        testID="inspection-progress"
      />
      <Row>
        {onSkip && (
          <Button
            variant="outlined"
            label={t('walkRound.skip')}
            disabled={busy || isAddingPhoto}
            testID="skip-item"
            onPress={onSkip}
          />
        )}
        <MainButton {...props} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 1 } });
