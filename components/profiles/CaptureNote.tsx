import moment from 'moment';
import {memo, useState, type ReactElement} from 'react';
import {isGasKey} from '../../diving';
import {
  selectComputerState,
  selectDevice,
  selectLinkFailure,
  selectLinkPhase,
  useAppStore,
} from '../../store';
import {deviceName, useFormat} from '../format';
import {Note} from '../generic';
import {useClockTicks} from '../push/useAge';

type Props = {deviceId: string; hasGases: boolean};

/** For "Save as profile": which reading the profile was made of. */
export const CaptureNote = memo(
  ({deviceId, hasGases}: Props): ReactElement | null => {
    const {t, language} = useFormat();
    useClockTicks();
    // As the editor opened: a later reading does not change the draft.
    const [state] = useState(useAppStore().getState);
    const device = selectDevice(state, deviceId);
    const {contents} = selectComputerState(state, deviceId);

    if (!device || !contents) {
      return null;
    }
    const ago = moment(contents.readAt).locale(language).fromNow();
    const unreached =
      selectLinkFailure(state, deviceId) ||
      selectLinkPhase(state, deviceId) === 'scanning';
    return (
      <>
        <Note
          tone="info"
          text={t('profiles.captured', {name: deviceName(t, device), ago})}
        />
        {unreached && (
          <Note tone="caution" text={t('profiles.capturedUnreached')} />
        )}
        {!hasGases && Object.keys(contents.reading.values).some(isGasKey) && (
          <Note tone="info" text={t('profiles.gasesNotCaptured')} />
        )}
      </>
    );
  },
);
