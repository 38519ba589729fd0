import {mixFault, type Gas} from '../../models';
import {isInRange} from '../computer/settingsCatalogue';
import type {Checkable} from './checkProfile';
import {gasBand, gasLoad, type GasBand, type GasLoad} from './gasFigures';

export type GasReport = {band: GasBand | null; load: GasLoad | null};

const limitKeys = ['ppo2Max', 'ppo2MaxDeco', 'ppo2Min', 'setpointHigh'];

/** A gas's figures while it is being typed. What rests on a bad number is null, never a guess. */
export const gasReport = (
  gas: Gas,
  {gases, values, plannedDepthM}: Checkable,
): GasReport => {
  const sound =
    !mixFault(gas) &&
    (gas.modLimitM ?? 0) >= 0 &&
    Object.entries(values).every(
      ([key, value]) => !limitKeys.includes(key) || isInRange(key, value),
    );
  const band = sound ? gasBand(gas, gases, values) : null;
  return {
    band,
    load:
      band && plannedDepthM ? gasLoad(gas, band, values, plannedDepthM) : null,
  };
};
