import { getAuthor, getPerson, openRegister, setAuthor, setPerson, type Register } from '@hei/register';
import { messageOf, Refusal, t, type Person } from '@hei/shared';
import type { AppConfig, Mode } from '../platform/flags';
import type { Account, Blocker, ConfigPatch, ModePlatform, ModeState } from './mode.types';
import { changePin, checkPin, nextTryAt, savePin } from './pin';
import { recoverConfig } from './recover-config';
import { newRecoveryCode, recoverPin, saveRecoveryCode } from './recovery-code';
import { beginModeSession, type ModeSession } from './mode-session';
import { endSignIn, eraseSecrets, wipe } from './wipe';

type Phase = ModeState['phase'];
type StateIn<Allowed extends Phase> = Extract<ModeState, { phase: Allowed }>;

/**
 * Which mode the app is in, and every way into and out of one. Moves run one at a time, and a move that the current
 * phase does not allow is ignored, so a double tap or a stale screen can do no harm.
 */
export class ModeMachine {
  state: ModeState = { phase: 'starting' };
  session: ModeSession;
  private readonly platform: ModePlatform;
  private readonly listeners = new Set<() => void>();
  private queue: Promise<unknown> = Promise.resolve();
  private register?: Register;
  private claimed = false;

  constructor(platform: ModePlatform) {
    this.platform = platform;
    this.session = beginModeSession(platform.secrets);
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Also the way to try again when blocked. */
  launch = (): Promise<void> =>
    this.move(['starting', 'blocked'], async () => {
      this.enter({ phase: 'starting' });
      await this.resume().catch((error) => this.blockOpening(error));
    });

  choose = (mode: Mode): Promise<void> =>
    this.move(['choosing'], async () => {
      if (mode === 'evaluation') return this.setUp({ mode }, this.platform.loadSample);
      if (mode === 'single') return this.enter({ phase: 'creating-pin', recoveryCode: newRecoveryCode(this.platform) });
      // Stored, because signing in takes a browser away from the page.
      await this.platform.flags.write({ mode }).then(
        () => this.enter({ phase: 'signed-out' }),
        (error) => this.enter({ phase: 'choosing', setUpError: messageOf(error) }),
      );
    });

  finishSingleDevice = (pin: string, name: string): Promise<void> =>
    this.move(['creating-pin'], ({ recoveryCode }) =>
      this.setUp({ mode: 'single' }, async (register) => {
        await savePin(this.platform, pin);
        await saveRecoveryCode(this.platform, recoveryCode);
        if (name) await setAuthor(register, name);
      }),
    );

  finishSignIn = ({ name, role, ...account }: Account): Promise<void> =>
    this.move(['signed-out'], () =>
      this.setUp({ mode: 'sync', ...account }, (register) => setPerson(register, { id: account.userId, name, role })),
    );

  /** Rejects, with nothing changed, if it cannot be recorded. Once it is, the next launch finishes it if need be. */
  signOut = (): Promise<void> =>
    this.move(['open'], async (state) => {
      await this.platform.flags.write({ ...state.config, signedOut: true });
      try {
        await this.closeRegister({ phase: 'starting' }).finally(() => {
          this.session = beginModeSession(this.platform.secrets);
        });
        await this.resume();
      } catch (error) {
        this.blockOpening(error);
      }
    });

  signBackIn = (person: Person): Promise<void> =>
    this.move(['closed'], async (state) => {
      const config = { ...state.config, userId: person.id, signedOut: false, paused: false };
      await this.open(config, person).catch((error) => this.blockOpening(error));
    });

  backToModeSelect = (): Promise<void> =>
    this.move(['creating-pin', 'signed-out'], async ({ phase }) =>
      phase === 'signed-out' ? this.orderWipe() : this.enter({ phase: 'choosing' }),
    );

  unlock = (pin: string): Promise<void> =>
    this.move(['locked', 'open'], async (state) => {
      await checkPin(this.platform, pin);
      await this.letIn(state.config);
    });

  unlockWithCode = (code: string, newPin: string): Promise<void> =>
    this.move(['locked', 'open', 'blocked'], async () => {
      const config = await this.platform.flags.read();
      if (config === 'wipe-pending' || config?.mode !== 'single') return;
      await recoverPin(this.platform, code, newPin);
      await this.letIn(config);
    });

  /** Skips the queue, so that the lock is up as the app comes back into view. */
  lock = (): void => {
    const { state } = this;
    if (state.phase === 'open' && state.config.mode === 'single') this.enter({ ...state, covered: true });
  };

  nextPinTryAt = (): Promise<number> => nextTryAt(this.platform);

  changePin = (current: string, next: string): Promise<void> =>
    this.move(['open'], () => changePin(this.platform, current, next));

  /** It works only once `replaceRecoveryCode` has stored it. */
  newRecoveryCode = (): string => newRecoveryCode(this.platform);

  replaceRecoveryCode = (pin: string, code: string): Promise<void> =>
    this.move(['open'], async () => {
      await checkPin(this.platform, pin);
      await saveRecoveryCode(this.platform, code);
    });

  /** `session` is the caller's own, so that a late caller cannot change the next mode. */
  updateConfig = (session: ModeSession, patch: ConfigPatch): Promise<void> =>
    this.move(['open'], async (state) => {
      if (session !== this.session) return;
      const config = { ...state.config, ...patch };
      await this.platform.flags.write(config);
      if (this.state.phase === 'open') this.enter({ ...this.state, config });
    });

  /** Rejects, with nothing changed, if the order to wipe cannot be recorded. */
  reset = (): Promise<void> => this.move(['open', 'locked', 'closed', 'blocked'], () => this.orderWipe());

  private move<Allowed extends Phase>(
    from: Allowed[],
    work: (state: StateIn<Allowed>) => Promise<void>,
  ): Promise<void> {
    const isAllowed = (state: ModeState): state is StateIn<Allowed> => (from as Phase[]).includes(state.phase);
    // Checked now as well, because work that the wipe is waiting for must not queue behind it.
    if (!isAllowed(this.state)) return Promise.resolve();
    const result = this.queue.then(() => (isAllowed(this.state) ? work(this.state) : undefined));
    this.queue = result.catch(() => undefined);
    return result;
  }

  private enter(state: ModeState): void {
    this.state = state;
    for (const listener of this.listeners) listener();
  }

  private block(blocker: Blocker, error: unknown = ''): void {
    this.enter({ phase: 'blocked', blocker, detail: messageOf(error) });
  }

  private blockOpening(error: unknown): void {
    const code = error instanceof Refusal && error.problems[0]?.code;
    if (code === 'newer-database' || code === 'insecure-address') this.block(code);
    else this.block('cannot-open', error);
  }

  private async letIn(config: AppConfig): Promise<void> {
    if (this.state.phase === 'open') this.enter({ ...this.state, covered: false });
    else await this.open(config).catch((error) => this.blockOpening(error));
  }

  private async claim(): Promise<void> {
    if (!this.claimed) await this.platform.databaseFile.claim(() => this.enter({ phase: 'in-another-tab' }));
    this.claimed = true;
  }

  private async resume(): Promise<void> {
    const { flags, secrets } = this.platform;
    await this.claim();
    const config = (await flags.read()) ?? (await recoverConfig(this.platform));
    if (config === 'wipe-pending') return this.finishWipe();
    if (!config) {
      await eraseSecrets(secrets);
      return this.enter({ phase: 'choosing' });
    }
    if (config.mode === 'sync' && !config.backendUrl) return this.enter({ phase: 'signed-out' });
    if (config.signedOut) {
      await endSignIn(this.platform);
      return this.enter({ phase: 'closed', config });
    }
    if (config.mode !== 'single') return this.open(config);
    return (await secrets.get('pin')) ? this.enter({ phase: 'locked', config }) : this.block('pin-lost');
  }

  private async connect(mode: Mode): Promise<Register> {
    const { databaseFile, clock, newId } = this.platform;
    const database = await databaseFile.open();
    const onUpgrade = (fraction: number): void => this.enter({ phase: 'upgrading', fraction });
    try {
      return (this.register = await openRegister({
        database,
        clock,
        newId,
        keepsChangeLog: mode === 'sync',
        onUpgrade,
      }));
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  private async open(config: AppConfig, signingIn?: Person): Promise<void> {
    const register = this.register ?? (await this.connect(config.mode));
    if (signingIn) {
      await setPerson(register, signingIn);
      await this.platform.flags.write(config);
    } else if (config.userId && !(await getPerson(register))) {
      // Format 1 stored no role, and its Member is an Engineer. The next sync brings the real one.
      await setPerson(register, { id: config.userId, name: await getAuthor(register), role: 'Engineer' });
    }
    // Leftovers must not keep anyone from the register, and the next launch tries again.
    await this.platform.recover(register).catch(() => undefined);
    this.enter({ phase: 'open', config, register, covered: false });
  }

  /** The order to wipe stands until the last write replaces it, so a set-up cut short leaves nothing behind. */
  private async setUp(config: AppConfig, prepare: (register: Register) => Promise<unknown>): Promise<void> {
    this.enter({ phase: 'setting-up', mode: config.mode });
    try {
      await this.platform.flags.write('wipe-pending');
      const register = await this.connect(config.mode);
      await prepare(register);
      await this.platform.flags.write(config);
      this.enter({ phase: 'open', config, register, covered: false });
    } catch (error) {
      await this.finishWipe(messageOf(error));
    }
  }

  private async orderWipe(): Promise<void> {
    await this.claim();
    await this.platform.flags.write('wipe-pending');
    await this.finishWipe();
  }

  private async closeRegister(meanwhile: ModeState): Promise<void> {
    // Begun before the screens go, since they withdraw their work as they do.
    const stopped = this.session.end();
    this.enter(meanwhile);
    await stopped;
    const { register } = this;
    this.register = undefined;
    await register?.close();
  }

  private async finishWipe(setUpError?: string): Promise<void> {
    try {
      const progress = { label: t('reset.steps.stopping'), done: 0, total: 1 };
      await this.closeRegister({ phase: 'resetting', progress });
      await wipe(this.platform, (progress) => this.enter({ phase: 'resetting', progress }));
      this.session = beginModeSession(this.platform.secrets);
      this.enter({ phase: 'choosing', setUpError });
    } catch (error) {
      this.block('wipe-failed', error);
    }
  }
}
