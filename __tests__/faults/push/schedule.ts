import {
  editSettings,
  readComputer,
  selectComputerState,
} from '../../../store/devices';
import {selectProfile} from '../../../store/profiles';
import {pushCancelled, startPush} from '../../../store/push';
import {signIn, signOut} from '../../support/app';
import {judgeOutcome, judgeRow, snapshot} from './oracle';
import {edits, holds, profiles} from './orders';
import {createWorld} from './world';

/** Judges each outcome at the moment when the app announces it. */
const watchOutcomes = (world, app, seen) => {
  const before = {};
  app.store.subscribe(() => {
    world.onMoment('state change');
    for (const [name, deviceId] of Object.entries(
      app.isAlive() ? world.deviceIds : {},
    )) {
      const {started, results} = selectComputerState(app.state(), deviceId);
      if (app.state().push[deviceId]) {
        before[name] ??= snapshot(world, name);
        before[name].started ??= started;
      } else if (before[name]) {
        const {origin, startedAt} = before[name].started;
        const order = origin.name ?? origin.kind;
        // A push that was declined has no result.
        const {outcome = {kind: 'declined'}} =
          results.findLast(result => result.startedAt === startedAt) ?? {};
        const falsehood = judgeOutcome(
          world,
          name,
          order,
          before[name],
          outcome,
        );
        seen.push(outcome.kind);
        before[name] = null;
        if (falsehood) {
          world.breaches.push(`${order} to ${name}: ${falsehood}`);
        }
      }
    }
  });
};

const judgeRows = (world, app, names, when) => {
  for (const name of names) {
    const falsehood = judgeRow(world, app.state(), name);
    if (falsehood) {
      world.breaches.push(`${name} ${when}: ${falsehood}`);
    }
  }
};

/** With the faults gone and the app restarted, one read has to settle everything, and write nothing. */
const recover = async (world, names, lastPushedBefore, everHeld) => {
  Object.assign(world, {
    onMoment: () => {},
    onConnect: () => {},
    storeFails: () => false,
  });
  const writes = JSON.stringify(world.writesBegun);
  const app = await world.launch();
  judgeRows(world, app, names, 'after a restart');
  for (const name of names) {
    const computer = world.computers[name];
    computer.faults = {};
    computer.update({serial: computer.model.serial, diveInProgress: false});
    await app.run(readComputer(world.deviceIds[name]));
    if (
      selectComputerState(app.state(), world.deviceIds[name]).contents
        .unconfirmed
    ) {
      world.breaches.push(`${name} is still unconfirmed after a read`);
    }
  }
  judgeRows(world, app, names, 'after a read');
  for (const [order, id] of Object.entries(world.profileIds)) {
    if (
      selectProfile(app.state(), id).lastPushedAt !== lastPushedBefore[order] &&
      !everHeld.has(order)
    ) {
      world.breaches.push(
        `lastPushedAt of ${order} moved, but no computer held it`,
      );
    }
  }
  if (JSON.stringify(world.writesBegun) !== writes) {
    world.breaches.push('wrote by itself after a restart');
  }
  app.kill();
  return app.crashes;
};

/**
 * Plays one schedule: an order to some computers, their faults, and `events`
 * that happen at given moments. Returns what was false, and what it met.
 */
export const play = async (prepared, schedule) => {
  const {
    mtu = 247,
    order = 'two',
    to = {handset: {}},
    events = [],
    failingWrites = [],
  } = schedule;
  const world = createWorld(prepared, mtu);
  const names = Object.keys(to);
  const app = await world.launch();
  const seen = [];
  const everHeld = new Set();
  const lastPushedBefore = Object.fromEntries(
    Object.entries(world.profileIds).map(([name, id]) => [
      name,
      selectProfile(app.state(), id).lastPushedAt,
    ]),
  );
  const deviceIds = names.map(name => world.deviceIds[name]);
  const push = name => {
    const profileId = world.profileIds[name];
    const given = profileId
      ? {
          kind: 'profile',
          profile: {...profiles[name], id: profileId, accepted: []},
          deviceIds,
        }
      : {kind: name, redo: false, deviceIds};
    return app.store.dispatch(startPush(given));
  };
  if (order === 'settings') {
    for (const deviceId of deviceIds) {
      await app.run(editSettings({deviceId, edits: {values: edits}}));
    }
  }

  const connections = {};
  // Faults count their bytes within one connection.
  let firstBytes;
  world.onConnect = name => {
    const {faults = {}, laterFaults = {}} = to[name];
    connections[name] = (connections[name] ?? 0) + 1;
    if (connections[name] === 2) {
      firstBytes = {...world.bytes};
    }
    world.computers[name].faults =
      connections[name] === 1 ? faults : laterFaults;
  };
  for (const name of names) {
    const computer = world.computers[name];
    computer.update(to[name].state ?? {});
    computer.onChange = () =>
      Object.keys(world.profileIds).forEach(
        each => holds(computer.state.values, each) && everHeld.add(each),
      );
    computer.onChange();
  }
  let storeWrites = 0;
  world.storeFails = () => failingWrites.includes(storeWrites++);

  const running = [];
  const acts = {
    cancel: () => app.store.dispatch(pushCancelled()),
    signOut: () => signOut(app).then(() => signIn(app)),
    read: () => app.store.dispatch(readComputer(deviceIds[0])),
    push: ({order: name}) => push(name),
  };
  let moments = 0;
  world.onMoment = () => {
    const moment = moments++;
    for (const event of events.filter(
      each => each.at === moment && app.isAlive(),
    )) {
      if (event.act === 'kill') {
        app.kill();
      } else {
        running.push(
          Promise.resolve()
            .then(() => acts[event.act](event))
            .catch(() => {}),
        );
      }
    }
  };
  watchOutcomes(world, app, seen);

  running.push(push(order));
  while (running.length > 0) {
    await Promise.race([running.shift(), app.death]);
  }
  const met = {moments, bytes: firstBytes, outcomes: seen};
  world.onMoment = () => {};
  await new Promise(resolve => setTimeout(resolve, 10_000));
  if (app.isAlive() && app.state().session.user) {
    judgeRows(world, app, names, 'at rest');
  }
  if (world.open.size > 0) {
    world.breaches.push('left a link open');
  }
  const crashes = [...app.crashes];
  app.kill();
  crashes.push(...(await recover(world, names, lastPushedBefore, everHeld)));
  return {
    ...met,
    breaches: [
      ...world.breaches, // The schedule's own failing store is reported too, and is no crash.
      ...crashes
        .filter(error => error.code !== 'storeFailed')
        .map(error => `crashed: ${error}`),
    ],
  };
};
