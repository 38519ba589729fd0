import {memo, useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {
  depthIn,
  depthToMetres,
  depthUnit,
  roundTo,
  type DepthSpan,
} from '../../diving';
import type {Units} from '../../models';
import {themed, usePalette} from '../../stylesheets';
import {useFormat} from '../format';
import {AppText} from '../generic';

const tickSteps = [2, 5, 10, 20, 50, 100, 200, 500];

/** The depth at the axis's right end. It moves in steps, so that most keystrokes leave the bands where they are. */
export const axisEndM = (units: Units, deepestM: number): number => {
  const depth = depthIn(units, deepestM) * 1.1;
  const step = (tickSteps.find(each => depth / each <= 4.5) ?? depth) / 2;
  return depthToMetres(units, Math.max(1, Math.ceil(depth / step)) * step);
};

const share = (depthM: number, endM: number): `${number}%` =>
  `${roundTo(100 * Math.min(1, depthM / endM), 1)}%`;

const between = (fromM: number, toM: number, endM: number) => ({
  left: share(fromM, endM),
  width: share(Math.max(0, Math.min(toM, endM) - fromM), endM),
});

/** The scale that the rows' bands share. */
export const DepthAxis = memo(({endM}: {endM: number}): ReactElement => {
  const {units, amount, number} = useFormat();
  const styles = useStyles();
  const end = depthIn(units, endM);
  const step = tickSteps.find(each => end / each <= 5) ?? end;
  return (
    <View aria-hidden style={styles.axis}>
      {Array.from({length: Math.ceil((end * 0.93) / step)}, (_, tick) => (
        <AppText
          key={tick}
          kind="small"
          allowFontScaling={false}
          style={[styles.tick, {left: share(tick * step, end)}]}>
          {tick === 0 ? amount(0, depthUnit(units)) : number(tick * step)}
        </AppText>
      ))}
    </View>
  );
});

const DepthFill = memo((): ReactElement => {
  const palette = usePalette();
  const id = `fill${useId().replace(/\W/g, '')}`;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 1 1"
      preserveAspectRatio="none">
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={palette.chartDeep} />
          <Stop offset="1" stopColor={palette.brand} />
        </LinearGradient>
      </Defs>
      <Rect width={1} height={1} fill={`url(#${id})`} />
    </Svg>
  );
});

type BandProps = {
  /** Where the gas can be breathed. Undefined while that is unknown. */
  fromM?: number;
  toM?: number;
  /** Whether the rest of the way to the planned depth is marked red. */
  fallsShort?: boolean;
  plannedDepthM: number | null;
  endM: number;
};

export const DepthBand = memo(
  ({
    fromM = 0,
    toM = 0,
    fallsShort,
    plannedDepthM,
    endM,
  }: BandProps): ReactElement => {
    const styles = useStyles();
    return (
      <View aria-hidden testID="band" style={styles.track}>
        <View style={[styles.span, between(fromM, toM, endM)]}>
          <DepthFill />
        </View>
        {fallsShort && (
          <View
            style={[
              styles.span,
              styles.danger,
              between(toM, plannedDepthM ?? 0, endM),
            ]}
          />
        )}
        {plannedDepthM !== null && (
          <View style={[styles.planned, {left: share(plannedDepthM, endM)}]} />
        )}
      </View>
    );
  },
);

/** The depths at which no gas can be breathed. */
export const DepthGaps = ({
  gaps,
  endM,
}: {
  gaps: DepthSpan[];
  endM: number;
}): ReactElement => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {gaps.map(({fromM, toM}) => (
        <View
          key={fromM}
          style={[styles.span, styles.danger, between(fromM, toM, endM)]}
        />
      ))}
    </View>
  );
};

const useStyles = themed(palette => ({
  axis: {height: 20, borderBottomWidth: 1, borderColor: palette.outline},
  tick: {
    position: 'absolute',
    bottom: 0,
    paddingLeft: 3,
    fontSize: 12,
    borderLeftWidth: 1,
    borderColor: palette.outline,
  },
  track: {height: 12, backgroundColor: palette.panel},
  span: {position: 'absolute', top: 0, bottom: 0, overflow: 'hidden'},
  danger: {backgroundColor: palette.danger},
  planned: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 2,
    marginLeft: -1,
    backgroundColor: palette.text,
  },
}));
