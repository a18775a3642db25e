export * from './certificate-numbers';
export * from './competence';
export * from './file-formats';
export * from './relaxing-edits';
