import type {TFunction} from 'i18next';
import {gasBand} from '../../diving';
import {
  maxProfileNameLength,
  type ProfileContent,
  type SettingValues,
} from '../../models';
import type {ProfileInput} from '../../store';
import type {Format} from './format';
import {settingName, settingText, slotText} from './settingText';

/** The name is shortened where it must be, never the word that marks the copy. */
export const copyName = (t: TFunction, name: string): string => {
  const room = maxProfileNameLength - t('profiles.copyName', {name: ''}).length;
  return t('profiles.copyName', {
    name: name.slice(0, room).replace(/[\ud800-\udbff]$/, ''),
  });
};

/** Until the diver types a name, it follows the gas for the planned depth. */
export const profileName = (
  t: TFunction,
  format: Format,
  profile: ProfileInput,
): string => {
  const {name, autoName, gases, plannedDepthM} = profile;
  if (!autoName) {
    return name;
  }
  const gas =
    gases.find(({role}) => role === 'diluent') ??
    gases.find(({role}) => role === 'bottom') ??
    gases[0];
  const depth = format.depth(plannedDepthM);
  const own = !gas
    ? t('profiles.autoName.settings')
    : gas.role === 'diluent'
      ? t('profiles.autoName.loop', {gas: format.shortMix(gas), depth})
      : t('profiles.autoName.open', {gas: format.mix(gas), depth});
  return autoName === 'copy' ? copyName(t, own) : own;
};

/** "GF 30/70", "ppO₂ 1.4/1.6" and "SP 0.7/1.3", of those that the values have. */
export const limitTexts = (
  t: TFunction,
  format: Format,
  values: SettingValues,
): Partial<Record<'gf' | 'ppo2' | 'setpoint', string>> => {
  const pairs = {
    gf: ['gfLow', 'gfHigh'],
    ppo2: ['ppo2Max', 'ppo2MaxDeco'],
    setpoint: ['setpointLow', 'setpointHigh'],
  };
  return Object.fromEntries(
    Object.entries(pairs).flatMap(([name, keys]) => {
      const shown = name === 'ppo2' ? keys.filter(key => key in values) : keys;
      const figures = shown.map(key =>
        key in values
          ? format.number(Number(values[key]), 2, name === 'gf' ? 0 : 1)
          : '–',
      );
      return keys.some(key => key in values)
        ? [
            [
              name,
              `${t(`settings.short.${name as keyof typeof pairs}`)}\u00a0${figures.join('/')}`,
            ],
          ]
        : [];
    }),
  );
};

/** "GF 30/70 · ppO₂ 1.4/1.6 · Altitude 1900 m" */
export const limitsLine = (
  t: TFunction,
  format: Format,
  {values, altitudeM}: Pick<ProfileContent, 'values' | 'altitudeM'>,
): string =>
  [
    ...Object.values(limitTexts(t, format, values)),
    ...(altitudeM
      ? [`${t('profiles.altitude')}\u00a0${format.depth(altitudeM)}`]
      : []),
  ].join(' · ');

const gasLines = (
  t: TFunction,
  format: Format,
  {gases, values}: ProfileContent,
): string[] =>
  gases.map(gas =>
    slotText(t, format, {...gas, mod: gasBand(gas, gases, values).exactModM}),
  );

/** A profile in words, for a reader who doesn't have the app. */
export const profileLines = (
  t: TFunction,
  format: Format,
  profile: ProfileContent,
): string[] => {
  const depth = t('common.labelled', {
    label: t('profiles.plannedDepth'),
    text: format.depth(profile.plannedDepthM),
  });
  return [
    ...gasLines(t, format, profile),
    profile.gases.length > 0 ? depth : '',
    limitsLine(t, format, profile),
  ].filter(Boolean);
};

/** The gases and settings of a profile that some of `others` don't have. */
export const distinctions = (
  t: TFunction,
  format: Format,
  profile: ProfileContent,
  others: ProfileContent[],
): string[] => {
  const factsOf = (each: ProfileContent): string[] => [
    ...gasLines(t, format, each),
    ...Object.entries(each.values).map(([key, value]) =>
      t('common.labelled', {
        label: settingName(t, key),
        text: settingText(t, format, key, value),
      }),
    ),
  ];
  const theirs = others.map(factsOf);
  return factsOf(profile).filter(fact =>
    theirs.some(facts => !facts.includes(fact)),
  );
};
