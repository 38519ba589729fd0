import {
  plannedDepthRangeM,
  type Finding,
  type Gas,
  type GasRole,
  type Mix,
  type ProfileContent,
  type SettingValues,
  type Units,
} from '../../models';
import {depthIn, depthToMetres} from '../input/units';
import {leastPassing, warningsAlone} from './bestMix';
import {gasBand, type GasBand} from './gasFigures';
import {depthWarnings} from './gasWarnings';
import {air} from './mixes';
import {
  createChangeTester,
  isRed,
  warningId,
  type ProfileChange,
  type Reordering,
} from './profileChange';
import {modeFor} from './profileContent';
import {gfPresets} from './starters';
import {
  bestMixes,
  deepAdditions,
  deepTrimixes,
  nitroxes,
  shallowAdditions,
} from './suggestedMixes';

/** Most pressing first. A block is not listed, which ranks it before all of these. */
const urgency: Finding['code'][] = [
  'modTooDeep',
  'modShallow',
  'noHelium',
  'hypoxic',
  'startGas',
  'ppo2High',
  'depthGap',
  'noBottomGas',
  'diluentRich',
  'gaugeMode',
  'modeConflict',
  'setpointOverLimit',
  'noBailout',
  'density',
  'narcosis',
  'thinMargin',
];

const rank = (finding: Finding): number => urgency.indexOf(finding.code);

export const redsWorstFirst = (findings: Finding[]): Finding[] =>
  findings.filter(isRed).sort((a, b) => rank(a) - rank(b));

/** One nitrox or air. Its diver is not shown helium, or told to use any. */
export const isSingleNitrox = (gases: Partial<Gas>[]): boolean =>
  // Stryker disable next-line MethodExpression: for one gas, `some` is the same as `every`
  gases.length === 1 && gases.every(({role, he}) => role === 'bottom' && !he);

/** The deepest whole metre or foot at which a gas is within its MOD and has no red warning. */
export const deepestPlanM = (
  gas: Gas,
  band: GasBand,
  values: SettingValues,
  units: Units,
): number => {
  const mod = Math.floor(depthIn(units, band.exactModM));
  const firstRed = leastPassing(1, mod, depth =>
    depthWarnings(gas, band, values, depthToMetres(units, depth)).some(isRed),
  );
  return depthToMetres(units, firstRed === null ? mod : firstRed - 1);
};

const shallowerPlan = (
  {gases, values}: ProfileContent,
  gas: Gas,
  units: Units,
): ProfileChange[] => {
  const plannedDepthM = deepestPlanM(
    gas,
    gasBand(gas, gases, values),
    values,
    units,
  );
  return plannedDepthM >= plannedDepthRangeM.min
    ? [{kind: 'depth', plannedDepthM}]
    : [];
};

/** Ways to have another gas for the shallows. A rebreather still starts on its diluent. */
const otherStarts = (profile: ProfileContent, units: Units): Reordering[] => [
  ...profile.gases.map((_, gas): Reordering => ({kind: 'moveFirst', gas})),
  ...shallowAdditions(profile, units, modeFor(profile.gases) === 'oc'),
];

/** Other mixes for a deep gas. Those that filling stations keep come before a computed one. */
const otherMixes = (
  profile: ProfileContent,
  gas: Gas,
  index: number,
  units: Units,
): ProfileChange[] => {
  const {gases, values, altitudeM} = profile;
  const best = bestMixes(profile, index);
  // Stryker disable next-line ArrayDeclaration: a non-mix in place of no mix is tried, blocked and dropped
  const none: Mix[] = [];
  const nitrox = best.nitrox ? [...nitroxes(36, 32), best.nitrox] : none;
  const trimix =
    best.trimix && !isSingleNitrox(gases)
      ? [...deepTrimixes, best.trimix]
      : none;
  return (gas.he > 0 ? [...trimix, ...nitrox] : [...nitrox, ...trimix]).flatMap(
    mix => {
      const other = {...mix, role: gas.role};
      const change = {kind: 'mix', gas: index, mix} as const;
      if (warningsAlone(mix, {...profile, role: gas.role}).some(isRed)) {
        return [];
      }
      // Stryker disable next-line ConditionalExpression,EqualityOperator: this only saves trying travel gases for a mix that needs none
      return gasBand(other, gases, values, altitudeM).minDepthM > 0
        ? [
            change,
            ...otherStarts(profile, units).map(travel => ({...change, travel})),
          ]
        : change;
    },
  );
};

