export type LogbookRoutes = {
  Logbook: undefined;
  LoggedDive: {diveId: string};
  /** With no id, a new dive. */
  DiveEditor: {diveId: string} | undefined;
  DiveImport: {deviceId: string};
  Progress: undefined;
  Simulator: undefined;
  GearList: undefined;
  GearEditor: {gearId: string} | undefined;
};
