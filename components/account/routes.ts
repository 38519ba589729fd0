export type AccountRoutes = {Welcome: undefined; Account: undefined};
