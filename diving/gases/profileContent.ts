import {
  maxGases,
  type ComputerContents,
  type Gas,
  type ProfileContent,
  type SettingValues,
} from '../../models';
import {isGasKey, slotGases} from '../computer/gasTable';
import {
  isSettingKey,
  numberSetting,
  pickValues,
  settingsCatalogue,
} from '../computer/settingsCatalogue';
import {isDeep} from './gasFigures';

export const modeFor = (gases: Gas[]): 'oc' | 'ccr' =>
  gases.some(gas => gas.role === 'diluent') ? 'ccr' : 'oc';

/** A profile with gases always carries its ppO2 limit and the mode that they imply. */
export const completeValues = ({
  values,
  gases,
}: Pick<ProfileContent, 'values' | 'gases'>): SettingValues => {
  const settings = pickValues(values, key => !isGasKey(key));
  return gases.length === 0
    ? settings
    : {
        ppo2Max: numberSetting(values, 'ppo2Max'),
        ...settings,
        diveMode: modeFor(gases),
      };
};

export const isEmptyProfile = ({values, gases}: ProfileContent): boolean =>
  gases.length === 0 && Object.keys(values).length === 0;

/** Equal for two profiles exactly when a diver would breathe the same by them. */
export const profileVersion = (profile: ProfileContent): string =>
  JSON.stringify([
    profile.plannedDepthM,
    Object.entries(completeValues(profile)).sort(),
    profile.gases.map(({o2, he, role, modLimitM, analysedO2}) => [
      o2,
      he,
      role,
      modLimitM,
      ...(analysedO2 ? [analysedO2] : []),
    ]),
    ...(profile.altitudeM ? [profile.altitudeM] : []),
  ]);

/** Once a set has a gas that is not a deep gas, it needs the deco limit, or EAN50 would end at 18 m. */
export const needsDecoLimit = (gases: Gas[]): boolean =>
  gases.some(gas => !isDeep(gas, gases));

export const withDecoLimit = (
  values: SettingValues,
  gases: Gas[],
): SettingValues =>
  needsDecoLimit(gases)
    ? {ppo2MaxDeco: settingsCatalogue.ppo2MaxDeco.initial, ...values}
    : values;

/**
 * What a computer holds, as a profile. A profile's gases set the dive mode,
 * so they are left out where they would change it: in gauge mode, or in closed
 * circuit with no diluent.
 */
export const captureProfile = (
  {reading: {values}, setup}: ComputerContents,
  defaultDepthM: number,
): ProfileContent => {
  const held = slotGases(values, setup.gases)
    .filter(gas => gas !== null)
    .slice(0, maxGases);
  const {diveMode = modeFor(held)} = values;
  const gases = diveMode === modeFor(held) ? held : [];
  return {
    gases,
    plannedDepthM: setup.plannedDepthM ?? defaultDepthM,
    altitudeM: setup.altitudeM,
    values: completeValues({values: pickValues(values, isSettingKey), gases}),
  };
};
