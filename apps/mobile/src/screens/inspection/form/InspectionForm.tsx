import { submitInspection, type InspectionFormData } from '@hei/register';
import {
  answerProblems,
  dueAsOf,
  formChecks,
  formProgress,
  passTheRest,
  type InspectionInput,
  type Problem,
} from '@hei/shared';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, NameDialog, Row, Screen, Text } from '../../../components';
import { CompetenceWarning } from '../../../features/audit/CompetenceWarning';
import { CameraAccess, PhotosField } from '../../../features/photos/Photos';
import { usePhotoSource } from '../../../features/photos/usePhotoSource';
import { useCommand } from '../../../hooks/useCommand';
import { useConfirm } from '../../../hooks/useConfirm';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useMode } from '../../../hooks/useMode';
import { useToday } from '../../../hooks/useToday';
import { SPACE } from '../../../theme';
import { CheckList } from './CheckList';
import { DraftNotice, whyStale } from './DraftNotice';
import { FormFooter } from './FormFooter';
import { GradeChoice } from './GradeChoice';
import { ItemCard } from './ItemCard';
import { NotAsExpected } from './NotAsExpected';
import { NoteField } from './NoteField';
import { OtherDefects } from './OtherDefects';
import { useInspectionDraft } from './useInspectionDraft';
import { useJumpToCheck } from './useJumpToCheck';

interface Props {
  data: InspectionFormData;
  scanned: boolean;
  /** Buttons opposite the title. */
  actions: ReactNode;
  /** Goes above the item. */
  children: ReactNode;
  onSubmitted(inspectionId: string, nextStopId: string | undefined): void;
  onMissed(): void;
  onSkip?(): void;
}

export function InspectionForm({
  data,
  scanned,
  actions,
  children,
  onSubmitted,
  onMissed,
  onSkip,
}: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mode } = useMode();
  const command = useCommand({ inline: true });
  const photos = usePhotoSource();
  const { scrollRef, contentRef, ...jump } = useJumpToCheck();
  const [askingName, setAskingName] = useState<'to-submit' | 'to-change'>();
  const [stopped, setStopped] = useState<{ values: InspectionInput; problems: Problem[] }>();
  const { detail, inspected, author } = data;
  const today = useToday();
  const dueGrade = dueAsOf(detail.schedule, today).nextGrade;

  const draft = useInspectionDraft({ data, dueGrade, scanned, onSubmit: save });
  const { values } = draft;
  const stale = whyStale(data, values, today);
  const checks = useMemo(() => formChecks(inspected, values.grade), [inspected, values.grade]);
  const progress = formProgress(checks, values, detail.openFaults);

  const releaseGuard = useLeaveGuard(draft.isUnsaved);

  function stop(problems: Problem[]): void {
    setStopped({ values, problems });
    jump.jumpTo(problems[0]?.field ?? '');
  }

  async function save(submitted: InspectionInput): Promise<void> {
    const outcome = await command.run((register) => submitInspection(register, submitted));
    if (!outcome.ok) return stop(outcome.problems);
    releaseGuard();
    onSubmitted(submitted.id, outcome.value);
  }

  async function submit(): Promise<void> {
    const problems = answerProblems(checks, values, detail.openFaults);
    if (problems.length > 0) return stop(problems);
    const question = { message: t('inspection.form.oldQuestion'), confirmLabel: t('inspection.form.submitAsToday') };
    if (stale && !(await confirm({ ...question, title: stale }))) return;
    if (author) draft.submit();
    else setAskingName('to-submit');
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
      title={t('inspection.form.title', { tagNo: detail.equipment.tagNo })}
      actions={actions}
      scrollRef={scrollRef}
      testID="inspection-form"
      footer={
        <FormFooter
          progress={progress}
          problems={stopped?.values === values ? stopped.problems : []}
          isUnsaved={draft.isUnsaved}
          isAddingPhoto={photos.pending}
          busy={command.pending}
          onJump={jump.jumpTo}
          onPassTheRest={() => draft.change({ answers: passTheRest(progress.rest, values.answers) })}
          onSubmit={submit}
          onSkip={onSkip}
        />
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
        {(draft.isRestored || !!stale) && <DraftNotice stale={stale} onStartAgain={startAgain} />}
        <ItemCard data={data} capture={photos.capture} />
        {!detail.equipment.deleted && <NotAsExpected equipment={detail.equipment} onMissed={onMissed} />}
        <GradeChoice
          grade={values.grade}
          dueGrade={dueGrade}
          pack={data.pack}
          isPick={detail.isPick}
          onChange={draft.change}
        />
        <CompetenceWarning inspector={author} day={today} grade={values.grade} />
        <CameraAccess source={photos} />
        <CheckList data={data} checks={checks} progress={progress} draft={draft} jump={jump} capture={photos.capture} />
        <OtherDefects
          defects={values.otherDefects}
          photos={photos}
          onChange={(otherDefects) => draft.change({ otherDefects })}
          onMount={jump.onMount}
        />
        <Card>
          <NoteField
            label={t('inspection.notes')}
            value={values.notes}
            testID="field-notes"
            onChange={(notes) => draft.change({ notes })}
          />
          <PhotosField
            label={t('inspection.form.addGeneralPhoto')}
            value={values.photos}
            capture={photos.capture}
            testID="add-general-photo"
            onChange={(hashes) => draft.change({ photos: hashes })}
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

const styles = StyleSheet.create({ content: { gap: SPACE.sm } });
