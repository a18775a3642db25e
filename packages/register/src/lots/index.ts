export * from './due-samples';
export * from './suggest-lots';
