export { countDueSamples, generateDueSamples } from './due-samples';
export * from './suggest-lots';
