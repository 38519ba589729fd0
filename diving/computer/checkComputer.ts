import type {DeviceModel, Finding, SettingValues, Setup} from '../../models';
import {gasBlocks, settingBlocks} from '../gases/checkProfile';
import {mixOf} from '../gases/gasWarnings';
import {knownWarnings, validParts} from '../gases/partialProfile';
import {modeFor} from '../gases/profileContent';
import {slotsAndKeys} from './changes';
import {
  gasOfSlot,
  heldGases,
  readSlots,
  slotKey,
  slotNumberOf,
} from './gasTable';
import {isSettingKey} from './settingsCatalogue';

/** What stops `written` from going onto a computer that holds `current`. */
export const writeBlocks = (
  model: DeviceModel,
  current: SettingValues,
  written: SettingValues,
): Finding[] => {
  const merged = {...current, ...written};
  const slots = readSlots(merged);
  const writtenSlots = slotsAndKeys(Object.keys(written));
  const isChanged = (key: string): boolean => merged[key] !== current[key];

  const findings = [
    // What firmware allows beyond the catalogue may stay as it is.
    ...settingBlocks(merged).filter(
      finding =>
        ('key' in finding && isChanged(finding.key)) ||
        ('upperKey' in finding && isChanged(finding.upperKey)),
    ),
    ...gasBlocks(slots.map(gasOfSlot)).filter(
      ({gas = 0}) => slots[gas]?.enabled && writtenSlots.has(gas),
    ),
  ];
  for (const [key, value] of Object.entries(written)) {
    // The catalogue checks its own keys; others keep the type that the computer gave them.
    if (!isSettingKey(key) && typeof value !== typeof current[key]) {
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
  if (written[slotKey(0, 'enabled')] === false) {
    findings.push({code: 'startGasOff', level: 'block', gas: 0});
  }
  return findings;
};

/** The warnings for diving a computer that holds these values. `gas` is a slot. */
export const computerWarnings = (
  values: SettingValues,
  {plannedDepthM, altitudeM, gases: chosen}: Setup,
): Finding[] => {
  const held = heldGases(values, chosen);
  const slots = held.map(({slot}) => slot);
  const gases = held.map(({gas}) => gas);
  const findings: Finding[] = knownWarnings({
    ...validParts({values, gases, plannedDepthM}),
    altitudeM,
  }).map(finding => ({
    ...finding,
    ...(finding.gas !== undefined && {gas: slots[finding.gas]}),
    ...(finding.code === 'duplicateGas' && {first: slots[finding.first] ?? 0}),
  }));
  const level = 'confirm';
  for (const {slot, gas, band, modM} of held.filter(each => each.tooDeep)) {
    const limitM = band.fullModM;
    findings.push({
      code: 'modTooDeep',
      level,
      gas: slot,
      mix: mixOf(gas),
      modM,
      limitM,
    });
  }
  const mode = values.diveMode;
  if (
    gases.length > 0 &&
    (mode === 'oc' || mode === 'ccr') &&
    mode !== modeFor(gases)
  ) {
    findings.push({code: 'modeConflict', level, mode});
  }
  return findings;
};
