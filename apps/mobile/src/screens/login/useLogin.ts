import { useState } from 'react';
import { ApiError, provisionBackend, t, type ProvisionStep } from '@hei/shared';
import { useConfirm } from '../../hooks/useConfirm';
import { useModeMachine, useSecrets } from '../../hooks/useMode';
import { useSignIn, type SignIn } from '../../hooks/useSignIn';
import type { SignedIn } from '../../sign-in/microsoft';
import { createTokenStore } from '../../sign-in/token-store';

export interface SetUpProgress {
  /** The step under way, or the one that failed. */
  step: ProvisionStep;
  error?: Error;
  retry(): void;
}

interface Login {
  signIn: SignIn;
  /** Set while Set up backend is running, or has failed. */
  setUp?: SetUpProgress;
  leaveSetUp(): void;
}

interface Provisioning {
  signedIn: SignedIn;
  error?: Error;
}

function stepOf({ error }: Provisioning): ProvisionStep {
  if (!(error instanceof ApiError)) return 'schema';
  return error.details.step ?? (error.kind === 'signed-out' ? 'sign-in' : 'schema');
}

export function useLogin(): Login {
  const machine = useModeMachine();
  const secrets = useSecrets();
  const confirm = useConfirm();
  const [provisioning, setProvisioning] = useState<Provisioning>();
  const [hasLeft, setHasLeft] = useState(false);

  async function enter({ backendUrl, client, person }: SignedIn): Promise<void> {
    await createTokenStore(secrets, backendUrl).write(await client.tokens.read());
    await machine.finishSignIn({ backendUrl, userId: person.id, name: person.name, role: person.role });
  }

  async function provision(signedIn: SignedIn): Promise<void> {
    setProvisioning({ signedIn });
    try {
      const { steps } = await provisionBackend(signedIn.client);
      await enter(signedIn);
      const message = steps.map((step, index) => `${index + 1}. ${step.message}`).join('\n');
      void confirm({ title: t('login.setUp.done'), message });
    } catch (error) {
      setProvisioning({ signedIn, error: error as Error });
    }
  }

  const signIn = useSignIn(async (signedIn) => {
    if (signedIn.setsUp) return provision(signedIn);
    if (!signedIn.provisioned) throw new Error(t('access.notProvisioned'));
    await enter(signedIn);
  });

  const start: SignIn['start'] = (request) => {
    setProvisioning(undefined);
    setHasLeft(false);
    signIn.start(request);
  };

  function progress(): SetUpProgress | undefined {
    const { request, busy, error } = signIn;
    if (hasLeft || !request?.setsUp) return undefined;
    const signInAgain = (): void => start(request);
    if (!provisioning) return busy || error ? { step: 'sign-in', error, retry: signInAgain } : undefined;
    const step = stepOf(provisioning);
    const retry = step === 'sign-in' ? signInAgain : () => void provision(provisioning.signedIn);
    return { step, error: provisioning.error, retry };
  }

  return { signIn: { ...signIn, start }, setUp: progress(), leaveSetUp: () => setHasLeft(true) };
}
