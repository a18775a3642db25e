import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useModeState } from '../hooks/useMode';
import { LoginScreen } from '../screens/login/LoginScreen';
import { SignedOutScreen } from '../screens/login/SignedOutScreen';
import { BlockedScreen } from '../screens/mode/BlockedScreen';
import { BusyScreen } from '../screens/mode/BusyScreen';
import { ModeSelectScreen } from '../screens/mode/ModeSelectScreen';
import { OtherTabScreen } from '../screens/mode/OtherTabScreen';
import { UpgradingScreen } from '../screens/mode/UpgradingScreen';
import { CreatePinScreen } from '../screens/pin/CreatePinScreen';
import { LockCover } from '../screens/pin/LockCover';
import { PinLostScreen } from '../screens/pin/PinLostScreen';
import { UnlockScreen } from '../screens/pin/UnlockScreen';
import { ResettingScreen } from '../screens/reset/ResettingScreen';
import { OpenApp } from './OpenApp';

/** These screens have no address, and the navigator exists only once past them, so no link or Back skips one. */
export function ModeGate(): ReactElement {
  const { t } = useTranslation();
  const state = useModeState();
  switch (state.phase) {
    case 'starting':
      return <BusyScreen />;
    case 'in-another-tab':
      return <OtherTabScreen />;
    case 'choosing':
      return <ModeSelectScreen setUpError={state.setUpError} />;
    case 'creating-pin':
      return <CreatePinScreen recoveryCode={state.recoveryCode} />;
    case 'signed-out':
      return <LoginScreen />;
    case 'closed':
      return <SignedOutScreen backendUrl={state.config.backendUrl ?? ''} />;
    case 'setting-up':
      return <BusyScreen message={t(`modes.settingUp.${state.mode}`)} />;
    case 'upgrading':
      return <UpgradingScreen fraction={state.fraction} />;
    case 'locked':
      return <UnlockScreen />;
    case 'open':
      return (
        <LockCover covered={state.covered}>
          <OpenApp register={state.register} />
        </LockCover>
      );
    case 'resetting':
      return <ResettingScreen progress={state.progress} />;
    case 'blocked':
      if (state.blocker === 'pin-lost') return <PinLostScreen />;
      return <BlockedScreen blocker={state.blocker} detail={state.detail} />;
  }
}
