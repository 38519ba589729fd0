/** The community's environment variables, as a zod shape. */
export const communitySettings = {};
