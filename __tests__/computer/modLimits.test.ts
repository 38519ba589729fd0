import fc from 'fast-check';
import {diveCardFacts, maxDepthIn, withFill} from '../../diving';
import {
  analysed,
  feet,
  fillAll,
  handset,
  leftBehind,
  olderHandset,
  plan,
  sheet,
} from './support';

const anyMix = fc
  .record({
    // A few whole percents, so that one fill often differs from the last only in its decimal.
    whole: fc.oneof(fc.constantFrom(32, 50), fc.integer({min: 10, max: 99})),
    tenths: fc.nat(9),
    he: fc.constantFrom(0, 0, 35),
  })
  .map(({whole, tenths, he}) => ({
    o2: whole + tenths / 10,
    he: Math.min(he, 99 - whole),
  }));

const anyGas = fc.record({
  mix: anyMix,
  role: fc.constantFrom('bottom', 'deco', 'bailout'),
  // A typed MOD lies within a few steps of a usual limit, where the rounding matters.
  typed: fc.option(
    fc.record({
      bar: fc.constantFrom(1.4, 1.6),
      steps: fc.integer({min: -3, max: 3}),
    }),
  ),
});

const anyLimit = fc.oneof(
  fc.constantFrom(140, 160),
  fc.integer({min: 110, max: 160}),
);
const anyLimits = fc.tuple(anyLimit, anyLimit).map(both => ({
  ppo2Max: Math.min(...both) / 100,
  ppo2MaxDeco: Math.max(...both) / 100,
}));

const anyAction = fc.record({
  kind: fc.constantFrom(
    'profile',
    'fill',
    'topUp',
    'leave',
    'gas',
    'limits',
    'limitsByHand',
    'modByHand',
    'undo',
    'restore',
  ),
  gases: fc.array(anyGas, {minLength: 1, maxLength: 3}),
  limits: anyLimits,
  at: fc.nat(2),
  tenths: fc.nat(9),
  on: fc.nat(1),
});

const typedGas = ({mix, role, typed}, units) => {
  const stepM = units === 'metric' ? 1 : feet(1);
  const steps =
    typed &&
    Math.round(((1000 * typed.bar) / mix.o2 - 10) / stepM) + typed.steps;
  return {...withFill({role}, mix), ...(typed && {modLimitM: steps * stepM})};
};

/** Where a slot's gas reaches its ppO2 limit. `analyses` are what the diver entered, by slot. */
const limitM = (values, analyses, at) => {
  const field = (name, other = at) => values[`gas${other + 1}.${name}`];
  const isLeanerBailout = other =>
    field('enabled', other) &&
    field('role', other) === 'bailout' &&
    field('o2', other) < field('o2');
  const shallow =
    field('role') === 'deco' ||
    (field('role') === 'bailout' && [0, 1, 2].some(isLeanerBailout));
  const bar = (shallow && values.ppo2MaxDeco) || values.ppo2Max;
  return (1000 * bar) / Math.max(field('o2'), analyses[at] ?? 0) - 10 + 1e-9;
};

