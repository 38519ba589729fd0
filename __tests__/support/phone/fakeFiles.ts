// The native modules of the file, photo picker and resizer libraries, on one disk in memory.
import {randomUUID} from 'node:crypto';

export const createFakeFiles = os => {
  const temporary = os === 'ios' ? '/tmp' : '/caches';
  const files = {
    /** By path: {content, mtimeMs}. */
    disk: new Map(),
    /** By path: the options that it was made with. */
    folders: new Map(),
    full: false,
    /** What the picker answers next: a list of photos, or an error. */
    chosen: [],
    pickerOptions: null,
  };
  const {disk, folders} = files;

  const put = (path, content) => {
    if (files.full && path.startsWith('/documents')) {
      throw new Error('ENOSPC');
    }
    disk.set(path, {content, mtimeMs: Date.now()});
  };
  const inside = folder =>
    [...disk.keys()].filter(path => path.startsWith(`${folder}/`));
  const exists = path =>
    disk.has(path) || folders.has(path) || path === temporary;
  const demand = path => {
    if (!exists(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
  };

  const ReactNativeFs = {
    getConstants: () => ({
      DocumentDirectoryPath: '/documents',
      CachesDirectoryPath: '/caches',
      TemporaryDirectoryPath: temporary,
    }),
    addListener: () => {},
    removeListeners: () => {},
    exists: async path => exists(path),
    mkdir: async (path, options) => {
      folders.set(path, options);
    },
    writeFile: async (path, base64) => put(path, base64),
    moveFile: async (from, to) => {
      [from, to.replace(/\/[^/]+$/, '')].forEach(demand);
      if (disk.has(to)) {
        throw new Error(`EEXIST: ${to}`);
      }
      put(to, disk.get(from).content);
      disk.delete(from);
    },
    unlink: async path => {
      demand(path);
      [path, ...inside(path)].forEach(each => disk.delete(each));
      folders.delete(path);
    },
    readDir: async folder => {
      demand(folder);
      return inside(folder).map(path => ({
        path,
        name: path.slice(folder.length + 1),
        mtime: disk.get(path).mtimeMs / 1000,
      }));
    },
  };

  const copyPicked = photo => {
    const name =
      os === 'ios'
        ? randomUUID().toUpperCase()
        : `rn_image_picker_lib_temp_${randomUUID()}`;
    put(`${temporary}/${name}.jpg`, photo);
    return {uri: `file://${temporary}/${name}.jpg`};
  };

  const ImagePicker = {
    launchImageLibrary: (options, answer) => {
      files.pickerOptions = options;
      if (!Array.isArray(files.chosen)) {
        return answer(files.chosen);
      }
      const assets = files.chosen.map(photo => {
        if (os === 'android') {
          // Utils.getOriginalFilePath makes a copy that it tells nobody of.
          copyPicked(photo);
        }
        return copyPicked(photo);
      });
      answer(assets.length > 0 ? {assets} : {didCancel: true});
    },
  };

  /** A photo is {width, height, gps}. */
  const ImageResizer = {
    createResizedImage: async (uri, maxWidth, maxHeight, format, ...rest) => {
      const [, , onlyScaleDown, , , keepMeta] = rest;
      const {width, height, gps} = disk.get(
        uri.slice('file://'.length),
      ).content;
      if (!width) {
        throw new Error('Unable to load source image');
      }
      const scale = Math.min(
        maxWidth / width,
        maxHeight / height,
        onlyScaleDown ? 1 : Infinity,
      );
      const path = `/caches/${randomUUID()}.${format}`;
      put(path, {
        format,
        width: Math.round(width * scale),
        height: Math.round(height * scale),
        gps: keepMeta ? gps : undefined,
      });
      return {path, uri: `file://${path}`};
    },
  };

  return {files, native: {ReactNativeFs, ImagePicker, ImageResizer}};
};
