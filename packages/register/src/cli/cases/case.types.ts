import type { Concept, Day, Environment, Epl, Grade, Severity, UidSource, Zone } from '@hei/shared';

interface StepFields {
  area: { id: string; zone?: Zone; environment?: Environment };
  equipment: {
    tag: string;
    area?: string;
    likelihood?: number;
    consequence?: number;
    protection?: Concept[];
    epl?: Epl;
    installedAt?: Day | null;
    lastDetailedAt?: Day | null;
    status?: 'active' | 'removed';
  };
  lot: { id: string; members?: string[]; samplePercent?: number; intervalMonths?: number };
  sample: { lot: string; picks?: string[] };
  cancelCycle: { lot: string };
  inspect: { tag: string; grade: Grade; fail?: Severity };
  closeFaults: { tag: string };
  readUid: { from: UidSource; read: string; stored: string | null };
  readMarking: { text: string; protection: Concept[]; epl: Epl | null; group: string | null; tempClass: string | null };
  expect: {
    equipment?: Record<string, unknown>;
    samplePercent?: Record<string, number>;
    home?: Record<string, number>;
  };
}

export type Step = {
  [Kind in keyof StepFields]: { on: Day; do: Kind; refused?: string } & StepFields[Kind];
}[keyof StepFields];

export interface Case {
  name: string;
  steps: Step[];
}