const play = (units, actions) => {
  const computers = [handset(), olderHandset()];
  // The analyses that each computer was given, and those that its undo brings back.
  const truths = new Map(
    computers.map(each => [each, {analyses: {}, earlier: {}, changed: []}]),
  );
  const pastLimit = [];

  const check = (where, modM, values, analyses, at) => {
    const shown = maxDepthIn(units, modM);
    const shownM = units === 'metric' ? shown : shown === 20 ? 6 : feet(shown);
    if (shownM > limitM(values, analyses, at)) {
      pastLimit.push(`${where}: ${shown} for gas ${at + 1}`);
    }
  };
  const checkChanges = (where, changes, holds, analyses) => {
    const values = {
      ...holds,
      ...Object.fromEntries(changes.map(({key, to}) => [key, to])),
    };
    for (const at of [0, 1, 2]) {
      const change = changes.find(({key}) => key === `gas${at + 1}.mod`);
      if (change && values[`gas${at + 1}.enabled`]) {
        check(where, change.shownTo, values, analyses, at);
      }
    }
  };
  const checkWrite = (computer, entered = {}) => {
    if (computer.outcome.kind !== 'verified') {
      return;
    }
    const truth = truths.get(computer);
    const {holds, sent, outcome} = computer;
    if (outcome.changes.length > 0) {
      truth.changed = outcome.changes.map(({key}) => key);
      truth.earlier = Object.fromEntries(
        Object.keys(entered).map(at => [at, truth.analyses[at]]),
      );
    }
    truth.analyses = {...truth.analyses, ...entered};
    checkChanges('changes', outcome.changes, holds, truth.analyses);
    for (const at of [0, 1, 2].filter(
      each => holds[`gas${each + 1}.enabled`],
    )) {
      if (sent[`gas${at + 1}.mod`] > limitM(holds, truth.analyses, at)) {
        pastLimit.push(`sent for gas ${at + 1}`);
      }
    }
  };
  const fillWith = entries => {
    const {rows, fill} = sheet(computers, entries);
    const carried = rows.filter(row => row.carried);
    const entered = Object.fromEntries(
      carried.map(row => [row.slot, fill.gases[row.slot].gas.analysedO2]),
    );
    for (const computer of fillAll(computers, entries)) {
      checkWrite(computer, entered);
      carried.forEach(row =>
        check('sheet', row.modM, computer.holds, entered, row.slot),
      );
    }
  };

  for (const {kind, limits, at, tenths, on, ...drawn} of actions) {
    const computer = computers[on];
    const gases = drawn.gases.map(each => typedGas(each, units));
    const ownLimits = on === 0 ? limits : {ppo2Max: limits.ppo2Max};
    const held = name => computer.holds[`gas${at + 1}.${name}`];
    const act = {
      profile: () =>
        computers.forEach(each =>
          checkWrite(
            each.run({
              kind: 'profile',
              profile: plan('Any', 18, gases, limits),
              keepFill: false,
            }),
            {...gases.map(({analysedO2}) => analysedO2)},
          ),
        ),
      fill: () =>
        fillWith({[at]: {analysis: drawn.gases[0].mix, carried: true}}),
      topUp: () =>
        fillWith({[at]: analysed(held('o2') + tenths / 10, held('he'))}),
      leave: () => fillWith({[at || 1]: leftBehind}),
      gas: () =>
        checkWrite(
          computer.run({
            kind: 'settings',
            edits: {values: {}, gases: {[at]: gases[0]}},
          }),
          {[at]: gases[0].analysedO2},
        ),
      limits: () => checkWrite(computer.send(ownLimits)),
      limitsByHand: () => computer.byHand(ownLimits),
      modByHand: () => {
        const key = `gas${at + 1}.mod`;
        computer.byHand({[key]: held('mod') + 1});
        // Undo leaves that gas alone.
        if (truths.get(computer).changed.includes(key)) {
          delete truths.get(computer).earlier[at];
        }
      },
      undo: () =>
        computer.status.undo &&
        checkWrite(computer.undo(), truths.get(computer).earlier),
      restore: () => checkWrite(computer.restore()),
    };
    act[kind]();

    for (const [each, {analyses, earlier}] of truths) {
      checkChanges('undo', each.status.undo?.changes ?? [], each.holds, {
        ...analyses,
        ...earlier,
      });
      // A deeper MOD that the computer really holds is shown, in red.
      for (const shown of diveCardFacts([each]).gases.filter(
        ({tooDeep}) => !tooDeep,
      )) {
        check('card', shown.shownModM, each.holds, analyses, shown.slot);
      }
    }
  }
  return pastLimit;
};

test.each(['metric', 'imperial'])(
  'in %s units, no MOD that is sent or shown as new is past its limit, but for the customary 20 ft',
  units =>
    fc.assert(
      fc.property(
        anyAction,
        fc.array(anyAction, {maxLength: 12, size: 'max'}),
        (first, rest) => {
          expect(play(units, [{...first, kind: 'profile'}, ...rest])).toEqual(
            [],
          );
        },
      ),
      {seed: 19, numRuns: 30, endOnFailure: true},
    ),
);
