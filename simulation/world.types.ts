import type { Dice } from './dice';
import type { Device } from './device';
import type { Host } from './host';
import type { Ledger } from './ledger';

/** Everything in one history. */
export interface World {
  dice: Dice;
  host: Host;
  ledger: Ledger;
  devices: Device[];
  /** While it is set, nothing goes wrong. */
  calm: boolean;
  /** Requests that were held up on the way, and may still arrive. */
  delayed: (() => Promise<unknown>)[];
  /** Lets time pass on every clock. */
  wait(ms: number): void;
  /** Lets other things happen while a request is on its way. */
  meanwhile(): Promise<void>;
  /** Notes an event, for the tally and for the story of a failure. */
  note(event: string, who?: string): void;
}
