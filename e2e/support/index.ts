export { expect } from '@playwright/test';
export * from './modes';
export * from './test';
