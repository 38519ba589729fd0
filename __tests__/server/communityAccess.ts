/** The community's rows of the table in access.test.ts. */
export const communityAccess = {};
