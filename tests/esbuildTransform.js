const { transformSync } = require('esbuild');

/** Core is plain TypeScript, so its tests can skip Babel and start several times sooner. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: sourcefile.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      sourcemap: 'both',
      supported: { 'dynamic-import': false },
    }),
};
