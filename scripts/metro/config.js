// The app's Metro configuration, for building both systems' bundles in one run.
module.exports = {
  ...require('../../metro.config'),
  transformerPath: require.resolve('./sharedTransformer'),
};
