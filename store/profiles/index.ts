export {deleteProfile, storeProfile, type ProfileInput} from './saga';
export * from './selectors';
