// The actions of a run. Each does what its screen would, and nothing where the screen has no such button.

import {checkCard} from './cardRules';
import {check, checkSame} from './check';
import {checkClaims} from './claimRules';
import {acceptWarnings, followEvents, followPush} from './events';
import {limitOf} from './gases';
import {ComputerModel} from './model';
import {checkSheet, fillIn} from './sheetRules';
import {isGas, listed} from './values';
import {keysOfProfile} from './wanted';

const notOffered = Symbol('not offered');

/** Where none is ticked, all are. */
const tickedOf = models =>
  models.filter(({ticked}) => ticked || !models.some(each => each.ticked));

/** The computers on which an action has a button. The other actions always have one. */
const offers = {
  pushPlanAgain: ({plan, filled}) => plan.profile && filled,
  send: ({pending}) => pending.size > 0,
  discard: ({pending}) => pending.size > 0,
  undo: (_, page) => page.undo,
  retry: ({lastOrder}, {results, canRetry}) =>
    results.some(
      each => each.startedAt === lastOrder?.startedAt && canRetry(each),
    ),
  putBack: (_, page) => page.differences.length > 0,
  keep: ({unsettled}, page) =>
    !unsettled && page.differences.length + page.missed.length > 0,
  correctMods: (_, page) => page.modCorrections(),
  acceptWarnings: (_, page) => page.toConfirm.length > 0,
  setClock: (_, page) => page.values.clockOffsetMin,
};

export class Diver {
  constructor(rig, count) {
    Object.assign(this, {rig, count});
    this.models = rig.computers.map(real => new ComputerModel(real, count));
  }

  async act(action) {
    const isOffered = offers[action.does];
    const able = this.models.filter(
      model => !isOffered || isOffered(model, model.real.page()),
    );
    const model = able[action.on % able.length];
    if (model && (await this[action.does](model, action)) !== notOffered) {
      const worn = tickedOf(this.models);
      const ids = worn.map(({id}) => id);
      check(0, this.rig.faults().length === 0, this.rig.faults().join());
      checkSame(1, listed(this.rig.tickedIds()), listed(ids), 'ticked are');
      this.models.forEach(checkClaims);
      const card = this.rig.nextDiveCard();
      checkCard(worn, card);
      this.count(`card says ${card.verdict}`);
    }
  }

  async order(models, request, action) {
    const deviceIds = models.map(({id}) => id);
    const order = {startedAt: new Date().toISOString(), ...request, deviceIds};
    const expected = models.map(model => model.isAsLastRead());
    const faulty = deviceIds[action.on % deviceIds.length];
    const result = await this.rig.push(order, faulty, action);
    check(0, !result || result.ok, `the push failed: ${result?.failure}`);
    // Retry is on the screen of the last push.
    this.models.forEach(model => (model.lastOrder = order));
    for (const [index, model] of models.entries()) {
      followPush(model, order, action, result?.value[index], expected[index]);
      if (result && !action.leavesEarly) {
        await this.seeResult(model, order);
      }
    }
  }

  async seeResult({id, real, pushes}, order) {
    const isThis = ({startedAt}) => startedAt === order.startedAt;
    const shown = real.page().results.find(isThis);
    if (shown) {
      await this.rig.send('markOutcomeSeen', {deviceId: id, shown});
      pushes.filter(isThis).forEach(push => (push.seen = true));
    }
  }

  push(model, action) {
    const profile = {...action.profile, id: action.profile.name, accepted: []};
    const models = action.alone ? [model] : tickedOf(this.models);
    return this.order(models, {kind: 'profile', profile}, action);
  }

  pushPlanAgain(model, action) {
    const {profile, depthM: plannedDepthM} = model.plan;
    return this.push(model, {...action, profile: {plannedDepthM, ...profile}});
  }

