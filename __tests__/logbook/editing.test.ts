import {newId} from '../../protocol';
import {removeDive, saveDiveEdit} from '../../store';
import {accountClosed, accountRequested} from '../../store/account/slice';
import {diver, startApp, until} from '../support/app';
import {listedDives} from '../support/dives';
import {divesOf, rowsOf, startWithLog} from '../support/importing';

const basics = {
  startAt: '2025-05-23T09:30:17',
  maxDepthM: 42.8,
  durationSec: 2711,
};
describe('the store', () => {
  test('deleting a dive deletes its photos, and it can’t be edited back', async () => {
    const app = await startApp();
    const key = newId();
    await app.photos.open(diver.id).write(key, new Uint8Array(1));
    const diveId = await app.run(
      saveDiveEdit({changes: {...basics, photoKeys: [key]}}),
    );
    await app.run(removeDive(diveId));
    expect(app.photos.folders.get(diver.id).size).toBe(0);
    expect(
      await app.store.dispatch(saveDiveEdit({diveId, changes: {notes: 'x'}})),
    ).toEqual({
      ok: false,
      failure: 'recordDeleted',
    });
  });

  test('a large logbook opens with its newest dives and its computer, then reads the rest', async () => {
    const first = await startWithLog(listedDives(400));
    await first.sync();
    const newest = divesOf(first)
      .slice(-30)
      .map(dive => dive.id)
      .sort();
    const broken = `dive/${divesOf(first)[0].id}`;
    rowsOf(first).set(broken, '{"kind":');
    first.store.stop();

    const app = await startApp({disk: first.disk});
    app.store.dispatch(accountClosed());
    app.store.dispatch(accountRequested(diver.id));
    await until(app.store, ({account}) => account.ready);
    const atOpening = app.state().records;
    await until(app.store, ({records}) => records.complete);
    expect(atOpening.complete).toBe(false);
    expect(Object.keys(atOpening.byKind.dive).sort()).toEqual(newest);
    expect(Object.keys(atOpening.byKind.device)).toEqual([first.deviceId]);
    expect(divesOf(app)).toHaveLength(399);
    expect(app.state().notices).toEqual(['recordUnreadable']);
    expect(rowsOf(app).get(broken)).toBe('{"kind":');
  });
});
