export type AccountRoutes = {
  Welcome: undefined;
  Onboarding: undefined;
  Account: undefined;
  AccountEditor: undefined;
};
