import { countDueSamples, generateDueSamples } from '@hei/register';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, ProgressBar, Row, Stack, Text } from '../../components';
import { useCommand } from '../../hooks/useCommand';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { showToast } from '../../platform/toast';

/** Draws nothing while no lot has a member due. */
export function GenerateDueSamples(): ReactElement | null {
  const { t } = useTranslation();
  const command = useCommand();
  const [percentDone, setPercentDone] = useState(0);
  const { due: count = 0, withoutGain = 0 } = useRegisterQuery(countDueSamples).data ?? {};
  const leftOut =
    withoutGain === 0 ? null : (
      <Text variant="caption" tone="secondary" testID="no-sample-needed">
        {t('lots.dueSamples.withoutGain', { count: withoutGain })}
      </Text>
    );
  if (count === 0) return leftOut;

  async function generate(): Promise<void> {
    const outcome = await command.run((register) =>
      generateDueSamples(register, (done) => setPercentDone(Math.round(done * 100))),
    );
    setPercentDone(0);
    if (outcome.ok) showToast(t('lots.detail.generated', { count: outcome.value.picks }));
  }

  return (
    <Card testID="due-samples">
      <Row gap="md">
        <Stack gap="xs" style={styles.words}>
          <Text variant="strong">{t('lots.dueSamples.title', { count })}</Text>
          <Text variant="caption" tone="secondary">
            {t('lots.dueSamples.message')}
          </Text>
          {leftOut}
        </Stack>
        <Button
          icon="list"
          label={t('lots.dueSamples.generate')}
          busy={command.pending}
          needs="manage-lots"
          testID="generate-due-samples"
          style={styles.button}
          onPress={generate}
        />
      </Row>
      {command.pending && <ProgressBar label={t('lots.dueSamples.working')} done={percentDone} total={100} />}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 100, flexShrink: 1, flexBasis: 260 }, button: { flexGrow: 1 } });
