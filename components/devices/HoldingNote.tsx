import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {holdingOf, type Holding} from '../../diving';
import {
  selectIsPushingTo,
  selectComputerState,
  selectProfile,
  useAppSelector,
} from '../../store';
import {Note, AppText, type Tone} from '../generic';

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
  const notes = useAppSelector(state => selectComputerState(state, deviceId));
  const profile = useAppSelector(state =>
    selectProfile(state, notes.held?.profileId),
  );
  const sending = useAppSelector(state => selectIsPushingTo(state, deviceId));
  const holding = holdingOf(notes, profile);
  if (sending || holding === 'none') {
    return (
      <AppText kind="small">
        {t(sending ? 'settings.status.sending' : 'devices.holding.none')}
      </AppText>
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
