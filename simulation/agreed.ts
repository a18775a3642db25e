/** People in the simulation agree to whatever a command asks, and give a reason when it wants one. */
export const AGREED = {
  endCover: true,
  tightenLot: true,
  reason: 'Simulated',
  unitChange: 'correction',
  openFaults: 'keep',
} as const;
