import { Refusal } from '@hei/shared';
import { createSite } from '../..';
import { openTestRegister } from '../../testing';
import { CaseSite } from './case-site';
import type { Case, Step } from './case.types';

async function checkStep(site: CaseSite, step: Step): Promise<void> {
  try {
    await site.perform(step);
  } catch (error) {
    if (error instanceof Refusal && error.problems.some(({ code }) => code === step.refused)) return;
    throw error;
  }
  if (step.refused) throw new Error(`It should have been refused as ${step.refused}.`);
}

/** Throws at the first step that does not hold. */
export async function runCase({ steps }: Case): Promise<void> {
  if (!Array.isArray(steps) || steps.length === 0) throw new Error('The file has no steps.');
  const register = await openTestRegister();
  try {
    const site = new CaseSite(register, await createSite(register, { name: 'Site' }));
    for (const [index, step] of steps.entries()) {
      register.setToday(step.on);
      await checkStep(site, step).catch((error: Error) => {
        throw new Error(`Step ${index + 1} (${step.do} on ${step.on}): ${error.message}`);
      });
    }
  } finally {
    await register.close();
  }
}
