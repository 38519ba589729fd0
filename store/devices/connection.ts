import {
  call,
  cancelled,
  put,
  select,
  type SagaGenerator,
} from 'typed-redux-saga';
import type {WriteReply} from '../../diving';
import {
  advertises,
  Failure,
  failureCode,
  type Device,
  type DeviceLink,
  type Reading,
} from '../../models';
import {openDeviceClient, type DeviceClient} from '../../protocol/deviceClient';
import {getServices} from '../core/context';
import {withLock} from '../records/lock';
import {noteFact, noteReading} from './computerState';
import {selectComputerState, selectDevice} from './selectors';
import {phaseChanged} from './slice';

const searchLimitMs = 10_000;

/** An open client with a paired computer, known to be the right one. */
export type OpenComputer = {
  client: DeviceClient;
  reading: Reading;
  /** Reads again and records it. */
  read: (write?: {reply: WriteReply | null}) => SagaGenerator<Reading>;
};

export type ConnectionOptions = {
  onConnected?: () => SagaGenerator<void>;
  /** Given when the first reading is the read-back of this write. */
  write?: {reply: WriteReply | null};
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
const reach = async (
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

const shapeOf = ({values, ...status}: Reading): string =>
  JSON.stringify([
    Object.keys(values).sort(),
    Object.values(status).map(value => value === null),
    status.model,
    status.serial,
    status.firmware,
  ]);

/**
 * A reply that lost a chunk can still be sound JSON, with keys missing or
 * spliced. So a reading counts only once two agree in shape.
 */
export const readWhole = async (
  client: DeviceClient,
  known: Reading | null,
): Promise<Reading> => {
  const first = await client.readSettings();
  if (known && shapeOf(first) === shapeOf(known)) {
    return first;
  }
  const second = await client.readSettings();
  if (
    ![first, known].some(other => other && shapeOf(other) === shapeOf(second))
  ) {
    throw new Failure('garbled');
  }
  return second;
};

function* readAndNote(
  device: Device,
  {address, client}: Awaited<ReturnType<typeof reach>>,
  write: ConnectionOptions['write'],
): SagaGenerator<Reading> {
  const known = yield* select(selectComputerState, device.id);
  const reading = yield* call(readWhole, client, known.reading);
  if (reading.serial !== device.serial || reading.model !== device.model) {
    yield* noteFact(device.id, notes => ({...notes, address: null}));
    throw new Failure('wrongComputer');
  }
  yield* noteReading(device.id, address, reading, write);
  return reading;
}

/** Connects, reads, does the work and closes, however that ends. Hold the computer's turn. */
export function* withConnection<Value>(
  deviceId: string,
  work: (open: OpenComputer) => SagaGenerator<Value>,
  {onConnected, write}: ConnectionOptions = {},
): SagaGenerator<Value> {
  const {link} = yield* getServices();
  const device = yield* select(selectDevice, deviceId);
  if (!device?.paired) {
    throw new Failure('notFound');
  }
  const {address} = yield* select(selectComputerState, deviceId);
  const stop = new AbortController();
  const reaching = reach(link, device, address, stop);
  // Also closes a connection that comes through only after a cancel.
  const close = () =>
    reaching.then(
      open => open.client.close(),
      () => {},
    );
  try {
    yield* put(phaseChanged({deviceId, phase: 'scanning'}));
    const open = yield* call(() => reaching);
    yield* put(phaseChanged({deviceId, phase: 'connected'}));
    if (onConnected) {
      yield* onConnected();
    }
    const reading = yield* readAndNote(device, open, write);
    yield* put(phaseChanged({deviceId, phase: 'transferring'}));
    const value = yield* work({
      client: open.client,
      reading,
      read: written => readAndNote(device, open, written),
    });
    yield* put(phaseChanged({deviceId, phase: 'done'}));
    return value;
  } catch (error) {
    yield* put(phaseChanged({deviceId, phase: 'failed'}));
    throw error;
  } finally {
    stop.abort();
    if (yield* cancelled()) {
      yield* put(phaseChanged({deviceId, phase: 'idle'}));
    }
    yield* call(close);
  }
}

/** One withConnection, in its turn, so that operations on a computer never interleave. */
export const withComputer = <Value>(
  deviceId: string,
  work: (open: OpenComputer) => SagaGenerator<Value>,
): SagaGenerator<Value> => withLock(deviceId, withConnection(deviceId, work));
