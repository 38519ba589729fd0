import isEqual from 'fast-deep-equal';
import {put, type SagaGenerator} from 'typed-redux-saga';
import {
  checkProfile,
  completeValues,
  isBlock,
  pickValues,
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
import {command} from '../core/command';
import {noticeRaised} from '../notices/slice';
import {transact} from '../records/accountContext';

export type ProfileInput = ProfileContent & Pick<Profile, 'name' | 'autoName'>;

/** `opened` is the saved profile as the editor found it. */
type ProfileEdit = ProfileInput & {id?: string; opened?: ProfileInput};

const mostAccepted = 200;

/** What the editor touched, over what is stored. Another phone's edits to the rest stand. */
const touchedOver = (
  stored: ProfileInput,
  opened: ProfileInput,
  edited: ProfileInput,
): ProfileInput => {
  const touched = (field: keyof ProfileInput): boolean =>
    !isEqual(opened[field], edited[field]);
  const {name, autoName} =
    touched('autoName') ||
    (touched('name') && !edited.autoName) ||
    stored.autoName
      ? edited
      : stored;
  const isTouched = (key: string): boolean =>
    opened.values[key] !== edited.values[key];
  return {
    name,
    autoName,
    gases: (touched('gases') ? edited : stored).gases,
    plannedDepthM: (touched('plannedDepthM') ? edited : stored).plannedDepthM,
    values: {
      ...pickValues(stored.values, key => !isTouched(key)),
      ...pickValues(edited.values, isTouched),
    },
  };
};

/** Returns the profile's id. One that was deleted elsewhere meanwhile is kept as a new one. */
export const storeProfile = command(
  'profiles/store',
  function* ({id, opened, ...input}: ProfileEdit) {
    const {name, autoName, gases, plannedDepthM} = input;
    const edited = {
      name,
      autoName,
      gases,
      plannedDepthM,
      values: completeValues(input),
    };
    if (checkProfile(edited).some(isBlock)) {
      throw new Failure('recordInvalid');
    }
    return yield* transact(async transaction => {
      const stored = id ? (await transaction.get('profile', id))?.record : null;
      const content =
        stored && opened ? touchedOver(stored, opened, edited) : edited;
      const sameVersion =
        stored && profileVersion(stored) === profileVersion(content);
      const saved = await transaction.save('profile', {
        ...(stored ?? {id: newId(), lastPushedAt: null}),
        ...content,
        accepted: sameVersion ? stored.accepted : [],
      });
      return saved.id;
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
