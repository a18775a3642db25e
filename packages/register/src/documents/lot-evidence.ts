import { localDay, t } from '@hei/shared';
import { where } from '../queries/equipment-filter';
import { summariseIds } from '../queries/summarise-ids';
import { getLotDetail } from '../queries/lots';
import type { Register } from '../register';
import { findRecord } from '../store/read-records';
import { facts, lines, notice, section, table } from './blocks';
import { ITEM_COLUMNS } from './common-parts';
import type { DocumentJob, PrintedDocument } from './document.types';
import { readAll } from './job';
import { loadNamedCycles, samplingTables } from './sampling-tables';

const { tagNo, description, area, zone, lastCounted, due, grade } = ITEM_COLUMNS;
const MEMBER_COLUMNS = [tagNo, description, area, zone, lastCounted, due, grade];

export async function describeLot(register: Register, id: string, job: DocumentJob): Promise<PrintedDocument> {
  const { lot, samplePercent, isHeld, activeMembers, eligibility } = await getLotDetail(register, id);
  const cycles = await register.read((reader) => loadNamedCycles(reader, id, lot.name));
  const from = where('schedule WHERE lotId = ? AND dueOn IS NOT NULL', id);
  const members = await readAll(register, () => ({ from, order: 'tagKey' }), summariseIds, job);
  return {
    kindName: t('documents.kind.lot'),
    title: lot.name,
    site: await register.read(({ db }) => findRecord(db, 'site', lot.siteId)),
    fileName: `sampling-${lot.name}-${localDay(register.now())}`,
    sections: [
      section(
        undefined,
        isHeld && notice('fail', t('documents.lot.held')),
        eligibility.length > 0 &&
          notice('warning', t('documents.lot.ineligible'), lines(...eligibility.map(({ message }) => message))),
        facts(
          [t('documents.lot.inService'), activeMembers],
          [t('documents.lot.percent'), t('documents.lot.percentOf', { percent: samplePercent })],
          [t('documents.label.interval'), t('terms.months', { count: lot.intervalMonths })],
        ),
      ),
      section(
        t('auditPack.method.sampling.title'),
        { kind: 'text', text: t('auditPack.method.sampling.text') },
        ...samplingTables(cycles, { namesLots: false }),
      ),
      section(t('documents.lot.inService'), table(MEMBER_COLUMNS, members)),
    ],
  };
}
