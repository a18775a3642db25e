import type { PreviousReading } from '@hei/register';
import { allowedAnswers, answerTo, mustFail, photosIn, t, type AnswerInput, type Check } from '@hei/shared';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Choices, Columns, IconButton, Text } from '../../../components';
import type { PhotoSource } from '../../../features/photos/photo-source.types';
import { AddPhotoButton, Photos } from '../../../features/photos/Photos';
import { RADIUS, SPACE, useTheme } from '../../../theme';
import { ReadingField, SeverityFields } from './CheckFields';
import { NoteField } from './NoteField';
import type { SetAnswer } from './useInspectionDraft';

const TONES = { pass: 'pass', fail: 'fail', na: 'neutral' } as const;

interface Props {
  check: Check;
  /** A check that is no longer asked has none. */
  number?: number;
  given: AnswerInput | undefined;
  previous: PreviousReading | undefined;
  isUnsuitable: boolean;
  /** The footer jumped here. */
  isSought: boolean;
  setAnswer: SetAnswer;
  capture: PhotoSource['capture'];
  onMount(field: string, card: View | null): void;
  /** Its open faults. */
  children?: ReactNode;
}

/** Memoised, so that answering one check of forty draws only that one again. */
export const CheckCard = memo(function CheckCard(props: Props): ReactElement {
  const { check, number, given = {}, previous, isUnsuitable, isSought, setAnswer, capture, onMount, children } = props;
  const { colors } = useTheme();
  const [askedForNote, setAskedForNote] = useState(false);
  const answer = answerTo(check, given);
  const isFail = answer === 'fail';
  const hasNote = isFail || askedForNote || given.note !== undefined;
  const testID = `check-${check.id}`;
  const onChange = (changed: AnswerInput): void => setAnswer(check.id, changed);
  const setPhotos = (photos: string[]): void => onChange({ photos, photo: undefined });
  const fields = { check, given, testID, onChange };

  return (
    <View
      ref={(card) => onMount(`answers.${check.id}`, card)}
      tabIndex={-1}
      testID={testID}
      style={isSought && [styles.sought, { outlineColor: colors.primary.text }]}
    >
      <Card style={styles.card}>
        <Columns minWidth={300}>
          <Text variant="strong">{number ? `${number}. ${check.text}` : check.text}</Text>
          <View style={styles.controls}>
            <View style={styles.answers}>
              <Choices
                label={check.text}
                options={allowedAnswers(check, isUnsuitable).map((value) => ({
                  value,
                  label: t(`terms.answer.${value}`),
                  tone: TONES[value],
                }))}
                value={answer}
                testID={`${testID}-answer`}
                onChange={(chosen) => onChange({ answer: chosen, withTheRest: undefined })}
              />
            </View>
            <IconButton
              icon="create-outline"
              label={t('inspection.form.addNote')}
              disabled={hasNote}
              testID={`${testID}-add-note`}
              onPress={() => setAskedForNote(true)}
            />
            <AddPhotoButton
              iconOnly
              value={photosIn(given)}
              capture={capture}
              testID={`${testID}-add-photo`}
              onChange={setPhotos}
            />
          </View>
        </Columns>
        {!!check.conditions && <Text>{check.conditions}</Text>}
        {mustFail(check, isUnsuitable) && (
          <Text variant="caption" tone="fail">
            {t('inspection.problems.unsuitable')}
          </Text>
        )}
        {answer === 'na' && check.notApplicable !== undefined && (
          <Text variant="caption" tone="secondary">
            {check.notApplicable}
          </Text>
        )}
        {children}
        {!!check.unit && (answer !== 'na' || !!given.reading) && <ReadingField {...fields} previous={previous} />}
        {isFail && <SeverityFields {...fields} isUnsuitable={isUnsuitable} />}
        {hasNote && (
          <NoteField
            label={t(isFail ? 'inspection.form.faultNote' : 'inspection.form.note')}
            autoFocus={askedForNote}
            value={given.note}
            testID={`${testID}-note`}
            onChange={(note) => onChange({ note })}
          />
        )}
        <Photos hashes={photosIn(given)} onChange={setPhotos} />
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  sought: { borderRadius: RADIUS.card, outlineWidth: 2, outlineStyle: 'solid' },
  card: { paddingVertical: SPACE.md },
  controls: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACE.md },
  answers: { flex: 1, marginRight: SPACE.xs },
});
