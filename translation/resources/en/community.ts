export const communityStrings = {} as const;

export const communityFailures = {} as const;
