const {projects, testTimeout} = require('../../jest.config');

module.exports = {
  ...projects.find(({displayName}) => displayName === 'node'),
  testTimeout,
  testEnvironment: require.resolve('./environment'),
  rootDir: '../..',
  roots: ['<rootDir>/__tests__/mutants'],
  testMatch: ['<rootDir>/__tests__/mutants/suite.js'],
};
