import {readReference} from './reference';

/** The recorded dives in REFERENCE_DIR, in the order of their index; none without it. */
export const realDives = () =>
  Object.entries(readReference('dives/expected.json') ?? {})
    .map(([name, expected]) => ({
      name,
      expected,
      listed: readReference(`dives/${name}.json`),
    }))
    .sort((a, b) => a.listed.index - b.listed.index);

const hourMs = 3600_000;

/** A dive as `listDives` sends it: down, along the bottom and up, five hours after the one before. */
export const listedDive = (
  index,
  {count = 12, stepSec = 30, depthM = 14} = {},
) => ({
  index,
  start: new Date(Date.UTC(2020, 0, 1, 9, 30) + index * 5 * hourMs)
    .toISOString()
    .slice(0, 19),
  gases: [{o2: 21, he: 0, role: 'bottom'}],
  samples: Array.from({length: count}, (_, i) => {
    const share = Math.min(1, (4 * Math.min(i, count - 1 - i)) / count);
    const depth = share * (depthM + (index % 7) + Math.sin(i / 9));
    return [i * stepSec, Math.round(depth * 100) / 100, 21.5, null];
  }),
});

export const listedDives = (length, shape) =>
  Array.from({length}, (_, index) => listedDive(index, shape));
