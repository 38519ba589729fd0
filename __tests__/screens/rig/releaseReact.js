// React's release build, which phones run, draws several times faster. It has no
// `act`, so this one draws through React's scheduler for tests.
const mockAsReleased = name => {
  const {NODE_ENV} = process.env;
  process.env.NODE_ENV = 'production';
  const exported = jest.requireActual(name);
  process.env.NODE_ENV = NODE_ENV;
  return exported;
};

jest.mock('react/jsx-runtime', () => mockAsReleased('react/jsx-runtime'));
jest.mock('react-test-renderer', () => mockAsReleased('react-test-renderer'));
jest.mock('scheduler', () => mockAsReleased('scheduler/unstable_mock'));
jest.mock('react', () => {
  const flush = () => require('scheduler').unstable_flushAllWithoutAsserting();
  const act = work => {
    const result = work();
    flush();
    return result?.then ? result.then(flush) : Promise.resolve();
  };
  return {...mockAsReleased('react'), act};
});

// Each use of a React Native export would otherwise go through Jest's resolver.
jest.mock('react-native', () => {
  const loaded = Object.create(null);
  return new Proxy(jest.requireActual('react-native'), {
    get: (exported, name) => (loaded[name] ??= exported[name]),
  });
});
