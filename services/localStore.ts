import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Failure, type LocalStore} from '../models';

const asFailure = (error: unknown): never => {
  throw new Failure('storeFailed', error);
};

/** A named database: unlike the default export, its `setMany` is one transaction. */
export const openStore = (name: string): LocalStore => {
  const storage = createAsyncStorage(name);
  return {
    keys: () => storage.getAllKeys().catch(asFailure),
    read: keys => storage.getMany(keys).catch(asFailure),
    write: entries => storage.setMany(entries).catch(asFailure),
    remove: keys => storage.removeMany(keys).catch(asFailure),
    clear: () => storage.clear().catch(asFailure),
  };
};
