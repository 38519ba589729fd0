import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {countChanged} from '../../diving';
import type {Change} from '../../models';
import {layout, themed} from '../../stylesheets';
import {useFormat} from '../format';
import {AppText, Disclosure} from '../generic';
import {changeLines} from './changeLines';

type Props = {
  changes: Change[];
  /** Lists what the computer holds against what it should, instead of new and old. */
  mismatch?: boolean;
};

export const ChangeList = ({changes, mismatch}: Props): ReactElement => {
  const {t} = useFormat();
  const styles = useStyles();
  return (
    <View role="list">
      {changeLines(t, useFormat(), changes).map(({label, from, to}) => (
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

/** The list, folded under its count. */
export const FoldedChanges = ({
  title,
  name,
  ...list
}: Props & {title: 'changed' | 'willChange'; name?: string}): ReactElement => {
  const {t} = useFormat();
  const [open, setOpen] = useState(false);
  const number = countChanged(list.changes);
  const named = (text: string): string =>
    name ? t('common.labelled', {label: name, text}) : text;
  return number === 0 ? (
    <AppText kind="small">
      {named(t(title === 'changed' ? 'push.unchanged' : 'push.willNotChange'))}
    </AppText>
  ) : (
    <View>
      <Disclosure
        label={named(t(`push.${title}`, {number}))}
        open={open}
        onPress={() => setOpen(!open)}
      />
      {open && <ChangeList {...list} />}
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
