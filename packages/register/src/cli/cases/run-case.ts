import { Refusal } from '@hei/shared';
import { z } from 'zod';
import { createSite } from '../..';
import { openTestRegister } from '../../testing';
import { CaseSite } from './case-site';
import { stepSchema, type Case, type Step } from './case.types';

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
    for (const [index, given] of steps.entries()) {
      const { data: step, error } = stepSchema.safeParse(given);
      if (error) throw new Error(`Step ${index + 1} is not understood: ${z.prettifyError(error)}`);
      register.setToday(step.on);
      await checkStep(site, step).catch(({ message }: Error) => {
        throw new Error(`Step ${index + 1} (${step.do} on ${step.on}): ${message}`);
      });
    }
  } finally {
    await register.close();
  }
}
