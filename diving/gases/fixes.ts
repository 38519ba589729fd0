import {
  plannedDepthRangeM,
  type Finding,
  type Gas,
  type GasRole,
  type ProfileContent,
  type SettingValues,
  type Units,
} from '../../models';
import {depthIn, depthToMetres} from '../input/units';
import {leastPassing} from './bestMix';
import {isBlock} from './checkProfile';
import {gasBand} from './gasFigures';
import {depthWarnings} from './gasWarnings';
import {
  createChangeTester,
  isRed,
  warningId,
  type ProfileChange,
} from './profileChange';
import {modeFor} from './profileContent';
import {gfPresets} from './starters';
import {bestMixes, deepAdditions, shallowAdditions} from './suggestedMixes';

/** Most pressing first. Blocks come before all of these. */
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

const rank = (finding: Finding): number =>
  isBlock(finding) ? -1 : urgency.indexOf(finding.code);

export const redsWorstFirst = (findings: Finding[]): Finding[] =>
  findings.filter(isRed).sort((a, b) => rank(a) - rank(b));

/** One nitrox or air. Its diver is not shown helium, or told to use any. */
export const isSingleNitrox = (gases: Partial<Gas>[]): boolean =>
  gases.length === 1 && gases[0]?.role === 'bottom' && !gases[0].he;

/** The deepest whole metre or foot at which a gas has no red warning, and is within its MOD. */
const shallowerPlan = (
  {gases, values, plannedDepthM}: ProfileContent,
  index: number,
  units: Units,
): ProfileChange[] => {
  const gas = gases[index];
  if (!gas) {
    return [];
  }
  const band = gasBand(gas, gases, values);
  const least = Math.ceil(depthIn(units, plannedDepthRangeM.min));
  const tooDeep = leastPassing(
    least,
    Math.ceil(depthIn(units, plannedDepthM)),
    depth => {
      const depthM = depthToMetres(units, depth);
      return (
        depthM > band.exactModM ||
        depthWarnings(gas, band, values, depthM).some(isRed)
      );
    },
  );
  return tooDeep && tooDeep > least
    ? [{kind: 'depth', plannedDepthM: depthToMetres(units, tooDeep - 1)}]
    : [];
};

const otherMixes = (profile: ProfileContent, gas: number): ProfileChange[] => {
  const {nitrox, trimix} = bestMixes(profile, gas);
  const keepsHelium = profile.gases[gas]?.he
    ? [trimix, nitrox]
    : [nitrox, trimix];
  return (isSingleNitrox(profile.gases) ? [nitrox] : keepsHelium).flatMap(
    mix => (mix ? {kind: 'mix', gas, mix} : []),
  );
};

const settings = (...options: SettingValues[]): ProfileChange[] =>
  options.map(values => ({kind: 'settings', values}));

/** Lists of changes that might end a finding. The first that does, of each list, is offered. */
const candidatesFor = (
  finding: Finding,
  profile: ProfileContent,
  units: Units,
): ProfileChange[][] => {
  const {gas = 0} = finding;
  const places = profile.gases.map((_, place) => place);
  const moves = places
    .slice(1)
    .map((place): ProfileChange => ({kind: 'moveFirst', gas: place}));
  const withRole = (role: GasRole) =>
    places.map((place): ProfileChange => ({kind: 'role', gas: place, role}));
  switch (finding.code) {
    case 'modShallow':
      return [
        shallowerPlan(profile, gas, units),
        [{kind: 'clearMod', gas}, ...otherMixes(profile, gas)],
      ];
    case 'ppo2High':
    case 'diluentRich':
    case 'narcosis':
    case 'density':
      return [shallowerPlan(profile, gas, units), otherMixes(profile, gas)];
    case 'hypoxic':
    case 'startGas':
      return [
        [...moves, ...shallowAdditions(profile, units, true)],
        otherMixes(profile, gas),
      ];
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
  return candidatesFor(finding, profile, units).flatMap(
    changes => changes.find(works) ?? [],
  );
};
