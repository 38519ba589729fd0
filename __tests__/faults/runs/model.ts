// What must be so after each action, from the diver's choices and the computer's
// true state. It imports nothing of the app: the rig acts, and reports what it saw.

import {check} from './check';
import {checkClaims} from './claimRules';
import {onReading} from './readingRules';
import {changedKeys, itemOf, itemText, keysOfGas, profiles} from './values';
import {checkFrame, checkQuestion} from './writeRules';

export class Model {
  /** By gas or setting: what the diver has edited and not yet sent. */
  pending = new Map();
  /** By key: the value that it should have, and the one that it had. */
  doubts = new Map();
  /** Every gas and setting that somebody chose, as `itemText` gives it. */
  everChosen = new Set();
  gasProfile = {name: undefined, depthM: null};
  /** A write that no reading has followed. */
  unsettled = null;
  /** The last write that changed anything, with its retries. */
  lastWrite = null;
  lastOrder = null;
  outcomeUnseen = false;

  constructor(rig, tally) {
    Object.assign(this, {rig, tally});
    onReading(this, {truths: [rig.truth()], ...rig.claims()});
  }

  can(name) {
    const {undo, canRetry, doubt} = this.rig.claims();
    const needs = {
      send: this.pending.size > 0,
      discard: this.pending.size > 0,
      undo: Boolean(undo),
      retry: canRetry && this.lastOrder !== null,
      accept: doubt === 'mismatch',
    };
    return needs[name] ?? true;
  }

  async act(name, inputs) {
    await this[name](...inputs);
    checkClaims(this);
  }

  push(name, ...how) {
    return this.order({kind: 'profile', name}, ...how);
  }

  send(...how) {
    return this.order({kind: 'settings'}, ...how);
  }

  undo(...how) {
    return this.order(
      {kind: 'undo', redo: this.rig.claims().undo.redo},
      ...how,
    );
  }

  retry(...how) {
    return this.order(this.lastOrder, ...how);
  }

  async edit({values = {}, gases = {}}) {
    await this.rig.edit({values, gases});
    Object.entries(values).forEach(([key, value]) =>
      this.pending.set(key, value),
    );
    Object.entries(gases).forEach(([slot, gas]) =>
      this.pending.set(`gas${Number(slot) + 1}`, gas),
    );
    if (!this.unsettled) {
      this.dropEditsHeld();
    }
  }

  async discard() {
    await this.rig.discard();
    this.pending.clear();
  }

  async read(faults) {
    this.follow(await this.rig.read(faults), faults);
  }

  async accept() {
    await this.rig.accept();
    this.doubts.forEach((_, key) => this.pending.delete(itemOf(key)));
    this.doubts.clear();
    this.noteChosen(this.lastRead);
    this.outcomeUnseen = false;
  }

  restart() {
    return this.rig.restart();
  }

  changeByHand(values) {
    this.rig.changeByHand(values);
  }

  async pushFromOtherPhone(name) {
    await this.rig.pushFromOtherPhone(name);
    const {values, gases} = profiles[name];
    const items = [
      ...Object.keys(values),
      ...gases.map((_, slot) => `gas${slot + 1}`),
    ];
    items.forEach(item =>
      this.everChosen.add(itemText(this.rig.truth(), item)),
    );
  }

  async order(order, faults, manner) {
    const expected =
      !this.unsettled &&
      changedKeys(this.lastRead, this.rig.truth()).length === 0;
    const seen = await this.rig.order(order, faults, manner);
    this.lastOrder = order;
    this.follow(seen, faults, order);
    this.outcomeUnseen =
      !manner.declines && Boolean(manner.leavesEarly || faults.killedAt);
    if (
      expected &&
      Object.keys(faults).length === 0 &&
      !seen.events.some(({type}) => type === 'question')
    ) {
      check(
        8,
        seen.requests <= 4,
        `${seen.requests} requests with nothing unexpected`,
      );
    }
  }

  /** Goes through what happened, in its order. */
  follow({events}, faults, order) {
    let question = null;
    let written = null;
    for (const event of events) {
      if (event.type === 'question') {
        question = event;
        check(
          2,
          order.kind !== 'profile' || event.codes.length > 0,
          'a profile took a second tap for nothing',
        );
      } else if (event.type === 'write') {
        check(6, !this.unsettled, 'wrote over an unconfirmed write');
        written = this.unsettled = {
          ...event,
          order,
          faults,
          pending: new Map(this.pending),
        };
        checkFrame(this, written);
        checkQuestion(this, written, question);
      } else {
        onReading(this, event, written === this.unsettled);
      }
    }
  }

  /** The keys that the pending edits come to, over these values. */
  pendingKeys(values) {
    const settings = Object.fromEntries(
      [...this.pending].filter(([item]) => !/^gas\d/.test(item)),
    );
    const gases = [...this.pending].filter(([item]) => /^gas\d/.test(item));
    return Object.assign(
      {},
      settings,
      ...gases.map(([item, gas]) =>
        keysOfGas(item.slice(3) - 1, gas, {...values, ...settings}),
      ),
    );
  }

  dropEditsHeld() {
    const wanted = this.pendingKeys(this.lastRead);
    const differing = Object.keys(wanted).filter(
      key => wanted[key] !== this.lastRead[key],
    );
    this.pending.forEach(
      (_, item) =>
        differing.map(itemOf).includes(item) || this.pending.delete(item),
    );
  }

  noteChosen(values) {
    const doubted = [...this.doubts.keys()].map(itemOf);
    for (const item of Object.keys(values).map(itemOf)) {
      if (!doubted.includes(item)) {
        this.everChosen.add(itemText(values, item));
      }
    }
  }
}
