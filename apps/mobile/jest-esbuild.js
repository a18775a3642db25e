const { transformSync } = require('esbuild');

/** Compiles a library for jest, many times faster than Babel does. */
module.exports = {
  process: (source, path) => ({
    code: transformSync(source, {
      loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      // As in Babel, a field that is only declared has no value.
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    }).code,
  }),
};
