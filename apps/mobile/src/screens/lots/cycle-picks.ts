import type { CycleSummary } from '@hei/register';

export function remainingPicks({ pickIds, doneIds }: CycleSummary): string[] {
  const done = new Set(doneIds);
  return pickIds.filter((id) => !done.has(id));
}
