import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {themed} from '../../stylesheets';
import {useFormat} from '../format/useFormat';
import {AppText} from './AppText';

/** A null value shows as not recorded. */
export type Figure = {label: string; value: string | null};

/** Whether the text is so large that half a screen would break its words. */
export const useLargeText = (): boolean =>
  useWindowDimensions().fontScale > 1.4;

/** Labelled values in two columns, or in one for large text. */
export const Figures = ({figures}: {figures: Figure[]}): ReactElement => {
  const {t} = useFormat();
  const styles = useStyles();
  const single = useLargeText();
  return (
    <View style={styles.grid}>
      {figures.map(({label, value}) => (
        <View
          key={label}
          accessible
          testID={label}
          style={[styles.cell, single && styles.whole]}>
          <AppText kind="label">{label}</AppText>
          <AppText
            kind={value === null ? 'body' : 'strong'}
            colour={value === null ? 'muted' : 'text'}
            style={styles.value}>
            {value ?? t('common.notRecorded')}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const useStyles = themed(palette => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12},
  cell: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    paddingVertical: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
  },
  whole: {flexBasis: '100%'},
  value: {fontSize: 18},
}));
