export { deferInspections, endDeferral, getDeferrals } from './deferrals';
export * from './pack-progress';
export * from './plan';
export { createWorkPack, deleteWorkPack, previewWorkPack, updateWorkPack } from './work-packs';
