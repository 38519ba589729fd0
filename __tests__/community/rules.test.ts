import fc from 'fast-check';
import {readServices, readWebsite} from '../../diving';
import {
  currentOffers,
  rankTips,
  recentPattern,
  shippedTips,
  warrantyEndOf,
} from '../../diving/community';
import {experienceLevels, tipTags, websiteSchema} from '../../models';
import {en} from '../../translation/resources/en';
import {blank} from '../server/support/records';

const tips = Object.entries(shippedTips).map(([id, [level, ...tags]]) => ({
  id,
  level,
  tags,
}));

describe('tips', () => {
  test('every level has one for each kind of diving, and each has its text', () => {
    expect(Object.keys(en.tips.text).sort()).toEqual(
      Object.keys(shippedTips).sort(),
    );
    for (const level of experienceLevels) {
      const tags = tips
        .filter(tip => tip.level === level)
        .flatMap(tip => tip.tags);
      expect(new Set(tags)).toEqual(new Set(tipTags));
    }
  });

  test.each([
    [{maxDepthM: 30, minTempC: 12}, []],
    [{maxDepthM: 30.1}, ['deep']],
    [{minTempC: 11.9}, ['cold']],
    [{minTempC: null}, []],
    [{photoKeys: ['key'], minTempC: 0}, ['cold', 'photo']],
    [{maxDepthM: 60, source: 'simulated'}, []],
  ])('a dive of %j makes the pattern %j', (fields, pattern) => {
    expect(recentPattern([blank.dive(fields)])).toEqual(pattern);
  });

  test('a deep dive stops counting ten dives later', () => {
    const shallow = Array.from({length: 10}, () => blank.dive());
    const deep = blank.dive({maxDepthM: 40, startAt: '2020-01-01T10:00:00'});
    expect(recentPattern([...shallow.slice(1), deep])).toEqual(['deep']);
    expect(recentPattern([...shallow, deep])).toEqual([]);
  });

  test('an intermediate diver in cold water reads about free flows first, and shivering last', () => {
    const ids = rankTips(tips, 'intermediate', ['cold']).map(tip => tip.id);
    expect([ids[0], ids.at(-1)]).toEqual(['freeFlow', 'shivering']);
  });

  test('the diver’s own level always leads, and no higher level is ever shown', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...experienceLevels),
        fc.subarray([...tipTags]),
        fc.shuffledSubarray(tips),
        (level, pattern, some) => {
          const ranked = rankTips(some, level, pattern);
          const own = some.filter(tip => tip.level === level);
          expect(new Set(ranked.slice(0, own.length))).toEqual(new Set(own));
          for (const tip of ranked.slice(own.length)) {
            expect(experienceLevels.indexOf(tip.level)).toBeLessThan(
              experienceLevels.indexOf(level),
            );
            expect(tip.tags.some(tag => pattern.includes(tag))).toBe(true);
          }
        },
      ),
      {seed: 6},
    );
  });
});

test.each([
  ['2026-05-23T23:30:00Z', 24, '2028-05-23'],
  ['2026-05-23T00:30:00Z', 36, '2029-05-23'],
  ['2028-02-29T12:00:00Z', 24, '2030-02-28'],
])('registered at %s for %i months, cover ends on %s', (at, months, end) => {
  expect(warrantyEndOf(new Date(at), months)).toBe(end);
});

test('an offer is shown on its last day, and not on the next', () => {
  const offers = [{validUntil: '2026-05-23', deviceModels: ['hud', 'handset']}];
  expect(currentOffers(offers, ['hud'], '2026-05-23')).toEqual(offers);
  expect(currentOffers(offers, ['hud'], '2026-05-24')).toEqual([]);
  expect(currentOffers(offers, ['rebreather'], '2026-05-23')).toEqual([]);
});

describe('a shop’s details, as people type them', () => {
  const stored = typed => websiteSchema.safeParse(readWebsite(typed)).data;

  test.each([
    [' example.com ', 'https://example.com'],
    ['example.com:8443/dive', 'https://example.com:8443/dive'],
    ['Http://www.example.com/a?b=c#d', 'http://www.example.com/a?b=c#d'],
    ['HTTPS://tauchen-süd.example', 'https://tauchen-süd.example'],
    // eslint-disable-next-line no-script-url
    ['javascript:void(0)', undefined],
    ['data:text/html,hello', undefined],
    ['tel:123', undefined],
    ['https://example.com@other.example', undefined],
    ['my shop', undefined],
  ])('the website %j is kept as %j', (typed, website) => {
    expect(stored(typed)).toBe(website);
  });

  test('whatever is kept starts with http or https', () => {
    const pieces = fc.constantFrom(
      'http',
      'HTTPS',
      'file',
      ':',
      '//',
      '\\',
      '@',
      '.',
      'example',
      ' ',
      '\n',
      '?',
    );
    fc.assert(
      fc.property(fc.array(pieces, {maxLength: 8}), typed => {
        expect(stored(typed.join('')) ?? 'http://a.b').toMatch(
          /^https?:\/\/[^/@\s]+\.\S+$/,
        );
      }),
      {seed: 6, numRuns: 2000},
    );
  });

  test('services lose blank lines and repeats', () => {
    expect(readServices(' Nitrox \r\n\nBoat, daily\nNitrox')).toEqual([
      'Nitrox',
      'Boat, daily',
    ]);
  });
});
