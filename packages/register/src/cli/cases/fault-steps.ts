import type { Severity } from '@hei/shared';
import { closeFault, raiseFault } from '../../commands/faults';
import { loadOpenFaults } from '../../faults/load-faults';
import { getHomeCounts } from '../../queries/overview';
import type { Register } from '../../register';

export async function raiseFaultStep(register: Register, equipmentId: string, severity: Severity): Promise<void> {
  await raiseFault(register, { equipmentId, defect: 'Defect seen in passing', severity });
}

export async function closeFaultsStep(register: Register, equipmentId: string): Promise<void> {
  const faults = await register.read(({ db }) => loadOpenFaults(db, [equipmentId]));
  for (const { id } of faults) await closeFault(register, id, 'Repaired', 'pass');
}

export async function countLateFaults(register: Register): Promise<number> {
  return (await getHomeCounts(register)).lateFaults;
}
