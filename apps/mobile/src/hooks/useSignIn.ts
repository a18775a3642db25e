import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { signInBrowser } from '../platform/sign-in';
import {
  beginAttempt,
  completeAttempt,
  readAttempt,
  takeAttempt,
  type SignedIn,
  type SignInRequest,
} from '../sign-in/microsoft';
import { useSecrets } from './useMode';

interface State {
  /** What the latest attempt was for. It outlives the visit to Microsoft. */
  request?: SignInRequest;
  busy: boolean;
  error?: Error;
}

export interface SignIn extends State {
  start(request: SignInRequest): void;
}

/** Signs in with Microsoft, and finishes an attempt that an earlier launch began. What `onSignedIn` throws is shown. */
export function useSignIn(onSignedIn: (signedIn: SignedIn) => Promise<void>): SignIn {
  const secrets = useSecrets();
  const [state, setState] = useState<State>({ busy: false });
  // One piece of work at a time: Android delivers a redirect twice, and the second must find the attempt taken.
  const queue = useRef(Promise.resolve());
  const isStarting = useRef(false);

  function enqueue(work: () => Promise<void>): void {
    queue.current = queue.current
      .then(work)
      .catch((error: Error) => setState((before) => ({ ...before, error })))
      .then(() => setState((before) => ({ ...before, busy: false })));
  }

  async function finish(redirectUrl: string): Promise<void> {
    const attempt = await takeAttempt(secrets, redirectUrl);
    if (!attempt) return;
    setState({ request: attempt, busy: true });
    await onSignedIn(await completeAttempt(attempt, redirectUrl));
  }

  function start(request: SignInRequest): void {
    if (isStarting.current) return;
    isStarting.current = true;
    enqueue(async () => {
      setState({ request, busy: true });
      try {
        const redirectUrl = await signInBrowser.open(await beginAttempt(secrets, request));
        if (redirectUrl) await finish(redirectUrl);
      } finally {
        isStarting.current = false;
      }
    });
  }

  const recall = useEffectEvent(() =>
    enqueue(async () => setState({ request: await readAttempt(secrets), busy: false })),
  );
  const onRedirect = useEffectEvent((url: string) => enqueue(() => finish(url)));
  useEffect(() => {
    recall();
    return signInBrowser.onRedirect((url) => onRedirect(url));
  }, []);

  return { ...state, start };
}
