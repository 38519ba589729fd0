import {call, put, race, take, type SagaGenerator} from 'typed-redux-saga';
import {blankComputerState, withEdits} from '../../diving';
import {failureCode, type SettingValues} from '../../models';
import {deviceIdFor} from '../../protocol';
import {openDeviceClient} from '../../protocol/deviceClient';
import {command} from '../core/command';
import {getServices} from '../core/context';
import {getAccount, transact} from '../records/accountContext';
import {changeComputerState, noteReading} from './computerState';
import {readWhole, withComputer} from './connection';
import {advertSeen, radioChanged, scanStarted, scanStopped} from './slice';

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

/** Returns the computer's id. */
export const pairComputer = command(
  'devices/pair',
  function* (address: string) {
    const {link} = yield* getServices();
    const {ownerId} = yield* getAccount();
    const reading = yield* call(async () => {
      const client = await openDeviceClient(link, address);
      return readWhole(client, null).finally(client.close);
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
    yield* noteReading(id, address, reading);
    return id;
  },
);

/** Keeps a doubt about what it holds, for the day it is paired again. */
export const removeComputer = command('devices/remove', function* (id: string) {
  yield* transact(async transaction => {
    const device = (await transaction.get('device', id))?.record;
    if (device) {
      await transaction.save('device', {...device, paired: false});
    }
  });
  yield* changeComputerState(id, notes => ({
    ...notes,
    pending: blankComputerState.pending,
  }));
});

export const readComputer = command('devices/read', (id: string) =>
  withComputer(id, function* (): SagaGenerator<void> {}),
);

export const editSettings = command(
  'devices/editSettings',
  ({deviceId, edits}: {deviceId: string; edits: SettingValues}) =>
    changeComputerState(deviceId, notes => withEdits(notes, edits)),
);

export const discardEdits = command(
  'devices/discardEdits',
  (deviceId: string) =>
    changeComputerState(deviceId, notes => ({
      ...notes,
      pending: blankComputerState.pending,
    })),
);
