import {lruMemoize} from '@reduxjs/toolkit';
import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import land from 'world-atlas/land-110m.json';
import type {Coordinates} from '../../models';

/** A ring that crosses the date line goes on past 180°, or it would be drawn across the map. */
const unwrap = (ring: number[][]): Coordinates[] => {
  let previous = ring[0]?.[0] ?? 0;
  const points = ring.map(([lng = 0, lat = 0]) => {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    return {lat, lng: previous};
  });
  const [{lng: start} = {lng: 0}] = points;
  // Antarctica's goes once around the globe, and closes over the pole.
  return Math.abs(previous - start) < 180
    ? points
    : [...points, {lat: -90, lng: previous}, {lat: -90, lng: start}];
};

/** Natural Earth's land at 1:110 million (public domain), from the world-atlas package. */
export const loadCoastlines = lruMemoize((): Coordinates[][] => {
  const topology = land as unknown as Topology<{land: GeometryCollection}>;
  return feature(topology, topology.objects.land).features.flatMap(
    ({geometry}) =>
      geometry.type === 'MultiPolygon'
        ? geometry.coordinates.flat().map(unwrap)
        : [],
  );
});
