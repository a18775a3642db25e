export * from './lot-savings';
export * from './minutes';
export * from './outlook';
export * from './person-key';
export * from './progress';
export * from './run-forward';
export * from './shutdown';
