import { LONGEST_REQUEST_MS, REQUEST_TIMEOUT_MS } from '@hei/shared';

const GROWTH = 8;
const SHRINKAGE = 4;

/** A request should use well under its time, so that a link which slows down still gets it through. */
export const REQUEST_TARGET_MS = REQUEST_TIMEOUT_MS / 4;

/** How much one kind of request may carry, and for how long, on the link as it is now. */
export class Pace {
  timeout = REQUEST_TIMEOUT_MS;
  /** The last request, while it stands unanswered. */
  unanswered: { size: number; divisible: boolean } | undefined;

  constructor(
    public size: number,
    private readonly max: number,
  ) {}

  /** Takes a request of `size` that used `load` times the time that it should. */
  learn(size: number, load: number): void {
    const fitting = Math.min(size * GROWTH, size / load);
    // A small request is mostly latency, and says little about a full one.
    if (fitting > this.size || size * 2 >= this.size) this.resize(fitting);
  }

  answered(elapsedMs: number): void {
    if (elapsedMs < REQUEST_TIMEOUT_MS) this.timeout = REQUEST_TIMEOUT_MS;
  }

  /** The backend is there, so the unanswered request was too much for the link: ask for less, or wait longer. */
  slowDown(): void {
    if (this.unanswered?.divisible) this.resize(Math.min(this.size, this.unanswered.size) / SHRINKAGE);
    else this.timeout = Math.min(this.timeout * 2, LONGEST_REQUEST_MS);
    this.unanswered = undefined;
  }

  /** Halves a request that was refused whole, to find the entry at fault or the size that is accepted. */
  halve(size: number): void {
    this.resize(Math.min(this.size, size) / 2);
  }

  private resize(size: number): void {
    this.size = Math.max(1, Math.min(Math.floor(size), this.max));
  }
}
