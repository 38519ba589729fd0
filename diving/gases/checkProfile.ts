import {
  altitudeRangeM,
  gasRoles,
  maxGases,
  mixFault,
  plannedDepthRangeM,
  type Finding,
  type Gas,
  type GasRole,
  type SettingValues,
} from '../../models';
import {
  isInRange,
  numberSetting,
  orderedSettings,
} from '../computer/settingsCatalogue';
import {depthGaps, gasBand, richestO2} from './gasFigures';
import {gasWarnings, mixOf, workingPpo2} from './gasWarnings';

/** With no planned depth, the rules that need one are skipped. */
export type Checkable = {
  values: SettingValues;
  gases: Gas[];
  plannedDepthM: number | null;
  altitudeM?: number;
};

export const settingBlocks = (values: SettingValues): Finding[] => {
  const outOfRange = Object.entries(values)
    .filter(([key, value]) => !isInRange(key, value))
    .map(([key]): Finding => ({code: 'settingRange', level: 'block', key}));
  const outOfOrder = orderedSettings.flatMap(([key, upperKey]): Finding[] => {
    const [value, upper] = [values[key], values[upperKey]];
    return typeof value === 'number' &&
      typeof upper === 'number' &&
      value > upper
      ? [{code: 'settingOrder', level: 'block', key, value, upperKey, upper}]
      : [];
  });
  return [...outOfRange, ...outOfOrder];
};

export const gasBlocks = (gases: Gas[]): Finding[] =>
  gases.flatMap((gas, index): Finding[] => {
    const place = {level: 'block', gas: index} as const;
    const fault = mixFault(gas);
    if (fault) {
      return [{...place, code: 'mixInvalid', fault}];
    }
    if (!gasRoles.includes(gas.role)) {
      return [{...place, code: 'settingRange', key: 'role'}];
    }
    return (gas.modLimitM ?? 1) >= 1
      ? []
      : [{...place, code: 'settingRange', key: 'mod'}];
  });

export const countBlocks = (gases: Gas[], limit: number): Finding[] =>
  gases.length > limit ? [{code: 'tooManyGases', level: 'block', limit}] : [];

const depthBlocks = (depthM: number | null): Finding[] =>
  depthM === null || (depthM > 0 && depthM <= plannedDepthRangeM.max)
    ? []
    : [{code: 'settingRange', level: 'block', key: 'plannedDepthM'}];

const altitudeBlocks = (altitudeM = 0): Finding[] =>
  altitudeM >= altitudeRangeM.min && altitudeM <= altitudeRangeM.max
    ? []
    : [{code: 'settingRange', level: 'block', key: 'altitudeM'}];

/** Our choice: a richer gas is too easily taken below its MOD on the way down. */
const richestTravelO2 = 50;

/** The least cautious of the usual presets. */
const highestUsualGf = 95;

const startGasWarnings = ({gases, values, altitudeM}: Checkable): Finding[] => {
  const [first] = gases;
  const wanted = gases.some(gas => gas.role === 'diluent')
    ? 'diluent'
    : 'bottom';
  const candidates = gases.filter(gas => gas.role === wanted);
  const isTravelGas = (gas: Gas): boolean =>
    wanted === 'bottom' &&
    richestO2(gas) <= richestTravelO2 &&
    candidates.some(bottom => {
      const {minDepthM} = gasBand(bottom, gases, values, altitudeM);
      return minDepthM > 0 && gasBand(gas, gases, values).modM >= minDepthM;
    });
  return first &&
    first.role !== wanted &&
    candidates.length > 0 &&
    !isTravelGas(first)
    ? [{code: 'startGas', level: 'confirm', gas: 0, mix: mixOf(first), wanted}]
    : [];
};

const wholeSetWarnings = ({
  gases,
  values,
  plannedDepthM,
  altitudeM,
}: Checkable): Finding[] => {
  const findings: Finding[] = [];
  const level = 'confirm';
  const has = (role: GasRole): boolean => gases.some(gas => gas.role === role);
  for (const gap of depthGaps(gases, values, plannedDepthM ?? 0, altitudeM)) {
    findings.push({code: 'depthGap', level, ...gap});
  }
  if (gases.length > 0 && !has('bottom') && !has('diluent')) {
    findings.push({code: 'noBottomGas', level});
  }
  if (has('diluent') && !has('bailout')) {
    findings.push({code: 'noBailout', level});
  }
  const setpoint = numberSetting(values, 'setpointHigh');
  const limit = numberSetting(values, 'ppo2Max');
  if (has('diluent') && setpoint > limit) {
    findings.push({code: 'setpointOverLimit', level, setpoint, limit});
  }
  const gfHigh = numberSetting(values, 'gfHigh');
  if (gfHigh > highestUsualGf) {
    findings.push({code: 'thinMargin', level, gfHigh, limit: highestUsualGf});
  }
  if (values.diveMode === 'gauge') {
    findings.push({code: 'gaugeMode', level});
  }
  return findings;
};

/** The warnings for a set in which nothing blocks. */
export const warningsOf = (profile: Checkable): Finding[] => {
  const findings = [
    ...startGasWarnings(profile),
    ...gasWarnings(
      profile.gases,
      profile.values,
      profile.plannedDepthM,
      profile.altitudeM,
    ),
    ...wholeSetWarnings(profile),
  ];
  const setting = numberSetting(profile.values, 'ppo2Max');
  return setting > workingPpo2 &&
    !findings.some(({code}) => code === 'ppo2High')
    ? [
        ...findings,
        {code: 'ppo2High', level: 'caution', setting, limit: workingPpo2},
      ]
    : findings;
};

export const blocksOf = (profile: Checkable): Finding[] => [
  ...depthBlocks(profile.gases.length > 0 ? profile.plannedDepthM : null),
  ...altitudeBlocks(profile.altitudeM),
  ...settingBlocks(profile.values),
  ...gasBlocks(profile.gases),
  ...countBlocks(profile.gases, maxGases),
];

/** Every finding; where anything blocks, only the blocks. */
export const checkProfile = (profile: Checkable): Finding[] => {
  const blocks = blocksOf(profile);
  return blocks.length > 0 ? blocks : warningsOf(profile);
};

/** Includes the figures, so that accepting a warning does not accept a worse one. */
export const findingKey = (finding: Finding): string =>
  JSON.stringify(
    Object.entries(finding)
      .filter(([name]) => name !== 'detail')
      .sort()
      .map(([, fact]) => fact),
  );

export const isBlock = (finding: Finding): boolean => finding.level === 'block';

/** The red warnings that are still to be accepted, each once. */
export const unaccepted = (
  findings: Finding[],
  // Stryker disable next-line ArrayDeclaration: a key that no warning has accepts nothing
  accepted: string[] = [],
): Finding[] => {
  const red = new Map(
    findings
      .filter(finding => finding.level === 'confirm')
      .map(finding => [findingKey(finding), finding]),
  );
  accepted.forEach(key => red.delete(key));
  return [...red.values()];
};
