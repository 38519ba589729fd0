import type {Services, SharedProfile} from '../../models';
import {profileLink} from '../../protocol/profileLink';

export {deleteProfile, storeProfile, type ProfileInput} from './saga';
export * from './selectors';
export {readProfileLink} from '../../protocol/profileLink';

/** A profile's link, at the address of this app's server. */
export const linkToProfile =
  (profile: SharedProfile) =>
  (_dispatch: unknown, _getState: unknown, {backend}: Services): string =>
    profileLink(backend.address, profile);
