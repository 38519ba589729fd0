import {Failure} from '../../models';
import {newId} from '../../protocol';
import {locatePhoto, saveDiveEdit} from '../../store';
import {RecentPhotos} from '../../store/photos/recent';
import {diver, signIn, signOut, startApp} from '../support/app';
import {createPhotoFolders} from '../support/memoryStore';

const jpeg = Uint8Array.of(255, 216, 255);
const shown = 'data:image/jpeg;base64,/9j/';

const logDive = (app, photoKeys) =>
  app.run(
    saveDiveEdit({
      changes: {
        startAt: '2026-05-23T09:30:00',
        maxDepthM: 18,
        durationSec: 2700,
        photoKeys,
      },
    }),
  );
const keptBy = app => [...app.photos.folders.get(diver.id).keys()];

describe('a photo that is not on the phone', () => {
  let app, download;
  beforeEach(async () => {
    app = await startApp();
    download = jest.spyOn(app.backend, 'downloadPhoto').mockResolvedValue(jpeg);
  });
  afterEach(() => app.store.stop());

  test('stays once fetched, if it belongs to the diver’s own dive', async () => {
    const key = newId();
    await logDive(app, [key]);
    expect(await app.run(locatePhoto(key))).toBe(shown);
    expect(await app.run(locatePhoto(key))).toBe(`memory:${key}`);
    expect(download).toHaveBeenCalledTimes(1);
  });

  test('is never stored if it is someone else’s, and is forgotten on signing out', async () => {
    const key = newId();
    await app.run(locatePhoto(key));
    expect(await app.run(locatePhoto(key))).toBe(shown);
    expect([keptBy(app), download.mock.calls.length]).toEqual([[], 1]);
    await signOut(app);
    download.mockRejectedValue(new Failure('missing'));
    expect(await app.store.dispatch(locatePhoto(key))).toEqual({
      ok: false,
      failure: 'missing',
    });
  });

  test('is not written into an account that closed while it came', async () => {
    const key = newId();
    await logDive(app, [key]);
    let arrive;
    download.mockReturnValue(new Promise(resolve => (arrive = resolve)));
    app.store.dispatch(locatePhoto(key));
    await signOut(app);
    arrive(jpeg);
    await signIn(app);
    expect(keptBy(app)).toEqual([]);
  });
});

test('a long feed keeps only the photos seen last', () => {
  const recent = new RecentPhotos();
  const uri = 'x'.repeat(1_000_000);
  const keys = Array.from({length: 500}, (_, index) => String(index));
  for (const key of keys) {
    recent.add(key, uri);
    recent.get('0');
  }
  expect(keys.filter(key => recent.get(key))).toEqual([
    '0',
    ...keys.slice(-23),
  ]);
});

describe('opening the account', () => {
  const [onDive, abandoned, inOpenForm] = [newId(), newId(), newId()];
  const hourMs = 3600_000;

  const reopen = async (damage = () => {}) => {
    const first = await startApp();
    const diveId = await logDive(first, [onDive]);
    first.store.stop();
    damage(first.disk.databases.get(`account-${diver.id}`), diveId);
    const ageHours = {[onDive]: 900, [abandoned]: 25, [inOpenForm]: 2};
    const {folders, open} = createPhotoFolders();
    folders.set(
      diver.id,
      new Map(Object.keys(ageHours).map(key => [key, jpeg])),
    );
    const keptBefore = async timeMs =>
      Object.keys(ageHours).filter(
        key => Date.now() - ageHours[key] * hourMs < timeMs,
      );
    const app = await startApp({
      disk: first.disk,
      photos: {folders, open: owner => ({...open(owner), keptBefore})},
    });
    await new Promise(setImmediate);
    app.store.stop();
    return keptBy(app);
  };

  test('deletes the photos of a form abandoned a day ago, and no others', async () => {
    expect(await reopen()).toEqual([onDive, inOpenForm]);
  });

  test('deletes none while a dive can’t be read', async () => {
    const kept = await reopen((rows, diveId) =>
      rows.set(`dive/${diveId}`, '{'),
    );
    expect(kept).toEqual([onDive, abandoned, inOpenForm]);
  });
});
