export type Queue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs its tasks one at a time, in the order given. */
export const createQueue = (): Queue => {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.then(
      () => {},
      () => {},
    );
    return result;
  };
};
