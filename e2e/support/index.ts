export { expect } from '@playwright/test';
export * from './files';
export * from './modes';
export * from './sync';
export * from './test';
export * from './inspection';
