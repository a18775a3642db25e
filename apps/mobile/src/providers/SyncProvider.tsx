import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useLayoutEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { getPerson, setPerson, startSync, type SyncLoop } from '@hei/register';
import { createApiClient, createSyncApi, t, type ApiClient, type Role } from '@hei/shared';
import { RoleContext } from '../hooks/useCan';
import { useMode, useSecrets, useStopBeforeWipe } from '../hooks/useMode';
import { useRegister } from '../hooks/useRegister';
import { useSignIn, type SignIn } from '../hooks/useSignIn';
import { photoStore } from '../platform/photos';
import { showToast } from '../platform/toast';
import { createTokenStore, readSignIn, revokeSignIn } from '../sign-in/token-store';
import { onChanceToSync } from './sync-triggers';

export interface Sync {
  backendUrl: string;
  client: ApiClient;
  loop: SyncLoop;
  /** Signs in again, as the same person or another. The register and its unsent changes stay as they are. */
  signIn: SignIn;
}

export const SYNC_STATUS_KEY = ['sync-status'];
export const SyncContext = createContext<Sync | undefined>(undefined);

/** Read again after every write, since a sign-in or any reply from the backend can change it. */
function useStoredRole(): Role | undefined | 'loading' {
  const register = useRegister();
  const [role, setRole] = useState<Role | undefined | 'loading'>('loading');
  useEffect(() => {
    // If it cannot be read, the screens offer everything, and the commands still refuse.
    const read = async (): Promise<void> => setRole((await getPerson(register).catch(() => undefined))?.role);
    void read();
    return register.subscribe(() => void read());
  }, [register]);
  return role;
}

function useSyncLoop(client: ApiClient): SyncLoop | undefined {
  const register = useRegister();
  const queries = useQueryClient();
  const [loop, setLoop] = useState<SyncLoop>();

  useLayoutEffect(() => {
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
  }, [client, register, queries]);

  useStopBeforeWipe(() => loop?.stop());
  return loop;
}

function Synchronised({ backendUrl, children }: { backendUrl: string; children: ReactNode }): ReactElement | null {
  const register = useRegister();
  const secrets = useSecrets();
  const { paused, updateConfig } = useMode();
  const api = useMemo(
    () => createApiClient({ baseUrl: backendUrl, tokens: createTokenStore(secrets, backendUrl) }),
    [backendUrl, secrets],
  );
  const loop = useSyncLoop(api);
  const role = useStoredRole();

  const signIn = useSignIn(async ({ client, person }) => {
    const previous = await readSignIn(secrets);
    // The old sign-in goes first, and its last sync ends, so that nothing of the new person's is sent under it.
    await api.tokens.write(undefined);
    await loop?.syncNow();
    // If the backend cannot be told, the old sign-in runs out by itself.
    revokeSignIn(previous).catch(() => undefined);
    await setPerson(register, person);
    await api.tokens.write(await client.tokens.read());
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

  if (!loop || role === 'loading') return null;
  return (
    <SyncContext value={{ backendUrl, client: api, loop, signIn }}>
      <RoleContext value={role}>{children}</RoleContext>
    </SyncContext>
  );
}

/** Keeps the register in step with its backend. In the other modes it does nothing. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const { backendUrl } = useMode();
  return backendUrl ? <Synchronised backendUrl={backendUrl}>{children}</Synchronised> : children;
}
