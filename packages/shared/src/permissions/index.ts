export * from './actions';
export { actionOfEquipmentField, UNASSESSED_RISK } from './equipment-actions';
export { makersOf, type Sender } from './judge-entry';
export * from './record-actions';
