import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Card, CentredPage, Icon, Text } from '../../components';
import { useModeMachine } from '../../hooks/useMode';
import { MODES } from '../../platform/flags';
import { ModeSummary } from '../../features/modes/ModeSummary';

export function ModeSelectScreen({ setUpError }: { setUpError?: string }): ReactElement {
  const { t } = useTranslation();
  const machine = useModeMachine();
  return (
    <CentredPage icon="shield-checkmark" title={t('common.appName')} subtitle={t('modes.choose')} testID="mode-select">
      {setUpError !== undefined && <Callout alert tone="fail" title={t('modes.setUpFailed')} message={setUpError} />}
      {MODES.map((mode) => (
        <Card key={mode} testID={`mode-${mode}`} onPress={() => void machine.choose(mode)}>
          <ModeSummary mode={mode} summary={t(`modes.summaries.${mode}`)}>
            <Icon name="chevron-forward" />
          </ModeSummary>
        </Card>
      ))}
      <Text variant="caption" tone="secondary" centred>
        {t('modes.changeLater')}
      </Text>
    </CentredPage>
  );
}
