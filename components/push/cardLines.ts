import type {TFunction} from 'i18next';
import moment from 'moment';
import {
  pickValues,
  settingsCatalogue,
  type Analysis,
  type CardDifference,
  type DiveCardFacts,
  type HeldGas,
} from '../../diving';
import type {ComputerContents, Gas, SettingValues} from '../../models';
import {deviceName, limitTexts, settingText, type Format} from '../format';
import type {Tone} from '../generic';

export const roleText = (t: TFunction, {role}: Gas): string =>
  t(`gas.roles.${role}`, {defaultValue: role});

/** A deco gas's MOD reads as its switch depth. */
export const modText = (
  t: TFunction,
  format: Format,
  {band, shownModM}: HeldGas,
): string =>
  t(band.deep ? 'gas.modIs' : 'gas.switchAt', {
    depth: format.maxDepth(shownModM),
  });

export const analysisText = (
  t: TFunction,
  format: Format,
  {at, old, ...analysis}: Analysis,
): string => {
  const o2 = `${format.number(analysis.o2, 1, 1)}%`;
  if (old) {
    return t(`card.analysed.${old}`, {o2, date: at ? format.date(at) : '–'});
  }
  return at?.includes('T')
    ? t('card.analysed.at', {o2, time: moment(at).format('LT')})
    : t('card.analysed.today', {o2});
};

/** The settings that a diver checks before a dive, of those that the computer has. */
const settingTexts = (
  t: TFunction,
  format: Format,
  values: SettingValues,
  gases: HeldGas[],
): Record<string, string | false | undefined> => {
  const usesDecoLimit = gases.some(({band}) => !band.deep);
  const {setpoint, ...limits} = limitTexts(
    t,
    format,
    pickValues(values, key => usesDecoLimit || key !== 'ppo2MaxDeco'),
  );
  const {diveMode, units, waterType} = values;
  return {
    ...limits,
    setpoint: diveMode === 'ccr' && setpoint,
    mode:
      diveMode !== undefined && settingText(t, format, 'diveMode', diveMode),
    units:
      (units === 'metric' || units === 'imperial') && t(`card.units.${units}`),
    water:
      waterType !== undefined &&
      t('card.water', {water: settingText(t, format, 'waterType', waterType)}),
  };
};

/** Salt water goes without saying. */
export const settingsLine = (
  t: TFunction,
  format: Format,
  {reading: {values}, setup: {profile}}: ComputerContents,
  gases: HeldGas[],
): string => {
  const {water, ...others} = settingTexts(t, format, values, gases);
  const texts = Object.values(others);
  if (water && values.waterType !== settingsCatalogue.waterType.initial) {
    const planned = !profile || profile.values.waterType === values.waterType;
    texts.push(planned ? water : t('card.notFromProfile', {text: water}));
  }
  return texts.filter(Boolean).join('\u00a0· ');
};

/** "Backup holds EAN29, Wrist holds EAN33." */
const gasDifferenceText = (
  t: TFunction,
  format: Format,
  {own, shown}: CardDifference['gases'][number],
  [name, other]: [string, string],
): string => {
  const withRoles = own && shown && own.gas.role !== shown.gas.role;
  const [gas = '', otherGas = ''] = [own, shown].map(
    held =>
      held &&
      format.mix(held.gas) + (withRoles ? ` (${roleText(t, held.gas)})` : ''),
  );
  if (gas && otherGas) {
    return t('card.otherGas', {name, gas, other, otherGas});
  }
  return gas
    ? t('card.gasOff', {gas, on: name, off: other})
    : t('card.gasOff', {gas: otherGas, on: other, off: name});
};

/** How each computer differs from the card. */
export const differenceLines = (
  t: TFunction,
  format: Format,
  {shown, gases, others, deeperMods}: DiveCardFacts,
): {tone: Tone; text: string}[] => {
  if (!shown) {
    return [];
  }
  const lines: {tone: Tone; text: string}[] = [];
  const shownTexts = settingTexts(
    t,
    format,
    shown.contents.reading.values,
    gases,
  );
  // The card has the shallowest MODs, so the computer that it shows can differ from it too.
  const itself = {device: shown.device, values: {}, gases: [], mode: false};
  for (const other of [itself, ...others]) {
    const name = deviceName(t, other.device);
    for (const pair of other.gases) {
      lines.push({
        tone: 'danger',
        text: gasDifferenceText(t, format, pair, [
          name,
          deviceName(t, shown.device),
        ]),
      });
    }
    const deeper = deeperMods
      .filter(({device}) => device === other.device)
      .map(({held}) => held);
    const inUse = [...gases, ...other.gases.flatMap(({own}) => own ?? [])];
    const what = [
      ...deeper.map(
        held => `${format.mix(held.gas)} (${modText(t, format, held)})`,
      ),
      ...Object.entries(settingTexts(t, format, other.values, inUse)).flatMap(
        ([id, text]) => (text && text !== shownTexts[id] ? text : []),
      ),
    ].join(', ');
    if (what) {
      lines.push({
        tone:
          other.mode || deeper.some(({tooDeep}) => tooDeep) ? 'danger' : 'info',
        text: t('card.has', {name, what}),
      });
    }
  }
  return lines;
};
