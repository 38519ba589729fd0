// The dive card, and every claim that is made of a computer.
import {linesOf} from '../rig/view';
import {
  gasesOn,
  hasGases,
  limitsInUse,
  limitTexts,
  mixIn,
  mixName,
  mixPattern,
  must,
  roleName,
  showsMod,
  wholeO2,
} from './values';

const gasWords = ({read}) =>
  gasesOn(read)
    .map(gas => `${gas.slot} ${mixName(gas)} ${gas.role}`)
    .join(', ');

const disagree = computers =>
  new Set(
    computers
      .filter(({read, unconfirmed}) => hasGases(read) && !unconfirmed)
      .map(computer => gasWords(computer) + computer.read.diveMode),
  ).size > 1;

/** Green means all of it. */
export const checkGreen = (diver, line, computers) => {
  line.checked = true;
  for (const {
    name,
    unconfirmed,
    changed,
    lacksPush,
    tooDeep,
    read,
  } of computers) {
    const green = `"${line.text}" is green, though ${name}`;
    must(!unconfirmed, `${green} has not been read since a write`);
    must(changed.length === 0, `${green} has not the chosen ${changed}`);
    must(!lacksPush, `${green} lacks what was pushed to it`);
    must(
      diver.acceptedWarning || (!tooDeep.length && read.diveMode !== 'gauge'),
      `${green} has a red warning that nobody accepted`,
    );
  }
};

const checkAge = (text, computers) => {
  const [, age] = /read (just now|.* ago)/.exec(text) ?? [];
  must(age, `"${text}" has no age`);
  const minutes =
    (Date.now() - Math.min(...computers.map(c => c.readAt))) / 60_000;
  const unit = age.includes('hour') ? 60 : 1;
  const said = age === 'just now' ? 0 : (parseInt(age, 10) || 1) * unit;
  must(
    Math.abs(said - minutes) <= unit + 0.5,
    `"${text}" is said of a reading that is ${Math.round(minutes)} min old`,
  );
};

/** A verdict with its age. One that is not green needs its cause too. */
export const checkClaim = (diver, texts, computers) => {
  const some = test => computers.some(c => c.mayHaveBeenCancelled || test(c));
  const causes = {
    Verified: computers.some(({chosen}) => Object.keys(chosen).length > 0),
    'Not as you chose': some(({changed}) => changed.length > 0),
    'Check the computer': some(c => c.unconfirmed || c.changed.length > 0),
    'The computers differ': disagree(computers),
    'A push did not arrive': diver.everInterrupted || some(c => c.everMissed),
    'Check the warning': true,
    'Nothing pushed yet': some(({chosen}) => Object.keys(chosen).length === 0),
  };
  const verdictIn = ({text}) =>
    Object.keys(causes).find(v => text.startsWith(v));
  const line = texts.find(verdictIn);
  const names = computers.map(({name}) => name);
  must(line, `nothing is claimed of ${names}`);
  must(causes[verdictIn(line)], `"${line.text}" has no cause on ${names}`);
  if (line.colour === 'green' || verdictIn(line) === 'Verified') {
    checkGreen(diver, line, computers);
    must(
      !disagree(computers),
      `"${line.text}" is green, though ${names} differ`,
    );
  }
  checkAge(
    (texts.find(({text}) => /· read /.test(text)) ?? line).text,
    computers,
  );
};

const settingTexts = values => [
  ...limitTexts(values),
  ...limitsInUse(values),
  {metric: 'Metres', imperial: 'Feet'}[values.units],
  {fresh: 'Water: Fresh', salt: 'Water: Salt'}[values.waterType],
];

const holdsMix = ({read}, text) =>
  gasesOn(read).some(gas => mixName(gas) === mixName(mixIn(text)));

