export { expect } from '@playwright/test';
export * from './accessibility';
export * from './files';
export * from './modes';
export * from './sync';
export * from './test';
export * from './inspection';
export * from './screens';
