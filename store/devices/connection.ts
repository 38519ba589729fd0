import {
  call,
  cancelled,
  delay,
  put,
  select,
  type SagaGenerator,
} from 'typed-redux-saga';
import {doubtedKeys, meantBy, wrongKeys, type ReadBack} from '../../diving';
import {
  advertises,
  Failure,
  failureCode,
  type ComputerContents,
  type Device,
  type DeviceLink,
  type Reading,
} from '../../models';
import {
  openDeviceClient,
  readUntilAgreed,
  type DeviceClient,
} from '../../protocol';
import {getServices} from '../core/context';
import {withLock} from '../records/lock';
import {selectComputerState, selectDevice} from './selectors';
import {phaseChanged} from './slice';
import {recordChange, recordReading} from './storage';

const searchLimitMs = 10_000;

/** How long a write that got no reply may still take to land. */
const lateWriteMs = 5000;

/** An open link to a paired computer, known to be the right one. */
export type OpenComputer = {
  client: DeviceClient;
  reading: Reading;
  /** Reads again, and records it. */
  read: (readBack?: ReadBack) => SagaGenerator<Reading>;
};

export type ConnectionOptions = {
  onConnected?: () => SagaGenerator<void>;
  /** Given when the first reading follows straight on a write. */
  readBack?: ReadBack;
};

const searchFor = async (
  link: DeviceLink,
  {serial}: Device,
  stop: AbortController,
) => {
  let address: string | undefined;
  const timer = setTimeout(() => stop.abort(), searchLimitMs);
  await link
    .scan(advert => {
      if (advertises(advert, serial)) {
        address = advert.address;
        stop.abort();
      }
    }, stop.signal)
    .finally(() => clearTimeout(timer));
  if (!address) {
    throw new Failure('notFound');
  }
  return address;
};

/** Tries the address that worked last, then looks for the serial. */
const connectTo = async (
  link: DeviceLink,
  device: Device,
  hint: string | null,
  stop: AbortController,
) => {
  const open = async (address: string) => ({
    address,
    client: await openDeviceClient(link, address),
  });
  const search = async () => open(await searchFor(link, device, stop));
  return hint
    ? open(hint).catch(error =>
        failureCode(error) === 'notFound' && !stop.signal.aborted
          ? search()
          : Promise.reject(error),
      )
    : search();
};

/** The reading that would surprise nobody, and the keys that a write or a claim may rest on. */
const expectation = (
  contents: ComputerContents | null,
  readBack?: ReadBack,
): [Reading | null, string[]] => {
  if (!contents) {
    return [null, []];
  }
  const {reading, unconfirmed, edits, undo} = contents;
  const applied = unconfirmed && readBack?.reply?.ok !== false;
  return [
    {
      ...reading,
      diveInProgress: false,
      values: applied ? meantBy(unconfirmed) : reading.values,
    },
    [
      ...doubtedKeys(contents),
      ...Object.keys({
        ...edits.values,
        ...undo?.before,
        ...unconfirmed?.values,
      }),
    ],
  ];
};

/** Reads a computer until the reading can be trusted, and records it. */
function* readAndRecord(
  device: Device,
  {address, client}: {address: string; client: DeviceClient},
  readBack?: ReadBack,
): SagaGenerator<Reading> {
  const {contents} = yield* select(selectComputerState, device.id);
  const read = () =>
    readUntilAgreed(client, ...expectation(contents, readBack));
  let reading = yield* call(read);
  if (reading.serial !== device.serial || reading.model !== device.model) {
    yield* recordChange(device.id, state => ({...state, address: null}));
    throw new Failure('wrongComputer');
  }
  if (
    contents?.unconfirmed &&
    !readBack?.reply &&
    wrongKeys(contents, contents.unconfirmed, reading.values).length > 0
  ) {
    yield* delay(lateWriteMs);
    reading = yield* call(read);
  }
  yield* recordReading(device.id, address, reading, readBack);
  return reading;
}

/** Connects, reads, does the work and closes, however that ends. The caller holds the computer's lock. */
export function* withConnection<Value>(
  deviceId: string,
  work: (open: OpenComputer) => SagaGenerator<Value>,
  {onConnected, readBack}: ConnectionOptions = {},
): SagaGenerator<Value> {
  const {link} = yield* getServices();
  const device = yield* select(selectDevice, deviceId);
  if (!device?.paired) {
    throw new Failure('notFound');
  }
  const {address} = yield* select(selectComputerState, deviceId);
  const stop = new AbortController();
  const connecting = connectTo(link, device, address, stop);
  // Also closes a connection that comes through only after a cancel.
  const close = () =>
    connecting.then(
      open => open.client.close(),
      () => {},
    );
  try {
    yield* put(phaseChanged({deviceId, phase: 'scanning'}));
    const open = yield* call(() => connecting);
    yield* put(phaseChanged({deviceId, phase: 'connected'}));
    if (onConnected) {
      yield* onConnected();
    }
    const reading = yield* readAndRecord(device, open, readBack);
    yield* put(phaseChanged({deviceId, phase: 'transferring'}));
    const value = yield* work({
      client: open.client,
      reading,
      read: written => readAndRecord(device, open, written),
    });
    yield* put(phaseChanged({deviceId, phase: 'done'}));
    return value;
  } catch (error) {
    yield* put(
      phaseChanged({deviceId, phase: 'failed', failure: failureCode(error)}),
    );
    throw error;
  } finally {
    stop.abort();
    if (yield* cancelled()) {
      yield* put(phaseChanged({deviceId, phase: 'idle'}));
    }
    yield* call(close);
  }
}

/** One connection under the computer's lock, so that work on a computer never interleaves. */
export const withComputer = <Value>(
  deviceId: string,
  work: (open: OpenComputer) => SagaGenerator<Value>,
): SagaGenerator<Value> => withLock(deviceId, withConnection(deviceId, work));
