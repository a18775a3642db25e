export type { Check } from './check.types';
export * from './checklist';
export * from './findings';
