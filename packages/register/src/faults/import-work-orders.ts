/** Takes work orders and repair dates from an exported list of faults that a maintenance system has filled in. */
import {
  formatDay,
  groupBy,
  Refusal,
  refuse,
  stepsFor,
  t,
  type Day,
  type FaultStep,
  type TrackedFault,
} from '@hei/shared';
import { requireAction } from '../commands/person';
import type { OnProgress, Sheet } from '../import/import.types';
import { dayIn, surveyDates, type DateOrder } from '../import/read-dates';
import { inSteps } from '../import/steps';
import type { Reader, Register } from '../register';
import { commit } from '../store/commit';
import { faultEvents } from './fault-edits';
import { loadPlacedFaults, type PlacedFault } from './load-faults';
import { readWorkOrders, type WorkOrderCells } from './read-work-orders';

export interface WorkOrderChange {
  row: number;
  tagNo: string;
  /** As it stood at the preview. */
  fault: TrackedFault;
  steps: FaultStep[];
}

export interface WorkOrderPlan {
  changes: WorkOrderChange[];
  refused: { row: number; tagNo: string; message: string }[];
  unchanged: number;
  /** A date that reads two ways, where the file does not show which is meant. Nothing loads until a person says. */
  ambiguousDate: string | undefined;
  dateOrder: DateOrder | undefined;
}

function refuseRow(message: string): never {
  return refuse('refused-row', message);
}

/** A spreadsheet drops the leading zeros of a number. */
function isSameOrder(stored: string | undefined, cell: string): boolean {
  return stored === cell || stored?.replace(/^0+(?=\d+$)/, '') === cell;
}

function workOrderSteps(fault: TrackedFault, workOrder: string, today: Day): FaultStep[] {
  if (!workOrder || isSameOrder(fault.workOrder, workOrder)) return [];
  if (/^\d([.,]\d+)?E\+\d+$/i.test(workOrder)) refuseRow(t('workOrders.rounded', { workOrder }));
  if (fault.events.some((event) => isSameOrder(event.workOrder, workOrder)))
    refuseRow(t('workOrders.superseded', { workOrder }));
  return stepsFor(fault, { does: 'work-order', workOrder }, today);
}

function repairSteps(
  fault: TrackedFault,
  cells: WorkOrderCells,
  order: DateOrder | undefined,
  today: Day,
): FaultStep[] {
  if (!cells.repairedOn) return [];
  const on = dayIn(cells.repairedOn, order) ?? refuseRow(t('workOrders.notADate', { text: cells.repairedOn }));
  // A repair that is already on record counts once, even if its re-check has since failed.
  if (fault.events.some((event) => event.on === on && (event.kind === 'repaired' || event.kind === 'closed')))
    return [];
  if (fault.ending) refuseRow(t('workOrders.alreadyEnded', { day: formatDay(fault.ending.on) }));

  const workOrder = cells.workOrder || fault.workOrder;
  const rectification = cells.note || (workOrder && t('workOrders.repairedUnder', { workOrder }));
  const repair = stepsFor(fault, { does: 'repair', on, note: rectification || t('workOrders.reported') }, today);
  return rectification && fault.severity !== 'high' ? [...repair, { kind: 'closed', on }] : repair;
}

async function faultsById({ db }: Reader, ids: string[]): Promise<Map<string, PlacedFault>> {
  return new Map((await loadPlacedFaults(db, 'id', ids)).map((placed) => [placed.fault.id, placed]));
}

/** Says what the file would do, and changes nothing. */
export async function previewWorkOrders(
  register: Register,
  sheets: readonly Sheet[],
  chosenOrder?: DateOrder,
  onProgress?: OnProgress,
): Promise<WorkOrderPlan> {
  const rows = readWorkOrders(sheets);
  const { order, ambiguous } = surveyDates(rows.map(({ repairedOn }) => repairedOn));
  const dateOrder = order ?? chosenOrder;
  const plan: WorkOrderPlan = {
    changes: [],
    refused: [],
    unchanged: 0,
    ambiguousDate: order ? undefined : ambiguous,
    dateOrder,
  };
  if (ambiguous && !dateOrder) return plan;

  for await (const batch of inSteps([...groupBy(rows, ({ id, row }) => id || row).values()], onProgress)) {
    await register.read(async (reader) => {
      const found = await faultsById(
        reader,
        batch.map(([{ id }]) => id),
      );
      for (const [cells, ...repeats] of batch) {
        const { fault, equipment } = found.get(cells.id) ?? {};
        const at = { row: cells.row, tagNo: equipment?.tagNo ?? cells.tagNo };
        try {
          if (!fault) refuseRow(t(cells.id ? 'workOrders.unknownId' : 'workOrders.noId'));
          const rival = repeats.find(
            (other) => other.workOrder !== cells.workOrder || other.repairedOn !== cells.repairedOn,
          );
          if (rival) refuseRow(t('workOrders.disagrees', { row: rival.row }));
          const steps = [
            ...workOrderSteps(fault, cells.workOrder, reader.today),
            ...repairSteps(fault, cells, dateOrder, reader.today),
          ];
          if (steps.length > 0) plan.changes.push({ ...at, fault, steps });
          else plan.unchanged += 1;
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          plan.refused.push({ ...at, message: error.message });
        }
      }
    });
  }
  return plan;
}

/** Loads all of a plan's changes, or none if one of its faults has moved on since the preview. */
export function importWorkOrders(register: Register, plan: WorkOrderPlan, onProgress?: OnProgress): Promise<void> {
  return register.write(async (tx) => {
    await requireAction(tx.db, 'import');
    for await (const changes of inSteps(plan.changes, onProgress)) {
      const current = await faultsById(
        tx,
        changes.map(({ fault }) => fault.id),
      );
      if (changes.some(({ fault }) => current.get(fault.id)?.fault.events.length !== fault.events.length)) {
        refuse('stale-preview', t('workOrders.stale'));
      }
      await commit(
        tx,
        changes.map(({ fault, steps }) => faultEvents(tx, fault, steps)),
      );
    }
  });
}
