import type {TFunction} from 'i18next';
import {
  isSettingKey,
  roundTo,
  settingsCatalogue,
  type NumberRule,
  type Setting,
} from '../../diving';
import {
  settingTextSchema,
  type SettingValue,
  type SettingValues,
} from '../../models';
import {settingName} from '../format';
import {converted, type Codec, type Codecs, type FieldText} from '../forms';
import type {FieldFault} from '../gases';

/** A setting while it is being typed. Only a number or a text has `text`. */
export type SettingDraft = FieldText<SettingValue>;

export type SettingDrafts = Record<string, SettingDraft>;

const anyNumber: NumberRule = {
  unit: 'none',
  min: -1e10,
  max: 1e10,
  decimals: 4,
};

/** A depth that the computer takes in whole metres goes to the nearest, when typed in feet. */
const depthCodec = (codecs: Codecs, rule: NumberRule): Codec<number> =>
  converted(
    codecs.depth(rule, Math.min(rule.decimals, 2), 0),
    depthM => depthM,
    depthM => roundTo(depthM, rule.decimals),
  );

/** Null for a setting that is chosen and not typed. A key outside the catalogue keeps the type of its value. */
export const settingCodec = (
  codecs: Codecs,
  key: string,
  value: SettingValue | undefined,
): Codec<SettingValue> | null => {
  const setting: Setting | null = isSettingKey(key)
    ? settingsCatalogue[key]
    : null;
  if (setting?.type === 'number') {
    return (
      setting.unit === 'm'
        ? depthCodec(codecs, setting)
        : codecs.number(setting)
    ) as Codec<SettingValue>;
  }
  if (setting || typeof value === 'boolean') {
    return null;
  }
  return (
    typeof value === 'number'
      ? codecs.number(anyNumber)
      : codecs.text(settingTextSchema)
  ) as Codec<SettingValue>;
};

const draftOfSetting = (
  codecs: Codecs,
  key: string,
  value: SettingValue,
): SettingDraft => ({
  value,
  text:
    isSettingKey(key) && typeof value !== 'number'
      ? ''
      : (settingCodec(codecs, key, value)?.show(value) ?? ''),
});

export const draftsOfSettings = (
  codecs: Codecs,
  values: SettingValues,
): SettingDrafts =>
  Object.fromEntries(
    Object.entries(values).map(([key, value]) => [
      key,
      draftOfSetting(codecs, key, value),
    ]),
  );

export const readSettingDrafts = (
  drafts: SettingDrafts,
): {values: SettingValues; unknownKeys: string[]} => {
  const entries = Object.entries(drafts);
  return {
    values: Object.fromEntries(
      entries.flatMap(([key, {value}]) =>
        value === undefined ? [] : [[key, value]],
      ),
    ),
    unknownKeys: entries.flatMap(([key, {value}]) =>
      value === undefined ? key : [],
    ),
  };
};

export const settingFaults = (
  t: TFunction,
  drafts: SettingDrafts,
): FieldFault[] =>
  Object.entries(drafts).flatMap(([id, {error}]) =>
    error
      ? {
          id,
          text: t('common.labelled', {label: settingName(t, id), text: error}),
        }
      : [],
  );
