import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IMPORT_FIELDS, type ImportField, type Layout, type Question } from '@hei/register';
import { MAX_NAME_LENGTH } from '@hei/shared';
import { Badge, Button, Card, ChoiceField, Choices, DropdownField, Text, TextField } from '../../components';
import { fileColumns } from './file-columns';

interface AnswerProps {
  question: Question;
  answer: string | undefined;
  disabled: boolean;
  onAnswer(answer: string): void;
}

interface Props extends AnswerProps {
  layout: Layout;
  onChooseColumn(index: number, field: ImportField): void;
}

/** Wide enough for the longest option to stay on a line or two. */
const buttonWidth = (labels: string[]): number =>
  Math.min(240, 40 + 9 * Math.max(...labels.map(({ length }) => length)));

function Answer({
  question: { id, title, options },
  label,
  answer,
  disabled,
  onAnswer,
}: AnswerProps & { label?: string }): ReactElement | null {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(answer ?? '');
  const control = { label: label ?? title, disabled, testID: `question-${id}` };
  if (options?.length === 0) return null;
  if (options) {
    const Control = label ? ChoiceField : Choices;
    return (
      <Control
        {...control}
        options={options}
        value={answer}
        minWidth={buttonWidth(options.map((option) => option.label))}
        onChange={onAnswer}
      />
    );
  }
  return (
    <>
      <TextField
        {...control}
        value={typed}
        maxLength={MAX_NAME_LENGTH}
        onChange={setTyped}
        onSubmitEditing={() => onAnswer(typed)}
      />
      <Button
        variant="outlined"
        label={t('importScreen.useName')}
        disabled={disabled || typed === (answer ?? '')}
        onPress={() => onAnswer(typed)}
        testID={`${control.testID}-use`}
      />
    </>
  );
}

export function QuestionCard({ layout, onChooseColumn, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, title, message, isAnswered } = props.question;
  const field = IMPORT_FIELDS.find((known) => known === id);
  const badge = isAnswered ? (
    <Badge tone="pass" icon="checkmark" label={t('importScreen.answered')} />
  ) : (
    <Badge tone="warning" icon="help" label={t('importScreen.needsAnswer')} />
  );
  return (
    <Card title={title} action={badge}>
      <Text>{message}</Text>
      {field && (
        <DropdownField
          label={t('importScreen.itsColumn')}
          options={fileColumns(layout).map(({ index, heading }) => ({ value: index, label: heading }))}
          value={undefined}
          disabled={props.disabled}
          onChange={(index) => index !== undefined && onChooseColumn(index, field)}
          testID={`question-${id}-column`}
        />
      )}
      <Answer {...props} label={field && t('importScreen.orOneValue')} />
    </Card>
  );
}
