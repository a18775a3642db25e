export * from './node-database';
export * from './test-register';
