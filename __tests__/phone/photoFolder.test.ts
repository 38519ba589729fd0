import {NativeModules} from 'react-native';
import {openPhotos} from '../../services/photos';
import {phone} from '../support/phone/natives';

const {files} = phone;
const photos = openPhotos('diver');
const reef = {width: 6000, height: 4000, gps: [28.57, 34.54]};
const kept = () => [...files.disk.values()].map(file => file.content);

beforeEach(() => {
  files.disk.clear();
  files.folders.clear();
  files.full = false;
});

test('photos are kept at 2048 px at most, with no position and no copy left over', async () => {
  files.chosen = [
    reef,
    {...reef, width: 3000, height: 4000},
    {...reef, width: 640, height: 480},
  ];
  const {keys} = await photos.pick(30);
  expect(kept()).toEqual([
    {format: 'JPEG', width: 2048, height: 1365},
    {format: 'JPEG', width: 1536, height: 2048},
    {format: 'JPEG', width: 640, height: 480},
  ]);
  const uri = `file:///documents/photos/diver/${keys[0]}.jpg`;
  expect(await photos.uri(keys[0])).toBe(uri);
  expect(await photos.formPart(keys[0])).toMatchObject({
    uri,
    type: 'image/jpeg',
  });
  expect([...files.folders.values()]).toEqual([
    {NSURLIsExcludedFromBackupKey: true},
  ]);
});

test('a picker that ignores the limit, and a file that is no photo, are both counted', async () => {
  files.chosen = [reef, {}, reef, reef];
  const picked = await photos.pick(2);
  expect(picked).toMatchObject({overLimit: 1, unreadable: 1});
  expect([
    files.pickerOptions.selectionLimit,
    picked.keys.length,
    kept().length,
  ]).toEqual([2, 2, 2]);
});

test('closing the picker adds nothing; a refusal and a full phone say why', async () => {
  files.chosen = [];
  expect((await photos.pick(1)).keys).toEqual([]);
  files.chosen = {errorCode: 'permission'};
  await expect(photos.pick(1)).rejects.toThrow('photoPermission');
  Object.assign(files, {chosen: [reef], full: true});
  await expect(photos.pick(1)).rejects.toThrow('storeFailed');
  expect(kept()).toEqual([]);
});

test('copies that a kill left behind go with the next pick or with the account, and no other file does', async () => {
  const others = ['/caches/http-cache', '/tmp/upload.tmp'];
  others.forEach(path => files.disk.set(path, {content: 'not a photo'}));
  for (const next of [() => photos.pick(1), photos.clear]) {
    files.chosen = [reef];
    NativeModules.ImagePicker.launchImageLibrary({}, () => {});
    expect(kept()).toContain(reef);
    files.chosen = [];
    await next();
    expect([...files.disk.keys()]).toEqual(others);
  }
});

test('a pick that ends takes nothing from another pick or from a download', async () => {
  files.chosen = [reef, reef, reef];
  const [, {keys}] = await Promise.all([photos.pick(1), photos.pick(3)]);
  expect(keys).toHaveLength(3);

  const {ReactNativeFs} = NativeModules;
  const {mkdir} = ReactNativeFs;
  files.chosen = [];
  jest
    .spyOn(ReactNativeFs, 'mkdir')
    .mockImplementationOnce(async (...folder) => {
      await photos.pick(1);
      return mkdir(...folder);
    });
  await photos.write(keys[0], Uint8Array.of(255, 216, 255));
  expect(kept()).toContain('/9j/');
});

test('each account writes, lists, removes and clears only its own', async () => {
  const buddy = openPhotos('buddy');
  expect(await photos.keptBefore(Infinity)).toEqual([]);
  for (const folder of [photos, photos, buddy]) {
    await folder.write('a', Uint8Array.of(255, 216, 255));
  }
  await photos.write('b', Uint8Array.of(255));
  expect(kept()).toContain('/9j/');
  expect(await photos.keptBefore(Date.now() - 60_000)).toEqual([]);
  await photos.remove(['b', 'never there']);
  expect(await photos.keptBefore(Infinity)).toEqual(['a']);
  await photos.clear();
  await photos.clear();
  expect([await photos.uri('a'), await photos.formPart('a')]).toEqual([
    null,
    null,
  ]);
  expect(await buddy.uri('a')).not.toBeNull();
});
