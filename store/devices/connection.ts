import {
  call,
  cancelled,
  delay,
  put,
  select,
  type SagaGenerator,
} from 'typed-redux-saga';
import {
  doubtedKeys,
  expectedAfter,
  withClockOffset,
  withClockTime,
  wrongKeys,
  type WriteReply,
} from '../../diving';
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

/** An open link to a paired computer. */
export type OpenLink = {device: Device; address: string; client: DeviceClient};

/** The same, once a reading has shown it to be the right computer. */
export type OpenComputer = OpenLink & {reading: Reading};

/** Opens a client whose values hold the clock's offset in place of its time. */
export const openClient = async (
  ...given: Parameters<typeof openDeviceClient>
): Promise<DeviceClient> => {
  const client = await openDeviceClient(...given);
  return {
    ...client,
    writeSettings: values => client.writeSettings(withClockTime(values)),
    readSettings: async () => {
      const reading = await client.readSettings();
      return {...reading, values: withClockOffset(reading.values)};
    },
  };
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
  searches: boolean,
): Promise<OpenLink> => {
  const open = async (address: string) => ({
    device,
    address,
    client: await openClient(link, address),
  });
  const search = async () => open(await searchFor(link, device, stop));
  return hint
    ? open(hint).catch(error =>
        searches && failureCode(error) === 'notFound' && !stop.signal.aborted
          ? search()
          : Promise.reject(error),
      )
    : search();
};

/** The keys outside the catalogue count only where a write or a claim rests on them. */
const keysInUse = (contents: ComputerContents): string[] => [
  ...doubtedKeys(contents),
  ...Object.keys({
    ...contents.edits.values,
    ...contents.undo?.before,
    ...contents.unconfirmed?.values,
  }),
];

const expectedReading = (
  {reading, unconfirmed}: ComputerContents,
  reply: WriteReply | null,
): Reading => ({
  ...reading,
  diveInProgress: false,
  values:
    unconfirmed && reply?.ok !== false
      ? expectedAfter(unconfirmed)
      : reading.values,
});

/** Reads a computer until the reading can be trusted. `reply` and `readBack` are those of a write that was just sent. */
export function* takeReading(
  {device, client}: OpenLink,
  reply: WriteReply | null = null,
  readBack: Reading | null = null,
): SagaGenerator<Reading> {
  const {contents} = yield* select(selectComputerState, device.id);
  const read = () =>
    contents
      ? readUntilAgreed(
          client,
          readBack ?? expectedReading(contents, reply),
          keysInUse(contents),
        )
      : readUntilAgreed(client, null);
  const reading = yield* call(read);
  if (reading.serial !== device.serial || reading.model !== device.model) {
    yield* recordChange(device.id, state => ({...state, address: null}));
    throw new Failure('wrongComputer');
  }
  if (
    contents?.unconfirmed &&
    !reply &&
    wrongKeys(contents, contents.unconfirmed, reading.values).length > 0
  ) {
    yield* delay(lateWriteMs);
    return yield* call(read);
  }
  return reading;
}

export function* readAndRecord(open: OpenLink): SagaGenerator<Reading> {
  const deviceId = open.device.id;
  const reading = yield* takeReading(open);
  yield* recordReading(deviceId, open.address, reading);
  yield* put(phaseChanged({deviceId, phase: 'transferring'}));
  return reading;
}

/** Connects, does the work and closes, however that ends. The caller holds the computer's lock. */
export function* withLink<Value>(
  deviceId: string,
  work: (open: OpenLink) => SagaGenerator<Value>,
  {searches = true} = {},
): SagaGenerator<Value> {
  const {link} = yield* getServices();
  const device = yield* select(selectDevice, deviceId);
  if (!device?.paired) {
    throw new Failure('notFound');
  }
  const {address} = yield* select(selectComputerState, deviceId);
  const stop = new AbortController();
  const connecting = connectTo(link, device, address, stop, searches);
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
    const value = yield* work(open);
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

/** Connects, reads and does the work under the computer's lock, so that work on a computer never interleaves. */
export const withComputer = <Value>(
  deviceId: string,
  work: (open: OpenComputer) => SagaGenerator<Value>,
): SagaGenerator<Value> =>
  withLock(
    deviceId,
    withLink(deviceId, function* (open) {
      return yield* work({...open, reading: yield* readAndRecord(open)});
    }),
  );
