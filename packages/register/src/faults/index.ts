export {
  getFault,
  listFaultChoices,
  type FaultChoices,
  listFaultIds,
  listFaults,
  type FaultDetail,
  type FaultSummary,
} from '../queries/faults';
export * from './export-faults';
export * from './import-work-orders';
export * from './repeats';
