export type LogbookRoutes = {
  Logbook: undefined;
  DiveImport: {deviceId: string};
  Simulator: undefined;
  GearList: undefined;
};
