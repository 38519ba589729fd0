import moment from 'moment';
import {call} from 'typed-redux-saga';
import {blankDive, clockFormat, measureDive} from '../../diving';
import {
  Failure,
  type DeviceLink,
  type Reading,
  type Recording,
  type SettingValues,
} from '../../models';
import {newId} from '../../protocol';
import {openDeviceClient} from '../../protocol/deviceClient';
import {command} from '../core/command';
import {getServices} from '../core/context';
import {transact} from '../records/accountContext';
import {samplesKey} from '../records/slice';

/** One of the Simulator's computers. Only the open Simulator holds it. */
export type PracticeComputer = {
  link: DeviceLink;
  address: string;
  reading: Reading;
};

const writeAndRead = async (
  {link, address}: Omit<PracticeComputer, 'reading'>,
  values: SettingValues,
): Promise<PracticeComputer> => {
  const client = await openDeviceClient(link, address);
  try {
    if (!(await client.writeSettings(values)).ok) {
      throw new Failure('recordInvalid');
    }
    return {link, address, reading: await client.readSettings()};
  } finally {
    await client.close();
  }
};

/** Switches on one computer of each model, with these settings over the factory's. */
export const startPracticeComputers = command(
  'simulator/start',
  function* (values: SettingValues) {
    const {link, adverts} = (yield* getServices()).createSimulatorLink();
    return yield* call(() =>
      Promise.all(
        adverts.map(({address}) => writeAndRead({link, address}, values)),
      ),
    );
  },
);

/** Fails as `recordInvalid` when the computer refuses a value. */
export const setUpPracticeComputer = command(
  'simulator/write',
  ({computer, values}: {computer: PracticeComputer; values: SettingValues}) =>
    call(writeAndRead, computer, values),
);

/** The only way from the Simulator into the logbook. Returns the dive's id. */
export const savePracticeDive = command(
  'simulator/save',
  (recording: Recording) =>
    transact(async transaction => {
      const {measured, samples} = measureDive(recording);
      const {id} = await transaction.save('dive', {
        ...blankDive,
        ...measured,
        id: newId(),
        source: 'simulated',
        startAt: moment().format(clockFormat),
      });
      transaction.setValue(samplesKey(id), samples);
      return id;
    }),
);
