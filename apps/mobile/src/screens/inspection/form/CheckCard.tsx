import { SEVERITIES, t, type Answer, type AnswerInput, type Check } from '@hei/shared';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, ChoiceField, Choices, Columns, Row, Text, type Option } from '../../../components';
import { RADIUS, SPACE, useTheme } from '../../../theme';
import { Photo } from '../../../features/photos/Photo';
import { NoteField } from './NoteField';
import type { SetAnswer } from './useInspectionDraft';

const ANSWER_OPTIONS: Option<Answer>[] = [
  { value: 'pass', label: t('terms.answer.pass'), tone: 'pass' },
  { value: 'fail', label: t('terms.answer.fail'), tone: 'fail' },
  { value: 'na', label: t('terms.answer.na'), tone: 'neutral' },
];
const SEVERITY_OPTIONS = SEVERITIES.map((value) => ({ value, label: t(`terms.severity.${value}`) }));

interface Props {
  check: Check;
  number: number;
  given: AnswerInput | undefined;
  /** The footer jumped here. */
  isSought: boolean;
  setAnswer: SetAnswer;
  /** Missing while photos are off. */
  capture: ((attach: (hash: string) => unknown) => Promise<void>) | undefined;
  onMount(checkId: string, card: View | null): void;
}

/** Memoised, so that answering one check of forty draws only that one again. */
export const CheckCard = memo(function CheckCard(props: Props): ReactElement {
  const { check, number, given = {}, isSought, setAnswer, capture, onMount } = props;
  const { colors } = useTheme();
  const [askedForNote, setAskedForNote] = useState(false);
  const isFail = given.answer === 'fail';
  const hasNote = isFail || askedForNote || given.note !== undefined;
  const severity = given.severity ?? check.severity;
  const testID = `check-${check.id}`;

  async function addPhoto(): Promise<void> {
    await capture?.((hash) => setAnswer(check.id, 'photo', hash));
  }

  return (
    <View
      ref={(card) => onMount(check.id, card)}
      tabIndex={-1}
      testID={testID}
      style={isSought && [styles.sought, { outlineColor: colors.primary.text }]}
    >
      <Card style={styles.card}>
        <Columns minWidth={300}>
          <Text variant="strong">{`${number}. ${check.text}`}</Text>
          <Choices
            label={check.text}
            options={ANSWER_OPTIONS}
            value={given.answer}
            testID={`${testID}-answer`}
            onChange={(answer) => setAnswer(check.id, 'answer', answer)}
          />
        </Columns>
        {isFail && (
          <ChoiceField
            label={t('inspection.form.severity')}
            hint={severity === 'high' ? t('inspection.form.highHint') : undefined}
            options={SEVERITY_OPTIONS}
            value={severity}
            testID={`${testID}-severity`}
            onChange={(chosen) => setAnswer(check.id, 'severity', chosen)}
          />
        )}
        {hasNote && (
          <NoteField
            label={t(isFail ? 'inspection.form.faultNote' : 'inspection.form.note')}
            autoFocus={askedForNote}
            value={given.note}
            testID={`${testID}-note`}
            onChange={(note) => setAnswer(check.id, 'note', note)}
          />
        )}
        {given.photo && <Photo hash={given.photo} />}
        <Row gap="xs" style={styles.extras}>
          {!hasNote && (
            <Button
              variant="plain"
              icon="create-outline"
              label={t('inspection.form.addNote')}
              style={styles.extra}
              onPress={() => setAskedForNote(true)}
            />
          )}
          <Button
            variant="plain"
            icon="camera-outline"
            label={t(given.photo ? 'photos.replace' : 'photos.add')}
            disabled={!capture}
            testID={`${testID}-add-photo`}
            style={styles.extra}
            onPress={addPhoto}
          />
          {given.photo && (
            <Button
              variant="plain"
              tone="fail"
              label={t('photos.remove')}
              style={styles.extra}
              onPress={() => setAnswer(check.id, 'photo', undefined)}
            />
          )}
        </Row>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  sought: { borderRadius: RADIUS.card, outlineWidth: 2, outlineStyle: 'solid' },
  card: { paddingBottom: SPACE.xs },
  extras: { marginTop: -SPACE.sm, marginHorizontal: -SPACE.sm },
  extra: { paddingHorizontal: SPACE.sm },
});
