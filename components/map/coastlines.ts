import {lruMemoize} from '@reduxjs/toolkit';
import {geoPath} from 'd3-geo';
import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import atlas from 'world-atlas/land-110m.json';
import {projectionOf, type Viewport} from './viewport';

/** Natural Earth's land at 1:110 million (public domain), from the world-atlas package. */
const loadLand = lruMemoize(() => {
  const topology = atlas as unknown as Topology<{land: GeometryCollection}>;
  return feature(topology, topology.objects.land);
});

/** The land as an SVG path. */
export const landPath = (view: Viewport): string =>
  geoPath(projectionOf(view))(loadLand()) ?? '';
