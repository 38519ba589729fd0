// Computer Settings: a value is what was last read, or is marked as pending.
import {linesOf} from '../rig/view';
import {checkGreen} from './cardRules';
import {
  gasIn,
  hasGases,
  inWords,
  lacking,
  mixIn,
  mixName,
  must,
  settingKeys,
  shows,
  showsMod,
  slots,
  valueIn,
} from './values';

/** Undefined for a field that is empty, or that this computer lacks. */
const drawnValue = (view, label) => {
  const part = view.parts.find(
    ({role, name}) =>
      /field|switch|radiogroup/.test(role) &&
      name.replace(/ \(.*/, '') === label,
  );
  if (part?.role === 'radiogroup') {
    return valueIn(part.parts.find(({checked}) => checked).name);
  }
  return part?.props.value
    ? valueIn(part.props.value.replace(',', '.'))
    : part?.checked;
};

const isMarkedPending = ({units}, view, {read}, label, item) => {
  const start = `Pending. ${label} on the computer: `;
  const note = linesOf(view).find(line => line.includes(start));
  must(
    !note || shows(note.split(start)[1], read, item, units),
    `"${note}", but it was read with ${inWords(read, item)}`,
  );
  return note !== undefined;
};

const checkGas = (diver, view, computer, slot) => {
  const {read, edits} = computer;
  const label = `Gas ${slot.at(-1)}`;
  const row = view.parts.find(part => part.label === label);
  const name = row?.texts[0].text ?? 'Off';
  if (name === '–') {
    return;
  }
  const held = gasIn(read, slot);
  const mod = row?.texts.find(({text}) => /^(MOD|at) \d/.test(text));
  const pending = isMarkedPending(diver, view, computer, label, slot);
  const said = `Settings shows ${label} as ${name}, ${mod?.text}`;
  const truth = `it was read with ${inWords(read, slot)}`;
  const edit = edits[slot];
  must(
    name === (held.enabled ? mixName(held) : 'Off') || (pending && edit),
    `${said} with no edit pending, but ${truth}`,
  );
  if (mod && !pending) {
    const limitM = computer.limitOf(held);
    must(
      showsMod(mod.text, held, diver.units, limitM),
      `${said}, but ${truth}`,
    );
    must(
      held.mod <= limitM || mod.colour === 'red',
      `${said}: too deep, and not red`,
    );
  }
  if (edit && !edit.mayBeOver) {
    const drawn = {
      [`${slot}.enabled`]: Boolean(row),
      [`${slot}.o2`]: mixIn(name).o2,
    };
    must(
      lacking(drawn, edit.values).length === 0,
      `${said}, and has lost her edit`,
    );
  }
};

export const checkSettings = (diver, view) => {
  const {computer} = diver.about(view);
  const {read, edits} = computer;
  for (const [label, key] of Object.entries(settingKeys)) {
    const value = drawnValue(view, label);
    if (value === undefined) {
      continue;
    }
    const edit = edits[key];
    const pending = isMarkedPending(diver, view, computer, label, key);
    const said = `Settings shows ${label} ${value}`;
    if (value === read[key]) {
      must(
        !edit || edit.mayBeOver || edit.values[key] === value,
        `${said}, and has lost her edit`,
      );
    } else {
      must(
        pending && edit?.values[key] === value,
        `${said} with no such edit pending, but it was read as ${read[key]}`,
      );
    }
  }
  if (hasGases(read)) {
    slots.forEach(slot => checkGas(diver, view, computer, slot));
  }
  const synced = view.texts.find(({text}) => text === 'Synced');
  if (synced) {
    checkGreen(diver, synced, [computer]);
    must(
      !linesOf(view).some(line => line.includes('Pending.')),
      '"Synced" stands below a pending edit',
    );
  }
};
