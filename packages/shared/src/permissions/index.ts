export * from './actions';
export { UNASSESSED_RISK } from './equipment-actions';
export { makersOf, type Sender } from './judge-entry';
export * from './record-actions';
