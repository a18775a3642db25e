import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportChoices, ImportField, Layout, Question } from '@hei/register';
import { MAX_NAME_LENGTH } from '@hei/shared';
import {
  Badge,
  Button,
  Card,
  ChoiceField,
  Choices,
  DropdownField,
  GrowingList,
  Row,
  Text,
  TextField,
} from '../../components';
import { SPACE } from '../../theme';
import { excerpt, fileColumns } from './file-columns';

interface AnswerProps {
  question: Question;
  answers: ImportChoices['answers'];
  disabled: boolean;
  onAnswer(id: string, answer: string): void;
}

interface Props extends AnswerProps {
  layout: Layout;
  onChooseColumn(index: number, field: ImportField): void;
}

/** Wide enough for the longest option to stay on a line or two. */
const buttonWidth = (options: { label: string }[]): number =>
  Math.min(240, 32 + 9 * Math.max(...options.map(({ label }) => label.length)));

function TypedAnswer({
  question: { id, suggestions = [] },
  label,
  answers,
  disabled,
  onAnswer,
}: AnswerProps & { label: string }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(answers[id] ?? '');
  return (
    <>
      {suggestions.length > 0 && (
        <DropdownField
          label={t('importScreen.orExisting')}
          options={suggestions.map((name) => ({ value: name, label: name }))}
          value={answers[id]}
          disabled={disabled}
          onChange={(name = '') => {
            setTyped(name);
            onAnswer(id, name);
          }}
          testID={`question-${id}-existing`}
        />
      )}
      <TextField
        label={label}
        value={typed}
        maxLength={MAX_NAME_LENGTH}
        disabled={disabled}
        onChange={setTyped}
        onSubmitEditing={() => onAnswer(id, typed)}
        testID={`question-${id}`}
      />
      <Button
        variant="outlined"
        label={t('importScreen.useName')}
        disabled={disabled || typed === (answers[id] ?? '')}
        onPress={() => onAnswer(id, typed)}
        testID={`question-${id}-use`}
      />
    </>
  );
}

function Answer(props: AnswerProps): ReactElement | null {
  const { t } = useTranslation();
  const { question, answers, disabled, onAnswer } = props;
  const { title, options, parts, missingColumn, grouping } = question;
  const label = missingColumn && !grouping ? t('importScreen.orOneValue') : undefined;
  if (!options) return <TypedAnswer {...props} label={label ?? title} />;
  if (options.length === 0) return null;

  const control = { options, disabled, minWidth: buttonWidth(options) };
  if (!parts) {
    const { id } = question;
    const Control = label ? ChoiceField : Choices;
    return (
      <Control
        {...control}
        label={label ?? title}
        value={answers[id]}
        onChange={(value) => onAnswer(id, value)}
        testID={`question-${id}`}
      />
    );
  }
  return (
    <GrowingList items={parts}>
      {(part) => (
        <Row key={part.id} style={styles.part}>
          <View style={styles.partName}>
            <Text variant="strong">{excerpt(part.label)}</Text>
            <Text variant="caption" tone="secondary">
              {t('importScreen.rowCount', { count: part.rowCount })}
            </Text>
          </View>
          <View style={styles.partChoices}>
            <Choices
              {...control}
              label={`${title}: ${part.label}`}
              value={answers[part.id] ?? part.assumed}
              onChange={(value) => onAnswer(part.id, value)}
              testID={`question-${part.id}`}
            />
          </View>
        </Row>
      )}
    </GrowingList>
  );
}

export function QuestionCard({ layout, onChooseColumn, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, title, message, isAnswered, isOptional, missingColumn, grouping } = props.question;
  const isAssumed = isAnswered && props.question.parts?.some((part) => !props.answers[part.id]);
  const badge = isAssumed ? (
    <Badge tone="warning" icon="eye-outline" label={t('importScreen.assumed')} />
  ) : isAnswered ? (
    <Badge tone="pass" icon="checkmark" label={t('importScreen.answered')} />
  ) : (
    <Badge
      tone={isOptional ? 'primary' : 'warning'}
      icon="help"
      label={t(isOptional ? 'importScreen.optional' : 'importScreen.needsAnswer')}
    />
  );
  return (
    <Card title={title} action={badge}>
      <Text>{message}</Text>
      {missingColumn && (
        <DropdownField
          label={t('importScreen.itsColumn')}
          options={fileColumns(layout).map(({ index, heading }) => ({ value: index, label: heading }))}
          value={undefined}
          disabled={props.disabled}
          onChange={(index) => index !== undefined && onChooseColumn(index, missingColumn)}
          testID={`question-${id}-column`}
        />
      )}
      {grouping && (
        <ChoiceField
          label={t(missingColumn ? 'importScreen.orGiveValues' : 'importScreen.giveValues')}
          options={grouping.options}
          value={props.answers[grouping.id] ?? 'all'}
          disabled={props.disabled}
          onChange={(value) => props.onAnswer(grouping.id, value)}
          testID={`question-${id}-by`}
        />
      )}
      <Answer {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  part: { paddingVertical: SPACE.sm },
  partName: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  partChoices: { flexGrow: 2, flexShrink: 1, flexBasis: 280 },
});
