// Jest's global setup. Without it, each worker would make the template for itself.
module.exports = require('./databaseTemplate').readTemplate;
