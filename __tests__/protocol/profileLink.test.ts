import {crc32} from 'node:zlib';
import fc from 'fast-check';
import {checkProfile, settingsCatalogue, starterProfile} from '../../diving';
import {profileLink, readProfileLink} from '../../protocol/profileLink';

const seeded = {seed: 5, numRuns: 500};
const server = 'https://dives.example.com';
const shared = {
  ...starterProfile('trimix', 'technical', 'imperial'),
  altitudeM: 1900,
  name: '난파선 <b>Épave</b> 🐢',
};
const link = profileLink(server, shared);

test('a link holds the whole profile, but no analysis', () => {
  expect(readProfileLink(link)).toEqual({profile: shared});
  const analysed = {
    ...shared,
    gases: [
      {
        o2: 31,
        he: 0,
        role: 'bottom',
        analysedO2: 31.6,
        analysedOn: '2026-05-23',
      },
    ],
  };
  expect(readProfileLink(profileLink(server, analysed)).profile.gases).toEqual([
    {o2: 31, he: 0, role: 'bottom'},
  ]);
});

test('it is an https address, with the profile after the # so that the server never sees it', () => {
  const {origin, pathname, search, hash} = new URL(link);
  expect([origin, pathname, search]).toEqual([server, '/profile', '']);
  expect(hash).toMatch(/^#1\.[\w-]+\.[\da-f]{8}$/);
});

test('a link that the first release shared still opens', () =>
  expect(
    readProfileLink(
      'divelogging://profile/1.W251bGwsMzAsW1szMiwwLCJib3R0b20iXV0seyJwcG8yTWF4IjoxLjR9XQ.949e265b',
    ),
  ).toEqual({
    profile: {
      name: null,
      plannedDepthM: 30,
      gases: [{o2: 32, he: 0, role: 'bottom'}],
      values: {ppo2Max: 1.4},
    },
  }));

test('it opens with the query that a chat app adds', () =>
  expect(readProfileLink(link.replace('#', '?fbclid=x#'))).toEqual({
    profile: shared,
  }));

test('a chat with a cut link and a whole one opens the whole one', () => {
  const cut = link.slice(0, 70);
  for (const chat of [`${cut}\nSorry, again: ${link}`, `${link}\n> ${cut}…`]) {
    expect(readProfileLink(chat)).toEqual({profile: shared});
  }
});

test('it is found in a chat’s text, with line breaks around it and inside it', () =>
  fc.assert(
    fc.property(
      fc.string({unit: 'binary'}),
      fc.string({unit: 'binary'}),
      fc.integer({min: 0, max: link.length}),
      (before, after, at) => {
        const pasted = `${before}\r\n${link.slice(0, at)}\n${link.slice(at)}${after}`;
        expect(readProfileLink(pasted)).toEqual({profile: shared});
      },
    ),
    seeded,
  ));

test('cut short anywhere, it is refused as cut short', () => {
  for (
    let length = `${server}/profile#`.length;
    length < link.length;
    length++
  ) {
    expect(
      readProfileLink(`${link.slice(0, length)}\nSee you at the boat`),
    ).toEqual({fault: 'cutShort'});
  }
});

test('no altered, added or lost character gives another profile', () =>
  fc.assert(
    fc.property(
      fc.nat(link.length - 1),
      fc.nat(1),
      fc.stringMatching(/^[\w.\-=% ]?$/),
      (at, lost, added) => {
        const {profile = shared} = readProfileLink(
          link.slice(0, at) + added + link.slice(at + lost),
        );
        expect(profile).toEqual(shared);
      },
    ),
    {...seeded, numRuns: 3000},
  ));

test('an altered link, a later version and other text each have their reason', () =>
  expect(
    [
      link.replace('.W', '.X'),
      'divelogging://profile/2.anything',
      'EAN32 to 30 m',
    ].map(text => readProfileLink(text).fault),
  ).toEqual(['altered', 'laterVersion', 'noLink']));

test('whatever a link with a right checksum holds, it opens only a profile that nothing blocks', () => {
  const row = fc.tuple(
    fc.double(),
    fc.nat(120),
    fc.constantFrom('bottom', 'travel'),
  );
  const payload = fc.oneof(
    fc.jsonValue(),
    fc.tuple(
      fc.option(fc.string()),
      fc.integer({min: -5, max: 400}),
      fc.array(row, {maxLength: 7}),
      fc.dictionary(
        fc.constantFrom('gfLow', '__proto__', 'gas1.o2'),
        fc.jsonValue(),
      ),
    ),
  );
  fc.assert(
    fc.property(payload, value => {
      const body = `1.${Buffer.from(JSON.stringify(value)).toString('base64url')}`;
      const {profile, fault} = readProfileLink(
        `divelogging://profile/${body}.${crc32(body).toString(16).padStart(8, '0')}`,
      );
      expect(
        Boolean(fault) ||
          checkProfile(profile).every(({level}) => level !== 'block'),
      ).toBe(true);
    }),
    {...seeded, numRuns: 3000},
  );
});

test('the longest profile is a third of the longest link', () => {
  const values = Object.fromEntries(
    Object.entries(settingsCatalogue).map(([key, {initial}]) => [key, initial]),
  );
  const longest = {
    name: '문'.repeat(80),
    plannedDepthM: 60.96,
    values,
    gases: Array(5).fill({o2: 18, he: 45, role: 'bailout', modLimitM: 21.336}),
  };
  expect(readProfileLink(profileLink(server, longest))).toEqual({
    profile: longest,
  });
  expect(profileLink(server, longest).length).toBeLessThan(4000 / 3);
});
