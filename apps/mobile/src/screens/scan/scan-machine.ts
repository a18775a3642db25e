import type { Nfc, NfcOutcome, NfcProblem } from '../../platform/nfc.types';

/** `paused` waits for the screen to come back, `resting` for a tap. `no-reader` is a browser. */
export type ReaderPhase = 'paused' | 'starting' | 'listening' | 'resting' | 'no-reader' | NfcProblem;

export interface TagRead {
  /** See `readUid`. */
  readings: readonly string[];
  /** A reader had the tag in front of it. A UID that was typed or pasted proves no visit. */
  isScan: boolean;
}

interface ScanHost {
  prompt(): string;
  /** Nothing else is read until this settles. It reports its own errors. */
  onRead(read: TagRead): Promise<void>;
  /** Listen again after each tag. */
  isContinuous: boolean;
}

const ARMED: readonly ReaderPhase[] = ['paused', 'starting', 'listening'];
const UNAVAILABLE: readonly ReaderPhase[] = ['no-reader', 'no-hardware', 'switched-off'];

export function isBadRead(phase: ReaderPhase): phase is 'tag-lost' | 'wrong-tag' | 'unreadable' | 'failed' {
  return ['tag-lost', 'wrong-tag', 'unreadable', 'failed'].includes(phase);
}

/** Decides when the reader listens, and hands each tag to its host once. */
export class ScanMachine {
  private phase: ReaderPhase;
  private isFocused = false;
  private isForeground = true;
  private isHandling = false;
  private session: AbortController | undefined;
  private lastUid: string | undefined;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly nfc: Nfc | undefined,
    private readonly host: ScanHost,
  ) {
    this.phase = nfc ? 'paused' : 'no-reader';
  }

  readonly getPhase = (): ReaderPhase => this.phase;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Each arrival on the screen starts a scan, whatever ended the last. */
  setFocused(isFocused: boolean): void {
    this.isFocused = isFocused;
    if (isFocused) this.scan();
    else this.reconsider();
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    this.reconsider();
  }

  /** Lets the last tag count again, as after an Undo. */
  forgetLastTag(): void {
    this.lastUid = undefined;
  }

  scan(): void {
    this.forgetLastTag();
    if (this.nfc && !this.session) this.arm();
  }

  cancel(): void {
    if (ARMED.includes(this.phase)) this.stop('cancelled');
  }

  /** Starts afresh if a tag is still wanted. Android's listening does not survive the radio going off and on. */
  reconsider(): void {
    if (ARMED.includes(this.phase) || this.phase === 'switched-off') this.arm();
  }

  /** The one way in for a tag, from the phone's reader or from anywhere else. Says whether it was taken. */
  accept(read: TagRead): boolean {
    // Kept for later, it could land on an item that the person has not seen yet.
    if (this.isHandling || !this.isFocused) return false;
    void this.handle(read);
    return true;
  }

  private async handle(read: TagRead): Promise<void> {
    this.isHandling = true;
    // A system sheet would hide the result and the screen's own buttons, so it waits to be asked for.
    const listensAgain = this.host.isContinuous && !this.nfc?.hasSheet;
    if (!UNAVAILABLE.includes(this.phase)) this.stop(listensAgain ? 'paused' : 'resting');
    try {
      await this.host.onRead(read);
    } finally {
      this.isHandling = false;
      if (this.phase === 'paused') this.arm();
    }
  }

  private arm(): void {
    if (!this.nfc || !this.isFocused || !this.isForeground || this.isHandling) return this.stop('paused');
    this.stop('starting');
    const session = new AbortController();
    this.session = session;
    const onListening = (): void => this.setPhase('listening');
    void this.nfc
      .read({ prompt: this.host.prompt(), signal: session.signal, onListening })
      .then((outcome) => (session.signal.aborted ? undefined : this.finish(outcome)));
  }

  /** Also takes what Android finds between requests, since its reader never stops. */
  finish(outcome: NfcOutcome): void {
    if ('problem' in outcome) return this.stop(outcome.problem);
    // A phone that is still resting on the last tag finds it again as soon as it listens.
    if (outcome.uid === this.lastUid) return this.arm();
    this.lastUid = outcome.uid;
    this.accept({ readings: [outcome.uid], isScan: true });
  }

  private stop(phase: ReaderPhase): void {
    this.session?.abort();
    this.session = undefined;
    this.setPhase(phase);
  }

  private setPhase(phase: ReaderPhase): void {
    this.phase = phase;
    for (const listener of this.listeners) listener();
  }
}
