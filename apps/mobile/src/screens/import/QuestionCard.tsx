import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Question } from '@hei/register';
import { MAX_NAME_LENGTH } from '@hei/shared';
import { Badge, Button, Card, Choices, Text, TextField } from '../../components';

/** Wide enough for the longest option to stay on a line or two. */
const WIDTH_PER_CHARACTER = 9;

interface Props {
  question: Question;
  answer: string | undefined;
  disabled: boolean;
  onAnswer(answer: string): void;
}

export function QuestionCard({
  question: { id, title, message, options, isAnswered },
  answer,
  disabled,
  onAnswer,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(answer ?? '');
  const testID = `question-${id}`;
  const badge = isAnswered ? (
    <Badge tone="pass" icon="checkmark" label={t('importScreen.answered')} />
  ) : (
    <Badge tone="warning" icon="help" label={t('importScreen.needsAnswer')} />
  );
  return (
    <Card title={title} action={badge}>
      <Text>{message}</Text>
      {options && options.length > 0 && (
        <Choices
          label={title}
          options={options}
          value={answer}
          disabled={disabled}
          minWidth={Math.min(240, 40 + WIDTH_PER_CHARACTER * Math.max(...options.map(({ label }) => label.length)))}
          onChange={onAnswer}
          testID={testID}
        />
      )}
      {!options && (
        <>
          <TextField
            label={title}
            value={typed}
            maxLength={MAX_NAME_LENGTH}
            disabled={disabled}
            onChange={setTyped}
            onSubmitEditing={() => onAnswer(typed)}
            testID={testID}
          />
          <Button
            variant="outlined"
            label={t('importScreen.useName')}
            disabled={disabled || typed === (answer ?? '')}
            onPress={() => onAnswer(typed)}
            testID={`${testID}-use`}
          />
        </>
      )}
    </Card>
  );
}
