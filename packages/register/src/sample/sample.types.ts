import type { AreaInput, EquipmentInput, FaultAction, FaultInput, Grade } from '@hei/shared';

// Every date of the sample plant is a number of days before today.

export type Nameplate = Pick<
  EquipmentInput,
  | 'type'
  | 'manufacturer'
  | 'model'
  | 'protection'
  | 'epl'
  | 'group'
  | 'tempClass'
  | 'surfaceTemp'
  | 'marking'
  | 'certNo'
>;

export interface SampleItem {
  tagNo: string;
  description: string;
  nameplate: Nameplate;
  risk: [likelihood: number, consequence: number];
  /** Its last Detailed before the site was entered in the register. */
  detailedDaysAgo?: number;
  extra?: Partial<EquipmentInput>;
}

export interface SampleSite {
  name: string;
  enteredDaysAgo: number;
  crewHours: number;
  areas: (Omit<AreaInput, 'siteId'> & { items: SampleItem[] })[];
}

export interface Finding {
  checkId: string;
  note: string;
}

/** An action is taken on the item's worst open fault. */
export type SampleFaultStep =
  | FaultAction
  | ({ does: 'raise' } & Omit<FaultInput, 'equipmentId'>)
  | { does: 'extend-by'; days: number; note: string }
  | { does: 'remove-item'; note: string };

export type SampleEvent = { daysAgo: number } & (
  | { does: 'make-lot'; lot: string; site: string; tags: string[]; samplePercent: number; intervalMonths: number }
  | { does: 'ease-lot'; lot: string; intervalMonths: number; reason: string }
  | { does: 'sample'; lot: string }
  | { does: 'inspect'; tags: string[]; grade: Grade; finding?: Finding }
  | { does: 'pack'; name: string; tags: string[]; days: number }
  | { does: 'defer'; tag: string; days: number; reason: string; precautions: string }
  | { does: 'file-papers' | 'sign-off' }
  | { does: 'fault'; tag: string; step: SampleFaultStep }
);
