// An import with the link cut at each byte, each chunk lost and the app killed
// at each write. Afterwards one clean sync must leave exactly the computer's log.
import isEqual from 'fast-deep-equal';
import {encodeFrame} from '../../protocol';
import {listedDives} from '../support/dives';
import {divesOf, startWithLog, storedSamples} from '../support/importing';

const faultsOf = (app, log, least) => {
  const dives = divesOf(app);
  const held = dives.map(dive => storedSamples(app, dive));
  const whole = log.slice(0, dives.length).map(dive => dive.samples);
  return [
    dives.length < least && `holds ${dives.length} dives of ${least}`,
    !isEqual(held, whole) &&
      'holds a dive that is partial, repeated or out of turn',
    app.crashes.length > 0 && `crashed: ${app.crashes[0]}`,
  ].filter(Boolean);
};

const finish = async (app, log) => {
  app.computer.faults = {};
  const {outcome, rejected} = await app.sync();
  app.store.stop();
  return [
    ...faultsOf(app, log, log.length),
    outcome !== 'done' && `the clean sync ended as ${outcome}`,
    Object.keys(rejected).length > 0 && 'a sound dive stays rejected',
  ].filter(Boolean);
};

const cutAt = async (log, byte) => {
  const app = await startWithLog(log);
  const readingBytes = encodeFrame(
    app.computer.answer({op: 'readSettings'}),
  ).length;
  app.computer.faults = {dropAfterBytesOut: readingBytes + byte};
  await app.sync();
  const arrived = log.filter(
    (_, i) =>
      JSON.stringify({dives: log.slice(0, i + 1)}).length - ']}'.length <= byte,
  );
  return [...faultsOf(app, log, arrived.length), ...(await finish(app, log))];
};

const loseChunk = async (log, chunk, mtu) => {
  const app = await startWithLog(log, {mtu});
  const reading = encodeFrame(app.computer.answer({op: 'readSettings'}));
  app.computer.faults = {
    loseChunkOut: Math.ceil(reading.length / (mtu - 3)) + chunk,
  };
  const {outcome} = await app.sync();
  return [
    ...(outcome === 'done' ? faultsOf(app, log, log.length) : []),
    ...(await finish(app, log)),
  ];
};

/** Null once the sync has fewer writes than that. */
const killAt = async (log, write, moment) => {
  const app = await startWithLog(log);
  let writes = 0;
  const killed = new Promise(resolve => {
    app.disk[moment] = () => {
      if (writes++ === write) {
        resolve(true);
        return new Promise(() => {});
      }
    };
  });
  const wasKilled = await Promise.race([killed, app.sync().then(() => false)]);
  app.store.stop();
  app.disk[moment] = undefined;
  if (!wasKilled) {
    return null;
  }
  const restarted = await startWithLog(log, {disk: app.disk});
  return [...faultsOf(restarted, log, 0), ...(await finish(restarted, log))];
};

export const sweep = async ({quick}) => {
  const falseOutcomes = [];
  let schedules = 0;
  const note = (name, faults) => {
    schedules += 1;
    falseOutcomes.push(...faults.map(fault => `${name}: ${fault}`));
  };

  const short = listedDives(3);
  const length = encodeFrame({dives: short}).length;
  for (let byte = 0; byte <= length; byte += quick ? 17 : 1) {
    note(`cut at byte ${byte}`, await cutAt(short, byte));
  }

  // Logs of many lengths, so that the lost chunk begins at every kind of place.
  for (const mtu of [247, 185, 23]) {
    const counts = quick ? [40] : [3, 8, 13, 21, 30, 37, 40, 45, 51, 64];
    for (const count of mtu === 23 ? counts.slice(0, 4) : counts) {
      const log = listedDives(4, {count, stepSec: 20, depthM: 8});
      // Without the last chunk the reply never ends, which is a silence.
      const chunks =
        Math.ceil(encodeFrame({dives: log}).length / (mtu - 3)) - 1;
      for (
        let chunk = 0;
        chunk < chunks;
        chunk += quick && mtu === 23 ? 7 : 1
      ) {
        note(
          `chunk ${chunk} lost at MTU ${mtu}, ${count} samples`,
          await loseChunk(log, chunk, mtu),
        );
      }
    }
  }

  // Several batches, and a dive that is read twice.
  const long = listedDives(quick ? 3 : 230);
  long[1].samples.splice(4, 3);
  for (const moment of ['beforeWrite', 'afterWrite']) {
    for (
      let write = 0, faults;
      (faults = await killAt(long, write, moment));
      write += 1
    ) {
      note(`killed ${moment} ${write}`, faults);
    }
  }
  return {schedules, falseOutcomes};
};
