import type {TFunction} from 'i18next';
import {deepDiveM, type AchievementCode} from '../../diving';
import type {Format} from './format';

/** A dive's length, in whole minutes. */
export const minutesText = (format: Format, seconds: number): string =>
  format.amount(Math.round(seconds / 60), 'min');

/** A total, with hours from the first one on. */
export const totalTimeText = (
  t: TFunction,
  format: Format,
  seconds: number,
): string => {
  const minutes = Math.round(seconds / 60);
  return minutes < 60
    ? minutesText(format, seconds)
    : t('logbook.hoursMinutes', {
        hours: Math.floor(minutes / 60),
        minutes: minutes % 60,
      });
};

export const achievementText = (
  t: TFunction,
  format: Format,
  code: AchievementCode,
): string => t(`achievements.${code}`, {depth: format.depth(deepDiveM)});

/** Null stays null, which is shown as not recorded. */
export const shown = (
  value: number | null,
  text: (value: number) => string,
): string | null => (value === null ? null : text(value));

const highestPercent = 999;

/** CNS grows exponentially on a gas far below its MOD. */
export const percentText = (format: Format, value: number): string =>
  value > highestPercent
    ? `>\u00a0${format.amount(highestPercent, 'percent')}`
    : format.amount(value, 'percent');
