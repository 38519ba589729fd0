// jose is only an ES module, which Node can require and Jest can't.
const {createRequire} = process.getBuiltinModule('module');

module.exports = createRequire(__filename)('jose');
