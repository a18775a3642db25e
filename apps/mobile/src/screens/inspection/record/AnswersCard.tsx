import type { AnsweredCheck } from '@hei/register';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, ResultBadge, RowsCard, Stack, Text } from '../../../components';
import { SPACE } from '../../../theme';
import { Photos } from '../../../features/photos/Photos';

export function AnswersCard({ answers }: { answers: AnsweredCheck[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowsCard title={t('inspection.record.answers')}>
      {answers.map(({ checkId, text, answer, note, photos }, index) => (
        <Stack key={checkId} gap="sm" testID={`answer-${checkId}`} style={styles.answer}>
          <View style={styles.line}>
            <Text style={styles.text}>{`${index + 1}. ${text}`}</Text>
            {answer === 'na' ? <Badge label={t('terms.answer.na')} /> : <ResultBadge result={answer} />}
          </View>
          {note !== undefined && (
            <Text selectable variant="strong">
              {note}
            </Text>
          )}
          <Photos hashes={photos} />
        </Stack>
      ))}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  answer: { paddingVertical: SPACE.md },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  text: { flex: 1 },
});
