import type { ReactElement } from 'react';
import { ModeGate } from './navigation/ModeGate';
import { ModeProvider } from './providers/ModeProvider';
import { UiProvider } from './providers/UiProvider';
import { ErrorBoundary } from './screens/crash/ErrorBoundary';

export function App(): ReactElement {
  return (
    <ModeProvider>
      <UiProvider>
        <ErrorBoundary>
          <ModeGate />
        </ErrorBoundary>
      </UiProvider>
    </ModeProvider>
  );
}
