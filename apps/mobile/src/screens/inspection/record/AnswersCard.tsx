import type { AnsweredCheck } from '@hei/register';
import { answerAside, photosIn } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, ResultBadge, RowsCard, Stack, Text } from '../../../components';
import { Photos } from '../../../features/photos/Photos';
import { SPACE } from '../../../theme';

function AnswerRow({ answered }: { answered: AnsweredCheck }): ReactElement {
  const { t } = useTranslation();
  const { checkId, text, answer, reading, note } = answered;
  const findings = [reading && t('inspection.record.reading', reading), note].filter(Boolean).join('\n');
  const aside = answerAside(answered);
  return (
    <Stack gap="xs" testID={`answer-${checkId}`} style={styles.answer}>
      <View style={styles.line}>
        <Text style={styles.text}>{text}</Text>
        {answer === 'pass' || answer === 'fail' ? (
          <ResultBadge result={answer} />
        ) : (
          <Badge label={t(answer ? 'terms.answer.na' : 'inspection.record.notAsked')} />
        )}
      </View>
      {!!aside && (
        <Text variant="caption" tone="secondary">
          {aside}
        </Text>
      )}
      {!!findings && (
        <Text selectable variant="strong">
          {findings}
        </Text>
      )}
      <Photos hashes={photosIn(answered)} />
    </Stack>
  );
}

export function AnswersCard({ answers }: { answers: AnsweredCheck[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowsCard title={t('inspection.record.answers')}>
      {answers.map((answered) => (
        <AnswerRow key={answered.checkId} answered={answered} />
      ))}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  answer: { paddingVertical: SPACE.md },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  text: { flex: 1 },
});
