// What must be so of one computer, from the diver's choices and the computer's true state.
// Neither this nor the rules import anything of the app: the rig acts, and reports what it saw.

import {keysOfGas, limitOf, modOf, sameMix, slotsIn} from './gases';
import {
  changedKeys,
  isGas,
  itemOf,
  itemText,
  ticking,
  uncatalogued,
} from './values';

export const today = () => new Date().toDateString();

export class ComputerModel {
  ticked = true;
  /** By key: the value that the diver chose. */
  chosen = {};
  /** The keys that a write left other than it should have. */
  doubts = new Set();
  /** By gas or setting: what she has edited and not yet sent. */
  pending = new Map();
  /** Each reading and write, with the gases and settings in it that nobody chose. */
  history = [];
  /** The last profile with gases, and where the gases are checked. */
  plan = {profile: undefined, depthM: null, altitudeM: undefined};
  /** By slot: the gas that she chose, with its analysis, when that was, and her own MOD. */
  cylinders = [];
  /** By slot: the MOD that the app worked out, which is no choice of hers. */
  derivedMods = [];
  /** When the gases were last pushed, and when they were filled if they are a fill's. */
  gasesPushedAt = '';
  filled = null;
  /** Every red warning that she has accepted. */
  accepted = new Set();
  /** The pushes that no later one has replaced. */
  pushes = [];
  /** A write that no reading has followed. */
  unsettled = null;
  /** The last write that changed anything, with its retries. */
  lastWrite = null;
  divesRead = 0;

  constructor(real, count) {
    Object.assign(this, {real, count, id: real.id, name: real.name});
    this.lastRead = real.hardware.truth();
    this.readAt = real.page().readAt;
    this.slotCount = slotsIn(this.lastRead).length;
    this.noteChosen(this.lastRead);
  }

  now() {
    return {day: today(), dives: this.divesRead};
  }

  isOld({day, dives}) {
    return day !== today() || dives !== this.divesRead;
  }

  /** The gases that are on, each with its analysis and own MOD where those still apply. */
  gases(values = this.lastRead, cylinders = this.cylinders) {
    return slotsIn(values).map((held, slot, all) => {
      if (!held) {
        return null;
      }
      const cylinder = cylinders[slot];
      const gas = {...(sameMix(cylinder, held) && cylinder), ...held};
      if (held.mod === this.derivedMods[slot]) {
        gas.modLimitM = cylinder?.modLimitM;
      } else if (held.mod !== modOf(gas, all, values)) {
        const isOwn = held.mod < limitOf(gas, all, values);
        gas.modLimitM = isOwn ? held.mod : undefined;
      }
      return gas;
    });
  }

  /** A key outside the catalogue may change by itself. */
  keysNotAsChosen() {
    const changed = changedKeys(
      {...this.lastRead, ...this.chosen},
      this.lastRead,
    );
    return [
      ...this.doubts,
      ...changed.filter(key => !uncatalogued.includes(key)),
    ];
  }

  /** The keys that edits come to, over the last reading. */
  keysOfEdits(edits = this.pending) {
    const settings = {};
    const gases = slotsIn(this.lastRead);
    const slots = [];
    for (const [item, value] of edits) {
      if (isGas(item)) {
        slots.push(item.slice(3) - 1);
        gases[slots.at(-1)] = value;
      } else {
        settings[item] = value;
      }
    }
    const limits = {...this.lastRead, ...settings};
    return Object.assign(
      settings,
      ...slots.map(slot => keysOfGas(slot, gases, limits)),
    );
  }

  /** Changing the edits ends a failure to send them, once that has been seen. */
  setPending(edits) {
    this.pending = edits;
    this.pushes = this.pushes.filter(
      ({kind, seen}) => kind !== 'settings' || !seen,
    );
    if (!this.unsettled) {
      this.dropEditsHeld();
    }
  }

  isAsLastRead() {
    const truth = this.real.hardware.truth();
    return (
      !this.unsettled &&
      Object.keys(truth).every(
        key => truth[key] === this.lastRead[key] || ticking.includes(key),
      )
    );
  }

  dropEditsHeld() {
    if (this.pending.size > 0) {
      const left = changedKeys(this.keysOfEdits(), this.lastRead).map(itemOf);
      this.pending = new Map(
        [...this.pending].filter(([item]) => left.includes(item)),
      );
    }
  }

  noteChosen(values, doubted = [...this.doubts].map(itemOf)) {
    this.history.push({values, doubted});
  }

  wasEverChosen(values, item) {
    return this.history.some(
      then =>
        !then.doubted.includes(item) &&
        itemText(then.values, item) === itemText(values, item),
    );
  }

  /** The diver keeps what the computer holds. */
  keep() {
    const items = this.keysNotAsChosen().map(itemOf);
    for (const [key, value] of Object.entries(this.lastRead)) {
      if (items.includes(itemOf(key))) {
        this.chosen[key] = value;
        this.pending.delete(itemOf(key));
      }
    }
    this.derivedMods = this.derivedMods.map((modM, slot) =>
      items.includes(`gas${slot + 1}`) ? undefined : modM,
    );
    if (this.lastWrite && this.doubts.size > 0) {
      this.lastWrite.mismatch = false;
    }
    this.doubts.clear();
    this.pushes = this.pushes.filter(({ended}) => ended === 'verified');
    this.noteChosen(this.lastRead);
  }
}
