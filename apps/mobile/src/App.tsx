import type { ReactElement } from 'react';
import { ModeGate } from './navigation/ModeGate';
import { ModeProvider } from './providers/ModeProvider';
import { UiProvider } from './providers/UiProvider';

export function App(): ReactElement {
  return (
    <ModeProvider>
      <UiProvider>
        <ModeGate />
      </UiProvider>
    </ModeProvider>
  );
}
