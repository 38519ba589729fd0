import type {TFunction} from 'i18next';
import {
  depthIn,
  depthUnit,
  isSettingKey,
  settingsCatalogue,
  type Setting,
  type Slot,
} from '../../diving';
import type {SettingValue} from '../../models';
import type {Format} from './format';

/** A key that the catalogue lacks stands as the computer spells it. */
export const settingName = (t: TFunction, key: string): string =>
  isSettingKey(key) ? t(`settings.names.${key}`) : key;

export const settingText = (
  t: TFunction,
  format: Format,
  key: string,
  value: SettingValue | undefined,
): string => {
  if (value === undefined) {
    return t('common.notRecorded');
  }
  if (typeof value === 'boolean') {
    return t(value ? 'common.on' : 'common.off');
  }
  const setting: Setting | null = isSettingKey(key)
    ? settingsCatalogue[key]
    : null;
  if (typeof value === 'string') {
    const known = setting?.type === 'choice' && setting.options.includes(value);
    return known ? t(`settings.options.${value as 'metric'}`) : value;
  }
  const unit = (setting?.type !== 'switch' && setting?.unit) || 'none';
  if (unit === 'm') {
    const {units} = format;
    return format.amount(
      depthIn(units, value),
      depthUnit(units),
      units === 'metric' ? 2 : 0,
    );
  }
  return unit === 'bar' ? format.bar(value) : format.amount(value, unit, 6);
};

export const slotText = (
  t: TFunction,
  format: Format,
  slot: Omit<Slot, 'enabled'>,
): string =>
  t('gas.summary', {
    mix: format.mix(slot),
    role: t(`gas.roles.${slot.role}`, {defaultValue: slot.role}),
    mod: format.maxDepth(slot.mod),
  });
