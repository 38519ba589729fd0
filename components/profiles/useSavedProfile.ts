import type {TFunction} from 'i18next';
import {useState} from 'react';
import {
  captureProfile,
  profileVersion,
  starterProfile,
  type StarterName,
} from '../../diving';
import type {
  FailureCode,
  Profile,
  ProfileContent,
  PushableProfile,
  SharedProfile,
} from '../../models';
import {
  selectComputerState,
  selectDevice,
  selectProfile,
  selectProfiles,
  selectUser,
  storeProfile,
  useAppStore,
  useCommand,
  type ProfileInput,
  type RootState,
} from '../../store';
import {
  copyName,
  deviceName,
  profileName,
  useFormat,
  type Format,
} from '../format';
import type {Routes} from '../navigation';

type Source = Routes['ProfileEditor'];

/** Null where the name can follow the gases. If another profile has that name: "From Wrist", then "From Wrist (2)". */
const capturedName = (
  t: TFunction,
  format: Format,
  state: RootState,
  deviceId: string,
  content: ProfileContent,
): string | null => {
  const taken = new Set(
    selectProfiles(state).map(profile => profileName(t, format, profile)),
  );
  const device = selectDevice(state, deviceId);
  const automatic = profileName(t, format, {
    ...content,
    name: '',
    autoName: 'plain',
  });
  if (!device || !taken.has(automatic)) {
    return null;
  }
  const first = t('profiles.capturedName', {name: deviceName(t, device)});
  let name: string = first;
  for (let count = 2; taken.has(name); count++) {
    name = `${first} (${count})`;
  }
  return name;
};

const openingOf = (
  t: TFunction,
  format: Format,
  state: RootState,
  source: Source,
): SharedProfile => {
  const starter = (name: StarterName) =>
    starterProfile(
      name,
      selectUser(state)?.experienceLevel ?? 'beginner',
      format.units,
    );
  if ('shared' in source) {
    return source.shared;
  }
  if ('captureFrom' in source) {
    const {contents} = selectComputerState(state, source.captureFrom);
    const content = contents
      ? captureProfile(contents, starter('air').plannedDepthM)
      : starter('blank');
    return {
      ...content,
      name: capturedName(t, format, state, source.captureFrom, content),
    };
  }
  const saved = 'profileId' in source && selectProfile(state, source.profileId);
  return saved
    ? {...saved, name: saved.autoName ? null : saved.name}
    : {...starter('starter' in source ? source.starter : 'blank'), name: null};
};

type SavedProfile = {
  opening: SharedProfile;
  /** As the editor found it. Undefined for a new one. */
  saved: Profile | undefined;
  /** What is on the screen, as a profile with a name. */
  named: (content: ProfileContent, typedName: string) => ProfileInput;
  /** Stores what was touched, and gives what is on the screen, ready to push. Null if that failed. */
  save: (profile: ProfileInput) => Promise<PushableProfile | null>;
  /** Stores what is on the screen as another profile, and gives its id. */
  saveCopy: (profile: ProfileInput) => Promise<string | null>;
  busy: boolean;
  failure: FailureCode | null;
};

/** Where the editor's profile comes from, and how it is stored. */
export const useSavedProfile = (source: Source): SavedProfile => {
  const format = useFormat();
  const {t} = format;
  const store = useAppStore();
  const [{opening, saved}] = useState(() => ({
    opening: openingOf(t, format, store.getState(), source),
    saved: selectProfile(
      store.getState(),
      'profileId' in source ? source.profileId : null,
    ),
  }));
  const {run, busy, failure} = useCommand(storeProfile);
  const withName = (profile: ProfileInput): ProfileInput => ({
    ...profile,
    name: profileName(t, format, profile),
  });

  return {
    opening,
    saved,
    busy,
    failure,
    named: (content, typedName) => {
      const name = typedName.trim();
      // "(copy)" is there to tell it from its original, so it goes once they differ.
      const stillCopy =
        saved?.autoName === 'copy' &&
        profileVersion(saved) === profileVersion(content);
      return withName({
        ...content,
        name,
        autoName: name ? undefined : stillCopy ? 'copy' : 'plain',
      });
    },
    save: async profile => {
      const result = await run({...profile, id: saved?.id, opened: saved});
      const stored = result.ok && selectProfile(store.getState(), result.value);
      // Another phone's edit may have been merged in. What is pushed is still what the diver saw.
      return stored
        ? {
            ...profile,
            id: stored.id,
            accepted:
              profileVersion(stored) === profileVersion(profile)
                ? stored.accepted
                : [],
          }
        : null;
    },
    saveCopy: async profile => {
      const result = await run(
        withName(
          profile.autoName
            ? {...profile, autoName: 'copy'}
            : {...profile, name: copyName(t, profile.name)},
        ),
      );
      return result.ok ? result.value : null;
    },
  };
};
