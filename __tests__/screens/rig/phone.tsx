// The real navigator and store, over virtual computers and a fake clock.
import FakeTimers from '@sinonjs/fake-timers';
import {act, cleanupAsync, render} from '@testing-library/react-native/pure';
import {setImmediate} from 'node:timers/promises';
import {Component} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {Navigator} from '../../../components';
import {pairComputer, renameComputer, storeProfile} from '../../../store';
import {PaletteProvider} from '../../../stylesheets';
import {advertOf, createVirtualLink, VirtualComputer} from '../../../virtual';
import {diver, startApp} from '../../support/app';
import {createDisk} from '../../support/memoryStore';
import {savedProfiles} from './profiles';
import {controlsOf, named, readView} from './view';

const models = {
  Wrist: 'handset',
  Backup: 'olderHandset',
  Controller: 'rebreather',
  Display: 'hud',
};

class CrashReporter extends Component {
  state = {crashed: false};
  static getDerivedStateFromError = () => ({crashed: true});
  componentDidCatch = error => this.props.crashes.push(error);
  render = () => (this.state.crashed ? null : this.props.children);
}

const morning = new Date(2026, 5, 1, 8).getTime();
let clock;

export const installFakeClock = () => {
  beforeAll(() => {
    clock = FakeTimers.install({
      now: morning,
      toFake: [
        'setTimeout',
        'clearTimeout',
        'setInterval',
        'clearInterval',
        'Date',
      ],
    });
  });
  afterAll(() => clock.uninstall());
};

/** Lets time pass, and stops early at the first timer after which `stops` is true. */
const pass = (ms, stops = () => false) =>
  act(async () => {
    let over = false;
    const end = setTimeout(() => (over = true), ms);
    await setImmediate();
    while (!over && !stops()) {
      clock.next();
      await setImmediate();
    }
    clearTimeout(end);
  });

const finish = async promise => {
  let done = false;
  const end = () => (done = true);
  promise.then(end, end);
  await pass(60_000, () => done);
  return promise;
};

const makeComputers = names =>
  Object.fromEntries(
    names.map(name => [name, new VirtualComputer(models[name])]),
  );

const prepareDisk = async ({names, units}) => {
  const computers = makeComputers(names);
  const link = createVirtualLink(Object.values(computers));
  const app = await startApp({link, user: {...diver, units}});
  for (const nickname of names) {
    const {address} = advertOf(computers[nickname]);
    const deviceId = await app.run(pairComputer(address));
    await app.run(renameComputer({deviceId, nickname}));
  }
  for (const profile of savedProfiles(units)) {
    await app.run(storeProfile(profile));
  }
  app.store.stop();
  return app.disk;
};

const preparedDisks = new Map();

const diskFor = async setup => {
  const key = JSON.stringify(setup);
  if (!preparedDisks.has(key)) {
    preparedDisks.set(key, await finish(prepareDisk(setup)));
  }
  const {databases, token} = preparedDisks.get(key);
  const disk = Object.assign(createDisk(), {token});
  databases.forEach((rows, name) => disk.databases.set(name, new Map(rows)));
  return disk;
};

/** A phone on its Devices tab, just after these computers were paired. */
export const startPhone = async setup => {
  clock.reset();
  const disk = await diskFor(setup);
  clock.reset();
  clock.tick(1000);
  const computers = makeComputers(setup.names);
  let app, link;

  const phone = {
    computers,
    pass,
    onConnect: () => {},
    run: action => finish(app.run(action)),
    state: () => app.state(),
    look: () => {
      if (app.crashes.length > 0) {
        throw app.crashes[0];
      }
      return readView();
    },
    press: control => act(() => control.props.onClick({nativeEvent: {}})),
    type: (field, text) => act(() => field.props.onChangeText(text)),
    back: ({screen}) => act(() => screen.onHeaderBackButtonClicked()),
    /** Moves the clock without running each timer on the way. */
    sleep: ms =>
      act(() => {
        clock.jump(ms);
      }),
    launch: async () => {
      link = createVirtualLink(Object.values(computers));
      const {connect} = link;
      link.connect = (address, listener) => {
        phone.onConnect(
          setup.names.find(
            name => advertOf(computers[name]).address === address,
          ),
        );
        return connect(address, listener);
      };
      app = await finish(startApp({disk, link}));
      render(
        <SafeAreaProvider>
          <Provider store={app.store}>
            <PaletteProvider>
              <CrashReporter crashes={app.crashes}>
                <Navigator />
              </CrashReporter>
            </PaletteProvider>
          </Provider>
        </SafeAreaProvider>,
      );
      await pass(1);
      phone.press(named(controlsOf(phone.look()), 'Devices'));
    },
    kill: async () => {
      app.store.stop();
      await cleanupAsync();
      link.setRadio('off');
      // React Native's mocks would keep every call, and with it every screen.
      jest.clearAllMocks();
    },
  };
  await phone.launch();
  return phone;
};
