export * from './audit';
export * from './commands/author';
export { changeInBulk, type BulkChange } from './commands/bulk-change';
export * from './commands/bulk-preview';
export * from './commands/column-choice';
export { createCustomField, deleteCustomField, listCustomFields, updateCustomField } from './commands/custom-fields';
export * from './commands/cycles';
export { discardDraft, saveDraft } from './commands/drafts';
export { listDrafts } from './queries/drafts';
export { createEquipment, deleteEquipment, updateEquipment } from './commands/equipment';
export * from './commands/faults';
export * from './commands/inspections';
export * from './commands/lots';
export * from './commands/no-access';
export { correctPastInspection, enterPastInspection } from './commands/past-inspections';
export * from './commands/replace-unit';
export { voidInspection } from './commands/voids';
export { getPerson, setPerson } from './commands/person';
export * from './commands/places';
export * from './commands/tags';
export { endWalkRound, passOverStop, revisitSkippedStops, startWalkRound } from './commands/walk-round';
export * from './queries/walk-round';
export * from './queries/inspection-form';
export * from './queries/missed-visits';
export * from './commands/site-checks';
export * from './commands/field-changes';
export * from './commands/verdicts';
export type * from './database/database.types';
export * from './queries/choices';
export * from './queries/edit-history';
export { getEquipmentDetail, type EquipmentDetail, type SampleCover } from './queries/equipment-detail';
export type { EquipmentFilter } from './queries/equipment-filter';
export {
  countEquipment,
  countListed,
  listCountedEquipment,
  listEquipment,
  listEquipmentIds,
  type EquipmentSummary,
} from './queries/equipment-list';
export * from './faults';
export * from './planning';
export { prepareSearch } from './queries/equipment-search';
export * from './queries/holdings';
export * from './queries/inspections';
export { getCyclePicks, type CyclePicks, type CycleSummary, type OpenCycle } from './queries/lot-cycles';
export * from './queries/lot-list';
export * from './queries/lots';
export * from './lots';
export * from './queries/next-equipment';
export * from './queries/overview';
export type { Page } from './queries/paging';
export * from './queries/tagging-round';
export { identifyTag, listTagCandidates, type KnownTag } from './queries/tags';
export * from './sample/sample-tags';
export * from './register';
export type { CommitOptions } from './store/commit';
export { addLoosePhoto, removeAbandonedPhotos } from './photos/loose-photos';
export type * from './photos/photo-store.types';
export * from './photos/sound-photo';
export * from './sample/load-sample-plant';
export * from './export/export-register';
export * from './export/table-file';
export { IMPORT_FIELDS, importFieldLabel } from './import/import-fields';
export { describeRow } from './import/describe-row';
export { HEADER_SEARCH_ROWS } from './import/find-layout';
export * from './import/import-files';
export * from './import/import-register';
export type { ColumnUse, ImportChoices, ImportField, Layout, OnProgress, Question, Sheet } from './import/import.types';
export type { ImportPlan } from './import/plan-import';
export type { PlannedRow } from './import/row-planner';
export * from './documents';
export * from './reports/answers-report';
export {
  countInspectionReport,
  inspectionReportCsv,
  listInspectionReport,
  periodSchema,
  type Period,
  type ReportedInspection,
} from './reports/inspection-report';
export * from './reports/overdue-report';
export { listConflictIds, listConflicts, listItemConflicts, type ConflictSummary } from './sync/conflicts';
export { mergeDuplicates, type Mergeable } from './sync/merge-duplicates';
export * from './sync/settle-conflicts';
export * from './sync/counts';
export { listDuplicates, type Duplicate } from './sync/duplicates';
export { approveChanges } from './sync/others-work';
export { queueStoredRecords } from './sync/resend';
export * from './sync/settle-changes';
export * from './sync/sync-loop';
export type * from './sync/sync.types';
export * from './sync/syncer';
export { listRejectedChanges, listWaitingChanges, type ChangeSummary } from './sync/unsent-changes';
export type { BackupJob, BackupProgress, BackupSummary, CheckedBackup, SaveOutcome } from './backup/backup.types';
export { getBackupStatus, type BackupStatus } from './backup/last-backup';
export * from './backup/check-backup';
export { getRestoreObstacle, restoreBackup, type RestoredBackup } from './backup/restore-backup';
export { saveBackup, type SavedBackup } from './backup/save-backup';
export { undoUnfinishedRestore } from './backup/unfinished-restore';
export type { PastCounts } from './as-at/past-counts';
export * from './as-at/register-as-at';
export * from './dashboard/compliance';
export * from './dashboard/trend';
export { OVERDUE_AGES } from './queries/equipment-filter';
