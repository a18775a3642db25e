import type { ReactElement } from 'react';
import type { Register } from '@hei/register';
import { ConfirmProvider } from '../providers/ConfirmProvider';
import { RegisterProvider } from '../providers/RegisterProvider';
import { SyncProvider } from '../providers/SyncProvider';
import { EvaluationMarker } from '../screens/mode/EvaluationMarker';
import { TagsAnywhere } from '../screens/scan/TagsAnywhere';
import { SyncBanner } from '../screens/sync/SyncBanner';
import { TutorialProvider } from '../screens/tutorial/TutorialProvider';
import { RootNavigator } from './RootNavigator';

/** Everything that lives as long as a register is open. It asks its own questions, so the lock hides them too. */
export function OpenApp({ register }: { register: Register }): ReactElement {
  return (
    <RegisterProvider register={register}>
      <ConfirmProvider>
        <SyncProvider>
          <TutorialProvider>
            <RootNavigator
              banner={
                <>
                  <EvaluationMarker />
                  <SyncBanner />
                </>
              }
            />
          </TutorialProvider>
          <TagsAnywhere />
        </SyncProvider>
      </ConfirmProvider>
    </RegisterProvider>
  );
}
