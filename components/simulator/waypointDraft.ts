import type {TFunction} from 'i18next';
import {depthIn, waypointLimits, type NumberRule} from '../../diving';
import type {Waypoint} from '../../models';
import type {Format} from '../format';
import type {Codec, Codecs} from '../forms';

export type WaypointText = {depth: string; minute: string};

export type Route = {
  /** Null while anything is wrong. */
  waypoints: Waypoint[] | null;
  errors: Partial<WaypointText>[];
};

const minuteRule: NumberRule = {
  unit: 'min',
  min: 0.1,
  max: waypointLimits.minutes,
  decimals: 2,
};

/** A no-stop dive with a safety stop, in round figures. */
export const firstRoute = ({units}: Format): WaypointText[] => {
  const [bottom, stop] = units === 'metric' ? ['18', '5'] : ['60', '15'];
  return [
    {depth: bottom, minute: '2'},
    {depth: bottom, minute: '30'},
    {depth: stop, minute: '32'},
    {depth: stop, minute: '36'},
  ];
};

/** In whole feet or tenths of a metre. */
export const showRoute = (
  format: Format,
  waypoints: Waypoint[],
): WaypointText[] =>
  waypoints.map(({tSec, depthM}) => ({
    depth: format.number(
      depthIn(format.units, depthM),
      format.units === 'metric' ? 1 : 0,
    ),
    minute: format.number(tSec / 60, minuteRule.decimals),
  }));

export const waypointCodecs = (
  codecs: Codecs,
): Record<keyof WaypointText, Codec<number>> => ({
  depth: codecs.depth({min: 0, max: waypointLimits.depthM}),
  minute: codecs.number(minuteRule),
});

export const readRoute = (
  t: TFunction,
  codecs: Codecs,
  typed: WaypointText[],
): Route => {
  const fields = waypointCodecs(codecs);
  const waypoints: Waypoint[] = [];
  const errors = typed.map((text, index) => {
    const depth = fields.depth.read(text.depth);
    const minute = fields.minute.read(text.minute);
    const own = {depth: depth.error, minute: minute.error};
    if (depth.value !== undefined && minute.value !== undefined) {
      const tSec = Math.round(minute.value * 60);
      if (waypoints.some(earlier => earlier.tSec >= tSec)) {
        own.minute = t('simulator.notLater');
      }
      waypoints.push({tSec, depthM: depth.value});
    }
    const last =
      waypoints.length === typed.length && index === typed.length - 1;
    if (last && waypoints.every(each => each.depthM === 0)) {
      own.depth = t('simulator.neverDives');
    }
    return own;
  });
  const valid = errors.every(({depth, minute}) => !depth && !minute);
  return {waypoints: valid ? waypoints : null, errors};
};
