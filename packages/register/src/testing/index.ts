export * from './node-database';
export * from './test-register';
export * from './test-plant';
