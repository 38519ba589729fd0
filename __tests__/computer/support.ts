// Takes a computer through plan, write and reading as store/push/run.ts does, with no link and no waiting.

import moment from 'moment';
import {
  blankComputerState,
  computerStatus,
  judgeWrite,
  lastFill,
  originOf,
  overlayEdits,
  planFill,
  planWrite,
  withEdits,
  withOutcome,
  withOutcomeSeen,
  withReading,
  withValuesAccepted,
  withWriteBegun,
} from '../../diving';
import {feet, gas} from '../diving/support';

export {feet, gas};

const morningMs = new Date(2026, 5, 1, 8).getTime();
let nowMs = morningMs;
moment.now = () => nowMs;

export const now = () => new Date(nowMs).toISOString();
export const waitMinutes = minutes => {
  nowMs += minutes * 60_000;
  return now();
};

export const plan = (name, plannedDepthM, gases, values = {}) => ({
  id: name.toLowerCase(),
  name,
  plannedDepthM,
  gases,
  values,
  accepted: [],
});
export const settingsOnly = values => plan('Settings', 18, [], values);

export const ean50 = gas(50, 0, 'deco', {modLimitM: 21});
export const oxygen = gas(100, 0, 'deco');
export const nitrox = (o2 = 32, values = {}, depthM = 25) =>
  plan(`Nitrox ${o2}`, depthM, [gas(o2)], values);
export const withDeco = (...gases) =>
  plan('Deco', 30, [gas(21), ...gases], {ppo2MaxDeco: 1.6});
export const trimix = plan('Trimix', 60, [gas(18, 45), ean50, oxygen], {
  ppo2MaxDeco: 1.6,
});
export const closedCircuit = plan('Loop', 40, [
  gas(21, 35, 'diluent'),
  gas(21, 35, 'bailout'),
]);

/** The five keys of a gas, which the wire counts from 1. */
export const slot = (number, {o2, he, role}, mod, enabled = true) =>
  Object.fromEntries(
    Object.entries({enabled, o2, he, role, mod}).map(([field, value]) => [
      `gas${number}.${field}`,
      value,
    ]),
  );

export const airTable = length =>
  Object.assign(
    {},
    ...Array.from({length}, (_, at) => slot(at + 1, gas(21), 56, at === 0)),
  );

const displaySettings = {
  units: 'metric',
  brightness: 'medium',
  depthAlarmM: 40,
  flipScreen: false,
};
const diveSettings = {
  ...displaySettings,
  diveMode: 'oc',
  gfLow: 30,
  gfHigh: 85,
  ppo2Max: 1.4,
  waterType: 'salt',
};

const gasText = (number, read) => {
  const [on, o2, he, mod] = ['enabled', 'o2', 'he', 'mod'].map(field =>
    read(`gas${number}.${field}`),
  );
  return on ? `${o2}/${he} to ${mod}` : 'off';
};

/** A list of changes as a screen has it: one line for each gas or setting. */
export const lines = changes => {
  const byKey = Object.fromEntries(changes.map(each => [each.key, each]));
  const all = changes.map(({key, from, to}) => {
    const number = /^gas(\d+)\./.exec(key)?.[1];
    if (!number) {
      return `${key}: ${from} > ${to}`;
    }
    const before = gasText(
      number,
      each => byKey[each].shownFrom ?? byKey[each].from,
    );
    const after = gasText(
      number,
      each => byKey[each].shownTo ?? byKey[each].to,
    );
    return `gas ${number}: ${before} > ${after}`;
  });
  return [...new Set(all)];
};

export const codes = findings => findings.map(({code}) => code);

/** `holds` is the truth, and `state` what the app knows. */
class TestComputer {
  state = blankComputerState;
  diving = false;
  dives = 0;

  constructor(name, model, holds) {
    nowMs = morningMs;
    this.device = {id: name, model};
    this.holds = holds;
  }

  get status() {
    return computerStatus(this.state);
  }
  get contents() {
    return this.state.contents;
  }
  get setup() {
    return this.contents.setup;
  }
  /** Those that are switched on. */
  get gases() {
    return [1, 2, 3, 4, 5, 6, 7, 8]
      .map(number => gasText(number, key => this.holds[key]))
      .filter(text => text !== 'off');
  }
  get results() {
    return this.state.results.map(
      ({origin, outcome}) => `${origin.kind} ${outcome.reason ?? outcome.kind}`,
    );
  }

  read(outcome) {
    const reading = {
      model: this.device.model,
      diveInProgress: this.diving,
      newestDiveIndex: this.dives,
      values: this.holds,
    };
    this.state = withReading(this.state, reading, now(), outcome);
    return this;
  }
  byHand(values) {
    this.holds = {...this.holds, ...values};
    return this.read();
  }
  dive() {
    this.dives += 1;
    return this.read();
  }
  edit(values, gases, cleared) {
    this.state = withEdits(this.state, edits =>
      overlayEdits(edits, {values, gases}, cleared),
    );
    return this;
  }
  keep(shown = this.holds) {
    this.state = withValuesAccepted(this.state, shown);
    return this;
  }
  seeResults() {
    this.state = this.state.results.reduce(withOutcomeSeen, this.state);
    return this;
  }

