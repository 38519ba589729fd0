import * as files from '@dr.pogodin/react-native-fs';
import ImageResizer from '@bam.tech/react-native-image-resizer';
import {fromByteArray} from 'base64-js';
import {launchImageLibrary} from 'react-native-image-picker';
import {
  Failure,
  photoLongEdgePx,
  photoQualityPct,
  type PhotoFolder,
} from '../../models';
import {asStoreFailure, storeChosen} from './storeChosen';

const choose = async (limit: number): Promise<string[]> => {
  const {assets, errorCode, errorMessage} = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
  });
  if (errorCode) {
    throw new Failure(
      errorCode === 'permission' ? 'photoPermission' : 'photoUnreadable',
      errorMessage,
    );
  }
  return (assets ?? []).map(asset => asset.uri ?? '');
};

/** Small photos are encoded anew too, which is what drops their GPS position. */
const resize = async (uri: string): Promise<string> => {
  const keepMetadata = false;
  const {path} = await ImageResizer.createResizedImage(
    uri,
    photoLongEdgePx,
    photoLongEdgePx,
    'JPEG',
    photoQualityPct,
    0,
    null,
    keepMetadata,
    {mode: 'contain', onlyScaleDown: true},
  );
  return path;
};

const removePath = async (path: string): Promise<void> => {
  if (await files.exists(path)) {
    await files.unlink(path);
  }
};

/** The picker's files on Android and on iOS, and the resizer's on Android. */
const temporaryPhoto = /^(rn_image_picker_lib_temp_.*|[\da-f-]{36}\.\w+)$/i;
let picksInProgress = 0;

/**
 * The picker's full-size copies still hold their GPS position. It doesn't name
 * them all: Android makes two of each photo, and an error or a kill leaves more.
 */
const removeTemporaryPhotos = async (): Promise<void> => {
  const entries = await files
    .readDir(files.TemporaryDirectoryPath)
    .catch(() => []);
  if (picksInProgress === 0) {
    await Promise.allSettled(
      entries
        .filter(({name}) => temporaryPhoto.test(name))
        .map(({path}) => files.unlink(path)),
    );
  }
};

/** Only keys are stored elsewhere: iOS moves the app's folder on each update. */
export const openPhotos = (ownerId: string): PhotoFolder => {
  const folder = `${files.DocumentDirectoryPath}/photos/${ownerId}`;
  const pathOf = (key: string): string => `${folder}/${key}.jpg`;

  const moveIn = async (key: string, from: string): Promise<void> => {
    try {
      await files.mkdir(folder, {NSURLIsExcludedFromBackupKey: true});
      await removePath(pathOf(key));
      await files.moveFile(from, pathOf(key));
    } finally {
      await removePath(from);
    }
  };

  const uri = async (key: string): Promise<string | null> =>
    (await files.exists(pathOf(key))) ? `file://${pathOf(key)}` : null;

  return {
    uri,
    pick: async limit => {
      picksInProgress += 1;
      try {
        return await storeChosen(await choose(limit), limit, resize, moveIn);
      } finally {
        picksInProgress -= 1;
        await removeTemporaryPhotos();
      }
    },
    formPart: async key => {
      const found = await uri(key);
      // React Native's FormData streams a file that is described so.
      const part = {uri: found, name: `${key}.jpg`, type: 'image/jpeg'};
      return found ? (part as unknown as Blob) : null;
    },
    write: (key, jpeg) => {
      // By way of the cache, so that a kill never leaves half a photo.
      const draft = `${files.CachesDirectoryPath}/draft-${key}.jpg`;
      return files
        .writeFile(draft, fromByteArray(jpeg), 'base64')
        .then(() => moveIn(key, draft))
        .catch(asStoreFailure);
    },
    keptBefore: async timeMs =>
      ((await files.exists(folder)) ? await files.readDir(folder) : [])
        .filter(({mtime}) => mtime && mtime.getTime() < timeMs)
        .map(({name}) => name.replace(/\.jpg$/, '')),
    remove: async keys => {
      await Promise.all(keys.map(pathOf).map(removePath)).catch(asStoreFailure);
    },
    clear: async () => {
      await removeTemporaryPhotos();
      await removePath(folder).catch(asStoreFailure);
    },
  };
};
