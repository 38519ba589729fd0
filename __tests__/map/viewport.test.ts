import fc from 'fast-check';
import {
  dragged,
  fitViewport,
  clusterPins,
  roundPosition,
  toPoint,
  toPosition,
} from '../../components/map/viewport';

const size = {width: 320, height: 400};
const degrees = limit =>
  fc.integer({min: -limit * 1e5, max: limit * 1e5}).map(value => value / 1e5);
const position = fc.record({lat: degrees(90), lng: degrees(180)});
const positions = fc.array(position, {minLength: 1, maxLength: 40});
const check = property => fc.assert(property, {seed: 11});

test('the map opens on every pin, and a tap on one gives its position', () => {
  check(
    fc.property(positions, pins => {
      const view = fitViewport(pins, size, 24);
      expect(
        clusterPins(view, pins, 48).flatMap(({items}) => items),
      ).toHaveLength(pins.length);
      const tapped = toPosition(view, toPoint(view, pins[0]));
      expect(tapped.lat).toBeCloseTo(pins[0].lat, 6);
      expect(tapped.lng).toBeCloseTo(pins[0].lng, 6);
    }),
  );
});

test('no drag or tap leaves the globe', () => {
  check(
    fc.property(position, fc.integer(), fc.integer(), (pin, x, y) => {
      const view = dragged(fitViewport([pin], size, 24), {x, y});
      for (const {lat, lng} of [
        view.centre,
        roundPosition(toPosition(view, {x, y})),
      ]) {
        expect(Math.abs(lat)).toBeLessThanOrEqual(90);
        expect(Math.abs(lng)).toBeLessThanOrEqual(180);
      }
    }),
  );
});

test('a shop and a spot at the very same place can each be reached', () => {
  const pins = ['shop', 'spot'].map(id => ({id, lat: 28.5, lng: 34.5}));
  expect(clusterPins(fitViewport(pins, size, 24), pins, 48)).toHaveLength(1);
  const [shop, spot] = clusterPins(fitViewport(pins, size, 1e-6), pins, 48);
  expect(spot.x - shop.x).toBe(48);
});
