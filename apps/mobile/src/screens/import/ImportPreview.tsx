import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportChoices, ImportPlan, Question } from '@hei/register';
import { Button, Callout } from '../../components';
import { ColumnsCard } from './ColumnsCard';
import { withColumn } from './file-columns';
import { ImportCounts } from './ImportCounts';
import { PlannedRows } from './PlannedRows';
import { QuestionCard } from './QuestionCard';
import { RefusedRows } from './RefusedRows';

interface Props {
  plan: ImportPlan;
  choices: ImportChoices;
  /** The rows are being loaded. */
  locked: boolean;
  onChoose(choices: ImportChoices): void;
  onPick(): void;
}

export function ImportPreview({ plan, choices, locked, onChoose, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const { layout } = plan.reading;

  function answer({ id }: Question, value: string): void {
    // Another sheet has other columns, and other questions.
    onChoose(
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
          answer={choices.answers[question.id]}
          disabled={locked}
          layout={layout}
          onChooseColumn={(index, field) => onChoose(withColumn(choices, layout, index, field))}
          onAnswer={(value) => answer(question, value)}
        />
      ))}
      <ImportCounts plan={plan} />
      <RefusedRows plan={plan} />
      <ColumnsCard layout={layout} choices={choices} disabled={locked} onChoose={onChoose} />
      <PlannedRows plan={plan} />
      <Button
        variant="outlined"
        label={t('importScreen.pickAnother')}
        disabled={locked}
        onPress={onPick}
        testID="import-pick"
      />
    </>
  );
}
