import {
  all,
  call,
  put,
  race,
  select,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';
import {
  noEdits,
  overlayEdits,
  withEdits,
  withOutcomeSeen,
  withValuesAccepted,
  withWarningsAccepted,
  type SlotOrKey,
} from '../../diving';
import {
  failureCode,
  type Device,
  type Edits,
  type PushResult,
  type SettingValues,
} from '../../models';
import {deviceIdFor, readUntilAgreed} from '../../protocol';
import {command} from '../core/command';
import {getServices} from '../core/context';
import {getAccount, transact} from '../records/accountContext';
import {openClient, withComputer} from './connection';
import {
  selectComputers,
  selectComputerState,
  selectTickedComputers,
} from './selectors';
import {
  advertSeen,
  phaseChanged,
  radioChanged,
  scanStarted,
  scanStopped,
} from './slice';
import {changeComputerState, recordChange, recordReading} from './storage';

/** Follows the radio until the account closes. Not begun at launch: iOS asks permission then. */
export const watchRadio = command('devices/watchRadio', function* () {
  const {link} = yield* getServices();
  const {dispatch} = yield* getAccount();
  const stop = link.watchRadio(state => dispatch(radioChanged(state)));
  try {
    yield* take('devices/watchRadio');
  } finally {
    stop();
  }
});

/** Runs until `scanStopped`, or until another scan begins. */
export const scanForComputers = command('devices/scan', function* () {
  const {link} = yield* getServices();
  const {dispatch} = yield* getAccount();
  const stop = new AbortController();
  yield* put(scanStarted());
  try {
    yield* race([
      call(() =>
        link.scan(advert => dispatch(advertSeen(advert)), stop.signal),
      ),
      take([scanStopped.type, scanStarted.type]),
    ]);
  } catch (error) {
    yield* put(scanStopped(failureCode(error)));
  } finally {
    stop.abort();
  }
});

/** Stores every computer's tick, since "none is ticked" stands for all of them. */
function* setTicked(deviceId: string, ticked: boolean): SagaGenerator<void> {
  const others = (yield* select(selectTickedComputers))
    .map(({device}) => device.id)
    .filter(id => id !== deviceId);
  const ids = ticked ? [...others, deviceId] : others;
  const computers = yield* select(selectComputers);
  yield* all(
    computers.map(({device: {id}}) =>
      call(() =>
        recordChange(id, state => ({...state, selected: ids.includes(id)})),
      ),
    ),
  );
}

/** Profiles and fills go to the ticked computers. */
export const tickComputer = command(
  'devices/tick',
  ({deviceId, ticked}: {deviceId: string; ticked: boolean}) =>
    setTicked(deviceId, ticked),
);

/** Returns the computer's id. */
export const pairComputer = command(
  'devices/pair',
  function* (address: string) {
    const {link} = yield* getServices();
    const {ownerId} = yield* getAccount();
    const reading = yield* call(async () => {
      const client = await openClient(link, address, {pairing: true});
      return readUntilAgreed(client, null).finally(client.close);
    });
    const {model, serial, firmware} = reading;
    const id = deviceIdFor(ownerId, reading);
    yield* transact(async transaction => {
      const known = (await transaction.get('device', id))?.record;
      const unsynced = {lastSyncAt: null, lastDiveIndex: -1, logId: null};
      await transaction.save('device', {
        ...(known ?? unsynced),
        id,
        model,
        serial,
        firmware,
        paired: true,
      });
    });
    // An unconfirmed write from before it was removed is left for the next reading, which waits for it.
    if ((yield* select(selectComputerState, id)).contents?.unconfirmed) {
      yield* recordChange(id, state => ({...state, address}));
    } else {
      yield* recordReading(id, address, reading);
    }
    yield* put(phaseChanged({deviceId: id, phase: 'done'}));
    yield* setTicked(id, true);
    return id;
  },
);

const changeDevice = (id: string, change: Partial<Device>) =>
  transact(async transaction => {
    const device = (await transaction.get('device', id))?.record;
    if (device) {
      await transaction.save('device', {...device, ...change});
    }
  });

/** Keeps a doubt about what it holds, for the day it is paired again. */
export const removeComputer = command('devices/remove', function* (id: string) {
  yield* changeDevice(id, {paired: false});
  yield* changeComputerState(id, state => withEdits(state, () => noEdits));
});

/** An empty nickname is none. */
export const renameComputer = command(
  'devices/rename',
  ({deviceId, nickname}: {deviceId: string; nickname: string}) =>
    changeDevice(deviceId, {nickname}),
);

export const readComputer = command('devices/read', (id: string) =>
  withComputer(id, function* (): SagaGenerator<void> {}),
);

type SettingsEdit = {
  deviceId: string;
  edits: Partial<Edits>;
  cleared?: SlotOrKey[];
};

export const editSettings = command(
  'devices/editSettings',
  ({deviceId, edits, cleared}: SettingsEdit) =>
    changeComputerState(deviceId, state =>
      withEdits(state, before => overlayEdits(before, edits, cleared)),
    ),
);

export const discardEdits = command(
  'devices/discardEdits',
  (deviceId: string) =>
    changeComputerState(deviceId, state => withEdits(state, () => noEdits)),
);

/** Keeps values that a screen has shown, in place of those that were chosen. */
export const acceptValues = command(
  'devices/acceptValues',
  ({deviceId, shown}: {deviceId: string; shown: SettingValues}) =>
    changeComputerState(deviceId, state => withValuesAccepted(state, shown)),
);

export const acceptComputerWarnings = command(
  'devices/acceptWarnings',
  ({deviceId, keys}: {deviceId: string; keys: string[]}) =>
    recordChange(deviceId, state => withWarningsAccepted(state, keys)),
);

export const markOutcomeSeen = command(
  'devices/outcomeSeen',
  ({deviceId, shown}: {deviceId: string; shown: PushResult}) =>
    recordChange(deviceId, state => withOutcomeSeen(state, shown)),
);
