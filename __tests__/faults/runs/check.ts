export const check = (rule, holds, what) => {
  if (!holds) {
    throw new Error(`Rule ${rule}: ${what}`);
  }
};
