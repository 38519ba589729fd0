import FakeTimers from '@sinonjs/fake-timers';

/** A virtual clock that jumps to the next timer whenever nothing else can run. */
export const installClock = () => {
  const clock = FakeTimers.install({
    now: Date.UTC(2026, 5, 1),
    toFake: ['setTimeout', 'clearTimeout', 'Date'],
  });
  const settle = async (promise, limitMs = 600_000) => {
    let done = false;
    const finish = () => (done = true);
    promise.then(finish, finish);
    const deadline = clock.now + limitMs;
    while (true) {
      await new Promise(setImmediate);
      if (done) {
        return promise;
      }
      if (clock.countTimers() === 0 || clock.now > deadline) {
        throw new Error('it hangs');
      }
      clock.next();
    }
  };
  return {
    settle,
    reset: () => clock.reset(),
    uninstall: () => clock.uninstall(),
  };
};
