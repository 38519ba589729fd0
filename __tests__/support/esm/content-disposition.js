module.exports = require('./require')('content-disposition');
