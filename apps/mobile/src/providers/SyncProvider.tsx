import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { setAuthor, startSync, type SyncLoop } from '@hei/register';
import { createApiClient, createSyncApi, t } from '@hei/shared';
import { useMode, useSecrets, useStopBeforeWipe } from '../hooks/useMode';
import { useRegister } from '../hooks/useRegister';
import { useSignIn, type SignIn } from '../hooks/useSignIn';
import { photoStore } from '../platform/photos';
import { showToast } from '../platform/toast';
import { createTokenStore, readSignIn, revokeSignIn } from '../sign-in/token-store';
import { onChanceToSync } from './sync-triggers';

export interface Sync {
  backendUrl: string;
  loop: SyncLoop;
  /** Signs in again, as the same person or another. The register and its unsent changes stay as they are. */
  signIn: SignIn;
}

export const SYNC_STATUS_KEY = ['sync-status'];
export const SyncContext = createContext<Sync | undefined>(undefined);

function useSyncLoop(backendUrl: string): SyncLoop | undefined {
  const register = useRegister();
  const secrets = useSecrets();
  const queries = useQueryClient();
  const [loop, setLoop] = useState<SyncLoop>();

  useLayoutEffect(() => {
    const client = createApiClient({ baseUrl: backendUrl, tokens: createTokenStore(secrets, backendUrl) });
    const started = startSync({ register, backend: createSyncApi(client), photos: photoStore });
    let wasCatchingUp = false;
    const stops = [
      started.subscribe(() => {
        const { catchingUp } = started.getStatus();
        // Once the warning goes, no count from part of the register may stay on the screen.
        void queries.invalidateQueries(wasCatchingUp && !catchingUp ? undefined : { queryKey: SYNC_STATUS_KEY });
        wasCatchingUp = catchingUp;
      }),
      onChanceToSync(() => void started.syncNow()),
      started.stop,
    ];
    setLoop(started);
    return () => stops.forEach((stop) => void stop());
  }, [backendUrl, register, secrets, queries]);

  useStopBeforeWipe(() => loop?.stop());
  return loop;
}

function Synchronised({ backendUrl, children }: { backendUrl: string; children: ReactNode }): ReactElement | null {
  const register = useRegister();
  const secrets = useSecrets();
  const { paused, updateConfig } = useMode();
  const loop = useSyncLoop(backendUrl);

  const signIn = useSignIn(async ({ client, person }) => {
    const previous = await readSignIn(secrets);
    await setAuthor(register, person.name);
    await createTokenStore(secrets, backendUrl).write(await client.tokens.read());
    // If the backend cannot be told, the old sign-in runs out by itself.
    revokeSignIn(previous).catch(() => undefined);
    await loop?.syncNow();
    await updateConfig({ userId: person.id, paused: false });
    showToast(t('sync.signedInAs', { name: person.name }));
  });

  // Switch account is at the foot of the Sync screen, and the full reason at its head can be out of sight.
  useEffect(() => {
    if (signIn.error) showToast(signIn.error.message);
  }, [signIn.error]);

  useEffect(() => {
    if (!loop || paused) return undefined;
    return loop.subscribe(() => {
      // The loop finds the same at the next launch, so a flag that cannot be written costs nothing.
      if (loop.getStatus().problem?.kind === 'signed-out') updateConfig({ paused: true }).catch(() => undefined);
    });
  }, [loop, paused, updateConfig]);

  return loop ? <SyncContext value={{ backendUrl, loop, signIn }}>{children}</SyncContext> : null;
}

/** Keeps the register in step with its backend. In the other modes it does nothing. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const { backendUrl } = useMode();
  return backendUrl ? <Synchronised backendUrl={backendUrl}>{children}</Synchronised> : children;
}
