import {waypointLimits, type NumberRule} from '../../diving';
import type {Waypoint} from '../../models';
import {FieldReader, type Wording} from '../common/fieldReader';
import type {Format} from '../common/format';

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

export const readRoute = (wording: Wording, typed: WaypointText[]): Route => {
  const waypoints: Waypoint[] = [];
  const errors = typed.map((text, index) => {
    const fields = new FieldReader(wording, text);
    const depthM = fields.depthM('depth', 0, waypointLimits.depthM, true);
    const minute = fields.number('minute', minuteRule, true);
    if (depthM !== null && minute !== null) {
      const tSec = Math.round(minute * 60);
      if (waypoints.some(earlier => earlier.tSec >= tSec)) {
        fields.errors.minute = wording.t('simulator.notLater');
      }
      waypoints.push({tSec, depthM});
    }
    const last =
      waypoints.length === typed.length && index === typed.length - 1;
    if (last && waypoints.every(each => each.depthM === 0)) {
      fields.errors.depth = wording.t('simulator.neverDives');
    }
    return fields.errors;
  });
  const sound = errors.every(each => Object.keys(each).length === 0);
  return {waypoints: sound ? waypoints : null, errors};
};
