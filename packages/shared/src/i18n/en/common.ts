export const common = {
  appName: 'Ex Inspection',
} as const;
