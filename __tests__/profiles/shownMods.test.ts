import fc from 'fast-check';
import {createInstance} from 'i18next';
import {createFormat} from '../../components/format/format';
import {distinctions, profileLines} from '../../components/format/profileText';
import {checkProfile, gasReports, validParts, withFill} from '../../diving';
import {gasRoles, unitSystems} from '../../models';
import {profileLink, readProfileLink} from '../../protocol/profileLink';
import {en} from '../../translation/resources/en';
import {feet, gas, profile, withValues} from '../diving/support';

const i18n = createInstance();
i18n.init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  interpolation: {escapeValue: false},
});
const {t} = i18n;
const formats = {
  metric: createFormat(t, 'en', 'metric'),
  imperial: createFormat(t, 'en', 'imperial'),
};

/** A gas's MOD on its row, in the shared text, and in its MOD warning if it has one. */
const shownMods = (content, index, units) => {
  const format = formats[units];
  return [
    format.maxDepth(gasReports(validParts(content))[index].band.exactModM),
    profileLines(t, format, content)[index].split('MOD')[1],
    ...checkProfile(content)
      .filter(finding => finding.code === 'modShallow' && finding.gas === index)
      .map(({detail}) => format.maxDepth(detail.exactModM)),
  ].map(text => parseInt(text, 10));
};

test.each([
  [
    'oxygen typed as 22 ft',
    gas(100, 0, 'deco', {modLimitM: feet(22)}),
    'imperial',
    20,
  ],
  [
    'EAN32 typed as 111 ft',
    gas(32, 0, 'bottom', {modLimitM: feet(111)}),
    'imperial',
    108,
  ],
  [
    'EAN50 at 70 ft, analysed at 50.2%',
    gas(50, 0, 'deco', {modLimitM: feet(70), analysedO2: 50.2}),
    'imperial',
    70,
  ],
  [
    'a gas analysed at 31.6%',
    gas(31, 0, 'bottom', {analysedO2: 31.6}),
    'metric',
    34,
  ],
])('%s has one MOD', (_, only, units, mod) =>
  expect(shownMods(profile(40, only), 0, units)).toEqual([mod, mod, mod]),
);

/** Typed MODs lie within a few steps of the true limit, where the rounding matters. */
const anyCase = fc.record({
  units: fc.constantFrom(...unitSystems),
  centibars: fc.array(fc.integer({min: 100, max: 160}), {
    minLength: 2,
    maxLength: 2,
  }),
  fills: fc.array(
    fc.record({
      permille: fc.integer({min: 50, max: 1000}),
      he: fc.nat(70),
      role: fc.constantFrom(...gasRoles),
      typedOffset: fc.option(fc.integer({min: -4, max: 4})),
    }),
    {minLength: 1, maxLength: 3},
  ),
});

test('no MOD that is shown or shared is past the limit of its gas, but for the customary 20 ft', () =>
  fc.assert(
    fc.property(anyCase, ({units, centibars, fills}) => {
      const values = {
        ppo2Max: Math.min(...centibars) / 100,
        ppo2MaxDeco: Math.max(...centibars) / 100,
      };
      const metres = units === 'metric' ? depth => depth : feet;
      const limitM = (one, all) => {
        const shallow =
          one.role === 'deco' ||
          (one.role === 'bailout' &&
            all.some(({role, o2}) => role === 'bailout' && o2 < one.o2));
        const bar = shallow ? values.ppo2MaxDeco : values.ppo2Max;
        return (1000 * bar) / (one.analysedO2 ?? one.o2) - 10 + 1e-9;
      };
      const gases = fills
        .map(({permille, he, role}) =>
          withFill(
            {role},
            {
              o2: permille / 10,
              he: Math.min(he, Math.floor(100 - permille / 10)),
            },
          ),
        )
        .map((one, index, all) => {
          const {typedOffset} = fills[index];
          const typed = Math.round(limitM(one, all) / metres(1)) + typedOffset;
          return typedOffset === null
            ? one
            : {...one, modLimitM: metres(Math.max(4, typed))};
        });
      const own = {name: null, plannedDepthM: 60, values, gases};
      const received = readProfileLink(
        profileLink('https://dives.example.com', own),
      ).profile;

      for (const content of [own, received]) {
        content.gases.forEach((one, index, all) => {
          const mods = shownMods(content, index, units);
          expect(new Set(mods).size).toBe(1);
          const shownM =
            units === 'imperial' && mods[0] === 20 ? 6 : metres(mods[0]);
          expect(shownM).toBeLessThanOrEqual(limitM(one, all));
        });
      }
    }),
    {seed: 17, numRuns: 500},
  ));

test('profiles with the same gases are told apart by what differs', () => {
  const fresh = withValues(profile(30, gas(32)), {waterType: 'fresh'});
  const salt = withValues(fresh, {waterType: 'salt'});
  expect(distinctions(t, formats.metric, fresh, [fresh, salt])).toEqual([
    'Water: Fresh',
  ]);
  expect(distinctions(t, formats.metric, fresh, [fresh])).toEqual([]);
});
