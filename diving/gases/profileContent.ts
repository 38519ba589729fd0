import type {Gas, ProfileContent, SettingValues} from '../../models';
import {enabledGases, isGasKey, readSlots} from '../computer/gasTable';
import {numberSetting, pickValues} from '../computer/settingsCatalogue';
import {gasBand} from './gasFigures';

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

/** Equal for two profiles exactly when a diver would breathe the same by them. */
export const profileVersion = (profile: ProfileContent): string =>
  JSON.stringify([
    profile.plannedDepthM,
    Object.entries(completeValues(profile)).sort(),
    profile.gases.map(gas => [gas.o2, gas.he, gas.role, gas.modLimitM]),
  ]);

/** Keeps a MOD from a computer only where it is shallower than the derived one. */
export const withOwnLimit = (
  gas: Gas,
  gases: Gas[],
  values: SettingValues,
): Gas => {
  const {modLimitM, ...plain} = gas;
  const {modM, fullModM} = gasBand(gas, gases, values);
  return modM < fullModM ? {...plain, modLimitM} : plain;
};

/** What a computer holds, as a profile. In gauge mode it uses no gases, so none are taken. */
export const captureProfile = (
  values: SettingValues,
  plannedDepthM: number,
): ProfileContent => {
  const held =
    values.diveMode === 'gauge' ? [] : enabledGases(readSlots(values));
  const gases = held.map(gas => withOwnLimit(gas, held, values));
  return {plannedDepthM, gases, values: completeValues({values, gases})};
};
