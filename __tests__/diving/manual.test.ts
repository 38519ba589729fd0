import {readFileSync} from 'node:fs';
import {
  gasReports,
  maxDepthIn,
  modMeters,
  settingsCatalogue,
  standardMixes,
} from '../../diving';
import {gatt} from '../../protocol';
import {en} from '../../translation/resources/en';

const read = page => readFileSync(`docs/${page}.md`, 'utf8');

/** The rows of the table whose header begins so. */
const table = (page, header) =>
  read(page)
    .split('\n\n')
    .find(block => new RegExp(`^\\| ${header} `).test(block))
    .trim()
    .split('\n')
    .slice(2)
    .map(line =>
      line
        .split('|')
        .slice(1, -1)
        .map(cell => cell.trim().replaceAll('`', '')),
    );

test('the divers’ reference table is what the app works out', () => {
  const limit = depthM => `${depthM} m, ${maxDepthIn('imperial', depthM)} ft`;
  const rows = standardMixes.map(({o2, he}) => {
    const gas = {o2, he, role: 'bottom'};
    const [{band, load}] = gasReports({
      unknownKeys: [],
      gases: [gas],
      values: {},
      plannedDepthM: modMeters(o2, 1.4),
    });
    return [
      `${o2}/${he}`,
      limit(band.modM),
      limit(modMeters(o2, 1.6)),
      `${band.minDepthM} m`,
      `${load.endM} m`,
      `${load.density.toFixed(1)} g/L`,
    ];
  });
  expect(table('profiles', 'Mix')).toEqual(rows);
});

test('the manual lists every warning', () => {
  expect(
    table('profiles', 'Code')
      .map(([code]) => code)
      .sort(),
  ).toEqual(
    Object.keys(en.findings)
      .filter(key => !key.startsWith('more'))
      .sort(),
  );
});

test('the protocol page has the catalogue and the UUIDs', () => {
  const precision = {0: ', whole', 2: ', two decimals'};
  const rows = Object.entries(settingsCatalogue).map(
    ([key, {type, options = [true, false], min, max, decimals, initial}]) => [
      key,
      type === 'number'
        ? `${min} to ${max}${precision[decimals] ?? ''}`
        : options.join(', '),
      String(initial),
    ],
  );
  expect(table('protocol', 'Key')).toEqual(rows);
  expect(table('protocol', 'Part').map(([, uuid]) => uuid)).toEqual(
    Object.values(gatt),
  );
});
