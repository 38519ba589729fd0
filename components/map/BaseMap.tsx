import {Fragment, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Line, Path, Text} from 'react-native-svg';
import {chartFont, usePalette} from '../../stylesheets';
import {landPath} from './coastlines';
import {useDegrees} from './useDegrees';
import {toPoint, type Viewport} from './viewport';

/** Closer than this, so coarse a coast would mislead. */
const maxCoastScale = 40;
const minGridGap = 76;
const gridSteps = [0.001, 0.01, 0.1, 1]
  .flatMap(unit => [unit, 2 * unit, 5 * unit])
  .concat(10, 30, 90, 180);

/** The multiples of `step` within a span around `middle`. */
const multiples = (step: number, middle: number, span: number): number[] => {
  const first = Math.ceil((middle - span / 2) / step);
  const length = Math.ceil(span / step);
  return Array.from({length}, (_, index) => (first + index) * step);
};

/** The land under a labelled graticule. */
export const BaseMap = ({view}: {view: Viewport}): ReactElement => {
  const palette = usePalette();
  const degrees = useDegrees();
  const {width, height, scale, centre} = view;
  const step = gridSteps.find(size => size * scale >= minGridGap) ?? 180;
  const latitudes = multiples(step, centre.lat, height / scale).filter(
    lat => Math.abs(lat) <= 90,
  );
  const line = {stroke: palette.hairline, strokeWidth: 1};
  const label = {fill: palette.muted, fontSize: 11, fontFamily: chartFont};
  return (
    <Svg
      width={width}
      height={height}
      style={StyleSheet.absoluteFill}
      aria-hidden>
      {scale <= maxCoastScale && (
        <Path
          d={landPath(view)}
          fill={palette.page}
          fillRule="evenodd"
          stroke={palette.outline}
          strokeLinejoin="round"
        />
      )}
      {latitudes.map(lat => {
        const {y} = toPoint(view, {lat, lng: 0});
        return (
          <Fragment key={lat}>
            <Line x1={0} x2={width} y1={y} y2={y} {...line} />
            <Text x={4} y={y - 4} {...label}>
              {degrees.lat(lat)}
            </Text>
          </Fragment>
        );
      })}
      {multiples(step, centre.lng, Math.min(360, width / scale)).map(lng => {
        const {x} = toPoint(view, {lat: 0, lng});
        return (
          <Fragment key={lng}>
            <Line x1={x} x2={x} y1={0} y2={height} {...line} />
            <Text x={x + 4} y={height - 5} {...label}>
              {degrees.lng(((lng + 540) % 360) - 180)}
            </Text>
          </Fragment>
        );
      })}
    </Svg>
  );
};
