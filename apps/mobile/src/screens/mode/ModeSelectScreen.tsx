import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Callout, Card, CentredPage, Icon, IconCircle, Stack, Text } from '../../components';
import { useModeMachine } from '../../hooks/useMode';
import { MODES } from '../../platform/flags';
import { MODE_ICONS } from './mode-icons';

export function ModeSelectScreen({ setUpError }: { setUpError?: string }): ReactElement {
  const { t } = useTranslation();
  const machine = useModeMachine();
  return (
    <CentredPage icon="shield-checkmark" title={t('common.appName')} subtitle={t('modes.choose')} testID="mode-select">
      {setUpError !== undefined && <Callout alert tone="fail" title={t('modes.setUpFailed')} message={setUpError} />}
      {MODES.map((mode) => (
        <Card key={mode} testID={`mode-${mode}`} style={styles.card} onPress={() => void machine.choose(mode)}>
          <IconCircle name={MODE_ICONS[mode]} size={48} />
          <Stack gap="xs" style={styles.words}>
            <Text variant="heading">{t(`modes.names.${mode}`)}</Text>
            <Text tone="secondary">{t(`modes.summaries.${mode}`)}</Text>
          </Stack>
          <Icon name="chevron-forward" />
        </Card>
      ))}
      <Text variant="caption" tone="secondary" centred>
        {t('modes.changeLater')}
      </Text>
    </CentredPage>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center' }, words: { flex: 1 } });
