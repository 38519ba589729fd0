// What each kind of push asks of a computer, before that is checked.

import type {
  ComputerContents,
  Edits,
  Gas,
  PushableProfile,
  PushOrigin,
  SettingValues,
  Setup,
  Units,
} from '../../models';
import {completeValues, profileVersion} from '../gases/profileContent';
import {localDay} from '../input';
import {differingKeys, slotsAndKeys} from './changes';
import {valuesToRestore} from './choices';
import {clockKey} from './clock';
import {editedValues} from './edits';
import {fillEdits, freshFillOf, type Fill} from './fill';
import {gasValues, hasGasKeys, readSlots} from './gasTable';
import {atCataloguePrecision} from './settingsCatalogue';
import {undoValues} from './undo';

export type WriteRequest =
  /** `keepFill` is the diver's answer, where the computer holds today's fill of the same gases. */
  | {kind: 'profile'; profile: PushableProfile; keepFill?: boolean}
  | {kind: 'fill'; fill: Fill}
  /** With no `edits`, the pending ones. */
  | {kind: 'settings'; edits?: Edits}
  /** `redo` is what the diver saw, so that a second try can't take back the first. */
  | {kind: 'undo'; redo: boolean}
  | {kind: 'units'; units: Units}
  | {kind: 'restore' | 'clock'};

/** The keys to write, and what the app is then to remember. */
export type Wanted = {
  values: SettingValues;
  setup: Setup;
  replacesFill?: boolean;
};

export const originOf = (request: WriteRequest): PushOrigin => {
  if (request.kind !== 'profile') {
    return {kind: request.kind};
  }
  const {id, name} = request.profile;
  return {kind: 'profile', id, name, version: profileVersion(request.profile)};
};

/** Remembers the gases, and how far the log had got when each new analysis was sent. */
const withGases = (
  {setup, reading: {newestDiveIndex}}: ComputerContents,
  sent: Edits['gases'],
): Setup => {
  const [gases, analysed] = [{...setup.gases}, {...setup.analysed}];
  for (const [slot, gas] of Object.entries(sent)) {
    if (gas) {
      const before = gases[slot];
      if (
        gas.analysedO2 !== before?.analysedO2 ||
        gas.analysedOn !== before?.analysedOn
      ) {
        analysed[slot] = {at: null, newestDiveIndex};
      }
      gases[slot] = gas;
    }
  }
  return {...setup, gases, analysed};
};

const wantedByEdits = (edits: Edits, contents: ComputerContents): Wanted => ({
  values: editedValues(edits, contents.reading.values),
  setup: withGases(contents, edits.gases),
});

const wantedByFill = (fill: Fill, contents: ComputerContents): Wanted => {
  const {
    readAt,
    reading: {newestDiveIndex},
  } = contents;
  const edits = fillEdits(fill, contents);
  const {values, setup} = wantedByEdits(edits, contents);
  const today = localDay();
  for (const [slot, listed] of fill.gases.entries()) {
    if (listed?.carried === false) {
      setup.gases[slot] = listed.gas;
    }
    if (listed?.analysedAt === 'now') {
      // A retry on a later day must not make the analysis new.
      const isToday = (listed.gas.analysedOn ?? today) === today;
      setup.analysed[slot] = {at: isToday ? readAt : null, newestDiveIndex};
    } else if (listed && !setup.analysed[slot]?.at) {
      setup.analysed[slot] = {
        newestDiveIndex,
        ...setup.analysed[slot],
        at: listed.analysedAt,
      };
    }
  }
  const {plannedDepthM, altitudeM} = fill;
  const filled = {at: readAt, newestDiveIndex};
  return {values, setup: {...setup, plannedDepthM, altitudeM, filled}};
};

const wantedByProfile = (
  profile: PushableProfile,
  keepFill: boolean | undefined,
  contents: ComputerContents,
): Wanted => {
  const {id, name, gases, plannedDepthM, altitudeM} = profile;
  const values = atCataloguePrecision(completeValues(profile));
  const pushed = {id, name, version: profileVersion(profile), values, gases};
  const slots = readSlots(contents.reading.values);
  const {setup} = contents;
  // Gases own the depth: a profile that writes none leaves the depth and the plan as they are.
  if (gases.length === 0 || slots.length === 0) {
    return {
      values,
      setup: setup.plannedDepthM === null ? {...setup, profile: pushed} : setup,
    };
  }
  // Every unused slot is switched off: a gas left from the last dive shortens the predicted decompression.
  const tableOf = (set: (Gas | null)[]): SettingValues => {
    const carried = set.filter(gas => gas !== null);
    return Object.assign(
      {},
      ...slots.map((_, slot) =>
        gasValues(slot, set[slot] ?? null, carried, values),
      ),
    );
  };
  const fill = freshFillOf(profile, contents);
  const differs =
    fill !== null && differingKeys(tableOf(gases), tableOf(fill)).length > 0;
  const kept = (keepFill ?? !differs) ? fill : null;
  const written = kept ?? gases;
  const {gases: known, analysed} = withGases(
    contents,
    Object.fromEntries(written.entries()),
  );
  return {
    values: {...values, ...tableOf(written)},
    replacesFill: differs && keepFill === undefined,
    setup: {
      profile: pushed,
      plannedDepthM,
      altitudeM,
      gases: Object.fromEntries(Object.entries(known).slice(0, gases.length)),
      analysed,
      filled: kept && setup.filled,
      accepted: kept ? setup.accepted : [],
    },
  };
};

export const wantedBy = (
  request: WriteRequest,
  contents: ComputerContents,
): Wanted => {
  const {setup, undo, reading} = contents;
  switch (request.kind) {
    case 'profile':
      return wantedByProfile(request.profile, request.keepFill, contents);
    case 'fill':
      return wantedByFill(request.fill, contents);
    case 'settings':
      return wantedByEdits(request.edits ?? contents.edits, contents);
    case 'undo': {
      if (undo?.redo !== request.redo) {
        return {values: {}, setup};
      }
      const values = undoValues(undo, reading.values);
      // The earlier depth comes back only with the earlier gases.
      const gasesStay = hasGasKeys(undo.before) && !hasGasKeys(values);
      const accepted = [...undo.setup.accepted, ...setup.accepted];
      // A gas that is left alone, since it was changed by hand, keeps its analysis.
      const [gases, analysed] = [
        {...undo.setup.gases},
        {...undo.setup.analysed},
      ];
      const restored = slotsAndKeys(Object.keys(values));
      for (const slot of slotsAndKeys(Object.keys(undo.before))) {
        const gas = setup.gases[slot];
        if (gas && !restored.has(slot)) {
          gases[slot] = gas;
          analysed[slot] = setup.analysed[slot] ?? {
            at: null,
            newestDiveIndex: null,
          };
        }
      }
      return {
        values,
        setup: gasesStay ? setup : {...undo.setup, gases, analysed, accepted},
      };
    }
    case 'restore':
      return {values: valuesToRestore(contents), setup};
    case 'units':
      return {values: {units: request.units}, setup};
    case 'clock':
      return {values: {[clockKey]: 0}, setup};
  }
};
