import type {StarterName} from '../../diving';

export type DeviceRoutes = {
  Devices: undefined;
  AddDevice: undefined;
  DeviceDetail: {deviceId: string};
  ComputerSettings: {deviceId: string};
  /** From Device Detail, a push goes to that computer. */
  Profiles: {deviceId: string} | undefined;
  ProfileEditor: {deviceId?: string} & (
    | {profileId: string}
    | {copyOf: string}
    | {starter: StarterName}
    | {captureFrom: string}
  );
  Push: undefined;
};
