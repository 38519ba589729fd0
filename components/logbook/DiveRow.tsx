import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Dive} from '../../models';
import {layout, themed} from '../../stylesheets';
import {useFormat} from '../common/useFormat';
import {Pill, Touchable, Words} from '../generic';
import {minutesText} from './diveText';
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
  onPress?: (diveId: string) => void;
};

/** A dive in a list. It knows no store, so other divers' dives fit too. */
export const DiveRow = memo(({dive, number, onPress}: Props): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const content = (
    <>
      <DiveThumbnail outlineM={dive.outlineM} number={number} />
      <View style={styles.lines}>
        <View style={styles.place}>
          <Words kind="small">
            {format.dateTime(dive.startAt).replace(/ (?=[AP]M$)/, '\u00a0')}
          </Words>
          {dive.source === 'simulated' && (
            <Pill tone="caution" text={t('logbook.practice')} />
          )}
          {(dive.siteName !== '' || dive.source !== 'simulated') && (
            <Words
              kind="strong"
              colour={dive.siteName ? 'text' : 'muted'}
              numberOfLines={2}>
              {dive.siteName || t('logbook.noSite')}
            </Words>
          )}
        </View>
        <View style={styles.figures}>
          <Words kind="strong" colour="accent">
            {format.depth(dive.maxDepthM)}
          </Words>
          <Words>{minutesText(format, dive.durationSec)}</Words>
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
});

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
