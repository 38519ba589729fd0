import type {SettingValue, SettingValues} from '../../models';
import {numberFault, type NumberRule} from '../input/typedNumber';
import {roundTo} from '../input/units';

export const settingGroups = [
  'gases',
  'gradientFactors',
  'ppo2Limits',
  'units',
  'alarms',
  'display',
  'salinity',
] as const;
export type SettingGroup = (typeof settingGroups)[number];

/** A change in these is shown before it is sent. */
export const criticalGroups: SettingGroup[] = [
  'gases',
  'gradientFactors',
  'ppo2Limits',
];

type Form =
  | {type: 'switch'; initial: boolean}
  | {
      type: 'choice';
      initial: SettingValue;
      options: SettingValue[];
      unit?: 'm' | 'min' | 'sec';
    }
  | ({type: 'number'; initial: number} & NumberRule);

export type Setting = Form & {group: SettingGroup};

const toggle = (initial: boolean): Form => ({type: 'switch', initial});
const choice = (
  initial: SettingValue,
  options: SettingValue[],
  unit?: 'm' | 'min' | 'sec',
): Form => ({type: 'choice', initial, options, unit});
const number =
  (unit: NumberRule['unit'], decimals: number) =>
  (initial: number, min: number, max: number): Form => ({
    type: 'number',
    initial,
    min,
    max,
    unit,
    decimals,
  });
const percent = number('percent', 0);
const bar = number('bar', 2);
const metres = number('m', 6);
const wholeMetres = number('m', 0);
const minutes = number('min', 0);

/**
 * Drives the forms, the checks and the list of changes. Keys are as on the wire.
 * The ranges of the GFs and of ppO2 max are the product's requirements. The others
 * follow OSTC and Suunto Vyper computers, or are our choice.
 */
export const settingsCatalogue = {
  units: {group: 'units', ...choice('metric', ['metric', 'imperial'])},
  timeFormat: {group: 'units', ...choice('24h', ['24h', '12h'])},
  diveMode: {group: 'gases', ...choice('oc', ['oc', 'ccr', 'gauge'])},
  gfLow: {group: 'gradientFactors', ...percent(30, 10, 100)},
  gfHigh: {group: 'gradientFactors', ...percent(85, 10, 100)},
  lastStopM: {group: 'gradientFactors', ...choice(3, [3, 4, 5, 6], 'm')},
  ppo2Max: {group: 'ppo2Limits', ...bar(1.4, 1, 1.6)},
  ppo2MaxDeco: {group: 'ppo2Limits', ...bar(1.6, 1, 1.6)},
  ppo2Min: {group: 'ppo2Limits', ...bar(0.18, 0.16, 0.21)},
  setpointLow: {group: 'ppo2Limits', ...bar(0.7, 0.4, 1)},
  setpointHigh: {group: 'ppo2Limits', ...bar(1.3, 1, 1.5)},
  // Where the loop changes to high on the way down, and back on the way up. 0 is by hand.
  setpointUpM: {group: 'ppo2Limits', ...wholeMetres(10, 0, 100)},
  setpointDownM: {group: 'ppo2Limits', ...wholeMetres(0, 0, 100)},
  depthAlarmOn: {group: 'alarms', ...toggle(false)},
  depthAlarmM: {group: 'alarms', ...metres(40, 3, 120)},
  timeAlarmOn: {group: 'alarms', ...toggle(false)},
  timeAlarmMin: {group: 'alarms', ...minutes(60, 1, 999)},
  modAlarmOn: {group: 'alarms', ...toggle(true)},
  safetyStopMin: {group: 'alarms', ...minutes(3, 0, 5)},
  brightness: {
    group: 'display',
    ...choice('medium', ['low', 'medium', 'high']),
  },
  flipScreen: {group: 'display', ...toggle(false)},
  alwaysShowPpo2: {group: 'display', ...toggle(false)},
  sampleIntervalSec: {group: 'display', ...choice(10, [2, 10], 'sec')},
  waterType: {
    group: 'salinity',
    ...choice('salt', ['fresh', 'en13319', 'salt']),
  },
} satisfies Record<string, Setting>;

export type SettingKey = keyof typeof settingsCatalogue;
export const settingKeys = Object.keys(settingsCatalogue) as SettingKey[];

export const isSettingKey = (key: string): key is SettingKey =>
  Object.hasOwn(settingsCatalogue, key);

/** A key that the catalogue lacks has no range to break. */
export const isInRange = (key: string, value: SettingValue): boolean => {
  if (!isSettingKey(key)) {
    return true;
  }
  const setting: Setting = settingsCatalogue[key];
  switch (setting.type) {
    case 'switch':
      return typeof value === 'boolean';
    case 'choice':
      return setting.options.includes(value);
    case 'number':
      return typeof value === 'number' && !numberFault(value, setting);
  }
};

/** A numeric setting, or the catalogue's default where it is missing. */
export const numberSetting = (
  values: SettingValues,
  key: SettingKey,
): number => {
  const value = values[key];
  return typeof value === 'number'
    ? value
    : Number(settingsCatalogue[key].initial);
};

/** Pairs in which the first may not exceed the second. */
export const orderedSettings: [SettingKey, SettingKey][] = [
  ['gfLow', 'gfHigh'],
  ['ppo2Max', 'ppo2MaxDeco'],
];

export const pickValues = (
  values: SettingValues,
  keep: (key: string, value: SettingValue) => boolean,
): SettingValues =>
  Object.fromEntries(
    Object.entries(values).filter(([key, value]) => keep(key, value)),
  );

const atPrecision = (key: string, value: number): number => {
  const setting: Setting | null = isSettingKey(key)
    ? settingsCatalogue[key]
    : null;
  // A single-precision number is good for six digits.
  return setting?.type === 'number'
    ? roundTo(value, Math.min(setting.decimals, 2))
    : Number(value.toPrecision(6));
};

/** 1.399999976 becomes 1.4, and a depth typed in feet goes to the centimetre. */
export const atCataloguePrecision = (values: SettingValues): SettingValues =>
  Object.fromEntries(
    Object.entries(values).map(([key, value]) => [
      key,
      typeof value === 'number' && !Number.isInteger(value)
        ? atPrecision(key, value)
        : value,
    ]),
  );
