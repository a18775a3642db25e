export * from './commands/author';
export * from './commands/column-choice';
export { createCustomField, deleteCustomField, listCustomFields, updateCustomField } from './commands/custom-fields';
export * from './commands/cycles';
export { discardDraft, saveDraft } from './commands/drafts';
export { listDrafts } from './queries/drafts';
export { createEquipment, deleteEquipment, updateEquipment } from './commands/equipment';
export * from './commands/faults';
export * from './commands/inspections';
export * from './commands/lots';
export { setPerson } from './commands/person';
export * from './commands/places';
export * from './commands/tags';
export * from './commands/verdicts';
export type * from './database/database.types';
export * from './queries/choices';
export * from './queries/edit-history';
export { getEquipmentDetail, listRevisions, type EquipmentDetail, type SampleCover } from './queries/equipment-detail';
export type { EquipmentFilter } from './queries/equipment-filter';
export {
  browseEquipment,
  countEquipment,
  listEquipment,
  listEquipmentIds,
  type EquipmentSummary,
} from './queries/equipment-list';
export { getFault, listFaults, type FaultSummary } from './queries/faults';
export * from './queries/holdings';
export * from './queries/inspections';
export * from './queries/lot-list';
export * from './queries/lots';
export * from './queries/overview';
export type { Page } from './queries/paging';
export * from './queries/tagging-round';
export { identifyTag, listTagCandidates, type KnownTag } from './queries/tags';
export * from './sample/sample-tags';
export * from './register';
export type { CommitOptions } from './store/commit';
export { addLoosePhoto, removeAbandonedPhotos } from './photos/loose-photos';
export type * from './photos/photo-store.types';
export * from './sample/load-sample-plant';
export * from './export/export-register';
export * from './export/table-file';
export { IMPORT_FIELDS } from './import/headings';
export * from './import/describe-row';
export { HEADER_SEARCH_ROWS } from './import/find-layout';
export * from './import/import-files';
export * from './import/import-register';
export type { ImportChoices, ImportField, Layout, OnProgress, Question, Sheet } from './import/import.types';
export type { ImportPlan } from './import/plan-import';
export type { PlannedRow } from './import/row-planner';
export * from './reports/inspection-report';
export * from './reports/overdue-report';
export * from './sync/conflicts';
export * from './sync/counts';
export { listDuplicates, type Duplicate } from './sync/duplicates';
export { queueStoredRecords } from './sync/resend';
export * from './sync/settle-changes';
export * from './sync/sync-loop';
export type * from './sync/sync.types';
export * from './sync/syncer';
export { listRejectedChanges, listWaitingChanges, type ChangeSummary } from './sync/unsent-changes';
export type { BackupJob, BackupProgress, BackupSummary, CheckedBackup } from './backup/backup.types';
export * from './backup/check-backup';
export { getRestoreObstacle, restoreBackup, type RestoredBackup } from './backup/restore-backup';
export { saveBackup, type SavedBackup } from './backup/save-backup';
export { undoUnfinishedRestore } from './backup/unfinished-restore';
