// What a computer's own screens may say after any action.

import {checkCard} from './cardRules';
import {check, checkSame} from './check';
import {redWarnings, warningText} from './gases';
import {checkResults, missedPushes} from './resultRules';
import {checkUndoOffered} from './undoRules';
import {itemOf, listed} from './values';

const checkPending = ({pending}, {edits, settings}) => {
  const marked = [
    ...Object.keys(edits.values),
    ...Object.keys(edits.gases).map(slot => `gas${Number(slot) + 1}`),
  ];
  checkSame(3, listed(marked), listed(pending.keys()), 'pending are');
  checkSame(3, settings === 'synced', pending.size === 0, 'synced is');
};

const checkPlan = ({plan}, {setup}) => {
  checkSame(5, setup.plannedDepthM, plan.depthM, 'the gases are checked at');
  checkSame(5, setup.altitudeM, plan.altitudeM, 'the altitude is');
  if (plan.profile) {
    checkSame(5, setup.profile?.name, plan.profile.name, 'the plan is');
  }
};

const checkDoubt = (model, {doubt, verdict, differences}) => {
  const unconfirmed = Boolean(model.unsettled);
  const inDoubt = unconfirmed || model.doubts.size > 0;
  checkSame(6, doubt === 'unconfirmed', unconfirmed, 'unconfirmed is');
  checkSame(6, verdict === 'inDoubt', inDoubt, 'in doubt is');
  if (!unconfirmed) {
    checkSame(
      inDoubt ? 6 : 16,
      listed(differences.map(({key}) => itemOf(key))),
      listed(model.keysNotAsChosen().map(itemOf)),
      'named as changed are',
    );
  }
};

const checkGreen = (model, {verdict, warnings, toConfirm, missed}) => {
  const red = redWarnings(model.gases(), model.lastRead, model.plan);
  const shown = warnings.map(warningText);
  for (const warning of red) {
    const rule = warning.startsWith('modTooDeep') ? 18 : 16;
    check(rule, shown.includes(warning), `no warning of ${warning}`);
  }
  const against = [
    ...model.keysNotAsChosen(),
    ...red.filter(warning => !model.accepted.has(warning)),
    ...missedPushes(model).map(({kind, ended}) => `a ${kind} push ${ended}`),
    ...(Object.keys(model.chosen).length === 0 ? ['nothing chosen'] : []),
  ];
  if (verdict === 'verified') {
    check(16, against.length === 0, `green with ${against}`);
  } else {
    const reasons = against.length + toConfirm.length + missed.length;
    check(16, reasons > 0, `${verdict} for no reason`);
  }
};

export const checkClaims = model => {
  const page = model.real.page();
  checkPending(model, page);
  checkPlan(model, page);
  checkDoubt(model, page);
  checkResults(model, page);
  checkUndoOffered(model, page);
  if (!model.unsettled) {
    checkGreen(model, page);
  }
  checkCard([model], page.card());
  model.count(`says ${page.verdict}`);
};
