// What the dive card may say of one computer, or of those that are worn together.

import {check, checkSame} from './check';
import {gasText, isWithinLimit, limitOf, setText} from './gases';
import {listed} from './values';

/** Those whose gases were pushed last. One push goes to several. */
export const pushedLast = models =>
  models.filter(model =>
    models.every(other => other.gasesPushedAt <= model.gasesPushedAt),
  );

const checkMod = (line, holders, {deeperMods}) => {
  const {slot, modM, shownModM, tooDeep} = line;
  const modOn = ({gases}) => gases[slot].mod;
  checkSame(18, modM, Math.min(...holders.map(modOn)), 'the card’s MOD is');
  checkSame(18, Math.floor(shownModM), modM, 'the MOD is shown as');
  check(
    18,
    holders.some(
      ({model, gases}) =>
        gases[slot].mod === modM &&
        (tooDeep
          ? modM > limitOf(gases[slot], gases, model.lastRead)
          : isWithinLimit(gases[slot], gases, model.lastRead, shownModM)),
    ),
    `a MOD of ${shownModM} m is ${tooDeep ? '' : 'not '}in red`,
  );
  for (const {model} of holders.filter(each => modOn(each) > modM)) {
    check(
      18,
      deeperMods.some(
        ({device, held}) => device.id === model.id && held.slot === slot,
      ),
      `the deeper MOD on ${model.name} is not shown`,
    );
  }
};

const checkAnalysis = ({slot, analysis}, shown, holders) => {
  const isOldOn = ({model, gases}) => model.isOld(gases[slot].analysed ?? {});
  checkSame(10, analysis?.o2, shown.gases[slot].analysedO2, 'the analysis is');
  if (analysis?.old) {
    check(10, holders.some(isOldOn), 'a fresh analysis is marked as old');
    shown.model.count(`analysis old: ${analysis.old}`);
  } else if (analysis) {
    check(10, !isOldOn(shown), 'an old analysis is not marked');
  }
};

export const checkCard = (worn, card) => {
  const counted = worn.filter(({id}) =>
    card.devices.some(each => each.id === id),
  );
  for (const model of worn) {
    const {verdict} = model.real.page();
    // A display that was never sent anything has no say.
    const hasSay = model.slotCount > 0 || verdict !== 'read';
    check(16, counted.includes(model) || !hasSay, `${model.name} is left out`);
    check(
      16,
      card.verdict !== 'verified' || verdict === 'verified' || !hasSay,
      `the card is green, and ${model.name} is ${verdict}`,
    );
    check(
      6,
      verdict !== 'inDoubt' || card.verdict === 'inDoubt',
      `the card hides the doubt about ${model.name}`,
    );
  }
  const oldest = Math.min(...counted.map(({readAt}) => readAt));
  checkSame(10, Date.parse(card.readAt), oldest, 'the card is timed');

  const known = worn
    .filter(model => model.slotCount > 0 && !model.unsettled)
    .map(model => ({model, gases: model.gases()}));
  if (known.length === 0) {
    return check(6, card.gases.length === 0, 'shows gases that it can’t know');
  }
  const shown = known.find(({model}) => model.id === card.shown.device.id);
  check(
    3,
    pushedLast(known.map(({model}) => model)).includes(shown?.model),
    'the card does not show the gases that were pushed last',
  );
  const lines = [];
  card.gases.forEach(({slot, gas}) => (lines[slot] = gas));
  checkSame(16, setText(lines), setText(shown.gases), 'the card shows');
  for (const line of card.gases) {
    const holders = known.filter(
      ({gases}) => gasText(gases[line.slot]) === gasText(line.gas),
    );
    checkMod(line, holders, card);
    checkAnalysis(line, shown, holders);
  }

  const textOf = ({model, gases}) => setText(gases) + model.lastRead.diveMode;
  const differing = known.filter(each => textOf(each) !== textOf(shown));
  const named = card.others.filter(({gases, mode}) => mode || gases.length > 0);
  check(
    16,
    listed(named.map(({device}) => device.id)) ===
      listed(differing.map(({model}) => model.id)),
    'the card names the wrong computers as differing',
  );
  if (card.verdict !== 'inDoubt') {
    checkSame(16, card.verdict === 'differ', differing.length > 0, 'differ is');
  }
};