  plan(request) {
    return planWrite(request, this.contents);
  }
  preview(profile) {
    return this.plan({kind: 'profile', profile});
  }
  previewEdits(values, gases = {}) {
    return this.plan({kind: 'settings', edits: {values, gases}});
  }

  /**
   * The diver agrees to every question. The push can be stopped by `notSent`, with its reason.
   * The firmware can refuse it, ignore some keys or upset others, and the link can drop after the write.
   */
  run(request, faults = {}, startedAt = waitMinutes(1)) {
    const {notSent, refuses, ignores = [], upsets, linkDrops, lost} = faults;
    if (!notSent) {
      this.read();
    }
    this.planned = this.contents && this.plan(request);
    const write = this.planned?.write;
    const reason = notSent ?? (this.planned.blocks.length > 0 && 'blocked');
    if (reason) {
      this.sent = null;
      this.outcome = {
        kind: 'notSent',
        step: 'check',
        reason,
        ...(!notSent && {blocks: this.planned.blocks}),
      };
      const start = {
        origin: originOf(request),
        startedAt,
        wanted: write?.values ?? {},
      };
      this.state = withOutcome(this.state, start, this.outcome);
      return this;
    }
    const {contents} = this;
    this.sent = write.values;
    this.state = withWriteBegun(this.state, startedAt, write);
    const taken = Object.entries(write.values).filter(
      ([key]) => !refuses && !lost && !ignores.includes(key),
    );
    this.holds = {...this.holds, ...Object.fromEntries(taken), ...upsets};
    if (linkDrops || lost) {
      return this;
    }
    const reply = refuses ? {ok: false, err: refuses} : {ok: true};
    this.outcome = judgeWrite(contents, write, this.holds, reply);
    return this.read(this.outcome);
  }
  push(profile, faults) {
    return this.run({kind: 'profile', profile}, faults);
  }
  send(values, faults) {
    return this.edit(values).run({kind: 'settings'}, faults);
  }
  sendGases(gases, faults) {
    return this.edit({}, gases).run({kind: 'settings'}, faults);
  }
  undo(faults) {
    return this.run({kind: 'undo', redo: this.status.undo.redo}, faults);
  }
  restore(faults) {
    return this.run({kind: 'restore'}, faults);
  }
  fill(entries, faults) {
    fillAll([this], entries, {[this.device.id]: faults});
    return this;
  }
}

export const unread = (values = {}, name = 'Wrist', slots = 5) =>
  new TestComputer(name, 'handset', {
    ...diveSettings,
    ppo2MaxDeco: 1.6,
    ...airTable(slots),
    ...values,
  });
export const handset = (...given) => unread(...given).read();
export const backupHandset = values => handset(values, 'Backup');
export const twoSlots = () => handset({}, 'Small', 2);
/** It has no deco limit. */
export const olderHandset = () =>
  new TestComputer('Older', 'handset', {
    ...diveSettings,
    ...airTable(5),
  }).read();
export const display = () =>
  new TestComputer('Display', 'hud', displaySettings).read();
export const rebreather = () =>
  new TestComputer('Loop', 'rebreather', {
    ...unread().holds,
    diveMode: 'ccr',
    ...slot(1, gas(21, 0, 'diluent'), 56),
    ...slot(2, gas(21, 0, 'bailout'), 56),
  }).read();

/** One push to several computers. `faults` are by name. */
const runOnAll = (computers, request, faults = {}) => {
  const startedAt = waitMinutes(1);
  return computers.map(each =>
    each.run(request, faults[each.device.id], startedAt),
  );
};
export const pushAll = (computers, profile, faults) =>
  runOnAll(computers, {kind: 'profile', profile}, faults);

/** A wrist computer and its backup, both with this profile. */
export const bothWith = profile =>
  pushAll([handset(), backupHandset()], profile);

export const analysed = (o2, he = 0) => ({analysis: {o2, he}});
export const leftBehind = {carried: false};

/** New fill, with these entries by slot. */
export const sheet = (computers, entries = {}, depthM) => {
  const last = lastFill(computers);
  const plannedDepthM =
    depthM === undefined ? (last.plannedDepthM ?? 18) : depthM;
  return planFill(last, entries, plannedDepthM, computers);
};
export const fillAll = (computers, entries, faults, depthM) =>
  runOnAll(
    computers,
    {kind: 'fill', fill: sheet(computers, entries, depthM).fill},
    faults,
  );

export const names = list => list.map(each => (each.device ?? each).id);
