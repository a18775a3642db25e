import { refuse, t } from '@hei/shared';
import type { Register } from '../register';
import { hasBacklog } from '../schedule/backlog';

async function requireNoBacklog(register: Register): Promise<void> {
  if (await register.read(({ db }) => hasBacklog(db))) refuse('catching-up', t('sync.catchingUp.noExport'));
}

/** A long sync works out its due dates last. A screen can warn of that meanwhile, and a file cannot. */
export async function* withCurrentDueDates<Batch>(
  register: Register,
  batches: AsyncIterable<Batch>,
): AsyncGenerator<Batch> {
  await requireNoBacklog(register);
  yield* batches;
  await requireNoBacklog(register);
}
