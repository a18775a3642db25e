export * from './actions';
export { UNASSESSED_RISK } from './equipment-actions';
export * from './record-actions';
