import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  isGasKey,
  slotFields,
  slotKey,
  slotNumberOf,
  type Slot,
} from '../../diving';
import type {Change} from '../../models';
import {layout, themed} from '../../stylesheets';
import {settingName, settingText, slotText, useFormat} from '../format';
import {AppText} from '../generic';

type Props = {
  changes: Change[];
  /** Lists what was sent against what the computer holds, instead of old and new. */
  mismatch?: boolean;
};

type Line = {label: string; from: string; to: string};

const slotOf = (changes: Change[], slot: number, side: 'from' | 'to'): Slot =>
  Object.fromEntries(
    slotFields.map(field => [
      field,
      changes.find(change => change.key === slotKey(slot, field))?.[side],
    ]),
  ) as Slot;

/** A gas is one line, however many of its fields changed. Gases come first. */
export const ChangeList = ({changes, mismatch}: Props): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const slots = [
    ...new Set(changes.flatMap(change => slotNumberOf(change.key) ?? [])),
  ];
  const gasLines = slots.map((slot): Line => {
    const [from, to] = [
      slotOf(changes, slot, 'from'),
      slotOf(changes, slot, 'to'),
    ];
    const offText = (off: Slot): string =>
      from.enabled === to.enabled
        ? t('gas.offHolding', {gas: slotText(t, format, off)})
        : t('common.off');
    const text = (each: Slot): string =>
      each.enabled ? slotText(t, format, each) : offText(each);
    return {
      label: t('gas.number', {number: slot + 1}),
      from: text(from),
      to: text(to),
    };
  });
  const settingLines = changes
    .filter(({key}) => !isGasKey(key))
    .map(({key, from, to}): Line => ({
      label: settingName(t, key),
      from: settingText(t, format, key, from),
      to: settingText(t, format, key, to),
    }));
  return (
    <View role="list">
      {[...gasLines, ...settingLines].map(({label, from, to}) => (
        <View key={label} role="listitem" accessible style={styles.line}>
          <AppText colour="accent" style={layout.shrink}>
            {label}
          </AppText>
          <View style={styles.values}>
            <AppText kind="strong" style={styles.value}>
              {mismatch ? t('push.holds', {value: to}) : to}
            </AppText>
            <AppText kind="small" style={styles.value}>
              {t(mismatch ? 'push.meant' : 'push.was', {value: from})}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
};

const useStyles = themed(palette => ({
  line: {
    ...layout.columns,
    paddingVertical: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
  },
  values: {flexGrow: 1, flexBasis: 100},
  value: {textAlign: 'right'},
}));
