import { deepStrictEqual } from 'node:assert';
import { atmosphereOf, nameKey, type AreaInput, type Epl, type EquipmentInput, type Zone } from '@hei/shared';
import {
  cancelCycle,
  enterPastInspection,
  recordNoAccess,
  replaceUnit,
  voidInspection,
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
import { selectValue } from '../../database/sql';
import { requireRecord } from '../../store/read-records';
import { AGREED, equipmentInput, inspect } from '../../testing';
import type { Step } from './case.types';
import { checkMarking } from './check-marking';
import { checkUid } from './check-uid';
import { closeFaultsStep, countLateFaults, raiseFaultStep } from './fault-steps';
import { importStep } from './import-step';
import { searchTags } from './search-step';

type StepOf<Kind> = Extract<Step, { do: Kind }>;

function idOf(ids: Map<string, string>, name: string): string {
  const id = ids.get(name);
  if (!id) throw new Error(`No earlier step created "${name}".`);
  return id;
}

/** The highest EPL of the zone's atmosphere, which is never unsuitable there. */
const eplFor = (zone: Zone): Epl => `${atmosphereOf(zone)}a`;

/** Acts out a case's steps on one site, through the commands and queries that the app uses. */
export class CaseSite {
  private readonly areas = new Map<string, string>();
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
      case 'pastInspection':
        return this.inspect(step);
      case 'void':
        return this.void(step);
      case 'replace':
        return this.replace(step);
      case 'noAccess':
        return recordNoAccess(this.register, { equipmentId: await this.item(step.tag), reason: 'no-access' });
      case 'raiseFault':
        return raiseFaultStep(this.register, await this.item(step.tag), step.severity);
      case 'import':
        return importStep(this.register, step);
      case 'search':
        return deepStrictEqual(await searchTags(this.register, step.text), step.finds);
      case 'readMarking':
        return checkMarking(step);
      case 'readUid':
        return checkUid(step);
      case 'closeFaults':
        return closeFaultsStep(this.register, await this.item(step.tag));
      case 'expect':
        return this.expect(step);
      default:
        throw new Error(`Unknown step: ${JSON.stringify(step)}`);
    }
  }

  private findItem(tag: string): Promise<string | undefined> {
    const sql = 'SELECT id FROM schedule WHERE tagKey = ? AND siteId = ?';
    return this.register.read(({ db }) => selectValue(db, sql, [nameKey(tag), this.siteId]));
  }

  private async item(tag: string): Promise<string> {
    const id = await this.findItem(tag);
    if (!id) throw new Error(`No earlier step created "${tag}".`);
    return id;
  }

  private async saveArea({ id: name, on, do: kind, refused, ...fields }: StepOf<'area'>): Promise<void> {
    const id = this.areas.get(name);
    if (id) await updateArea(this.register, id, fields, AGREED);
    else this.areas.set(name, await createArea(this.register, { siteId: this.siteId, name, ...fields } as AreaInput));
  }

  private async saveEquipment(step: StepOf<'equipment'>): Promise<void> {
    const { tag, area, installedAt, lastDetailedAt, movable, on, do: kind, refused, ...rest } = step;
    const fields: Partial<EquipmentInput> = rest;
    if (area) {
      const areaId = idOf(this.areas, area);
      const { zone } = await this.register.read(({ db }) => requireRecord(db, 'area', areaId));
      Object.assign(fields, { areaId, epl: fields.epl ?? eplFor(zone) });
    }
    if ('movable' in step) fields.movable = movable ?? undefined;
    if ('installedAt' in step) fields.installedAt = installedAt ?? undefined;
    if ('lastDetailedAt' in step) fields.enteredDetailedAt = lastDetailedAt ?? undefined;

    const id = await this.findItem(tag);
    if (id) await updateEquipment(this.register, id, fields, AGREED);
    else await createEquipment(this.register, equipmentInput('', tag, fields), AGREED);
  }

  private async saveLot({ id: name, members, on, do: kind, refused, ...rest }: StepOf<'lot'>): Promise<void> {
    const fields = { ...rest, ...(members && { memberIds: await Promise.all(members.map((tag) => this.item(tag))) }) };
    const id = this.lots.get(name);
    if (id) return updateLot(this.register, id, fields, AGREED);
    const input = { siteId: this.siteId, name, memberIds: [], samplePercent: 100, intervalMonths: 36, ...fields };
    this.lots.set(name, await createLot(this.register, input, AGREED));
  }

  private async sample({ lot, picks }: StepOf<'sample'>): Promise<void> {
    const pickIds = await generateSample(this.register, idOf(this.lots, lot));
    const details = await Promise.all(pickIds.map((id) => getEquipmentDetail(this.register, id)));
    const picked = details.map(({ equipment }) => equipment.tagNo);
    if (picks) deepStrictEqual(picked.sort(), [...picks].sort());
  }

  private async inspect(step: StepOf<'inspect' | 'pastInspection'>): Promise<string> {
    const { tag, grade, fail } = step;
    if (step.do === 'inspect') return inspect(this.register, await this.item(tag), grade, fail);
    const defects = fail ? [{ description: 'Defect on the sheet', severity: fail }] : [];
    const input = { day: step.date, grade, inspector: 'Contractor', defects };
    return enterPastInspection(this.register, await this.item(tag), input, AGREED);
  }

  private async void({ tag, nth, withdrawFaults }: StepOf<'void'>): Promise<void> {
    const sql = 'SELECT id FROM inspection WHERE equipmentId = ? ORDER BY rowid LIMIT 1 OFFSET ?';
    const params = [await this.item(tag), nth - 1];
    const id = await this.register.read(({ db }) => selectValue<string>(db, sql, params));
    if (!id) throw new Error(`"${tag}" has no inspection number ${nth}.`);
    await voidInspection(this.register, id, 'Entered in error', { ...AGREED, withdrawFaults });
  }

  private async replace({ tag, on, do: kind, refused, ...nameplate }: StepOf<'replace'>): Promise<void> {
    const { equipment } = await getEquipmentDetail(this.register, await this.item(tag));
    await replaceUnit(
      this.register,
      equipment.id,
      { ...equipment, serial: this.register.newId(), ...nameplate },
      AGREED,
    );
  }

  private async expect(step: StepOf<'expect'>): Promise<void> {
    const { equipment = {}, suitability = {}, samplePercent = {}, home = {}, lateFaults } = step;
    for (const [tag, expected] of Object.entries(suitability)) {
      const [listed] = (await listEquipment(this.register, { ids: [await this.item(tag)] })).items;
      deepStrictEqual(
        { [tag]: listed?.suitability === 'needs-assessment' ? 'unknown' : listed?.suitability },
        { [tag]: expected },
      );
    }
    if (lateFaults !== undefined) deepStrictEqual({ lateFaults: await countLateFaults(this.register) }, { lateFaults });
    for (const [tag, expected] of Object.entries(equipment)) {
      const id = await this.item(tag);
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
