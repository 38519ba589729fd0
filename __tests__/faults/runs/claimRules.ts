// What the screens may say after any action.

import {check} from './check';

const listed = keys => [...keys].sort().join(' ');

export const checkClaims = model => {
  const claims = model.rig.claims();
  check(0, claims.faults.length === 0, claims.faults.join());
  check(
    3,
    listed(claims.pending) === listed(model.pending.keys()),
    `pending are [${claims.pending}], not [${[...model.pending.keys()]}]`,
  );
  check(
    3,
    (claims.settings === 'synced') === (model.pending.size === 0),
    `the settings are ${claims.settings}`,
  );
  const {name, depthM} = model.gasProfile;
  check(
    5,
    claims.gasProfile.depthM === depthM && claims.gasProfile.name === name,
    `the gases are checked at ${claims.gasProfile.depthM} m, not ${depthM} m`,
  );
  check(
    6,
    (claims.doubt === 'unconfirmed') === Boolean(model.unsettled),
    `the doubt is ${claims.doubt}`,
  );
  check(
    6,
    listed(claims.doubted) === listed(model.doubts.keys()),
    `in doubt are [${claims.doubted}], not [${[...model.doubts.keys()]}]`,
  );
  check(
    6,
    (claims.verdict === 'inDoubt') ===
      (Boolean(model.unsettled) || model.doubts.size > 0),
    `the card says ${claims.verdict}`,
  );
  if (model.outcomeUnseen && claims.outcome) {
    check(
      7,
      claims.announced,
      'an outcome that nobody has seen is not in sight',
    );
  }
  check(
    7,
    !model.outcomeUnseen || claims.outcome || model.doubts.size === 0,
    'an outcome is gone',
  );
  check(
    10,
    !model.rig.justRead || !claims.linkFailure,
    `still says ${claims.linkFailure}`,
  );
  const met = claims.undo
    ? claims.undo.redo
      ? 'redo offered'
      : 'undo offered'
    : claims.doubt;
  if (met) {
    model.tally[met] = (model.tally[met] ?? 0) + 1;
  }
};
