export const accountStrings = {} as const;

export const accountFailures = {offline: "You're offline"} as const;
