import type {TFunction} from 'i18next';
import {
  isGasKey,
  modAsTyped,
  sameMix,
  slotFields,
  slotKey,
  slotNumberOf,
  type Slot,
} from '../../diving';
import type {Change, Setup} from '../../models';
import {settingName, settingText, slotText, type Format} from '../format';

export type ChangeLine = {
  label: string;
  from: string;
  to: string;
  /** What it becomes, in brief. Null for a gas that is switched off. */
  short: string | null;
};

const slotOf = (changes: Change[], slot: number, side: 'from' | 'to'): Slot =>
  Object.fromEntries(
    slotFields.map(field => [
      field,
      changes.find(change => change.key === slotKey(slot, field))?.[side],
    ]),
  ) as Slot;

/** A gas is one line, however many of its fields changed. Gases come first. */
export const changeLines = (
  t: TFunction,
  format: Format,
  changes: Change[],
  setup?: Setup,
): ChangeLine[] => {
  const slots = [
    ...new Set(changes.flatMap(change => slotNumberOf(change.key) ?? [])),
  ];
  const gasLines = slots.map((index): ChangeLine => {
    const label = t('gas.number', {number: index + 1});
    const text = (slot: Slot): string =>
      slot.enabled
        ? slotText(t, format, {
            ...slot,
            mod: modAsTyped(slot, setup?.gases[index]),
          })
        : t('common.off');
    const [from, to] = [
      slotOf(changes, index, 'from'),
      slotOf(changes, index, 'to'),
    ];
    const newMix = !from.enabled || !sameMix(from, to);
    return {
      label,
      from: text(from),
      to: text(to),
      short: !to.enabled ? null : newMix ? format.mix(to) : text(to),
    };
  });
  const settingLines = changes
    .filter(({key}) => !isGasKey(key))
    .map(({key, from, to}): ChangeLine => {
      const [label, value] = [
        settingName(t, key),
        settingText(t, format, key, to),
      ];
      return {
        label,
        from: settingText(t, format, key, from),
        to: value,
        short: `${label} ${value}`,
      };
    });
  return [...gasLines, ...settingLines];
};
