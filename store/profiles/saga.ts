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
  type ProfileContent,
  type PushableProfile,
} from '../../models';
import {newId} from '../../protocol';
import {command} from '../core/command';
import {noticeRaised} from '../notices/slice';
import {transact} from '../records/accountContext';

export type ProfileInput = ProfileContent & {id?: string; name: string};

const mostAccepted = 200;

/** Returns the profile's id. One that was deleted elsewhere meanwhile is kept as a new one. */
export const storeProfile = command(
  'profiles/keep',
  function* (input: ProfileInput) {
    const {name, gases, plannedDepthM} = input;
    const content = {gases, plannedDepthM, values: completeValues(input)};
    if (checkProfile(content).some(isBlock)) {
      throw new Failure('recordInvalid');
    }
    return yield* transact(async transaction => {
      const before = input.id
        ? (await transaction.get('profile', input.id))?.record
        : null;
      const sameVersion =
        before && profileVersion(before) === profileVersion(content);
      const {id} = await transaction.save('profile', {
        ...content,
        id: before?.id ?? newId(),
        name,
        accepted: sameVersion ? before.accepted : [],
        lastPushedAt: before?.lastPushedAt ?? null,
      });
      return id;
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
