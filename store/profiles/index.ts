export {deleteProfile, keepProfile, type ProfileInput} from './saga';
export * from './selectors';
