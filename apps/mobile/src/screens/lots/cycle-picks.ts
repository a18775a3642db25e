import type { OpenCycle } from '@hei/register';

/** The picks that can still be done. */
export function remainingPicks({ pickIds, doneIds, strandedIds }: OpenCycle): string[] {
  const over = new Set([...doneIds, ...strandedIds]);
  return pickIds.filter((id) => !over.has(id));
}
