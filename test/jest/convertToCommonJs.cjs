const { transformSync } = require('esbuild');

/** A Jest transformer for plain ES modules, which Babel takes minutes to convert. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      format: 'cjs',
      sourcemap: true,
      supported: { 'dynamic-import': false },
    }),
};