  async fill(_, action) {
    const models = tickedOf(this.models.filter(({slotCount}) => slotCount > 0));
    if (action.readsFirst) {
      await this.rig.read(
        models.map(({id}) => id),
        null,
        {},
      );
      models.forEach(model => followEvents(model));
    }
    const sheet = this.rig.fillSheet();
    const {entries, rows} = fillIn(models, sheet, action.entries);
    const depthM = action.depthM ?? sheet.plannedDepthM ?? 30;
    const shown = sheet.enter(entries, depthM);
    checkSheet(models, rows, shown);
    if (shown.canPush) {
      const targets = models.filter(({id}) => id in shown.order.previewed);
      const {altitudeM} = sheet;
      targets.forEach(model => acceptWarnings(model, shown.toConfirm));
      await this.order(
        targets,
        {...shown.order, rows, depthM, altitudeM},
        action,
      );
    }
  }

  send(model, action) {
    return this.order([model], {kind: 'settings'}, action);
  }

  undo(model, action) {
    const {redo} = model.real.page().undo;
    this.count(redo ? 'redo' : 'undo');
    return this.order([model], {kind: 'undo', redo}, action);
  }

  retry(model, action) {
    return this.order([model], {...model.lastOrder, isRetry: true}, action);
  }

  putBack(model, action) {
    return this.order([model], {kind: 'restore'}, action);
  }

  correctMods(model, action) {
    const corrections = new Map(
      model
        .gases()
        .flatMap((gas, slot, all) =>
          gas && gas.mod > limitOf(gas, all, model.lastRead)
            ? [[`gas${slot + 1}`, gas]]
            : [],
        ),
    );
    const edits = model.real.page().modCorrections();
    return this.order([model], {kind: 'settings', edits, corrections}, action);
  }

  setUnits(model, action) {
    const units = model.lastRead.units === 'metric' ? 'imperial' : 'metric';
    return this.order([model], {kind: 'units', units}, action);
  }

  setClock(model, action) {
    return this.order([model], {kind: 'clock'}, action);
  }

  async edit(model, {edit}) {
    const [[item, value]] = Object.entries(edit);
    if (!((isGas(item) ? `${item}.o2` : item) in model.lastRead)) {
      return notOffered;
    }
    const edits = isGas(item)
      ? {gases: {[item.slice(3) - 1]: value}}
      : {values: edit};
    await this.rig.send('editSettings', {deviceId: model.id, edits});
    model.setPending(new Map(model.pending).set(item, value));
  }

  async discard(model) {
    await this.rig.send('discardEdits', model.id);
    model.setPending(new Map());
  }

  async keep(model) {
    const shown = model.real.page().values;
    await this.rig.send('acceptValues', {deviceId: model.id, shown});
    model.keep();
  }

  async acceptWarnings(model) {
    const {toConfirm, warningKeys} = model.real.page();
    const keys = warningKeys();
    await this.rig.send('acceptComputerWarnings', {deviceId: model.id, keys});
    acceptWarnings(model, toConfirm);
  }

  async read(model, action) {
    await this.rig.read([model.id], model.id, action);
    followEvents(model);
    const linkFailure = model.real.linkFailure();
    check(10, action.link || !linkFailure, `still says ${linkFailure}`);
  }

  async tick(model) {
    const worn = tickedOf(this.models);
    this.models.forEach(each => (each.ticked = worn.includes(each)));
    const ticked = (model.ticked = !model.ticked);
    await this.rig.send('tickComputer', {deviceId: model.id, ticked});
  }

  restart() {
    return this.rig.restart();
  }

  sleep() {
    return this.rig.pause(24 * 3_600_000);
  }

  dive(model, {alone}) {
    const worn = alone ? [model] : tickedOf(this.models);
    worn.forEach(({real}) => real.hardware.logDive());
  }

  changeByHand({real}, {values}) {
    real.hardware.set(values);
  }

  factoryReset({real}) {
    real.hardware.reset();
  }

  pushFromOtherPhone(model, {profile}) {
    model.real.hardware.set(keysOfProfile(model, profile));
  }
}
