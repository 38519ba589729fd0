import type {DeviceModel, Finding, SettingValues} from '../../models';
import {gasBlocks, settingBlocks, warningsOf} from '../gases/checkProfile';
import {modeFor} from '../gases/profileContent';
import {
  enabledGases,
  gasOfSlot,
  isGasKey,
  readSlots,
  slotNumberOf,
} from './gasTable';
import {isSettingKey} from './settingsCatalogue';

/** What stops `written` from going onto a computer that holds `held`. */
export const writeBlocks = (
  model: DeviceModel,
  held: SettingValues,
  written: SettingValues,
): Finding[] => {
  const merged = {...held, ...written};
  const slots = readSlots(merged);
  const writesGases = Object.keys(written).some(isGasKey);
  const findings = [
    // A value that firmware allows beyond the catalogue may stay as it is.
    ...settingBlocks(merged).filter(
      finding =>
        finding.code !== 'settingRange' ||
        merged[finding.key] !== held[finding.key],
    ),
    ...gasBlocks(slots.map(gasOfSlot)).filter(
      ({gas = 0}) => writesGases || slots[gas]?.enabled,
    ),
  ];
  for (const [key, value] of Object.entries(written)) {
    // The catalogue vouches for its own keys; others keep the type that the computer gave them.
    if (!isSettingKey(key) && typeof value !== typeof held[key]) {
      findings.push({
        code: 'settingRange',
        level: 'block',
        key,
        gas: slotNumberOf(key),
      });
    }
  }
  const mode = written.diveMode;
  if (model === 'rebreather' && mode !== undefined && mode !== 'ccr') {
    findings.push({code: 'modeUnsupported', level: 'block', mode});
  }
  if (writesGases && !slots[0]?.enabled) {
    findings.push({code: 'startGasOff', level: 'block', gas: 0});
  }
  return findings;
};

/** The warnings for diving a computer that holds these values. `gas` is a slot. */
export const computerWarnings = (
  values: SettingValues,
  plannedDepthM: number | null,
): Finding[] => {
  const slots = readSlots(values);
  const slotOfGas = slots.flatMap((slot, index) => (slot.enabled ? index : []));
  const gases = enabledGases(slots);
  const findings = warningsOf({values, gases, plannedDepthM}).map(finding => ({
    ...finding,
    ...(finding.gas !== undefined && {gas: slotOfGas[finding.gas]}),
    ...(finding.code === 'duplicateGas' && {
      first: slotOfGas[finding.first] ?? 0,
    }),
  }));
  const mode = values.diveMode;
  return gases.length > 0 &&
    (mode === 'oc' || mode === 'ccr') &&
    mode !== modeFor(gases)
    ? [...findings, {code: 'modeConflict', level: 'confirm', mode}]
    : findings;
};
