import {memo, useCallback, useRef, useState, type ReactElement} from 'react';
import {
  Keyboard,
  useWindowDimensions,
  View,
  type ScrollView,
} from 'react-native';
import {
  checkProfile,
  isEmptyProfile,
  isSingleNitrox,
  knownWarnings,
  redsWorstFirst,
  settingBlocks,
  suggestFixes,
} from '../../diving';
import type {ProfileContent} from '../../models';
import {selectIsPushing, useAppSelector, type ProfileInput} from '../../store';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {FocusRequest} from '../forms';
import {changeText, findingWords, fieldOf, WorstWarning} from '../gases';
import {Button, FailureBanner, Note, Page, useStableCallback} from '../generic';
import type {ScreenProps} from '../navigation';
import {usePushProfile} from '../push/usePushProfile';
import {CaptureNote} from './CaptureNote';
import {ProfileFields, type OpenPart} from './ProfileFields';
import {ProfileMenu, useProfileHeader} from './ProfileMenu';
import {limitKeys} from './ProfileSettings';
import {depthFieldId, useProfileDraft} from './useProfileDraft';
import {useSavedProfile} from './useSavedProfile';

type FooterProps = {
  busy: boolean;
  canPush: boolean;
  onSave: () => void;
  onPush: () => void;
};

const SaveButtons = memo(({busy, canPush, onSave, onPush}: FooterProps) => {
  const {t} = useFormat();
  // A long label takes two lines before the buttons take two rows.
  const wide = {flexGrow: 3, flexBasis: 140 * useWindowDimensions().fontScale};
  return (
    <View style={layout.wrap}>
      <Button
        label={t('common.save')}
        busy={busy}
        onPress={onSave}
        style={layout.share}
      />
      <Button
        kind="main"
        label={t('profiles.saveAndPush')}
        disabled={busy || !canPush}
        onPress={onPush}
        style={wide}
      />
    </View>
  );
});

/** A lone gas is open to edit, unless that would greet the diver with its warnings. */
const firstOpen = (profile: ProfileContent): OpenPart => {
  if (profile.gases.length === 0) {
    return 'settings';
  }
  return profile.gases.length === 1 && checkProfile(profile).length === 0
    ? 0
    : null;
};

export const ProfileEditor = ({
  route: {params},
  navigation,
}: ScreenProps<'ProfileEditor'>): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const {opening, saved, named, save, saveCopy, busy, failure} =
    useSavedProfile(params);
  const draft = useProfileDraft(opening);
  const pushing = useAppSelector(selectIsPushing);
  const pushProfile = usePushProfile();
  const scroll = useRef<ScrollView>(null);
  const [open, setOpen] = useState(() => firstOpen(opening));
  const [focus, setFocus] = useState<{id: string} | null>(null);
  const [menuOpen, setMenuOpen] = useState(false);

  const {known, content, faults} = draft;
  const blocks = settingBlocks(known.values);
  const findings = [...blocks, ...knownWarnings(known)];
  const reds = redsWorstFirst(findings);
  const [worst] = reds;
  const profile = content && named(content, draft.name);
  const empty = content !== null && isEmptyProfile(content);
  useProfileHeader(
    profile?.name ?? null,
    useCallback(() => setMenuOpen(true), []),
  );

  const goToWorst = useStableCallback(() => {
    const {id, gasKey} =
      faults[0] ??
      (worst
        ? fieldOf(worst, draft.gases[worst.gas ?? 0]?.key)
        : {id: depthFieldId});
    if (id !== depthFieldId) {
      setOpen(gasKey ?? (limitKeys.includes(id) ? 'limits' : 'settings'));
    }
    // A choice takes no focus, so it has to be scrolled to.
    if (id === 'diveMode') {
      requestAnimationFrame(() => scroll.current?.scrollToEnd());
    }
    setFocus({id});
  });
  const onOpen = useCallback((part: OpenPart) => {
    setFocus(null);
    setOpen(part);
  }, []);

  /** Goes on only with a profile that nothing blocks, and otherwise to the field that does. */
  const whenValid = (proceed: (valid: ProfileInput) => unknown): void => {
    setMenuOpen(false);
    if (profile && blocks.length === 0) {
      Keyboard.dismiss();
      proceed(profile);
    } else {
      goToWorst();
    }
  };
  const close = (): void => draft.leave(navigation.goBack);
  const onSave = useStableCallback(() =>
    saved && !draft.edited
      ? close()
      : whenValid(async valid => (await save(valid)) && close()),
  );
  const onPush = useStableCallback(() =>
    whenValid(async valid => {
      const pushable = await save(valid);
      if (pushable) {
        draft.leave(() => pushProfile(pushable, params.deviceId, 'replace'));
      }
    }),
  );
  const menuActions = {
    share: (valid: ProfileInput) =>
      navigation.navigate('ShareProfile', {profile: valid}),
    simulate: (valid: ProfileInput) =>
      navigation.navigate('Simulator', {
        profile: {...valid, id: saved?.id ?? '', accepted: []},
      }),
    duplicate: async (valid: ProfileInput) => {
      const profileId = await saveCopy(valid);
      if (profileId) {
        draft.leave(() =>
          navigation.replace('ProfileEditor', {
            profileId,
            deviceId: params.deviceId,
          }),
        );
      }
    },
  };

  const fixes =
    content && worst ? suggestFixes(worst, content, format.units) : [];
  const words =
    worst && findingWords(t, format, worst, !isSingleNitrox(known.gases));
  // The buttons say the way out, where there are any. None can correct a mistyped analysis.
  const sentence =
    faults[0]?.text ??
    (words &&
      [
        words.fact,
        (fixes.length === 0 || worst.code === 'noHelium') && words.advice,
      ]
        .filter(Boolean)
        .join(' '));

  return (
    <Page
      scrollRef={scroll}
      footer={
        <>
          <FailureBanner failure={failure} />
          {sentence ? (
            <WorstWarning
              text={sentence}
              more={faults.length + reds.length - 1}
              onPress={goToWorst}
              fixes={fixes.map(fix => ({
                label: changeText(t, format, fix, content?.gases ?? []),
                onPress: () => draft.apply(fix),
              }))}
            />
          ) : null}
          {empty && <Note tone="info" text={t('profiles.nothingToPush')} />}
          <SaveButtons
            {...{busy, onSave, onPush}}
            canPush={!pushing && !empty}
          />
        </>
      }>
      {'shared' in params && !draft.edited && (
        <Note tone="info" text={t('share.opened')} />
      )}
      {'captureFrom' in params && (
        <CaptureNote
          deviceId={params.captureFrom}
          hasGases={opening.gases.length > 0}
        />
      )}
      <FocusRequest value={focus}>
        <ProfileFields
          {...{draft, findings, open, onOpen}}
          deviceId={params.deviceId}
        />
      </FocusRequest>
      {menuOpen && (
        <ProfileMenu
          name={draft.name}
          autoName={named(content ?? opening, '').name}
          saved={saved}
          onRename={draft.actions.rename}
          onAction={action => whenValid(menuActions[action])}
          onDeleted={() => {
            setMenuOpen(false);
            close();
          }}
          onClose={() => setMenuOpen(false)}
        />
      )}
      {draft.question}
    </Page>
  );
};
