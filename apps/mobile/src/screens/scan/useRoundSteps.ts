import { undoLink, type TagLink } from '@hei/register';
import type { Equipment } from '@hei/shared';
import { useState } from 'react';
import { useCommand } from '../../hooks/useCommand';

export interface RoundStep {
  equipment: Equipment;
  /** Absent if the item was skipped. */
  link?: TagLink;
}

export interface RoundSteps {
  last: RoundStep | undefined;
  skippedIds: string[];
  add(step: RoundStep): void;
  /** Takes back the last link or skip, and can be repeated back to the start of the round. */
  undo(): Promise<void>;
  revisitSkipped(): void;
}

/** What was done in this round. The links themselves are already in the register. */
export function useRoundSteps(): RoundSteps {
  const [steps, setSteps] = useState<RoundStep[]>([]);
  const { run } = useCommand();
  const last = steps.at(-1);
  return {
    last,
    skippedIds: steps.filter(({ link }) => !link).map(({ equipment }) => equipment.id),
    // An item stays on the screen until the next has loaded, which is time enough for a second tap or read.
    add: (step) =>
      setSteps((earlier) => [...earlier.filter(({ equipment }) => equipment.id !== step.equipment.id), step]),
    async undo() {
      if (!last) return;
      const { link } = last;
      if (link && !(await run((register) => undoLink(register, link))).ok) return;
      setSteps((all) => all.filter((step) => step !== last));
    },
    revisitSkipped: () => setSteps((all) => all.filter(({ link }) => link)),
  };
}
