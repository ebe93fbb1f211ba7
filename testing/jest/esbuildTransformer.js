const { createHash } = require('node:crypto');

const esbuild = require('esbuild');

/** Compiles TypeScript and ES modules for the Node projects. It does not hoist `jest.mock`. */
module.exports = {
  getCacheKey(source, path) {
    return createHash('sha256').update(`${esbuild.version}\0${path}\0${source}`).digest('hex');
  },
  process(source, path) {
    return esbuild.transformSync(source, {
      sourcefile: path,
      loader: path.endsWith('.tsx') ? 'tsx' : 'ts',
      jsx: 'automatic',
      format: 'cjs',
      target: 'node20',
      // Jest's module registry supports only `require`.
      supported: { 'dynamic-import': false },
      sourcemap: 'both',
    });
  },
};
