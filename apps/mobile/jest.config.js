const LEFT_OUT = require('./left-out-modules');

/** Packages that ship only ES modules or uncompiled React Native source. */
const COMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@shopify',
  '@noble',
  '@exodus',
  'hucre',
  'jspdf',
];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babel = [
    'babel-jest',
    {
      // Named, because Babel would not find the app's configuration for the packages outside its folder.
      configFile: `${__dirname}/babel.config.js`,
      caller: { name: 'metro', bundler: 'jest', platform },
      // Jest runs CommonJS, which has no import().
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  ];
  return {
    ...preset,
    rootDir: __dirname,
    roots: ['<rootDir>/src'],
    transform: { ...preset.transform, '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    // As Metro resolves them for a phone.
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^jspdf$': 'jspdf/dist/jspdf.es.min.js',
      [LEFT_OUT.source]: '<rootDir>/src/testing/doubles/empty.ts',
    },
    transformIgnorePatterns: [`/node_modules/(?!${COMPILED.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/src/testing/set-up.ts'],
  };
}

// On a busy machine jest may say that a worker failed to exit: it allows half a second, and a 1 GB heap can take longer.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
