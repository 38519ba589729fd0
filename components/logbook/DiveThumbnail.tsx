import type {ReactElement} from 'react';
import {Text, View} from 'react-native';
import Svg, {Polygon} from 'react-native-svg';
import {radius, themed, usePalette} from '../../stylesheets';

const width = 85;
const height = 60;
const floor = 42;

/** A dive with no samples is drawn as the square profile of a dive table. */
const squareProfile = [0, 1, 1, 1, 1, 1, 1, 0];

type Props = {outlineM: number[]; number?: number};

export const DiveThumbnail = ({outlineM, number}: Props): ReactElement => {
  const palette = usePalette();
  const styles = useStyles();
  const recorded = outlineM.length > 1;
  const depths = recorded ? outlineM : squareProfile;
  const deepest = Math.max(1, ...depths);
  const curve = depths.map(
    (depth, step) =>
      `${(step * width) / (depths.length - 1)},${(depth * floor) / deepest}`,
  );
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={width} height={height}>
        <Polygon
          points={['0,-1', ...curve, `${width},-1`].join(' ')}
          fill={recorded ? palette.chartDeep : 'none'}
          stroke={palette.accent}
          strokeDasharray={recorded ? undefined : '3 3'}
          strokeLinejoin="round"
        />
      </Svg>
      <Text allowFontScaling={false} style={styles.number}>
        {number}
      </Text>
    </View>
  );
};

const useStyles = themed(palette => ({
  frame: {
    width,
    height,
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: palette.panel,
  },
  number: {
    position: 'absolute',
    right: 4,
    bottom: 1,
    fontSize: 14,
    fontWeight: '700',
    color: palette.accent,
  },
}));
