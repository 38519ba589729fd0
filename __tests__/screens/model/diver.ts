// What the diver has chosen, worked out from what she saw, tapped and typed.
import {savedProfiles} from '../rig/profiles';
import {linesOf} from '../rig/view';
import {KnownComputer} from './computer';
import {fillOnSheet} from './fillRules';
import {checkWrite, questionsOn} from './pushRules';
import {lacking, settingKeys, slots, valueIn, wholeO2} from './values';

const wantedBy = ({values, gases}) => {
  const wanted = {...values};
  if (gases.length > 0) {
    wanted.diveMode = gases[0].role === 'diluent' ? 'ccr' : 'oc';
    slots.forEach((slot, index) => {
      wanted[`${slot}.enabled`] = index < gases.length;
      for (const field of gases[index] ? ['o2', 'he', 'role'] : []) {
        wanted[`${slot}.${field}`] = gases[index][field];
      }
    });
  }
  return wanted;
};

export class Diver {
  /** By open screen: the computer that it is about, or its push. */
  screens = new Map();
  /** Each O2 figure that she has typed. */
  analyses = new Set();
  /** The push that the action under way sets going. */
  active = null;
  pushes = [];
  uncheckedWrites = [];

  constructor({units}, computers) {
    this.units = units;
    this.profiles = savedProfiles(units);
    this.computers = Object.entries(computers).map(
      ([name, virtual]) =>
        new KnownComputer(name, virtual, (computer, write) => {
          Object.assign(write, {push: this.active, edits: {...computer.edits}});
          this.active?.writes.set(computer, write);
          this.uncheckedWrites.push([computer, write]);
        }),
    );
  }

  named(name) {
    return this.computers.find(computer => computer.name === name);
  }

  namedIn(text) {
    return this.computers.filter(({name}) => text.includes(name));
  }

  about(view) {
    if (!this.screens.has(view.id)) {
      this.screens.set(view.id, {
        push: view.name === 'Push' ? this.active : null,
        computer: /DeviceDetail|ComputerSettings/.test(view.name)
          ? this.named(linesOf(view)[0])
          : null,
      });
    }
    return this.screens.get(view.id);
  }

  start(kind, details = {}) {
    this.active = {
      kind,
      wanted: {},
      targets: new Set(),
      declined: new Set(),
      writes: new Map(),
      /** By computer: the changes that a question has listed. */
      previews: new Map(),
      ...details,
    };
    this.pushes.push(this.active);
  }

  taps({name, role, checked, group}, view) {
    const {computer, push} = this.about(view);
    const profile = this.profiles.find(
      each =>
        name === `Push ${each.name}` ||
        (name.startsWith('Push to') && linesOf(view)[0] === each.name),
    );
    if (profile) {
      this.start('profile', {profile, wanted: wantedBy(profile)});
    } else if (view.name === 'NewFill' && name.startsWith('Push')) {
      this.start('fill', fillOnSheet(view));
    } else if (name === 'Send to computer') {
      const edits = Object.values(computer.edits).filter(e => !e.mayBeOver);
      this.start('settings', {
        wanted: Object.assign({}, ...edits.map(({values}) => values)),
      });
    } else if (/^(Undo|Redo):/.test(name)) {
      this.start('undo');
    } else if (/^(Push again|Put back)/.test(name)) {
      this.start('restore');
    } else if (name.startsWith('Correct the MOD')) {
      this.start('correction');
    } else if (name.startsWith('Set the computer')) {
      this.start('units', {wanted: {units: this.units}});
    } else if (name.startsWith('Keep what')) {
      const [only] = push?.targets ?? [];
      (computer ?? this.named(group) ?? only).keep();
    } else if (name === 'Don’t push') {
      questionsOn(view).forEach(({label}) =>
        push.declined.add(this.named(label)),
      );
    } else if (
      /^(Push these|Accept and|Keep the fill|Use the|Try again)/.test(name)
    ) {
      this.active = push;
      push.keepsFill ||= name === 'Keep the fill';
    } else if (view.name === 'ComputerSettings') {
      this.tapsInSettings(computer, {name, role, checked, group}, view);
    } else if (name.startsWith('Carried')) {
      this.about(view).switched = true;
    } else if (name === 'Air') {
      this.analyses.add(21);
    }
    this.acceptedWarning ||= /^(I understand|Accept and)/.test(name);
  }

  tapsInSettings(computer, {name, role, checked, group}, view) {
    const set = (key, value) => computer.edit(key, {[key]: value});
    if (role === 'switch') {
      set(settingKeys[name], !checked);
    } else if (group === 'GF presets') {
      const [low, high] = name.split('/').map(Number);
      set('gfLow', low);
      set('gfHigh', high);
    } else if (role === 'radio') {
      set(settingKeys[group], valueIn(name));
    } else if (name.startsWith('Remove gas')) {
      const slot = `gas${name.at(-1)}`;
      computer.edit(slot, {[`${slot}.enabled`]: false});
    } else if (name === 'Add gas') {
      const slot = slots.find(
        each => !view.parts.some(({label}) => label === `Gas ${each.at(-1)}`),
      );
      computer.edit(slot, {[`${slot}.enabled`]: true});
    } else if (
      name === 'Discard changes' &&
      linesOf(view).some(line => line.includes('will be dropped'))
    ) {
      Object.keys(computer.edits).forEach(item => computer.edit(item));
    }
  }

  types({name}, text, view) {
    const {computer} = this.about(view);
    const [, number, field] = /^Gas (\d) (\S+)/.exec(name) ?? [];
    const value = parseFloat(text.replace(',', '.'));
    if (/(Analysed|Gas \d) O₂/.test(name)) {
      this.analyses.add(value);
    }
    if (computer && number) {
      const o2 = field === 'O₂' ? {[`gas${number}.o2`]: wholeO2(value, 1)} : {};
      computer.edit(`gas${number}`, text || field !== 'O₂' ? o2 : null);
    } else if (computer) {
      const key = settingKeys[name.replace(/ \(.*/, '')];
      computer.edit(key, text ? {[key]: value} : null);
    }
  }

  /** The phone tries to connect. */
  reaches(name) {
    const [computer, push] = [this.named(name), this.active];
    Object.assign(computer.unconfirmed ?? {}, {reconnected: true});
    push?.targets.add(computer);
    push?.declined.delete(computer);
    this.reached?.add(computer);
  }

  beginsAction() {
    this.reached = new Set();
  }

  /** `interrupted` is a push that she left, or that the app died in. */
  endsAction(view, interrupted) {
    const push = this.active;
    this.about(view);
    this.computers.forEach(computer => computer.settle());
    const asked = questionsOn(view).map(({label}) => label);
    for (const computer of push ? this.reached : []) {
      if (push.writes.has(computer) || asked.includes(computer.name)) {
        continue;
      }
      if (computer.virtual.faults.outOfRange) {
        computer.miss(push, push.wanted);
      } else if (
        /fill|profile/.test(push.kind) &&
        lacking(computer.read, push.wanted).length === 0
      ) {
        // It holds all that already, so nothing had to be written.
        const write = {values: {}, before: computer.read, push};
        push.writes.set(computer, write);
        computer.judge(write);
        computer.mayHaveBeenCancelled ||= interrupted;
      } else {
        computer.everMissed = true;
        computer.replaceMissed(push.wanted);
      }
    }
    this.everInterrupted ||= interrupted;
    this.active = null;
    for (const [computer, write] of this.uncheckedWrites.splice(0)) {
      checkWrite(this, computer, write);
    }
  }
}
