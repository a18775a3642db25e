import { submitInspection, type EquipmentDetail } from '@hei/register';
import {
  answerProblems,
  checklistFor,
  dueAsOf,
  formatDay,
  formChecks,
  type Day,
  type InspectionInput,
  type Problem,
} from '@hei/shared';
import { Fragment, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Callout, Card, Heading, NameDialog, Row, Screen, Text } from '../../../components';
import { useCommand } from '../../../hooks/useCommand';
import { useConfirm } from '../../../hooks/useConfirm';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useMode } from '../../../hooks/useMode';
import { useToday } from '../../../hooks/useToday';
import { SPACE } from '../../../theme';
import { usePhotoSource } from '../../../features/photos/usePhotoSource';
import { CheckCard } from './CheckCard';
import { DraftNotice } from './DraftNotice';
import { FormFooter } from './FormFooter';
import { GradeCard } from './GradeCard';
import { ItemCard } from './ItemCard';
import { NoteField } from './NoteField';
import { useInspectionDraft } from './useInspectionDraft';
import { useJumpToCheck } from './useJumpToCheck';

/** Enough to fill a screen. The rest follow in the background, so that the form opens at once. */
const CHECKS_DRAWN_FIRST = 4;

interface Props {
  detail: EquipmentDetail;
  /** Empty until a name is given. */
  author: string;
  scanned: boolean;
  onSubmitted(inspectionId: string): void;
}

export function InspectionForm({ detail, author, scanned, onSubmitted }: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mode } = useMode();
  const command = useCommand({ inline: true });
  const photos = usePhotoSource();
  const { scrollRef, contentRef, onMount, soughtId, jumpTo } = useJumpToCheck();
  const [askingName, setAskingName] = useState<'to-submit' | 'to-change'>();
  const [stopped, setStopped] = useState<{ values: InspectionInput; problems: Problem[] }>();
  const { equipment } = detail;
  const today = useToday();
  const dueGrade = dueAsOf(detail.schedule, today).nextGrade;

  const draft = useInspectionDraft({ detail, dueGrade, scanned, onSubmit: save });
  const { values } = draft;
  const oldSince =
    detail.draft?.id === values.id && detail.draft.startedOn < today ? detail.draft.startedOn : undefined;
  const checks = useMemo(() => checklistFor(equipment, values.grade), [equipment, values.grade]);
  const drawn = useDeferredValue(checks.length, CHECKS_DRAWN_FIRST);

  const releaseGuard = useLeaveGuard(draft.isUnsaved);

  async function save(submitted: InspectionInput): Promise<void> {
    const outcome = await command.run((register) => submitInspection(register, submitted));
    if (outcome.ok) {
      releaseGuard();
      onSubmitted(submitted.id);
    } else if (outcome.problems.length > 0) setStopped({ values: submitted, problems: outcome.problems });
  }

  async function submit(): Promise<void> {
    const problems = answerProblems(formChecks({ equipment, isUnsuitable: false }, values.grade), values);
    if (problems.length > 0) return setStopped({ values, problems });
    if (oldSince && !(await confirmOldAnswers(oldSince))) return;
    if (author) draft.submit();
    else setAskingName('to-submit');
  }

  function confirmOldAnswers(day: Day): Promise<boolean> {
    return confirm({
      title: t('inspection.form.oldTitle', { day: formatDay(day) }),
      message: t('inspection.form.oldQuestion'),
      confirmLabel: t('inspection.form.submitAsToday'),
    });
  }

  async function startAgain(): Promise<void> {
    const agreed = await confirm({
      title: t('inspection.form.startAgainTitle'),
      message: t('inspection.form.startAgainMessage'),
      confirmLabel: t('inspection.form.discard'),
      destructive: true,
    });
    if (agreed) await draft.startAgain();
  }

  return (
    <Screen
      title={t('inspection.form.title', { tagNo: equipment.tagNo })}
      scrollRef={scrollRef}
      testID="inspection-form"
      footer={
        <FormFooter
          checks={checks}
          answers={values.answers}
          problems={stopped?.values === values ? stopped.problems : []}
          isUnsaved={draft.isUnsaved}
          busy={command.pending || photos.pending}
          onJump={jumpTo}
          onSubmit={submit}
        />
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {(draft.isRestored || oldSince) && <DraftNotice oldSince={oldSince} onStartAgain={startAgain} />}
        <ItemCard detail={detail} />
        <GradeCard grade={values.grade} dueGrade={dueGrade} isPick={detail.isPick} onChange={draft.setGrade} />
        {photos.reconsider && (
          <Callout tone="warning" title={t('photos.deniedTitle')} message={t('photos.denied')} testID="camera-denied">
            <Row>
              <Button variant="outlined" label={t('photos.allow')} onPress={photos.reconsider} />
            </Row>
          </Callout>
        )}
        {checks.slice(0, drawn).map((check, index) => (
          <Fragment key={`${values.id} ${check.id}`}>
            {check.grade !== checks[index - 1]?.grade && (
              <Heading>{t('inspection.form.checks', { grade: t(`terms.grade.${check.grade}`) })}</Heading>
            )}
            <CheckCard
              check={check}
              number={index + 1}
              given={values.answers[check.id]}
              isSought={check.id === soughtId && !values.answers[check.id]?.answer}
              setAnswer={draft.setAnswer}
              capture={photos.reconsider ? undefined : photos.capture}
              onMount={onMount}
            />
          </Fragment>
        ))}
        <Card>
          <NoteField
            label={t('inspection.notes')}
            value={values.notes}
            testID="field-notes"
            onChange={draft.setNotes}
          />
          {!!author && (
            <Row>
              <Text tone="secondary">{t('inspection.form.recordedAs', { name: author })}</Text>
              {mode !== 'sync' && (
                <Button
                  variant="plain"
                  label={t('inspection.form.changeName')}
                  onPress={() => setAskingName('to-change')}
                />
              )}
            </Row>
          )}
        </Card>
      </View>
      {photos.overlay}
      {askingName && (
        <NameDialog
          title={t('inspection.form.askName')}
          name={author}
          saveLabel={t(askingName === 'to-submit' ? 'inspection.form.submit' : 'common.save')}
          onDismiss={() => setAskingName(undefined)}
          onSaved={() => {
            setAskingName(undefined);
            if (askingName === 'to-submit') draft.submit();
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md } });
