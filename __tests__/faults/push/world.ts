import {Failure} from '../../../models';
import {selectProfile} from '../../../store';
import {pairComputer} from '../../../store/devices';
import {storeProfile} from '../../../store/profiles';
import {startPush} from '../../../store/push';
import {advertOf, createVirtualLink, VirtualComputer} from '../../../virtual';
import {startApp} from '../../support/app';
import {createDisk} from '../../support/memoryStore';
import {answerQuestions} from '../../support/questions';
import {profiles} from './orders';

const never = new Promise(() => {});

/** A phone with paired computers. With `pushFirst`, it has profiles, and each computer holds one. */
export const prepare = async (computers, {pushFirst = true} = {}) => {
  const app = await startApp({link: createVirtualLink(computers)});
  answerQuestions(app.store, () => true);
  const profileIds = {};
  const deviceIds = {};
  for (const [name, profile] of Object.entries(pushFirst ? profiles : {})) {
    profileIds[name] = await app.run(storeProfile(profile));
  }
  for (const computer of computers) {
    const deviceId = await app.run(pairComputer(advertOf(computer).address));
    const profileId =
      profileIds[computer.name === 'rebreather' ? 'loop' : 'five'];
    deviceIds[computer.name] = deviceId;
    if (pushFirst) {
      const profile = selectProfile(app.state(), profileId);
      await app.run(
        startPush({kind: 'profile', profile, deviceIds: [deviceId]}),
      );
    }
  }
  app.store.stop();
  // A push is known by the time of its start, and the fake clock has stood still.
  await new Promise(resolve => setTimeout(resolve, 1000));
  return {
    profileIds,
    deviceIds,
    databases: app.disk.databases,
    states: new Map(computers.map(({name, state}) => [name, state])),
  };
};

/** A fresh copy of the prepared phone and computers, which notes what really happens. */
export const createWorld = (prepared, mtu) => {
  const disk = createDisk();
  prepared.databases.forEach((rows, name) =>
    disk.databases.set(name, new Map(rows)),
  );
  const world = {
    ...prepared,
    disk,
    computers: {},
    /** By computer: how many writes the phone has begun. */
    writesBegun: {},
    bytes: {in: 0, out: 0},
    open: new Set(),
    breaches: [],
    /** Hears each moment at which the app could be killed. */
    onMoment: () => {},
    onConnect: () => {},
    onWrite: () => {},
    onQuestion: () => true,
    storeFails: () => false,
  };
  const reportedDive = {};
  prepared.states.forEach((state, name) => {
    const computer = new VirtualComputer(name);
    computer.state = state;
    computer.onRequest = ({op}) => {
      // The answer to a request that the wire repeated is still on its way when the app writes.
      if (op === 'readSettings') {
        reportedDive[name] =
          computer.state.diveInProgress &&
          computer.faults.repeatChunkIn === undefined;
      }
    };
    world.computers[name] = computer;
    world.writesBegun[name] = 0;
  });
  const radio = createVirtualLink(Object.values(world.computers), {
    mtu,
    latencyMs: 30,
  });

  const noteWrite = name => {
    const {state, model} = world.computers[name];
    world.writesBegun[name] += 1;
    if (reportedDive[name]) {
      world.breaches.push(`wrote to ${name}, which reported a dive`);
    }
    if (state.serial !== model.serial) {
      world.breaches.push(`wrote to a stranger in place of ${name}`);
    }
  };

  /** Starts an app. Once killed, it reaches neither the disk nor the radio again. */
  world.launch = async () => {
    let alive = true;
    let died;
    const death = new Promise(resolve => (died = resolve));
    const step = async (moment, work) => {
      world.onMoment(`before ${moment}`);
      const result = await (alive ? work() : never);
      world.onMoment(`after ${moment}`);
      return alive ? result : never;
    };
    const link = {
      ...radio,
      connect: async (address, listener) => {
        const name = address.replace('virtual-', '');
        world.onConnect(name);
        const connection = await step('connect', async () => {
          const opened = await radio.connect(address, {
            onLost: () => alive && listener.onLost(),
            onChunk: chunk => {
              world.bytes.out += chunk.length;
              world.onMoment('chunk');
              return alive && listener.onChunk(chunk);
            },
          });
          world.open.add(opened);
          return alive ? opened : close(opened);
        });
        return {
          close: () => close(connection),
          send: bytes =>
            step('send', () => {
              world.bytes.in += bytes.length;
              if (Buffer.from(bytes).includes('writeSettings')) {
                noteWrite(name);
                world.onWrite(name, JSON.parse(Buffer.from(bytes)).values);
              }
              return connection.send(bytes);
            }),
        };
      },
    };
    const close = connection => {
      world.open.delete(connection);
      return connection.close();
    };
    const open = name => {
      const store = disk.open(name);
      const write = entries =>
        world.storeFails()
          ? Promise.reject(new Failure('storeFailed'))
          : store.write(entries);
      return {
        ...store,
        write: entries => step('storing', () => write(entries)),
      };
    };
    const app = await startApp({disk: {...disk, open}, link});
    answerQuestions(app.store, (...asked) => world.onQuestion(...asked), 2000);
    const kill = () => {
      alive = false;
      world.open.forEach(close);
      queueMicrotask(app.store.stop);
      died();
    };
    return {...app, kill, death, isAlive: () => alive};
  };
  return world;
};
