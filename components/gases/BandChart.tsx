import isEqual from 'fast-deep-equal';
import {memo, useDeferredValue, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {
  Defs,
  G,
  Line,
  LinearGradient,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import {
  depthIn,
  depthToMetres,
  type DepthSpan,
  type GasBand,
} from '../../diving';
import type {Mix} from '../../models';
import {chartFont, usePalette} from '../../stylesheets';
import {useFormat} from '../format';

export type Column = {mix: Mix; band: GasBand | null};

type Props = {columns: Column[]; gaps: DepthSpan[]; plannedDepthM: number};

const frame = {height: 196, top: 26, bottom: 18, left: 34};
const gridSteps = [1, 2, 5, 10, 20, 50, 100, 200, 500];
const label = {fontFamily: chartFont, fontSize: 12} as const;

type Scale = {width: number; bottomM: number};

const yOf = (depthM: number, bottomM: number): number =>
  frame.top +
  (Math.min(depthM, bottomM) / bottomM) *
    (frame.height - frame.top - frame.bottom);

const Grid = memo(({width, bottomM}: Scale) => {
  const palette = usePalette();
  const {units, number} = useFormat();
  const bottom = depthIn(units, bottomM);
  const step = gridSteps.find(each => bottom / each <= 6) ?? bottom;
  return Array.from({length: Math.floor(bottom / step) + 1}, (_, line) => {
    const y = yOf(depthToMetres(units, line * step), bottomM);
    return (
      <G key={line}>
        <Line
          x1={frame.left}
          x2={width}
          y1={y}
          y2={y}
          stroke={palette.hairline}
        />
        <Text
          {...label}
          x={frame.left - 6}
          y={y + 4}
          textAnchor="end"
          fill={palette.muted}>
          {number(line * step)}
        </Text>
      </G>
    );
  });
});

type BandProps = Column & {
  x: number;
  width: number;
  bottomM: number;
  plannedDepthM: number;
};

const Band = memo(
  ({mix, band, x, width, bottomM, plannedDepthM}: BandProps) => {
    const palette = usePalette();
    const format = useFormat();
    if (!band) {
      return null;
    }
    const [top, foot, planned] = [band.minDepthM, band.modM, plannedDepthM].map(
      depthM => yOf(depthM, bottomM),
    ) as [number, number, number];
    const barWidth = Math.min(width - 8, 72);
    const bar = {x: x - barWidth / 2, width: barWidth};
    // The MOD stands below its band, unless the planned depth's line runs there.
    const inside = planned > foot && planned < foot + 18;
    return (
      <G>
        <Text
          {...label}
          x={x}
          y={16}
          textAnchor="middle"
          fontWeight="700"
          fill={palette.text}>
          {mix.he > 0
            ? `${mix.o2}/${mix.he}`
            : mix.o2 === 100
              ? 'O₂'
              : format.mix(mix)}
        </Text>
        {band.deep && foot < planned && (
          <Rect
            {...bar}
            y={foot}
            height={planned - foot}
            fill={palette.danger}
            fillOpacity={0.35}
            stroke={palette.danger}
          />
        )}
        <Rect
          {...bar}
          y={top}
          height={Math.max(1, foot - top)}
          fill="url(#band)"
          stroke={palette.accent}
        />
        <Text
          {...label}
          x={x}
          y={inside ? foot - 6 : foot + 14}
          textAnchor="middle"
          fontWeight="600"
          fill={inside ? palette.onBrand : palette.text}>
          {format.maxDepth(band.modM)}
        </Text>
      </G>
    );
  },
  isEqual,
);

const Drawing = memo(({columns, gaps, plannedDepthM}: Props): ReactElement => {
  const {t} = useTranslation();
  const palette = usePalette();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const bottomM = plannedDepthM * 1.2;
  const columnWidth = (width - frame.left) / columns.length;
  const plannedY = yOf(plannedDepthM, bottomM);
  const spoken = columns.flatMap(({mix, band}) =>
    band
      ? t('profiles.chart.band', {
          gas: format.mix(mix),
          from: format.minDepth(band.minDepthM),
          to: format.maxDepth(band.modM),
        })
      : [],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={[
        t('profiles.chart.planned', {depth: format.depth(plannedDepthM)}),
        ...spoken,
      ].join('. ')}
      onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
      style={{height: frame.height}}>
      {width > 0 && (
        <Svg width={width} height={frame.height}>
          <Defs>
            <LinearGradient id="band" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={palette.chartShallow} />
              <Stop offset="1" stopColor={palette.chartDeep} />
            </LinearGradient>
          </Defs>
          <Grid width={width} bottomM={bottomM} />
          {gaps.map(({fromM, toM}) => (
            <Rect
              key={fromM}
              x={frame.left}
              width={width - frame.left}
              y={yOf(fromM, bottomM)}
              height={yOf(toM, bottomM) - yOf(fromM, bottomM)}
              fill={palette.danger}
              fillOpacity={0.35}
              stroke={palette.danger}
            />
          ))}
          {columns.map((column, index) => (
            <Band
              key={index}
              {...column}
              x={frame.left + (index + 0.5) * columnWidth}
              width={columnWidth}
              bottomM={bottomM}
              plannedDepthM={plannedDepthM}
            />
          ))}
          <Line
            x1={frame.left}
            x2={width}
            y1={plannedY}
            y2={plannedY}
            stroke={palette.accent}
            strokeWidth={2}
            strokeDasharray="6 4"
          />
        </Svg>
      )}
    </View>
  );
}, isEqual);

/**
 * Where each gas can be breathed, against the planned depth. Red is where none
 * can. It is redrawn after the warnings, which must keep up with typing.
 */
export const BandChart = (props: Props): ReactElement => (
  <Drawing {...useDeferredValue(props)} />
);
