import {gasesOn, isGas, itemOf, itemsOf, lacking, limitM} from './values';

/** What a phone can know of one computer, from the requests that reach it, and what the diver chose for it. */
export class KnownComputer {
  chosen = {};
  /** By setting or gas. An edit that `mayBeOver` is allowed on the screen, and not required. */
  edits = {};
  /** By gas, where a fill's analysis was the last thing written to it. */
  analysed = {};
  /** What pushes wanted that were refused, or found it out of range. */
  missed = [];
  /** The keys that a write left wrong. */
  doubted = new Set();
  /** The last write, until a reading has followed it. */
  unconfirmed = null;
  /** Any MOD that it was read with may be one that the diver set. */
  modsHeld = new Set();

  constructor(name, virtual, onWrite) {
    this.name = name;
    this.virtual = virtual;
    this.read = virtual.state.values;
    this.readAt = Date.now();
    const answer = virtual.answer.bind(virtual);
    virtual.answer = request => {
      const reply = answer(request);
      if (request.op === 'writeSettings') {
        this.settle();
        this.unconfirmed = {
          values: request.values,
          before: this.read,
          acknowledged: reply.ok && !virtual.faults.vanishAfterWrite,
        };
        onWrite(this, this.unconfirmed);
      } else if (request.op === 'readSettings') {
        this.read = virtual.state.values;
        this.readAt = Date.now();
        gasesOn(this.read).forEach(({mod}) => this.modsHeld.add(mod));
        Object.assign(this.unconfirmed ?? {}, {readBack: true});
      }
      return reply;
    };
  }

  /** The gases and settings that don't read as chosen. */
  get changed() {
    return itemsOf(lacking(this.read, this.chosen));
  }

  get lacksPush() {
    return this.missed.some(({wanted}) => lacking(this.read, wanted).length);
  }

  limitOf(gas) {
    const {o2, he, analysedO2} = this.analysed[gas.slot] ?? {};
    const applies = o2 === gas.o2 && he === gas.he;
    return limitM(this.read, gas, applies ? analysedO2 : 0);
  }

  get tooDeep() {
    return gasesOn(this.read).filter(gas => gas.mod > this.limitOf(gas));
  }

  /** Takes in the newest reading. */
  settle() {
    if (this.unconfirmed?.readBack) {
      this.judge(this.unconfirmed);
      this.unconfirmed = null;
    }
    if (this.unconfirmed) {
      return;
    }
    for (const key of this.doubted) {
      if (this.read[key] === this.chosen[key]) {
        this.doubted.delete(key);
      }
    }
    for (const [item, edit] of Object.entries(this.edits)) {
      if (lacking(this.read, edit.values).length > 0) {
        continue;
      }
      // An edited gas may still differ in its MOD.
      if (isGas(item)) {
        edit.mayBeOver = true;
      } else {
        delete this.edits[item];
      }
    }
  }

  judge(write) {
    const {values, before, acknowledged, push, edits = {}} = write;
    const expected = {...before, ...values};
    const wrong = lacking(this.read, expected);
    const unchanged = lacking(this.read, before).length === 0;
    write.verified = wrong.length === 0;
    if (unchanged && !acknowledged && !write.verified) {
      this.miss(push, values);
      return;
    }
    this.replaceMissed({...push.wanted, ...values});
    write.applied = true;
    for (const key of Object.keys(expected)) {
      const onSheet = push.kind === 'fill' && isGas(key);
      const changedUnsent = wrong.includes(key) && !this.doubted.has(key);
      if (key in values || onSheet || changedUnsent) {
        this.chosen[key] = expected[key];
      }
    }
    // A gas that is off leaves no choice of its mix behind.
    for (const key of Object.keys(this.chosen)) {
      const on = `${itemOf(key)}.enabled`;
      if (key !== on && this.chosen[on] === false && !this.read[on]) {
        delete this.chosen[key];
      }
    }
    wrong.forEach(key => this.doubted.add(key));
    const sent = Object.keys(values).filter(key => !key.endsWith('.mod'));
    for (const item of itemsOf(sent)) {
      this.analysed[item] = push.analyses?.[item];
      if (edits[item] && edits[item] === this.edits[item]) {
        edits[item].mayBeOver = true;
        if (write.verified) {
          delete this.edits[item];
        }
      }
    }
  }

  /** The newer choice wins. */
  replaceMissed(wanted) {
    const items = itemsOf(Object.keys(wanted));
    this.missed = this.missed.filter(
      earlier =>
        !Object.keys(earlier.wanted).some(key => items.includes(itemOf(key))),
    );
  }

  miss({kind}, wanted) {
    this.replaceMissed(wanted);
    this.missed.push({kind, wanted});
    this.everMissed = true;
  }

  /** With no values, the edit is dropped. */
  edit(item, values) {
    this.missed = this.missed.filter(({kind}) => kind !== 'settings');
    if (values) {
      this.edits[item] = {values};
    } else {
      delete this.edits[item];
    }
  }

  keep() {
    const {changed} = this;
    for (const key of Object.keys(this.read)) {
      if (changed.includes(itemOf(key))) {
        this.chosen[key] = this.read[key];
        delete this.edits[itemOf(key)];
      }
    }
    this.missed = [];
  }
}
