import {createSelector} from '@reduxjs/toolkit';
import type {Device, PushResult} from '../../models';
import {selectComputers} from '../devices/selectors';
import type {RootState} from '../reducer';
import type {PushState} from './slice';

export const selectPushRuns = (state: RootState): PushState => state.push;

export const selectIsPushing = (state: RootState): boolean =>
  Object.keys(state.push).length > 0;

export const selectIsPushingTo = (
  state: RootState,
  deviceId: string,
): boolean => deviceId in state.push;

export type UnseenResult = PushResult & {device: Device};

/** How pushes ended that the diver has not yet looked at. */
export const selectUnseenResults = createSelector(
  selectComputers,
  selectPushRuns,
  (computers, runs): UnseenResult[] =>
    computers
      .filter(({device}) => !runs[device.id])
      .flatMap(({device, state}) =>
        state.results
          .filter(({seen}) => !seen)
          .map(result => ({...result, device})),
      ),
);
