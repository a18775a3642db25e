export type NfcProblem =
  | 'no-hardware'
  | 'switched-off'
  | 'cancelled'
  | 'timed-out'
  | 'busy'
  | 'tag-lost'
  | 'wrong-tag'
  | 'unreadable'
  | 'failed';

export type NfcOutcome = { uid: string } | { problem: NfcProblem };

export interface NfcRequest {
  /** Shown on the system's sheet. */
  prompt: string;
  signal: AbortSignal;
  onListening(): void;
}

export interface Nfc {
  /** The system covers the screen with its own sheet while it listens. */
  hasSheet: boolean;
  /** Waits for one tag, after any earlier read has let go of the reader. Never rejects. */
  read(request: NfcRequest): Promise<NfcOutcome>;
  /**
   * Android only. Keeps the reader on, so that no tag goes to the system's own handler, and reports the tags that no
   * `read` is waiting for. Returns the way to stop.
   */
  hold?(onTag: (outcome: NfcOutcome) => void): () => void;
  /** Ends every read and the hold, and resolves once the reader is free. */
  release(): Promise<void>;
  /** Called when NFC is switched on or off. Returns the way to stop. */
  onRadioChange(listener: () => void): () => void;
  openSettings?(): Promise<unknown>;
}
