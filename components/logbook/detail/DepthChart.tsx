import {
  Fragment,
  memo,
  useId,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import {
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  View,
} from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
  Text,
} from 'react-native-svg';
import {depthUnit} from '../../../diving';
import type {Mix, Sample} from '../../../models';
import {chartFont, gutter, layout, usePalette} from '../../../stylesheets';
import {minutesText, useFormat} from '../../format';
import {AppText} from '../../generic';
import {margin, plotDive, type Plot} from './chartPlot';

const textProps = {fontFamily: chartFont, fontSize: 11};

type DrawingProps = {plot: Plot; height: number};

const Grid = ({plot, height}: DrawingProps): ReactElement => {
  const format = useFormat();
  const {muted, outline, danger} = usePalette();
  const line = {stroke: outline, strokeOpacity: 0.4, strokeWidth: 0.7};
  const label = {...textProps, fill: muted};
  const {right} = plot;
  const floor = height - margin.bottom;
  return (
    <G>
      <Text {...label} x={margin.left - 10} y={margin.top + 4} textAnchor="end">
        {format.unit(depthUnit(format.units))}
      </Text>
      {plot.depthTicks.map(({at, value}) => (
        <Fragment key={value}>
          <Line {...line} x1={margin.left} x2={right} y1={at} y2={at} />
          <Text {...label} x={margin.left - 5} y={at + 4} textAnchor="end">
            {value}
          </Text>
        </Fragment>
      ))}
      {plot.temperatureTicks.map(({at, value}) => (
        <Fragment key={value}>
          <Line stroke={danger} x1={right} x2={right + 3} y1={at} y2={at} />
          <Text {...textProps} fill={danger} x={right + 5} y={at + 4}>
            {format.temperature(value)}
          </Text>
        </Fragment>
      ))}
      <Text {...label} x={margin.left} y={height - 4} textAnchor="middle">
        {format.unit('min')}
      </Text>
      {plot.minuteTicks.map(({at, value}) => (
        <Fragment key={value}>
          <Line {...line} x1={at} x2={at} y1={margin.top} y2={floor} />
          <Text {...label} x={at} y={height - 4} textAnchor="middle">
            {value}
          </Text>
        </Fragment>
      ))}
    </G>
  );
};

const Drawing = memo(({plot, height}: DrawingProps): ReactElement => {
  const palette = usePalette();
  const dark = useColorScheme() === 'dark';
  const water = `water${useId().replace(/\W/g, '')}`;
  const surface = (x: number): string => `${x},${margin.top}`;
  return (
    <G>
      <Defs>
        <LinearGradient id={water} x1={0} y1={0} x2={0} y2={1}>
          <Stop
            offset={0}
            stopColor={dark ? palette.brand : palette.chartShallow}
          />
          <Stop
            offset={1}
            stopColor={dark ? palette.brand : palette.chartDeep}
          />
        </LinearGradient>
      </Defs>
      <Polygon
        testID="depth-curve"
        points={[
          surface(margin.left),
          ...plot.depthPoints,
          surface(plot.right),
        ].join(' ')}
        fill={`url(#${water})`}
        fillOpacity={dark ? 0.25 : 1}
        stroke={dark ? palette.chartDeep : palette.chartOutline}
        strokeLinejoin="round"
      />
      <Grid plot={plot} height={height} />
      {plot.waterC && (
        <Polyline
          testID="temperature-line"
          points={plot.temperaturePoints.join(' ')}
          fill="none"
          stroke={palette.danger}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      )}
      {plot.switches.map(({gas, tSec, depthM}, i) => (
        <Fragment key={i}>
          <Circle
            cx={plot.x(tSec)}
            cy={plot.y(depthM)}
            r={9}
            fill={palette.accent}
          />
          <Text
            {...textProps}
            x={plot.x(tSec)}
            y={plot.y(depthM) + 4}
            fill={palette.page}
            fontWeight="700"
            textAnchor="middle">
            {gas + 1}
          </Text>
        </Fragment>
      ))}
    </G>
  );
});

const Legend = memo(
  ({plot, gases}: {plot: Plot; gases: Mix[]}): ReactElement => {
    const format = useFormat();
    const {t} = format;
    return (
      <>
        {plot.waterC && (
          <AppText kind="small" colour="danger">
            {t('logbook.chart.temperature', {
              low: format.temperature(plot.waterC.low),
              high: format.temperature(plot.waterC.high),
            })}
          </AppText>
        )}
        {plot.switches.map(({gas, tSec, depthM}, i) => (
          <AppText key={i} kind="small" colour="accent">
            {`(${gas + 1}) `}
            {t('logbook.chart.switch', {
              gas: gases[gas]
                ? format.mix(gases[gas])
                : t('gas.number', {number: gas + 1}),
              time: minutesText(format, tSec),
              depth: format.depth(depthM),
            })}
          </AppText>
        ))}
      </>
    );
  },
);

type Props = {
  samples: Sample[];
  gases: Mix[];
  height?: number;
  /** Where the Simulator's diver is. */
  diver?: {tSec: number; depthM: number};
};

export const DepthChart = ({
  samples,
  gases,
  height = 230,
  diver,
}: Props): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const palette = usePalette();
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * gutter);
  const plot = useMemo(
    () => plotDive(samples, format.units, width, height),
    [samples, format.units, width, height],
  );
  const spoken = t('logbook.chart.spoken', {
    duration: minutesText(format, samples[samples.length - 1]?.[0] ?? 0),
    depth: format.depth(
      samples.reduce((most, each) => Math.max(most, each[1]), 0),
    ),
  });
  return (
    <View
      style={layout.tight}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}>
      <View accessible role="img" aria-label={spoken} style={{height}}>
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Drawing plot={plot} height={height} />
          {diver && (
            <Circle
              cx={plot.x(diver.tSec)}
              cy={plot.y(diver.depthM)}
              r={6}
              fill={palette.caution}
              stroke={palette.page}
              strokeWidth={2}
            />
          )}
        </Svg>
      </View>
      <Legend plot={plot} gases={gases} />
    </View>
  );
};
