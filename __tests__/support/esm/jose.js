module.exports = require('./require')('jose');
