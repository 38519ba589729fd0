// Does to the real app what the model asks, and reports what happened on each computer.

import {
  acceptComputerWarnings,
  acceptValues,
  discardEdits,
  editSettings,
  markOutcomeSeen,
  readComputer,
  selectComputerState,
  selectLinkFailure,
  selectPushRuns,
  startPush,
  tickComputer,
} from '../../../store';
import {createWorld} from '../push/world';
import {watchComputer, withClockOffset} from './hardware';
import {
  announcedPushes,
  computerPage,
  fillSheet,
  lastReading,
  nextDiveCard,
  tickedIds,
} from './screens';

const commands = {
  acceptComputerWarnings,
  acceptValues,
  discardEdits,
  editSettings,
  markOutcomeSeen,
  tickComputer,
};

const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

export const createRig = async (prepared, {kit, mtu = 247}) => {
  const world = createWorld(prepared, mtu);
  const crashes = [];
  let app, manner;

  /** `events` are the questions, writes, connections and readings of the last action. */
  const computers = Object.entries(kit).map(([name, firmware]) => ({
    name,
    id: world.deviceIds[name],
    hardware: watchComputer(world.computers[name], firmware, () => app.kill()),
    page: () => computerPage(app.state(), world.deviceIds[name]),
    announced: () => announcedPushes(app.state(), world.deviceIds[name]),
    linkFailure: () => selectLinkFailure(app.state(), world.deviceIds[name]),
    events: [],
  }));
  const find = key => computers.find(({name, id}) => [name, id].includes(key));

  const watch = ({store, state, isAlive}, computer) => {
    const {id, hardware} = computer;
    const look = () => ({
      reading: selectComputerState(state(), id).contents.reading,
      step: selectPushRuns(state())[id]?.step,
    });
    let last = look();
    store.subscribe(() => {
      const now = isAlive() ? look() : last;
      if (now.reading !== last.reading) {
        const truths = hardware.answers.slice(-3);
        const page = lastReading(state(), id);
        computer.events.push({type: 'reading', at: Date.now(), truths, page});
      }
      // A fill that the computer holds already takes this step with no frame.
      if (now.step === 'write' && last.step !== 'write') {
        const truth = hardware.truth();
        computer.events.push({type: 'write', frame: {}, truth});
      }
      last = now;
    });
  };
  const launch = async () => {
    app = await world.launch();
    computers.forEach(computer => watch(app, computer));
  };
  const restart = () => {
    crashes.push(...app.crashes);
    app.kill();
    return launch();
  };

  world.onConnect = name => {
    find(name).hardware.onConnect();
    find(name).events.push({type: 'connect'});
  };
  world.onWrite = (name, frame) =>
    (find(name).events.at(-1).frame = withClockOffset(frame));
  world.onQuestion = (question, id) => {
    find(id).events.push({...question, type: 'question'});
    return !manner.declines && {keepFill: manner.keepsFill};
  };

  /** Sends commands while one computer has the action's faults, then lets all that is late happen. */
  const observe = async (actions, faulty, action) => {
    manner = action;
    for (const computer of computers) {
      computer.events = [];
      computer.hardware.requests = 0;
      computer.hardware.setFaults(
        computer.id === faulty ? {...action.firmware, ...action.link} : {},
      );
    }
    const [result] =
      (await Promise.race([
        Promise.all(actions.map(app.store.dispatch)),
        app.death,
      ])) ?? [];
    await pause(5000);
    if (!app.isAlive()) {
      await restart();
    }
    return result;
  };

  await launch();
  return {
    computers,
    restart,
    pause,
    send: (name, payload) => app.run(commands[name](payload)),
    read: (ids, ...how) =>
      observe(
        ids.map(id => readComputer(id)),
        ...how,
      ),
    push: (order, ...how) => observe([startPush(order)], ...how),
    tickedIds: () => tickedIds(app.state()),
    nextDiveCard: () => nextDiveCard(app.state()),
    fillSheet: () => fillSheet(app.state()),
    faults: () => [...world.breaches, ...crashes, ...app.crashes],
    stop: () => app.kill(),
  };
};
