import type {ReactElement} from 'react';
import {View} from 'react-native';
import {layout, radius, themed} from '../../stylesheets';
import {useFormat} from '../format';
import {
  Button,
  MemoTouchable,
  Note,
  useAnnouncement,
  useStableCallback,
} from '../generic';

export type Fix = {label: string; onPress: () => void};

type Props = {
  text: string;
  /** How many other red warnings or blocks there are. */
  more?: number;
  /** Goes to its field, where that may be out of view. */
  onPress?: () => void;
  fixes?: Fix[];
};

/** Stands in a footer, so that it stays in view above the keyboard. */
export const WorstWarning = ({
  text,
  more = 0,
  onPress,
  fixes = [],
}: Props): ReactElement => {
  const {t} = useFormat();
  const styles = useStyles();
  const sentence =
    more > 0 ? `${text} ${t('findings.more', {count: more})}` : text;
  useAnnouncement(sentence);
  const note = <Note tone="danger" text={sentence} />;
  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      {onPress ? (
        <MemoTouchable onPress={onPress} style={styles.sentence}>
          {note}
        </MemoTouchable>
      ) : (
        <View style={styles.sentence}>{note}</View>
      )}
      {fixes.length > 0 && (
        <View style={styles.fixes}>
          {fixes.map((fix, place) => (
            <FixButton key={place} {...fix} />
          ))}
        </View>
      )}
    </View>
  );
};

const FixButton = ({label, onPress}: Fix): ReactElement => (
  <Button
    kind="danger"
    label={label}
    onPress={useStableCallback(onPress)}
    style={layout.share}
  />
);

const useStyles = themed(palette => ({
  banner: {
    paddingHorizontal: 8,
    borderRadius: radius.button,
    backgroundColor: palette.dangerBanner,
  },
  sentence: {justifyContent: 'center', paddingVertical: 6},
  fixes: {...layout.wrap, paddingBottom: 8},
}));
