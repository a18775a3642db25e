import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasChanges, openQuestions, type ImportPlan } from '@hei/register';
import { Button, Callout } from '../../components';
import { ColumnsCard } from './ColumnsCard';
import { EffectCard } from './EffectCard';
import { EncodingCard } from './EncodingCard';
import { withColumn } from './file-columns';
import { ImportCounts } from './ImportCounts';
import { PlannedRows } from './PlannedRows';
import { QuestionCard } from './QuestionCard';
import { RowMessages } from './RowMessages';
import type { ImportActions, OpenFile, Step } from './useImport';

interface Props {
  plan: ImportPlan;
  file: OpenFile;
  step: Step | undefined;
  actions: ImportActions;
}

function Preview({ plan, file: { choices, encoding }, step, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const { choose, chooseEncoding, pick } = actions;
  const { layout } = plan.reading;
  const locked = step === 'loading';
  // The plan's answers include those remembered from an earlier file.
  const answers = { ...plan.reading.choices.answers, ...choices.answers };

  function answer(id: string, value: string): void {
    // Another sheet has other columns, and other questions.
    choose(
      id === 'sheet' ? { answers: { sheet: value } } : { ...choices, answers: { ...choices.answers, [id]: value } },
    );
  }

  return (
    <>
      {plan.rows.length + plan.problems.length === 0 && (
        <Callout tone="warning" message={t('importScreen.noRows', { row: layout.headerRow })} />
      )}
      {plan.questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          answers={answers}
          disabled={locked}
          layout={layout}
          onChooseColumn={(index, field) => choose(withColumn(choices, layout, index, field))}
          onAnswer={answer}
        />
      ))}
      <ImportCounts plan={plan} />
      {hasChanges(plan) && openQuestions(plan).length === 0 && <EffectCard plan={plan} isBusy={step !== undefined} />}
      <RowMessages plan={plan} />
      <ColumnsCard layout={layout} choices={choices} disabled={locked} onChoose={choose} />
      <EncodingCard sheet={layout.sheet} encoding={encoding} disabled={step !== undefined} onChoose={chooseEncoding} />
      <PlannedRows plan={plan} />
      <Button
        variant="outlined"
        label={t('importScreen.pickAnother')}
        disabled={locked}
        onPress={pick}
        testID="import-pick"
      />
    </>
  );
}

/** Not drawn again each time that the progress bar moves. */
export const ImportPreview = memo(Preview);
