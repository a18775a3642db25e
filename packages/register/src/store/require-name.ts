import { refuse, relaxedBy, t, type TypedRecord } from '@hei/shared';
import { readSetting, SAMPLE_SETTING } from '../database/settings';
import type { Transaction } from '../register';

/** An auditor asks who relaxed or deleted something. Nobody audits the sample plant. */
export async function requireNameFor({ db, author }: Transaction, written: readonly TypedRecord[]): Promise<void> {
  if (author || !written.some(({ entity, payload }) => entity === 'revision' && relaxedBy(payload))) return;
  if (!(await readSetting(db, SAMPLE_SETTING))) refuse('needs-name', t('activity.needsName'));
}
