import {landPath} from '../../components/map/coastlines';
import {fitViewport, toPoint} from '../../components/map/viewport';

const size = {width: 400, height: 300};
const world = fitViewport([], size, 24);
const pacific = {...world, centre: {lat: 0, lng: 170}};

/** SVG's even-odd rule: a ray from a filled point crosses the outline an odd number of times. */
const isFilled = (path, {x, y}) => {
  const crossings = path.split('M').flatMap(ring => {
    const points = ring
      .split('L')
      .map(point => point.split(',').map(parseFloat));
    return points.filter(([x1, y1], index) => {
      const [x2, y2] = points.at(index - 1);
      return y1 > y !== y2 > y && x < x1 + ((y - y1) / (y2 - y1)) * (x2 - x1);
    });
  });
  return crossings.length % 2 === 1;
};

test.each([
  ['Paris', 48.9, 2.4, true],
  ['Nairobi', -1.3, 36.8, true],
  ['Delhi', 28.6, 77.2, true],
  ['Chukotka, east of the date line', 67.3, -177, true],
  ['Alice Springs', -23.7, 133.9, true],
  ['Denver', 39.7, -105, true],
  ['Brasília', -15.8, -47.9, true],
  ['Vostok Station', -78.5, 106.8, true],
  ['the Ionian Sea', 36, 18, false],
  ['the Caspian Sea', 42, 50.5, false],
  ['the Coral Sea', -16, 155, false],
  ['the Sargasso Sea', 28, -60, false],
])('%s, at %d° and %d°, is on land: %s', (_, lat, lng, onLand) => {
  const close = fitViewport([{lat, lng}], size, 24);
  for (const view of [world, pacific, close]) {
    expect(isFilled(landPath(view), toPoint(view, {lat, lng}))).toBe(onLand);
  }
});
