const babelJest = require('babel-jest').default;

const transformer = babelJest.createTransformer();

/** babel-jest, with a cache key that omits the project, so that the native projects share output. */
module.exports = {
  ...transformer,
  getCacheKey: (source, path, options) =>
    transformer.getCacheKey(source, path, { ...options, configString: '' }),
};
