import isEqual from 'fast-deep-equal';
import {put, type SagaGenerator} from 'typed-redux-saga';
import {
  checkProfile,
  completeValues,
  isBlock,
  profileVersion,
} from '../../diving';
import {
  Failure,
  failureCode,
  type Profile,
  type ProfileContent,
  type PushableProfile,
} from '../../models';
import {newId} from '../../protocol';
import {applyEdit, conflictCopyOf} from '../../protocol/sync';
import {command} from '../core/command';
import {noticeRaised} from '../notices/slice';
import {transact} from '../records/accountContext';

export type ProfileInput = ProfileContent & Pick<Profile, 'name' | 'autoName'>;

/** `opened` is the saved profile as the editor found it. */
type ProfileEdit = ProfileInput & {id?: string; opened?: ProfileInput};

const mostAccepted = 200;

const editablePart = (profile: ProfileInput): ProfileInput => {
  const {name, autoName, gases, plannedDepthM, altitudeM, values} = profile;
  return {name, autoName, gases, plannedDepthM, altitudeM, values};
};

/** Returns the profile's id. One that was deleted elsewhere meanwhile is kept as a new one. */
export const storeProfile = command(
  'profiles/store',
  function* ({id, opened, ...input}: ProfileEdit) {
    const edited = {...editablePart(input), values: completeValues(input)};
    if (checkProfile(edited).some(isBlock)) {
      throw new Failure('recordInvalid');
    }
    return yield* transact(async transaction => {
      const stored = id ? (await transaction.get('profile', id))?.record : null;
      if (!stored) {
        const added = {
          ...edited,
          id: newId(),
          accepted: [],
          lastPushedAt: null,
        };
        return (await transaction.save('profile', added)).id;
      }
      const shown = {...stored, ...editablePart(opened ?? stored)};
      const merged = applyEdit('profile', stored, shown, {...shown, ...edited});
      // Gases that arrived while the editor was open are about to be replaced.
      if (![shown, merged].some(({gases}) => isEqual(gases, stored.gases))) {
        await transaction.save('profile', conflictCopyOf(stored));
      }
      const isSame = profileVersion(stored) === profileVersion(merged);
      await transaction.save('profile', {
        ...merged,
        accepted: isSame ? stored.accepted : [],
        conflictCopy: undefined,
      });
      return stored.id;
    });
  },
);

export const deleteProfile = command('profiles/delete', (id: string) =>
  transact(transaction => transaction.delete('profile', id)),
);

/** Remembers accepted warnings, for this version only. A push goes on even if that fails. */
export function* acceptWarnings(
  version: PushableProfile,
  keys: string[],
): SagaGenerator<void> {
  if (keys.length === 0) {
    return;
  }
  try {
    yield* transact(async transaction => {
      const profile = (await transaction.get('profile', version.id))?.record;
      if (profile && profileVersion(profile) === profileVersion(version)) {
        const accepted = [...new Set([...profile.accepted, ...keys])].slice(
          -mostAccepted,
        );
        await transaction.save(
          'profile',
          {...profile, accepted},
          {minor: true},
        );
      }
    });
  } catch (error) {
    yield* put(noticeRaised(failureCode(error)));
  }
}
