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

/** Those of them that use neither Flow nor one of Expo's Babel plugins. The app itself is compiled as for a phone. */
const NEED_NO_BABEL = [
  'react-native-(paper|reanimated|worklets|gesture-handler|screens|svg)/',
  ...COMPILED.filter((name) => !/react-native|expo$/.test(name)),
];

/** A test file whose name ends in `.phones.test` runs as both phones. The others run once, as Android. */
const TEST_FILES = { ios: '**/*.phones.test.ts?(x)', android: '**/*.test.ts?(x)' };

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
    testMatch: [TEST_FILES[platform]],
    transform: {
      [`/node_modules/(${NEED_NO_BABEL.join('|')}).*\\.m?[jt]sx?$`]: '<rootDir>/jest-esbuild.js',
      ...preset.transform,
      '\\.[jt]sx?$': babel,
      '\\.mjs$': babel,
    },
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
