export const logbookStrings = {} as const;
