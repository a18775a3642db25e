export type { Tone } from './colors';
export * from './metrics';
export * from './typography';
export { useTheme } from './useTheme';
