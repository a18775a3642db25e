export * from './memory-backend';
export * from './memory-photos';
export * from './node-database';
export * from './test-register';
export * from './test-device';
export * from './test-entries';
export * from './test-plant';
export { backupOf, busyDevice, restoreInto } from './test-backup';
export * from './agreed';
