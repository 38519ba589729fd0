import {
  blankDive,
  countedDives,
  newestFirst,
  divesPerMonth,
  diveTotals,
  findDives,
  serviceState,
  unlockedAchievements,
} from '../../diving';

const dive = (startAt, minutes, more = {}) => ({
  ...blankDive,
  startAt: `${startAt}:00`,
  durationSec: minutes * 60,
  maxDepthM: 18,
  ...more,
});
const from = deviceId => ({source: 'computer', deviceId});
const codesOf = dives => unlockedAchievements(dives).map(({code}) => code);

describe('progress', () => {
  test('practice dives count for nothing', () => {
    const dives = [
      dive('2026-05-23T09:30', 1500, {source: 'simulated', maxDepthM: 50}),
    ];
    expect(diveTotals(dives)).toEqual({dives: 0, bottomSec: 0, deepestM: 0});
    expect(codesOf(dives)).toEqual([]);
    expect(divesPerMonth(dives)).toEqual({});
  });

  test('a dive on two computers counts once, as the longer', () =>
    expect(
      diveTotals([
        dive('2026-05-23T09:30', 20, from('hud')),
        dive('2026-05-23T09:52', 20, from('hud')),
        dive('2026-05-23T09:31', 45, from('handset')),
        dive('2026-05-23T10:16', 10, from('hud')),
      ]),
    ).toMatchObject({dives: 2, bottomSec: 55 * 60}));

  test('a recording counts before a longer typed copy', () => {
    const dives = [
      dive('2026-05-23T09:30', 60, {maxDepthM: 30}),
      dive('2026-05-23T09:34', 58, {...from('handset'), maxDepthM: 44.3}),
    ];
    expect(diveTotals(dives)).toEqual({
      dives: 1,
      bottomSec: 58 * 60,
      deepestM: 44.3,
    });
    expect(codesOf(dives)).toContain('deeperThan30m');
  });

  test('dives with one start are counted up the list, in the order of the log', () => {
    const list = newestFirst(
      [1, 2, 0].map(index =>
        dive('2000-01-01T00:00', 45, {
          ...from('handset'),
          id: `${9 - index}`,
          deviceDiveIndex: index,
        }),
      ),
    );
    expect(list.map(each => each.deviceDiveIndex)).toEqual([2, 1, 0]);
    expect(countedDives(list)).toEqual(list.toReversed());
  });

  test('manual dives with the same start all count', () =>
    expect(
      diveTotals([dive('2026-05-23T09:30', 45), dive('2026-05-23T09:30', 45)])
        .dives,
    ).toBe(2));

  test('30 m is not deeper than 30 m', () => {
    expect(codesOf([dive('2026-05-23T09:30', 45, {maxDepthM: 30})])).toEqual([
      'firstDive',
    ]);
    expect(
      codesOf([dive('2026-05-23T09:30', 45, {maxDepthM: 30.1})]),
    ).toContain('deeperThan30m');
  });

  test('the 10th and the 24th hour-long dive each unlock one, on their day', () => {
    const dives = Array.from({length: 24}, (_, i) =>
      dive(`2026-05-${String(24 - i).padStart(2, '0')}T09:30`, 60),
    );
    expect(unlockedAchievements(dives)).toEqual([
      {code: 'firstDive', unlockedAt: '2026-05-01T09:30:00'},
      {code: 'dives10', unlockedAt: '2026-05-10T09:30:00'},
      {code: 'bottomTime24h', unlockedAt: '2026-05-24T09:30:00'},
    ]);
  });

  test('a night dive stays in the month in which it was made', () =>
    expect(
      divesPerMonth([
        dive('2026-05-31T23:30', 45),
        dive('2026-06-01T00:40', 45),
      ]),
    ).toEqual({
      '2026-05': 1,
      '2026-06': 1,
    }));
});

describe('search and filters', () => {
  const dives = [
    dive('2026-05-23T23:30', 45, {
      siteName: 'Île Verte',
      buddies: ['Søren', 'Anna', 'Ben'],
    }),
    dive('2026-06-01T00:00', 45, {
      siteName: 'Weißensee',
      notes: 'Pike (big)',
      maxDepthM: 31,
      gases: [{o2: 32, he: 0, role: 'bottom'}],
      ...from('handset'),
    }),
    dive('2026-07-01T10:00', 45, {siteName: '문섬'}),
  ];
  test.each([
    [{}, 'ILE', [0]],
    [{}, ' soren  verte', [0]],
    [{}, 'weissen', [1]],
    [{}, '(big', [1]],
    [{}, '문서', [2]],
    [{}, 'Anna, Ben', [0]],
    [{}, 'Ben,Anna!', [0]],
    [{site: 'Île-Verte'}, '', [0]],
    [{}, '.+', []],
    [{source: 'computer'}, '', [1]],
    [{toDate: '2026-05-23'}, '', [0]],
    [{fromDate: '2026-06-01'}, '', [1, 2]],
    [{site: 'pike'}, '', []],
    [{minDepthM: 31, maxDepthM: 31}, '', [1]],
    [{gas: 'nitrox'}, '', [1]],
  ])('%j with "%s" finds %j', (filter, query, places) =>
    expect(findDives(dives, filter, query)).toEqual(
      places.map(place => dives[place]),
    ),
  );
});

describe('gear service', () => {
  const gear = (lastServiceAt, serviceIntervalMonths, purchasedAt = null) => ({
    lastServiceAt,
    serviceIntervalMonths,
    purchasedAt,
  });
  test.each([
    ['2026-01-31', '2026-02-28'],
    ['2028-01-31', '2028-02-29'],
  ])('%s plus a month is %s', (serviced, dueAt) =>
    expect(serviceState(gear(serviced, 1), serviced).dueAt).toBe(dueAt),
  );

  test.each([
    ['2026-02-28', 'fine'],
    ['2026-03-01', 'soon'],
    ['2026-03-30', 'soon'],
    ['2026-03-31', 'due'],
  ])('on %s, a service for 31 March is %s', (today, status) =>
    expect(serviceState(gear(null, 12, '2025-03-31'), today).status).toBe(
      status,
    ),
  );

  test('the last service counts before the purchase, and no interval is never due', () => {
    expect(
      serviceState(gear('2026-01-01', 12, '2010-01-01'), '2026-06-01').status,
    ).toBe('fine');
    expect(serviceState(gear('2010-01-01', null), '2026-06-01')).toBeNull();
  });
});
