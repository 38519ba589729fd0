/* eslint-env node */
// For packages that are only ES modules, which Node can require and Jest can't.
module.exports = process.getBuiltinModule('module').createRequire(__filename);
