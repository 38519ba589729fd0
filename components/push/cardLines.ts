import type {TFunction} from 'i18next';
import {
  isDeep,
  localDay,
  modAsTyped,
  readSlots,
  settingsCatalogue,
  slotGases,
} from '../../diving';
import type {ComputerContents, Gas} from '../../models';
import {limitTexts, settingText, type Format} from '../format';

export type CardLine = {
  /** The same on every computer's card, for comparing them. */
  id: string;
  text: string;
  /** Of a gas: its MOD, and its analysis. */
  limit?: string;
  analysis?: {text: string; old: boolean};
};

const analysisOf = (
  t: TFunction,
  format: Format,
  {analysedO2, analysedOn}: Gas,
): CardLine['analysis'] => {
  if (analysedO2 === undefined) {
    return undefined;
  }
  const o2 = `${format.number(analysedO2, 1, 1)}%`;
  const old = analysedOn !== localDay();
  return {
    old,
    text: old
      ? t('card.analysedOn', {
          o2,
          date: analysedOn ? format.date(analysedOn) : '–',
        })
      : t('card.analysedToday', {o2}),
  };
};

/** The gases that are switched on, each with the MOD that the computer holds. */
export const gasLines = (
  t: TFunction,
  format: Format,
  {reading: {values}, setup}: ComputerContents,
): CardLine[] => {
  const gases = slotGases(values, setup.gases);
  const inUse = gases.filter(gas => gas !== null);
  return readSlots(values).flatMap((slot, index) => {
    const gas = gases[index];
    if (!gas) {
      return [];
    }
    const depth = format.maxDepth(modAsTyped(slot, gas));
    const role =
      gas.role === 'bottom' || gas.role === 'deco'
        ? ''
        : ` · ${t(`gas.roles.${gas.role}`, {defaultValue: gas.role})}`;
    return {
      id: `gas${index}`,
      text: format.mix(gas) + role,
      limit: t(isDeep(gas, inUse) ? 'gas.modIs' : 'gas.switchAt', {depth}),
      analysis: analysisOf(t, format, gas),
    };
  });
};

/** The settings that a diver checks before a dive. */
export const settingLines = (
  t: TFunction,
  format: Format,
  {reading: {values}, setup}: ComputerContents,
): CardLine[] => {
  const {setpoint, ...limits} = limitTexts(t, format, values);
  const {diveMode, units, waterType} = values;
  const water =
    waterType !== undefined &&
    t('card.water', {water: settingText(t, format, 'waterType', waterType)});
  const strayWater =
    waterType !== settingsCatalogue.waterType.initial &&
    setup.profile &&
    setup.profile.values.waterType !== waterType;
  return Object.entries({
    ...limits,
    setpoint: diveMode === 'ccr' && setpoint,
    mode:
      diveMode !== undefined && settingText(t, format, 'diveMode', diveMode),
    units:
      (units === 'metric' || units === 'imperial') && t(`card.units.${units}`),
    water:
      water && strayWater ? t('card.notFromProfile', {text: water}) : water,
  }).flatMap(([id, text]) => (text ? {id, text} : []));
};
