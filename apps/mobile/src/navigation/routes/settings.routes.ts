import { BackupScreen } from '../../screens/backup/BackupScreen';
import { ChangePinScreen } from '../../screens/pin/ChangePinScreen';
import { RecoveryCodeScreen } from '../../screens/pin/RecoveryCodeScreen';
import { AppResetScreen } from '../../screens/reset/AppResetScreen';
import type { Routes } from './route';

export type SettingsParams = {
  Backup: undefined;
  ChangePin: undefined;
  RecoveryCode: undefined;
  AppReset: undefined;
};

export const SETTINGS_ROUTES: Routes<SettingsParams> = {
  Backup: { screen: BackupScreen, url: 'settings/backup' },
  ChangePin: { screen: ChangePinScreen, url: 'settings/pin' },
  RecoveryCode: { screen: RecoveryCodeScreen, url: 'settings/recovery-code' },
  AppReset: { screen: AppResetScreen, url: 'settings/reset' },
};
