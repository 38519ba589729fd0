export {deleteProfile, storeProfile, type ProfileInput} from './saga';
export * from './selectors';
export {profileLink, readProfileLink} from '../../protocol/profileLink';