const isTrueSentence = (diver, text) => {
  const [, first, gas, second, otherGas] =
    /^(\w+) holds (.+), (\w+) holds (.+)\.$/.exec(text) ?? [];
  const [, gasOn, on] = /^(.+) is on in (\w+), and off/.exec(text) ?? [];
  const [, owner, what] = /^(\w+) has (.+)\.$/.exec(text) ?? [];
  const computer = diver.named(first ?? on ?? owner);
  if (!computer) {
    return true;
  }
  if (!what) {
    return (
      holdsMix(computer, gas ?? gasOn) &&
      (!second || holdsMix(diver.named(second), otherGas))
    );
  }
  return what
    .split(', ')
    .every(each =>
      mixPattern.test(each)
        ? gasesOn(computer.read).some(
            held =>
              each.startsWith(mixName(held)) &&
              showsMod(each, held, diver.units, computer.limitOf(held)),
          )
        : settingTexts(computer.read).includes(each),
    );
};

const checkGas = (diver, card, row, gas, computers) => {
  const holders = computers.flatMap(computer =>
    gasesOn(computer.read)
      .filter(({slot, role}) => slot === gas.slot && role === gas.role)
      .filter(held => mixName(held) === mixName(gas))
      .map(held => ({computer, held, limitM: computer.limitOf(held)})),
  );
  const mod = row.texts.find(({text}) => /\d (m|ft)$/.test(text));
  const onRow = ({held, limitM}) =>
    showsMod(mod.text, held, diver.units, limitM);
  must(
    holders.some(onRow),
    `the card gives ${mixName(gas)} "${mod.text}", and it is held with ${holders.map(({held}) => held.mod)} m`,
  );
  for (const holder of holders) {
    const {computer, held, limitM} = holder;
    const start = `${computer.name} has `;
    const line = onRow(holder)
      ? mod
      : card.texts.find(
          ({text}) =>
            text.startsWith(start) &&
            text
              .split(', ')
              .some(
                each =>
                  each.includes(mixName(held)) &&
                  showsMod(each, held, diver.units),
              ),
        );
    must(line, `the card hides that ${start}${mixName(held)} to ${held.mod} m`);
    must(
      held.mod <= limitM || line.colour === 'red',
      `"${line.text}" is past the limit of ${computer.name}, and not red`,
    );
  }
  const said = Number(/analysed ([\d.]+)/.exec(linesOf(row).join())?.[1]);
  must(
    !said || (diver.analyses.has(said) && wholeO2(said, gas.he) === gas.o2),
    `nobody analysed ${mixName(gas)} at ${said}%`,
  );
};

export const checkCard = (diver, card) => {
  const computers = diver.namedIn(card.label);
  checkClaim(diver, card.texts, computers);
  const lines = linesOf(card);
  const rows = card.parts.filter(({testID}) => testID === 'card-gas');
  const known = computers.filter(c => hasGases(c.read) && !c.unconfirmed);
  if (known.length === 0) {
    must(rows.length === 0, 'the card shows gases that no reading confirms');
    return;
  }
  const settings = (lines.find(line => line.startsWith('GF ')) ?? '')
    .replace(/ \(.*\)/, '')
    .split(' · ');
  const isRow = (gas, index) => {
    const words = linesOf(rows[index]).join(' ');
    const [role = 'Bottom'] = /Bottom|Deco|Diluent|Bailout/.exec(words) ?? [];
    return mixName(mixIn(words)) === mixName(gas) && role === roleName(gas);
  };
  const shown = known.find(
    ({read}) =>
      gasesOn(read).length === rows.length &&
      gasesOn(read).every(isRow) &&
      settings.every(text => settingTexts(read).includes(text)),
  );
  must(
    shown,
    `the card shows ${rows.map(({name}) => name)}, ${settings}, which none of its computers holds`,
  );
  gasesOn(shown.read).forEach((gas, index) =>
    checkGas(diver, card, rows[index], gas, known),
  );
  lines.forEach(line =>
    must(isTrueSentence(diver, line), `"${line}" is false`),
  );
  for (const computer of known) {
    const {name, read} = computer;
    const own = lines.filter(line => line.includes(name)).join(' ');
    must(
      gasWords(computer) === gasWords(shown) || / holds | is on in /.test(own),
      `the card hides that ${name} holds other gases`,
    );
    for (const [index, text] of limitsInUse(read).entries()) {
      must(
        settings.includes(text) ||
          settings.includes(limitTexts(read)[index]) ||
          own.includes(text),
        `the card hides that ${name} has ${text}`,
      );
    }
  }
};
