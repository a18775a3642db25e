import type { Inspection } from '../records';

/** This id, and then that of each entry that it took the place of. A correction takes over their faults. */
export function withCorrectedIds(id: string, all: readonly Pick<Inspection, 'id' | 'past'>[]): string[] {
  const corrected = all.find((inspection) => inspection.id === id)?.past?.corrects;
  if (!corrected) return [id];
  const others = all.filter((other) => other.id !== id);
  return [id, ...withCorrectedIds(corrected, others)];
}
