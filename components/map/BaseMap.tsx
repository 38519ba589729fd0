import {Fragment, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Line, Path, Text} from 'react-native-svg';
import {chartFont, usePalette} from '../../stylesheets';
import {loadCoastlines} from './coastlines';
import {useDegrees} from './useDegrees';
import {toPoint, toPosition, type Viewport} from './viewport';

/** Closer than this, so coarse a coast would mislead. */
const maxCoastScale = 40;
const minGridGap = 76;
const gridSteps = [0.001, 0.01, 0.1, 1]
  .flatMap(unit => [unit, 2 * unit, 5 * unit])
  .concat(10, 30, 90, 180);

const multiples = (step: number, from: number, to: number): number[] => {
  const first = Math.ceil(from / step);
  const length = Math.floor(to / step) - first + 1;
  return Array.from({length}, (_, index) => (first + index) * step);
};

const landPath = (view: Viewport): string =>
  loadCoastlines()
    .map(coast => {
      const points = coast.map(position => toPoint(view, position));
      return `M${points.map(({x, y}) => `${x} ${y}`).join('L')}z`;
    })
    .join('');

/** The land under a labelled graticule. */
export const BaseMap = ({view}: {view: Viewport}): ReactElement => {
  const palette = usePalette();
  const degrees = useDegrees();
  const {width, height, scale} = view;
  const step = gridSteps.find(size => size * scale >= minGridGap) ?? 180;
  const {lat: north, lng: west} = toPosition(view, {x: 0, y: 0});
  const {lat: south, lng: east} = toPosition(view, {x: width, y: height});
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
      {multiples(step, Math.max(south, -90), Math.min(north, 90)).map(lat => {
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
      {multiples(step, Math.max(west, -180), Math.min(east, 180)).map(lng => {
        const {x} = toPoint(view, {lat: 0, lng});
        return (
          <Fragment key={lng}>
            <Line x1={x} x2={x} y1={0} y2={height} {...line} />
            <Text x={x + 4} y={height - 5} {...label}>
              {degrees.lng(lng)}
            </Text>
          </Fragment>
        );
      })}
    </Svg>
  );
};
