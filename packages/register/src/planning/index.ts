export { deferInspections, endDeferral, getDeferrals } from './deferrals';
export * from './pack-progress';
export * from './plan';
export { createWorkPack, deleteWorkPack, updateWorkPack } from './work-packs';
