import moment from 'moment';
import {call} from 'typed-redux-saga';
import {
  blankDive,
  clockFormat,
  contentsOf,
  isPartial,
  measureDive,
  planWrite,
} from '../../diving';
import {
  Failure,
  type DeviceLink,
  type PushableProfile,
  type Reading,
  type Recording,
  type SettingValues,
  type Units,
} from '../../models';
import {newId} from '../../protocol';
import {openDeviceClient} from '../../protocol/deviceClient';
import {command} from '../core/command';
import {getServices} from '../core/context';
import {storeDive} from '../logbook/rows';
import {transact} from '../records/accountContext';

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

/** Switches on one computer of each model, set to the diver's units. */
export const startPracticeComputers = command(
  'simulator/start',
  function* (units: Units) {
    const {link, adverts} = (yield* getServices()).createSimulatorLink();
    return yield* call(() =>
      Promise.all(
        adverts.map(({address}) => writeAndRead({link, address}, {units})),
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

/** What a push of the profile would write, or null if a check blocks it. */
const planProfile = (
  profile: PushableProfile,
  reading: Reading,
): {values: SettingValues; partial: boolean} | null => {
  const {blocks, write} = planWrite(
    {kind: 'profile', profile},
    contentsOf(reading, ''),
  );
  return blocks.length > 0
    ? null
    : {values: write.values, partial: isPartial(write.limitations)};
};

type ProfileTrial = {profile: PushableProfile; computers: PracticeComputer[]};

/**
 * Writes the profile to the computer that suits it best: one that takes all of
 * it, and a rebreather for a diluent. Fails as `recordInvalid` when none takes it.
 */
export const loadPracticeProfile = command(
  'simulator/loadProfile',
  ({profile, computers}: ProfileTrial) =>
    call(async () => {
      const wantsLoop = profile.gases.some(gas => gas.role === 'diluent');
      const trials = computers.flatMap(computer => {
        const plan = planProfile(profile, computer.reading);
        const misfit = (computer.reading.model === 'rebreather') !== wantsLoop;
        return plan
          ? {...plan, computer, rank: 2 * Number(plan.partial) + Number(misfit)}
          : [];
      });
      for (const trial of trials.sort((a, b) => a.rank - b.rank)) {
        const computer = await writeAndRead(trial.computer, trial.values).catch(
          () => null,
        );
        if (computer) {
          return {computer, partial: trial.partial};
        }
      }
      throw new Failure('recordInvalid');
    }),
);

/** The only way from the Simulator into the logbook. Returns the dive's id. */
export const savePracticeDive = command('simulator/save', (dive: Recording) =>
  transact(async transaction => {
    const {measured, samples} = measureDive(dive);
    const [id, startAt] = [newId(), moment().format(clockFormat)];
    const logged = {...blankDive, ...measured, id, startAt};
    await storeDive(transaction, {...logged, source: 'simulated'}, samples);
    return id;
  }),
);
