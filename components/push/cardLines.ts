import type {TFunction} from 'i18next';
import moment from 'moment';
import {
  settingsCatalogue,
  type Analysis,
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
): Record<string, string | false | undefined> => {
  const {setpoint, ...limits} = limitTexts(t, format, values);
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
): string => {
  const {water, ...others} = settingTexts(t, format, values);
  const texts = Object.values(others);
  if (water && values.waterType !== settingsCatalogue.waterType.initial) {
    const planned = !profile || profile.values.waterType === values.waterType;
    texts.push(planned ? water : t('card.notFromProfile', {text: water}));
  }
  return texts.filter(Boolean).join('\u00a0· ');
};

/** A sentence for each way in which another computer differs from the one that the card shows. */
export const differenceLines = (
  t: TFunction,
  format: Format,
  {shown, others, deeperMods}: DiveCardFacts,
): {tone: Tone; text: string}[] => {
  if (!shown) {
    return [];
  }
  const lines: {tone: Tone; text: string}[] = [];
  const other = deviceName(t, shown.device);
  const shownTexts = settingTexts(t, format, shown.contents.reading.values);
  for (const {device, gases, mode, values} of others) {
    const name = deviceName(t, device);
    for (const {own, shown: theirs} of gases) {
      const [gas, otherGas] = [own, theirs].map(
        held =>
          held &&
          format.mix(held.gas) +
            (own && theirs && own.gas.role !== theirs.gas.role
              ? ` (${roleText(t, held.gas)})`
              : ''),
      );
      lines.push({
        tone: 'danger',
        text:
          gas && otherGas
            ? t('card.otherGas', {name, gas, other, otherGas})
            : t('card.gasOff', {
                gas: gas ?? otherGas ?? '',
                on: gas ? name : other,
                off: gas ? other : name,
              }),
      });
    }
    const differing = Object.entries(settingTexts(t, format, values)).flatMap(
      ([id, text]) => (text && text !== shownTexts[id] ? text : []),
    );
    if (differing.length > 0) {
      lines.push({
        tone: mode ? 'danger' : 'info',
        text: t('card.has', {name, what: differing.join(', ')}),
      });
    }
  }
  for (const {device, held} of deeperMods) {
    const what = `${format.mix(held.gas)} ${modText(t, format, held)}`;
    lines.push({
      tone: held.tooDeep ? 'danger' : 'info',
      text: t('card.has', {name: deviceName(t, device), what}),
    });
  }
  return lines;
};
