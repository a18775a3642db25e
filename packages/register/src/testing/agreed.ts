import type { CommitOptions } from '../store/commit';

/** Answers whatever a command may ask. */
export const AGREED: CommitOptions = {
  endCover: true,
  tightenLot: true,
  reason: 'Agreed',
  unitChange: 'correction',
  openFaults: 'keep',
};
