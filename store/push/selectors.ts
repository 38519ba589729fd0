import {createSelector} from '@reduxjs/toolkit';
import type {Device, PushResult} from '../../models';
import {selectPairedDevices} from '../devices/selectors';
import type {RootState} from '../reducer';
import type {PushState} from './slice';

export const selectPushRuns = (state: RootState): PushState => state.push;

export const selectIsPushing = (state: RootState): boolean =>
  Object.values(state.push).some(run => !run.done);

export const selectIsPushingTo = (
  state: RootState,
  deviceId: string,
): boolean => state.push[deviceId]?.done === false;

export type UnseenResult = PushResult & {device: Device};

/** How pushes ended that the diver has not yet looked at. */
export const selectUnseenResults = createSelector(
  selectPairedDevices,
  (state: RootState) => state.devices.states,
  selectPushRuns,
  (devices, states, runs): UnseenResult[] =>
    devices.flatMap(device => {
      const result = states[device.id]?.lastPush;
      return result && !result.seen && runs[device.id]?.done !== false
        ? {...result, device}
        : [];
    }),
);
