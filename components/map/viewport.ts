import {lruMemoize} from '@reduxjs/toolkit';
import {geoEquirectangular} from 'd3-geo';
import type {Coordinates} from '../../models';

export type Size = {width: number; height: number};
export type Point = {x: number; y: number};

/** A plate carrée view, in which a degree is `scale` points either way. */
export type Viewport = Size & {centre: Coordinates; scale: number};

/** About a metre to the point. */
export const maxScale = 100_000;

const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

/** On the globe, and no finer than a metre. */
export const roundPosition = ({lat, lng}: Coordinates): Coordinates => ({
  lat: Number(clamp(lat, -90, 90).toFixed(5)),
  lng: Number(clamp(lng, -180, 180).toFixed(5)),
});

type Bounds = {centre: Coordinates; latSpan: number; lngSpan: number};

const extent = (values: number[]): [middle: number, span: number] => {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return [(min + max) / 2, (max - min) * 1.4];
};

/** The points with a margin, or the world when there are none. */
export const boundsOf = (points: Coordinates[], minSpan = 0.5): Bounds => {
  if (points.length === 0) {
    return {centre: {lat: 10, lng: 0}, latSpan: 140, lngSpan: 360};
  }
  const [lat, latSpan] = extent(points.map(point => point.lat));
  const [lng, lngSpan] = extent(points.map(point => point.lng));
  return {
    centre: {lat, lng},
    latSpan: clamp(latSpan, minSpan, 180),
    lngSpan: clamp(lngSpan, minSpan, 360),
  };
};

export const minScale = ({width}: Size): number => width / 400;

/** Keeps the zoom in range and the centre on the globe. */
export const clampViewport = (view: Viewport): Viewport => ({
  ...view,
  scale: clamp(view.scale, minScale(view), maxScale),
  centre: {...view.centre, lat: clamp(view.centre.lat, -90, 90)},
});

export const fitViewport = (
  points: Coordinates[],
  {width, height}: Size,
  minSpan: number,
): Viewport => {
  const {centre, latSpan, lngSpan} = boundsOf(points, minSpan);
  const scale = Math.min(width / lngSpan, height / latSpan);
  return clampViewport({width, height, centre, scale});
};

/** The globe turns under the view, so the map can be dragged across the date line. */
export const projectionOf = lruMemoize(
  ({width, height, centre, scale}: Viewport) =>
    geoEquirectangular()
      .rotate([-centre.lng, 0])
      .center([0, centre.lat])
      .scale((scale * 180) / Math.PI)
      .translate([width / 2, height / 2]),
);

export const toPoint = (view: Viewport, {lat, lng}: Coordinates): Point => {
  const [x, y] = projectionOf(view)([lng, lat])!;
  return {x, y};
};

export const toPosition = (view: Viewport, {x, y}: Point): Coordinates => {
  const [lng, lat] = projectionOf(view).invert!([x, y])!;
  return {lat, lng};
};

export const dragged = (view: Viewport, by: Point): Viewport =>
  clampViewport({
    ...view,
    centre: toPosition(view, {
      x: view.width / 2 - by.x,
      y: view.height / 2 - by.y,
    }),
  });

export type Cluster<Item> = Point & {items: [Item, ...Item[]]};

/**
 * The items in view, with those that would cover each other gathered. At the
 * closest zoom they stand side by side instead, so that each can be reached.
 */
export const clusterPins = <Item extends Coordinates>(
  view: Viewport,
  items: Item[],
  gap: number,
): Cluster<Item>[] => {
  const clusters: Cluster<Item>[] = [];
  for (const item of items) {
    const {x, y} = toPoint(view, item);
    if (x < 0 || y < 0 || x > view.width || y > view.height) {
      continue;
    }
    const near = clusters.find(
      other => Math.abs(other.x - x) < gap && Math.abs(other.y - y) < gap,
    );
    if (near) {
      near.items.push(item);
    } else {
      clusters.push({x, y, items: [item]});
    }
  }
  return view.scale < maxScale
    ? clusters
    : clusters.flatMap(({x, y, items: members}) => {
        const columns = Math.ceil(Math.sqrt(members.length));
        const offset = (place: number) => (place - (columns - 1) / 2) * gap;
        return members.map((item, index): Cluster<Item> => ({
          x: x + offset(index % columns),
          y: y + offset(Math.floor(index / columns)),
          items: [item],
        }));
      });
};
