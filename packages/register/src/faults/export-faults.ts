import { t, type FaultFilter } from '@hei/shared';
import type { CsvCell } from '../export/csv';
import { readInBatches } from '../export/read-in-batches';
import type { ExportColumn, ExportTable } from '../export/table-file';
import type { OnProgress } from '../import/import.types';
import { selectFaults, summariseFaults, type FaultSummary } from '../queries/faults';
import type { Register } from '../register';

type Cell = (summary: FaultSummary) => CsvCell;
const column = (heading: string, cellOf: Cell): ExportColumn<FaultSummary> => ({ heading, cellOf });
const dayColumn = (heading: string, cellOf: Cell): ExportColumn<FaultSummary> => ({ heading, cellOf, isDate: true });

const COLUMNS = [
  column(t('faults.field.tagNo'), ({ equipment }) => equipment?.tagNo),
  column(t('faults.field.equipment'), ({ equipment }) => equipment?.description),
  column(t('faults.field.site'), ({ site }) => site?.name),
  column(t('faults.field.area'), ({ area }) => area?.name),
  column(t('faults.field.zone'), ({ area }) => area?.zone),
  column(t('faults.field.fault'), ({ fault }) => fault.title),
  column(t('faults.field.note'), ({ fault }) => fault.note),
  column(t('faults.field.severity'), ({ fault }) => t(`terms.severity.${fault.severity}`)),
  column(t('faults.field.state'), ({ fault }) => t(`faults.state.${fault.state}`)),
  dayColumn(t('faults.field.found'), ({ fault }) => fault.raisedOn),
  column(t('faults.field.raisedBy'), ({ fault }) => fault.raisedBy),
  dayColumn(t('faults.field.fixBy'), ({ fault }) => fault.fixBy),
  dayColumn(t('faults.field.firstFixBy'), ({ fault }) => fault.firstFixBy),
  column(t('faults.field.daysLate'), ({ daysLate }) => daysLate || undefined),
  column(t('faults.field.owner'), ({ fault }) => fault.owner),
  column(t('faults.field.workOrder'), ({ fault }) => fault.workOrder),
  dayColumn(t('faults.field.repairedOn'), ({ fault }) => fault.repair?.on),
  column(t('faults.field.rectification'), ({ fault }) => fault.repair?.note),
  dayColumn(t('faults.field.ended'), ({ fault }) => fault.ending?.on),
  column(t('faults.field.id'), ({ fault }) => fault.id),
];

/** The faults that a filter matches, for a maintenance system. `previewWorkOrders` reads the same file back. */
export function faultsTable(
  register: Register,
  filter: FaultFilter,
  onProgress?: OnProgress,
): ExportTable<FaultSummary> {
  return { columns: COLUMNS, batches: readInBatches(register, selectFaults(filter), summariseFaults, onProgress) };
}
