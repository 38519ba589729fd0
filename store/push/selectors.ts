import type {SettingsStatus} from '../../models';
import {selectComputerState} from '../devices/selectors';
import type {RootState} from '../reducer';
import type {PushState} from './slice';

export const selectPush = (state: RootState): PushState => state.push;

export const selectIsPushing = (state: RootState): boolean =>
  Object.values(state.push?.runs ?? {}).some(run => !run.outcome);

export const selectIsPushingTo = (
  state: RootState,
  deviceId: string,
): boolean => state.push?.runs[deviceId]?.outcome === null;

export const selectSettingsStatus = (
  state: RootState,
  deviceId: string,
): SettingsStatus => {
  const {pending, lastOutcome, unconfirmed, mismatched} = selectComputerState(
    state,
    deviceId,
  );
  if (selectIsPushingTo(state, deviceId)) {
    return 'sending';
  }
  if (!unconfirmed && (mismatched || lastOutcome?.kind === 'refused')) {
    return 'failed';
  }
  return unconfirmed || Object.keys(pending).length > 0 ? 'pending' : 'synced';
};
