import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Dive} from '../../models';
import {layout, themed} from '../../stylesheets';
import {minutesText, useFormat} from '../format';
import {AppText, Pill, Touchable} from '../generic';
import {DiveThumbnail} from './DiveThumbnail';

type Props = {
  dive: Pick<
    Dive,
    | 'id'
    | 'source'
    | 'startAt'
    | 'siteName'
    | 'maxDepthM'
    | 'durationSec'
    | 'outlineM'
  >;
  number?: number;
  /** Another entry of the same dive counts in its place. */
  overlapped?: boolean;
  onPress?: (diveId: string) => void;
};

/** A dive in a list. It knows no store, so other divers' dives fit too. */
export const DiveRow = memo(
  ({dive, number, overlapped, onPress}: Props): ReactElement => {
    const format = useFormat();
    const {t} = format;
    const styles = useStyles();
    const content = (
      <>
        <DiveThumbnail outlineM={dive.outlineM} number={number} />
        <View style={styles.lines}>
          <View style={styles.place}>
            <AppText kind={dive.siteName ? 'small' : 'strong'}>
              {format.dateTime(dive.startAt).replace(/ (?=[AP]M$)/, '\u00a0')}
            </AppText>
            {dive.source === 'simulated' && (
              <Pill tone="caution" text={t('logbook.practice')} />
            )}
            {overlapped && <Pill text={t('logbook.overlapped')} />}
            {dive.siteName !== '' && (
              <AppText kind="strong" numberOfLines={2}>
                {dive.siteName}
              </AppText>
            )}
          </View>
          <View style={styles.figures}>
            <AppText kind="strong" colour="accent">
              {format.depth(dive.maxDepthM)}
            </AppText>
            <AppText>{minutesText(format, dive.durationSec)}</AppText>
          </View>
        </View>
      </>
    );
    return onPress ? (
      <Touchable onPress={() => onPress(dive.id)} style={styles.row}>
        {content}
      </Touchable>
    ) : (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  },
);

const useStyles = themed(palette => ({
  row: {
    ...layout.row,
    gap: 10,
    paddingVertical: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
  },
  lines: {...layout.wrap, flex: 1},
  place: {flexGrow: 1, flexShrink: 1, flexBasis: 100, gap: 2},
  figures: {alignItems: 'flex-end', gap: 2},
}));
