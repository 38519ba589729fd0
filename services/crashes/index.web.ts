export const reportCrash = (error: unknown): void => console.error(error);
