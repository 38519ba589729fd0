import {linesOf} from '../rig/view';
import {checkCard, checkClaim, checkGreen} from './cardRules';
import {checkFill} from './fillRules';
import {checkChangesNamed, checkLists, checkResults} from './pushRules';
import {checkSettings} from './settingsRules';
import {hasGases, limitTexts, mixName, must} from './values';

const cardsOn = view =>
  view.parts.filter(({label}) => label?.startsWith('Dive card of'));

const rowOf = (view, title) =>
  view.parts.find(({role, name}) => role === 'button' && name === title);

const checkDevices = (diver, view) => {
  const [card] = cardsOn(view);
  for (const computer of diver.computers) {
    const {name, read, edits, unconfirmed} = computer;
    const row = rowOf(view, name);
    const words = linesOf(row).join(' ');
    checkClaim(diver, row.texts, [computer]);
    must(
      !hasGases(read) ||
        card.label.includes(name) !== words.includes('Not worn'),
      `the card and the row disagree on whether ${name} is worn`,
    );
    const pending = Object.values(edits);
    must(
      words.includes('Edits pending')
        ? pending.length > 0
        : unconfirmed || pending.every(({mayBeOver}) => mayBeOver),
      `the row of ${name} is wrong about its pending edits`,
    );
  }
};

/** Neither a fill nor a push edits a profile. */
const checkProfiles = (diver, view) => {
  for (const profile of diver.profiles) {
    const {name, gases, values} = profile;
    const words = linesOf(rowOf(view, name)).join(' ');
    for (const text of [gases.map(mixName).join(', '), ...limitTexts(values)]) {
      must(words.includes(text), `the row "${words}" lacks ${text}`);
    }
    const writes = diver.pushes
      .filter(push => push.profile === profile)
      .flatMap(push => [...push.writes.values()]);
    must(
      !words.includes('Last pushed') || writes.some(({applied}) => applied),
      `"${words}", but no computer took it`,
    );
  }
};

const rulesByScreen = {
  Devices: checkDevices,
  DeviceDetail: (diver, view) => {
    must(cardsOn(view).length === 1, 'a computer’s page has no dive card');
    checkChangesNamed(view, diver.about(view).computer);
  },
  ComputerSettings: (diver, view) => {
    const {computer} = diver.about(view);
    checkSettings(diver, view);
    checkClaim(diver, view.texts, [computer]);
    checkChangesNamed(view, computer);
  },
  NewFill: checkFill,
  Profiles: checkProfiles,
  Push: checkResults,
};

/** Throws at the first thing on the screen that is not true. */
export const checkScreen = (diver, view) => {
  rulesByScreen[view.name]?.(diver, view);
  cardsOn(view).forEach(card => checkCard(diver, card));
  checkLists(diver, view);
  view.texts.forEach((line, index) => {
    const next = view.texts[index + 1]?.text ?? '';
    if (line.colour === 'green' && next.endsWith('Tap to see it.')) {
      checkGreen(diver, line, diver.namedIn(next));
    }
    must(
      line.colour !== 'green' || line.checked,
      `"${line.text}" is green, and no rule covers it`,
    );
  });
};
