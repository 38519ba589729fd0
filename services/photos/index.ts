import type {PhotoFolder} from '../../models';

export const openPhotos = (_ownerId: string): PhotoFolder => ({
  pick: async () => [],
  uri: async () => null,
  formPart: async () => null,
  write: async () => {},
  remove: async () => {},
  clear: async () => {},
});
