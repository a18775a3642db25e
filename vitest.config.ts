export default {
  test: {
    include: ['{packages/*,apps/server}/src/**/*.test.ts', 'scripts/**/*.test.ts', 'simulation/*.test.ts'],
    // Loading the register afresh for each file took longer than most files' tests.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
};
