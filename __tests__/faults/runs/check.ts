export const check = (rule, holds, what) => {
  if (!holds) {
    throw new Error(`Rule ${rule}: ${what}`);
  }
};

export const checkSame = (rule, found, wanted, what) =>
  found === wanted || check(rule, false, `${what} ${found}, not ${wanted}`);
