import fc from 'fast-check';
import * as draw from './draws';

/** `does` names the method of `Diver`. `on` picks a computer: the only one acted on, or the faulty one. */
const action = (weight, does, inputs = {}) => ({
  weight,
  arbitrary: fc.record({does: fc.constant(does), on: fc.nat(5), ...inputs}),
});

/** What goes wrong in a push, how the diver answers it, and whether she looks at its outcome. */
const pushed = {
  ...draw.faults,
  leavesEarly: draw.flag(4),
  declines: draw.flag(10),
};

const profileCount = 3;
const profile = fc.nat(profileCount - 1);

const actions = fc.oneof(
  action(5, 'push', {
    profile,
    alone: draw.flag(3),
    keepsFill: draw.flag(2),
    ...pushed,
  }),
  action(2, 'pushPlanAgain', {keepsFill: draw.flag(2), ...pushed}),
  action(5, 'fill', {
    entries: draw.entries,
    depthM: draw.fillDepthM,
    readsFirst: draw.flag(4),
    ...pushed,
  }),
  action(3, 'retry', pushed),
  action(4, 'edit', {edit: draw.edit}),
  action(4, 'send', pushed),
  action(1, 'discard'),
  action(5, 'undo', pushed),
  action(4, 'putBack', pushed),
  action(2, 'keep'),
  action(2, 'correctMods', pushed),
  action(1, 'acceptWarnings'),
  action(1, 'setUnits', pushed),
  action(1, 'setClock', pushed),
  action(3, 'read', {link: draw.faults.link}),
  action(1, 'restart'),
  action(1, 'tick'),
  action(1, 'dive', {alone: draw.flag(3)}),
  action(1, 'sleep'),
  action(3, 'changeByHand', {values: draw.byHand}),
  action(1, 'factoryReset'),
  action(1, 'pushFromOtherPhone', {profile}),
);

const steps = (minLength, maxLength) =>
  fc.array(actions, {minLength, maxLength, size: 'max'});

/** A seed's runs share a few kits, since pairing costs as much as a run. */
export const drawRuns = (seed, numRuns) => {
  const sample = (arbitrary, count) =>
    fc.sample(arbitrary, {seed, numRuns: count, unbiased: true});
  const run = fc.record({
    kit: fc.constantFrom(...sample(draw.kit, 8)),
    mtu: draw.seldom(fc.constant(23), 6),
    profiles: fc.tuple(...Array(profileCount).fill(draw.profile)),
    // Most are short, which keeps the whole sweep to minutes.
    steps: fc.oneof({weight: 7, arbitrary: steps(3, 8)}, steps(9, 30)),
  });
  return sample(run, numRuns).map(({profiles, ...drawn}) =>
    // Through JSON, so that a run is just what a failure prints.
    JSON.parse(
      JSON.stringify(drawn, (key, value) =>
        key === 'profile' ? {name: `p${value}`, ...profiles[value]} : value,
      ),
    ),
  );
};
