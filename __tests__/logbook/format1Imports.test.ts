// What format 1's import left in the store.
import {blankDive, diveMetrics, measureDive} from '../../diving';
import {derivedId} from '../../protocol';
import {listRefusedDives, readDiveSamples, reportDive} from '../../store';
import {command} from '../../store/core/command';
import {transact} from '../../store/records/accountContext';
import {listedDive, listedDives} from '../support/dives';
import {divesOf, loggedDives, rowsOf, startWithLog} from '../support/importing';

const idOf = (app, {index, start}) =>
  derivedId('dive', app.deviceId, index, start);
const change = (app, work) =>
  app.run(command('test/store', () => transact(work))());

/** An app that holds `imported` as format 1 stored them, and whose computer holds `log`. */
const startUpgraded = async (imported, log, fields = {}, rows = () => ({})) => {
  const app = await startWithLog(log);
  const {deviceId} = app;
  await change(app, async transaction => {
    for (const listed of imported) {
      const id = idOf(app, listed);
      await transaction.save('dive', {
        ...blankDive,
        ...measureDive(listed).measured,
        droppedSamples: undefined,
        ...fields,
        id,
        deviceId,
        source: 'computer',
        deviceDiveIndex: listed.index,
        startAt: listed.start,
      });
      transaction.setValue(`samples/${id}`, listed.samples);
    }
    const {record} = await transaction.get('device', deviceId);
    const lastDiveIndex = imported.at(-1).index;
    await transaction.save('device', {
      ...record,
      lastDiveIndex,
      logId: 'log-1',
    });
  });
  Object.entries({format: '1', ...rows(deviceId)}).forEach(row =>
    rowsOf(app).set(...row),
  );
  app.store.stop();
  return startWithLog(log, {disk: app.disk});
};

const log = listedDives(4, {count: 60});

test('its cursor goes on, and its dives keep their ids through a renumbered log', async () => {
  const app = await startUpgraded(log.slice(0, 3), log);
  expect(await app.sync()).toMatchObject({outcome: 'done', added: 1});
  expect(app.listedSince).toEqual([2, 1]);
  app.computer.update({
    logId: 'log-2',
    dives: log.map(dive => ({...dive, index: dive.index + 2})),
  });
  expect(await app.sync()).toMatchObject({outcome: 'done', added: 0});
  expect(divesOf(app)[0].id).toBe(idOf(app, log[0]));
});

test('a dive that was deleted, or moved to another day, does not come again', async () => {
  const app = await startUpgraded(log, log);
  await change(app, async transaction => {
    await transaction.delete('dive', idOf(app, log[3]));
    const {record} = await transaction.get('dive', idOf(app, log[0]));
    await transaction.save('dive', {...record, startAt: '2019-01-01T10:00:00'});
  });
  app.computer.update({logId: 'log-2'});
  expect(await app.sync()).toMatchObject({outcome: 'done', added: 0});
});

test('a dive in doubt, and one that was imported while it ran, are made whole', async () => {
  const cut = (dive, ...range) => ({
    ...dive,
    samples: dive.samples.toSpliced(...range),
  });
  const doubted = await startUpgraded(log.with(1, cut(log[1], 20, 9)), log);
  rowsOf(doubted).set(`doubt/${doubted.deviceId}`, '0');
  const running = await startUpgraded(log.with(3, cut(log[3], 20, 40)), log);
  for (const app of [doubted, running]) {
    expect(await app.sync()).toMatchObject({outcome: 'done', added: 0});
    expect(loggedDives(app)).toEqual(log);
  }
});

test('a new dive with an old one’s index and stuck clock is another dive', async () => {
  const start = '2000-01-01T00:00:00';
  const app = await startUpgraded(
    [{...log[0], start}],
    [{...log[1], index: 0, start}],
  );
  expect(await app.sync()).toMatchObject({added: 1});
});

test('a dive that it refused is listed, and the next sync imports it', async () => {
  const keyOf = id => `rejected/${derivedId(id, 'log-1')}/0+0`;
  const refusal = {index: 1, startAt: log[1].start, fault: 'gases'};
  const app = await startUpgraded(log.toSpliced(1, 1), log, {}, id => ({
    [keyOf(id)]: JSON.stringify({...refusal, digest: '', slices: 1}),
    [`${keyOf(id)}/0`]: '"{}"',
  }));
  expect(await app.run(listRefusedDives(app.deviceId))).toMatchObject([
    refusal,
  ]);
  expect(await app.sync()).toMatchObject({outcome: 'done', added: 1});
  expect(await app.run(listRefusedDives(app.deviceId))).toEqual([]);
  expect(rowsOf(app).has(`${keyOf(app.deviceId)}/0`)).toBe(false);
});

test('its figures are worked out anew, and a spike is no longer the maximum depth', async () => {
  const sound = listedDive(0, {count: 60});
  const spiked = {
    ...sound,
    samples: sound.samples.with(30, [900, 117, 21.5, null]),
  };
  const metrics = {...blankDive.metrics, cnsPct: 99};
  const app = await startUpgraded([spiked], [], {avgDepthM: 1, metrics});
  const [dive] = divesOf(app);
  expect(await app.run(readDiveSamples(dive.id))).toEqual(spiked.samples);
  const shown = (await app.run(reportDive(dive.id))).dive;
  expect({...shown.metrics, avgDepthM: shown.avgDepthM}).toEqual(
    diveMetrics(spiked),
  );
  expect(divesOf(app)[0]).toMatchObject({maxDepthM: 15, droppedSamples: 1});
});
