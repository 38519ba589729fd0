import type {TFunction} from 'i18next';
import moment from 'moment';
import {
  clockKey,
  isGasKey,
  sameMix,
  slotFields,
  slotKey,
  slotNumberOf,
  type Slot,
} from '../../diving';
import type {Change, SettingValue} from '../../models';
import {settingName, settingText, slotText, type Format} from '../format';
import {roleText} from './cardLines';

export type ChangeLine = {
  label: string;
  from: string;
  to: string;
  /** What it becomes, in brief. Null for a gas that is switched off. */
  short: string | null;
  /** Of a gas: the mix that it was. */
  fromMix?: string;
};

const slotOf = (changes: Change[], slot: number, side: 'from' | 'to'): Slot =>
  Object.fromEntries(
    slotFields.map(field => {
      const change = changes.find(({key}) => key === slotKey(slot, field));
      return [
        field,
        change?.[side === 'to' ? 'shownTo' : 'shownFrom'] ?? change?.[side],
      ];
    }),
  ) as Slot;

export const clockText = (t: TFunction, aheadMin: number): string =>
  aheadMin === 0
    ? t('card.clock.right')
    : t(aheadMin > 0 ? 'card.clock.fast' : 'card.clock.slow', {
        time: moment.duration(aheadMin, 'minutes').humanize(),
      });

/** A gas is one line, however many of its fields changed. Gases come first. */
export const changeLines = (
  t: TFunction,
  format: Format,
  changes: Change[],
): ChangeLine[] => {
  const slots = [
    ...new Set(changes.flatMap(change => slotNumberOf(change.key) ?? [])),
  ];
  const gasLines = slots.map((index): ChangeLine => {
    const label = t('gas.number', {number: index + 1});
    const text = (slot: Slot): string =>
      slot.enabled ? slotText(t, format, slot) : t('common.off');
    const [from, to] = [
      slotOf(changes, index, 'from'),
      slotOf(changes, index, 'to'),
    ];
    const newMix = !from.enabled || !sameMix(from, to);
    const detail =
      from.role === to.role ? format.maxDepth(to.mod) : roleText(t, to);
    return {
      label,
      from: text(from),
      to: text(to),
      fromMix: format.mix(from),
      short: !to.enabled
        ? null
        : format.mix(to) + (newMix ? '' : ` (${detail})`),
    };
  });
  const settingLines = changes
    .filter(({key}) => !isGasKey(key))
    .map(({key, from, to}): ChangeLine => {
      const label =
        key === clockKey ? t('push.headings.clock') : settingName(t, key);
      const text = (value: SettingValue | undefined): string =>
        key === clockKey
          ? clockText(t, Number(value))
          : settingText(t, format, key, value);
      return {
        label,
        from: text(from),
        to: text(to),
        short: `${label} ${text(to)}`,
      };
    });
  return [...gasLines, ...settingLines];
};
