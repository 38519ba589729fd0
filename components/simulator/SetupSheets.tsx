import {useState, type ReactElement} from 'react';
import {
  contentsOf,
  editedSlotsAndKeys,
  noEdits,
  noSetup,
  overlayEdits,
  planWrite,
  stillPending,
} from '../../diving';
import type {Profile, PushableProfile} from '../../models';
import {
  selectProfiles,
  setUpPracticeComputer,
  useAppSelector,
  useCommand,
  type PracticeComputer,
} from '../../store';
import {profileName, useFormat} from '../format';
import {
  AppText,
  Banner,
  Button,
  FailureBanner,
  LinkRow,
  PickerSheet,
  Sheet,
} from '../generic';
import {useSetupEditor} from '../settings';

type SettingsProps = {
  computer: PracticeComputer;
  plannedDepthM: number;
  onWritten: (computer: PracticeComputer) => void;
  onClose: () => void;
};

/** Writes with the same editor, checks and frames as for a real computer. */
export const SettingsSheet = ({
  computer,
  plannedDepthM,
  onWritten,
  onClose,
}: SettingsProps): ReactElement => {
  const {t} = useFormat();
  const {run, busy, failure} = useCommand(setUpPracticeComputer);
  const [edits, setEdits] = useState(noEdits);
  // Closing with edits first offers to apply or discard them.
  const [leaving, setLeaving] = useState(false);
  const contents = {
    ...contentsOf(computer.reading, ''),
    edits,
    setup: {...noSetup, plannedDepthM},
  };
  const editor = useSetupEditor(contents, change =>
    setEdits(before =>
      stillPending(
        overlayEdits(before, change.edits, change.cleared),
        computer.reading.values,
      ),
    ),
  );
  const edited = editedSlotsAndKeys(edits).length > 0 || editor.unfinished;

  const apply = async (): Promise<void> => {
    const result =
      !editor.showBlock() &&
      (await run({
        computer,
        values: planWrite({kind: 'settings'}, contents).write.values,
      }));
    if (result && result.ok) {
      onWritten(result.value);
      onClose();
    }
  };

  return (
    <Sheet
      busy={busy}
      title={t('simulator.settings')}
      onClose={edited && !leaving ? () => setLeaving(true) : onClose}
      footer={
        <>
          {editor.warning}
          {failure === 'recordInvalid' ? (
            <Banner tone="danger" text={t('simulator.refused')} />
          ) : (
            <FailureBanner failure={failure} />
          )}
          {leaving && (
            <Button
              kind="danger"
              label={t('common.unsaved.discard')}
              onPress={onClose}
            />
          )}
          <Button
            kind="main"
            label={t('simulator.apply')}
            busy={busy}
            onPress={apply}
          />
        </>
      }>
      {editor.fields}
    </Sheet>
  );
};

type ProfileProps = {
  onChoose: (profile: PushableProfile) => void;
  onClose: () => void;
};

export const ProfileSheet = ({
  onChoose,
  onClose,
}: ProfileProps): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const nameOf = (profile: Profile): string => profileName(t, format, profile);
  return (
    <PickerSheet
      title={t('simulator.tryProfile')}
      empty={t('simulator.noProfiles')}
      items={useAppSelector(selectProfiles)}
      nameOf={nameOf}
      onClose={onClose}
      render={profile => (
        <LinkRow
          title={nameOf(profile)}
          onPress={() => {
            onClose();
            onChoose({...profile, name: nameOf(profile)});
          }}>
          <AppText kind="small">
            {profile.gases.map(format.mix).join(' · ')}
          </AppText>
        </LinkRow>
      )}
    />
  );
};
