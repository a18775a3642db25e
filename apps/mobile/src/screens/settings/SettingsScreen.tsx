import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, LinkRow, RowsCard, Screen, Text, type IconName } from '../../components';
import { AccountRows } from '../../features/people/AccountRows';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMode } from '../../hooks/useMode';
import { useTutorial } from '../../hooks/useTutorial';
import { ModeCard } from './ModeCard';
import { NameRow } from './NameRow';
import { PaperSizeField } from '../../features/documents/PaperSizeField';
import { RecordLinks } from '../../features/audit/RecordLinks';

const LINKS = {
  Sync: { icon: 'cloud-outline', testID: 'settings-sync' },
  ChangePin: { icon: 'keypad-outline', testID: 'settings-pin' },
  RecoveryCode: { icon: 'key-outline', testID: 'settings-recovery-code' },
  Reports: { icon: 'document-text-outline', testID: 'settings-reports' },
  Checks: { icon: 'checkbox-outline', testID: 'settings-checks' },
  Import: { icon: 'enter-outline', testID: 'settings-import', needs: 'import' },
  CustomFields: { icon: 'options-outline', testID: 'settings-custom-fields' },
  Backup: { icon: 'archive-outline', testID: 'settings-backup' },
  AppReset: { icon: 'trash-outline', testID: 'settings-reset', tone: 'fail' },
} as const satisfies Record<string, { icon: IconName; testID: string; tone?: 'fail'; needs?: 'import' }>;

function Link({ to }: { to: keyof typeof LINKS }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <LinkRow
      {...LINKS[to]}
      title={t(`settings.links.${to}.title`)}
      subtitle={t(`settings.links.${to}.hint`)}
      onPress={() => navigation.navigate(to)}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { mode } = useMode();
  const tutorial = useTutorial();
  return (
    <Screen title={t('settings.title')}>
      <ModeCard />
      <RowsCard>
        <NameRow />
        {mode === 'single' && <Link to="ChangePin" />}
        {mode === 'single' && <Link to="RecoveryCode" />}
        {mode === 'sync' && <Link to="Sync" />}
        <LinkRow
          icon="school-outline"
          title={t('settings.tutorial')}
          subtitle={t('settings.tutorialHint')}
          testID="settings-tutorial"
          onPress={tutorial.start}
        />
      </RowsCard>
      <RecordLinks />
      <RowsCard>
        <Link to="Reports" />
        <Link to="Import" />
        <Link to="CustomFields" />
        <Link to="Checks" />
        {mode !== 'evaluation' && <Link to="Backup" />}
      </RowsCard>
      <Card>
        <PaperSizeField />
      </Card>
      {mode === 'sync' && <AccountRows />}
      <RowsCard>
        <Link to="AppReset" />
      </RowsCard>
      <Text variant="caption" tone="secondary" centred selectable>
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
