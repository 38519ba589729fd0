// A push's questions, what it then writes, and its results.
import {linesOf} from '../rig/view';
import {
  gasesOn,
  inWords,
  isGas,
  itemNamed,
  itemOf,
  itemsOf,
  lacking,
  limitM,
  mixName,
  must,
  shows,
} from './values';

const listedIn = part =>
  part.parts
    .filter(({role}) => role === 'listitem')
    .map(row => {
      const [label, first, second] = linesOf(row);
      return {label, item: itemNamed(label), first, second, group: row.group};
    })
    .filter(({second}) => second);

/** The part of each computer that is waiting for an answer. */
export const questionsOn = view =>
  view.parts.filter(
    part =>
      part.role === 'group' &&
      linesOf(part).some(line =>
        /This will change|more warnings|today’s fill/.test(line),
      ),
  );

const isCritical = item => /^(gas|gf|ppo2|setpoint|diveMode)/.test(item);

/** Only what the diver chose is written, and nothing that would surprise her. */
export const checkWrite = (
  {units},
  computer,
  {push, values, before, edits},
) => {
  must(push, `${computer.name} got a write that no tap asked for`);
  const after = {...before, ...values};
  const previews = push.previews.get(computer) ?? [];
  const got = item => `${computer.name} was sent ${inWords(after, item)}`;
  for (const item of itemsOf(lacking(before, values))) {
    const previewed = previews.some(
      row => row.item === item && shows(row.first, after, item, units),
    );
    const needsNoPreview = {
      profile: isGas(item) || item in push.wanted,
      fill: isGas(item),
      undo: false,
    };
    must(
      previewed || (needsNoPreview[push.kind] ?? !isCritical(item)),
      `${got(item)}, which the diver was not shown`,
    );
    must(
      push.kind !== 'settings' || isGas(item) || item in edits,
      `${got(item)}, which she did not edit`,
    );
  }
  for (const key of lacking(after, push.wanted)) {
    // A reading that the push itself took may have ended an edit.
    const ended =
      push.kind === 'settings' && edits[itemOf(key)]?.mayBeOver !== undefined;
    must(
      (push.keepsFill && isGas(key)) || ended,
      `${got(itemOf(key))}, and she chose ${key} ${push.wanted[key]}`,
    );
  }
  for (const gas of /profile|fill/.test(push.kind) ? gasesOn(after) : []) {
    must(
      !(`${gas.slot}.mod` in values) ||
        gas.mod <= limitM(after, gas, push.analyses?.[gas.slot]?.analysedO2),
      `${got(gas.slot)}, too deep for ${mixName(gas)}`,
    );
  }
};

/** "Holds … should be …" is true to the last reading, and "… was …" to a preview's reading or to the write. */
export const checkLists = (diver, view) => {
  const {push, computer: own} = diver.about(view);
  const asking = questionsOn(view).map(({label}) => label);
  for (const row of listedIn(view)) {
    const {label, item, first, second, group} = row;
    const said = `"${label}: ${first}, ${second}"`;
    must(item, `${said} is listed, and nothing changed it`);
    const computer = own ?? diver.named(group);
    const is = (text, values) =>
      shows(
        text.replace(/^(Holds|should be|was) /, ''),
        values,
        item,
        diver.units,
      );
    if (first.startsWith('Holds')) {
      const {name, read, chosen} = computer;
      const sent = diver.pushes.map(({writes}) => writes.get(computer));
      const refused = sent.filter(write => write && !write.applied);
      must(is(first, read), `${said}, but ${name} has ${inWords(read, item)}`);
      must(
        is(second, {...read, ...chosen}) ||
          refused.some(({before, values}) =>
            is(second, {...before, ...values}),
          ),
        `${said}, which nobody chose for ${name}`,
      );
    } else if (asking.includes(group)) {
      must(
        is(second, computer.read),
        `${said}, but ${group} has ${inWords(computer.read, item)}`,
      );
      push.previews.set(computer, [
        ...(push.previews.get(computer) ?? []),
        row,
      ]);
    } else if (push) {
      must(
        [...push.writes.values()].some(
          ({before, values}) =>
            is(second, before) && is(first, {...before, ...values}),
        ),
        `${said} is not what this push changed`,
      );
    } else {
      must(
        diver.computers.some(({read}) => is(second, read)),
        `${said} is true of no computer`,
      );
    }
  }
};

/** A key that has changed is named, and she can keep it or put it back. */
export const checkChangesNamed = (part, computer) => {
  if (computer.unconfirmed || computer.mayHaveBeenCancelled) {
    return;
  }
  const buttons = part?.parts.map(({name}) => name).join() ?? '';
  for (const item of computer.changed) {
    const what = `${computer.name} has ${inWords(computer.read, item)}, not as chosen`;
    must(
      part && listedIn(part).some(row => row.item === item),
      `${what}, and that is not named`,
    );
    must(
      /Keep what/.test(buttons) && /Put back|Push again/.test(buttons),
      `${what}, with no way out`,
    );
  }
};

/** A result says whether what its own push sent is there. */
export const checkResults = (diver, view) => {
  const {targets, writes, declined} = diver.about(view).push;
  if (!view.parts.some(({name}) => name === 'Done')) {
    return;
  }
  const holding = [...targets].filter(computer => {
    const write = writes.get(computer);
    return write?.applied && lacking(computer.read, write.values).length === 0;
  });
  // After a mismatch, what was sent may be there beside something that wasn't.
  const verified = holding.filter(
    computer => writes.get(computer).verified && !computer.unconfirmed,
  );
  const tally = view.texts.find(({text}) =>
    /^Verified( on \d+ of|: the computer holds)/.test(text),
  );
  const [, count = tally ? 1 : 0, total = 1] =
    /(\d+) of (\d+)/.exec(tally?.text) ?? [];
  const truth = `${holding.length} of ${targets.size} hold what this push sent`;
  if (tally) {
    tally.checked = true;
    must(
      +count <= holding.length && +total === targets.size,
      `"${tally.text}", but ${truth}`,
    );
    must(
      tally.colour !== 'green' || +count === +total,
      `"${tally.text}" is green`,
    );
  }
  const cardSaysSo =
    targets.size === 1 &&
    linesOf(view).some(line => line.startsWith('Verified'));
  must(
    cardSaysSo || +count >= verified.length,
    `the tally counts ${count}, but ${truth}`,
  );
  for (const computer of targets) {
    const {name} = computer;
    must(
      holding.includes(computer) ||
        declined.has(computer) ||
        !computer.lacksPush ||
        view.texts.some(
          ({text, colour}) => colour === 'red' && text.startsWith(name),
        ),
      `the results don't say that ${name} lacks this push`,
    );
    checkChangesNamed(
      view.parts.find(({role, label}) => role === 'group' && label === name),
      computer,
    );
  }
};
