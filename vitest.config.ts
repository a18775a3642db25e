export default {
  test: {
    include: ['{packages/*,apps/server}/src/**/*.test.ts', 'scripts/**/*.test.ts', 'simulation/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
};
