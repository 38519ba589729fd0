import {
  air,
  settingKeys,
  settingsCatalogue,
  slotsFor,
  tableValues,
  type SettingKey,
} from '../diving';
import type {DeviceModel, Gas, SettingValue, SettingValues} from '../models';

export type VirtualModel = {
  /** What it advertises, before its serial. */
  label: string;
  model: DeviceModel;
  serial: string;
  firmware: string;
  battery: number;
  hasClock: boolean;
  factoryValues: SettingValues;
  /** Its own limits, beyond the catalogue's. */
  takes: (key: string, value: SettingValue) => boolean;
};

const factory = (keys: SettingKey[], gases: Gas[]): SettingValues => {
  const values = Object.fromEntries(
    keys.map(key => [key, settingsCatalogue[key].initial]),
  );
  return gases.length > 0
    ? {...values, ...tableValues(slotsFor(gases, values))}
    : values;
};

const allBut = (...lacking: SettingKey[]): SettingKey[] =>
  settingKeys.filter(key => !lacking.includes(key));

const airOnly: Gas[] = [{...air, role: 'bottom'}];

export const virtualModels = {
  handset: {
    label: 'Handset',
    model: 'handset',
    serial: 'H-2041',
    firmware: '3.2.1',
    battery: 86,
    hasClock: true,
    factoryValues: factory(settingKeys, airOnly),
    takes: () => true,
  },
  hud: {
    label: 'HUD',
    model: 'hud',
    serial: 'U-0773',
    firmware: '1.8.0',
    battery: 64,
    hasClock: false,
    factoryValues: factory(
      [
        'units',
        'depthAlarmOn',
        'depthAlarmM',
        'timeAlarmOn',
        'timeAlarmMin',
        'brightness',
        'flipScreen',
        'alwaysShowPpo2',
      ],
      [],
    ),
    takes: () => true,
  },
  rebreather: {
    label: 'Rebreather',
    model: 'rebreather',
    serial: 'R-0158',
    firmware: '2.4.6',
    battery: 93,
    hasClock: true,
    factoryValues: {
      ...factory(allBut('safetyStopMin', 'flipScreen'), [
        {...air, role: 'diluent'},
        {...air, role: 'bailout'},
      ]),
      diveMode: 'ccr',
    },
    takes: (key, value) => key !== 'diveMode' || value === 'ccr',
  },
  olderHandset: {
    label: 'Handset',
    model: 'handset',
    serial: 'H-0312',
    firmware: '1.9.4',
    battery: 41,
    hasClock: true,
    factoryValues: factory(allBut('ppo2MaxDeco'), airOnly),
    takes: (key, value) => key !== 'gfHigh' || Number(value) >= 45,
  },
} satisfies Record<string, VirtualModel>;

export type VirtualModelName = keyof typeof virtualModels;
export const virtualModelNames = Object.keys(
  virtualModels,
) as VirtualModelName[];
