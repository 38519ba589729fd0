import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {holdingOf, type Holding} from '../../diving';
import {
  selectIsPushingTo,
  selectNotes,
  selectProfile,
  useAppSelector,
} from '../../store';
import {Note, Words, type Tone} from '../generic';

const tones: Record<Exclude<Holding, 'none'>, Tone> = {
  inDoubt: 'danger',
  changed: 'caution',
  edited: 'caution',
  partly: 'info',
  exactly: 'success',
};

/** Which profile a computer holds, and how far. */
export const HoldingNote = ({deviceId}: {deviceId: string}): ReactElement => {
  const {t} = useTranslation();
  const notes = useAppSelector(state => selectNotes(state, deviceId));
  const profile = useAppSelector(state =>
    selectProfile(state, notes.held?.profileId),
  );
  const sending = useAppSelector(state => selectIsPushingTo(state, deviceId));
  const holding = holdingOf(notes, profile);
  if (sending || holding === 'none') {
    return (
      <Words kind="small">
        {t(sending ? 'settings.status.sending' : 'devices.holding.none')}
      </Words>
    );
  }
  return (
    <Note
      tone={tones[holding]}
      text={t(`devices.holding.${holding}`, {
        name: profile?.name ?? notes.held?.name ?? '',
      })}
    />
  );
};
