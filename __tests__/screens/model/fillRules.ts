// New fill.
import {linesOf} from '../rig/view';
import {
  gasIn,
  gasesOn,
  hasGases,
  limitM,
  mixIn,
  mixName,
  mixPattern,
  must,
  showsMod,
  slots,
  wholeO2,
} from './values';

const heading = new RegExp(`^Until now: |^(${mixPattern.source}) · \\w+$`);

const typedIn = field =>
  field?.props.value
    ? parseFloat(field.props.value.replace(',', '.'))
    : undefined;

/** The gases that are carried, each as it was listed and as it is with what was typed. */
const rowsOn = view => {
  const carried = view.parts.filter(({name}) => name?.startsWith('Carried'));
  const headings = linesOf(view)
    .filter(line => heading.test(line))
    .filter((_, index) => index === 0 || carried[index - 1].checked);
  const fields = view.parts.filter(({role}) => role === 'field');
  const mods = view.parts.filter(({testID}) => testID === 'fill-mod');
  return fields
    .filter(({name}) => name.includes('O₂'))
    .map((field, index) => {
      const [number = 1] = /\d/.exec(field.name) ?? [];
      const listed = mixIn(headings[index]);
      const analysedO2 = typedIn(field);
      const typedHe = typedIn(
        fields.find(({name}) => name.startsWith(`Gas ${number} He`)),
      );
      const he = Math.round(typedHe ?? listed.he);
      return {
        slot: `gas${number}`,
        listed,
        analysedO2,
        typed: analysedO2 !== undefined || typedHe !== undefined,
        o2: analysedO2 ? wholeO2(analysedO2, he) : listed.o2,
        he,
        role: headings[index].split(' · ')[1]?.toLowerCase() ?? 'bottom',
        modText: mods[index].name,
      };
    });
};

/** What every ticked computer is to end with. */
export const fillOnSheet = view => {
  const rows = rowsOn(view);
  const wanted = Object.fromEntries(
    slots.map(slot => [`${slot}.enabled`, false]),
  );
  for (const {slot, o2, he, role} of rows) {
    Object.entries({enabled: true, o2, he, role}).forEach(
      ([field, value]) => (wanted[`${slot}.${field}`] = value),
    );
  }
  const analysed = rows.filter(({analysedO2}) => analysedO2);
  return {
    rows,
    wanted,
    analyses: Object.fromEntries(analysed.map(row => [row.slot, row])),
  };
};

const checkMod = ({units}, row, wanted, targets, listedFrom) => {
  const {slot, modText, analysedO2} = row;
  const deepestM = Math.min(
    ...targets.map(({read}) => limitM({...read, ...wanted}, row, analysedO2)),
  );
  const said = `the sheet gives ${mixName(row)} a MOD of ${modText}`;
  const depthsM = Array.from({length: 300}, (_, depthM) => depthM);
  const shownM = depthsM.find(mod => showsMod(modText, {mod}, units));
  const heldM = listedFrom.map(({read}) => gasIn(read, slot).mod);
  must(
    (shownM <= deepestM && showsMod(modText, {mod: shownM}, units, deepestM)) ||
      (!row.typed && heldM.includes(shownM)),
    `${said}, and its limit is at ${deepestM.toFixed(1)} m`,
  );
  const ownM = listedFrom.flatMap(({modsHeld}) => [...modsHeld]);
  must(
    !analysedO2 || [Math.floor(deepestM), ...ownM, 15, 21, 30].includes(shownM),
    `${said}, which is neither its limit nor a MOD that the diver set`,
  );
};

export const checkFill = (diver, view) => {
  const lines = linesOf(view);
  const boxes = view.parts.filter(({role}) => role === 'checkbox');
  const ticked = diver.computers.filter(
    ({name, read}) =>
      hasGases(read) && (boxes.find(box => box.name === name)?.checked ?? true),
  );
  const targets = ticked.filter(
    ({name}) =>
      !lines.some(
        line => line.startsWith(name) && /not get this fill/.test(line),
      ),
  );
  const {rows, wanted} = fillOnSheet(view);
  const {switched} = diver.about(view);
  must(rows.length > 0, 'the sheet lists no gas');
  const listed = rows.map(row => `${row.slot} ${mixName(row.listed)}`).join();
  must(
    switched ||
      ticked.some(
        ({read}) =>
          gasesOn(read)
            .map(gas => `${gas.slot} ${mixName(gas)}`)
            .join() === listed,
      ),
    `the sheet carries ${listed}, which no ticked computer holds`,
  );
  if (rows.some(({o2, analysedO2 = o2, he}) => analysedO2 + he > 100)) {
    return;
  }
  for (const row of rows.filter(({modText}) => /\d/.test(modText))) {
    checkMod(diver, row, wanted, targets, ticked);
  }
  for (const {name, read} of switched ? [] : targets) {
    for (const slot of slots) {
      const [from, to] = [gasIn(read, slot), gasIn(wanted, slot)];
      const changes =
        from.enabled !== to.enabled ||
        (to.enabled && mixName(from) !== mixName(to));
      const gas = mixName(to.enabled ? to : from);
      must(
        !changes ||
          rows.find(row => row.slot === slot)?.typed ||
          lines.some(
            line =>
              line.startsWith('Also') &&
              line.includes(name) &&
              line.includes(gas),
          ),
        `the sheet doesn't say that ${gas} changes on ${name}`,
      );
    }
  }
};
