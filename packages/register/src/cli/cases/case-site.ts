import { deepStrictEqual } from 'node:assert';
import { AGREED } from '../../testing/agreed';
import type { AreaInput, EquipmentInput } from '@hei/shared';
import {
  cancelCycle,
  closeFault,
  createArea,
  createEquipment,
  createLot,
  generateSample,
  getEquipmentDetail,
  getHomeCounts,
  listEquipment,
  listLots,
  updateArea,
  updateEquipment,
  updateLot,
  type Register,
} from '../..';
import { equipmentInput, inspect } from '../../testing';
import type { Step } from './case.types';
import { checkMarking } from './check-marking';
import { checkUid } from './check-uid';

type StepOf<Kind> = Extract<Step, { do: Kind }>;

function idOf(ids: Map<string, string>, name: string): string {
  const id = ids.get(name);
  if (!id) throw new Error(`No earlier step created "${name}".`);
  return id;
}

/** Acts out a case's steps on one site, through the commands and queries that the app uses. */
export class CaseSite {
  private readonly areas = new Map<string, string>();
  private readonly items = new Map<string, string>();
  private readonly lots = new Map<string, string>();

  constructor(
    private readonly register: Register,
    private readonly siteId: string,
  ) {}

  async perform(step: Step): Promise<unknown> {
    switch (step.do) {
      case 'area':
        return this.saveArea(step);
      case 'equipment':
        return this.saveEquipment(step);
      case 'lot':
        return this.saveLot(step);
      case 'sample':
        return this.sample(step);
      case 'cancelCycle':
        return cancelCycle(this.register, idOf(this.lots, step.lot), AGREED);
      case 'inspect':
        return inspect(this.register, idOf(this.items, step.tag), step.grade, step.fail);
      case 'readMarking':
        return checkMarking(step);
      case 'readUid':
        return checkUid(step);
      case 'closeFaults':
        return this.closeFaults(step);
      case 'expect':
        return this.expect(step);
      default:
        throw new Error(`Unknown step: ${JSON.stringify(step)}`);
    }
  }

  private async saveArea({ id: name, on, do: kind, refused, ...fields }: StepOf<'area'>): Promise<void> {
    const id = this.areas.get(name);
    if (id) await updateArea(this.register, id, fields, AGREED);
    else this.areas.set(name, await createArea(this.register, { siteId: this.siteId, name, ...fields } as AreaInput));
  }

  private async saveEquipment(step: StepOf<'equipment'>): Promise<void> {
    const { tag, area, installedAt, lastDetailedAt, on, do: kind, refused, ...rest } = step;
    const fields: Partial<EquipmentInput> = rest;
    if (area) fields.areaId = idOf(this.areas, area);
    if ('installedAt' in step) fields.installedAt = installedAt ?? undefined;
    if ('lastDetailedAt' in step) fields.enteredDetailedAt = lastDetailedAt ?? undefined;

    const id = this.items.get(tag);
    if (id) await updateEquipment(this.register, id, fields, AGREED);
    else this.items.set(tag, await createEquipment(this.register, equipmentInput('', tag, fields)));
  }

  private async saveLot({ id: name, members, on, do: kind, refused, ...rest }: StepOf<'lot'>): Promise<void> {
    const fields = { ...rest, ...(members && { memberIds: members.map((tag) => idOf(this.items, tag)) }) };
    const id = this.lots.get(name);
    if (id) return updateLot(this.register, id, fields, AGREED);
    const input = { siteId: this.siteId, name, memberIds: [], samplePercent: 100, intervalMonths: 36, ...fields };
    this.lots.set(name, await createLot(this.register, input, AGREED));
  }

  private async sample({ lot, picks }: StepOf<'sample'>): Promise<void> {
    const pickIds = new Set(await generateSample(this.register, idOf(this.lots, lot)));
    const picked = [...this.items].filter(([, id]) => pickIds.has(id)).map(([tag]) => tag);
    if (picks) deepStrictEqual(picked.sort(), [...picks].sort());
  }

  private async closeFaults({ tag }: StepOf<'closeFaults'>): Promise<void> {
    const { openFaults } = await getEquipmentDetail(this.register, idOf(this.items, tag));
    for (const fault of openFaults) await closeFault(this.register, fault.id, 'Repaired', 'pass');
  }

  private async expect({ equipment = {}, samplePercent = {}, home = {} }: StepOf<'expect'>): Promise<void> {
    for (const [tag, expected] of Object.entries(equipment)) {
      const id = idOf(this.items, tag);
      // Lists read the cache and the detail screen recomputes, so both are held to the case.
      const [listed] = (await listEquipment(this.register, { ids: [id] })).items;
      const { schedule, due } = await getEquipmentDetail(this.register, id);
      for (const view of [listed, { ...schedule, due }]) {
        const actual = view?.due ? [view.band, view.intervalMonths, view.due.nextDueAt, view.due.nextGrade] : null;
        deepStrictEqual({ [tag]: actual }, { [tag]: expected });
      }
    }
    const percents: Record<string, number> = {};
    for (let offset: number | null = 0; offset !== null;) {
      const { items, nextOffset } = await listLots(this.register, undefined, offset);
      for (const lot of items) percents[lot.name] = lot.samplePercent;
      offset = nextOffset;
    }
    deepStrictEqual(percents, { ...percents, ...samplePercent });
    const counts = await getHomeCounts(this.register);
    deepStrictEqual(counts, { ...counts, ...home });
  }
}