const settings = (...options: SettingValues[]): ProfileChange[] =>
  options.map(values => ({kind: 'settings', values}));

/** Lists of changes that might end a finding about one gas. */
const candidatesForGas = (
  finding: Finding,
  index: number,
  profile: ProfileContent,
  units: Units,
): ProfileChange[][] => {
  const gas = profile.gases[index] as Gas;
  const withMix = (mix: Mix): ProfileChange => ({kind: 'mix', gas: index, mix});
  switch (finding.code) {
    case 'modShallow':
      return [
        shallowerPlan(profile, gas, units),
        [
          ...(finding.detail.cause === 'noDeepBailout'
            ? deepAdditions(profile, 'bailout')
            : [{kind: 'clearMod', gas: index} as const]),
          ...otherMixes(profile, gas, index, units),
        ],
      ];
    case 'ppo2High':
    case 'diluentRich':
    case 'narcosis':
    case 'density':
      return [
        shallowerPlan(profile, gas, units),
        otherMixes(profile, gas, index, units),
      ];
    case 'hypoxic':
    case 'startGas':
      return [
        otherStarts(profile, units),
        otherMixes(profile, gas, index, units).filter(
          change => !('travel' in change),
        ),
      ];
    case 'noHelium':
      return [
        deepTrimixes.filter(({o2}) => o2 === gas.o2).map(withMix),
        [withMix(air)],
      ];
    default:
      return [];
  }
};

/** The same for a finding about a setting or the whole set. */
const candidatesForProfile = (
  finding: Finding,
  profile: ProfileContent,
  units: Units,
): ProfileChange[][] => {
  const withRole = (role: GasRole) =>
    profile.gases.map((_, gas): ProfileChange => ({kind: 'role', gas, role}));
  switch (finding.code) {
    case 'depthGap':
      // A gap at the surface needs a travel gas, which goes first.
      return [
        shallowAdditions(
          profile,
          units,
          finding.fromM === 0 && modeFor(profile.gases) === 'oc',
        ),
      ];
    case 'noBottomGas':
      return [withRole('bottom'), deepAdditions(profile, 'bottom')];
    case 'noBailout':
      return [deepAdditions(profile, 'bailout'), withRole('bailout')];
    case 'setpointOverLimit':
      return [settings({setpointHigh: finding.limit})];
    case 'thinMargin':
      return [settings({gfHigh: finding.limit}, gfPresets[0])];
    case 'gaugeMode':
      return [settings({diveMode: 'oc'})];
    case 'settingOrder':
      return [
        settings({[finding.key]: finding.upper}),
        settings({[finding.upperKey]: finding.value}),
      ];
    default:
      return [];
  }
};

/** Up to two changes, each of which ends this red finding and raises no other. */
export const suggestFixes = (
  finding: Finding,
  profile: ProfileContent,
  units: Units,
): ProfileChange[] => {
  const tryChange = createChangeTester(profile);
  const works = (change: ProfileChange): boolean => {
    const {standing, raised} = tryChange(change);
    return raised.length === 0 && !standing.includes(warningId(finding));
  };
  const candidates =
    finding.gas === undefined
      ? candidatesForProfile(finding, profile, units)
      : candidatesForGas(finding, finding.gas, profile, units);
  return candidates.flatMap(changes => changes.find(works) ?? []);
};
