import isEqual from 'fast-deep-equal';
import {
  altitudeRangeM,
  mixFault,
  o2Range,
  type Finding,
  type Gas,
} from '../../models';
import {
  isInRange,
  isSettingKey,
  pickValues,
  settingsCatalogue,
  type Setting,
} from '../computer/settingsCatalogue';
import {warningsOf, type Checkable} from './checkProfile';
import {gasBand, gasLoad, type GasBand, type GasLoad} from './gasFigures';

/** A gas whose mix or MOD is half typed. */
export type UnknownGas = Pick<Gas, 'role'>;

/** A profile in which some fields have no valid value yet. */
export type PartialProfile = Omit<Checkable, 'gases'> & {
  gases: (Gas | UnknownGas)[];
  /** Settings that it includes but that are not among `values`, and `altitudeM` while that is half typed. */
  unknownKeys: string[];
};

export const isKnownGas = (gas: Gas | UnknownGas): gas is Gas => 'o2' in gas;

/** Sets aside what is out of range. */
export const validParts = ({
  values,
  gases,
  ...dive
}: Checkable): PartialProfile => ({
  ...dive,
  values: pickValues(values, isInRange),
  unknownKeys: Object.keys(
    pickValues(values, (key, value) => !isInRange(key, value)),
  ),
  gases: gases.map(gas => (mixFault(gas) ? {role: gas.role} : gas)),
});

/** The profile with each unknown at the bottom of its range, or at the top. */
const atExtreme = (
  {gases, values, unknownKeys, ...dive}: PartialProfile,
  end: 'min' | 'max',
): Checkable => ({
  ...dive,
  ...(unknownKeys.includes('altitudeM') && {altitudeM: altitudeRangeM[end]}),
  gases: gases.map(gas => ({o2: o2Range[end], he: 0, ...gas})),
  values: unknownKeys.filter(isSettingKey).reduce((all, key) => {
    const setting: Setting = settingsCatalogue[key];
    // Stryker disable next-line ConditionalExpression: a choice has no ends, and undefined reads as left out
    return setting.type === 'number' ? {...all, [key]: setting[end]} : all;
  }, values),
});

/** What `work` gives whatever the unknowns turn out to be. */
const regardless = <Item>(
  profile: PartialProfile,
  work: (whole: Checkable) => Item[],
): (Item | null)[] => {
  const {gases, unknownKeys} = profile;
  // Stryker disable next-line ConditionalExpression,BlockStatement: with no unknown both extremes are the profile, so this only saves time
  if (unknownKeys.length === 0 && gases.every(isKnownGas)) {
    return work({...profile, gases});
  }
  const high = work(atExtreme(profile, 'max'));
  return work(atExtreme(profile, 'min')).map(item =>
    high.some(other => isEqual(item, other)) ? item : null,
  );
};

/** The warnings that don't depend on an unknown, so that one bad field hides no other's. */
export const knownWarnings = (profile: PartialProfile): Finding[] =>
  regardless(profile, warningsOf).filter(finding => finding !== null);

export type GasReport = {band: GasBand; load: GasLoad | null};

/** Each gas's figures. What rests on an unknown is null, never a guess. */
export const gasReports = (profile: PartialProfile): (GasReport | null)[] =>
  regardless(profile, ({gases, values, plannedDepthM, altitudeM}) =>
    gases.map((gas, index) => {
      const band = gasBand(gas, gases, values, altitudeM);
      return {
        index,
        band,
        load:
          plannedDepthM === null
            ? null
            : gasLoad(gas, band, values, plannedDepthM),
      };
    }),
  ).map(report => report && {band: report.band, load: report.load});
