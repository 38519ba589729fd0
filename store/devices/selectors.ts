import {createSelector} from '@reduxjs/toolkit';
import {blankComputerState, computerStatus} from '../../diving';
import type {
  ComputerState,
  Device,
  FailureCode,
  Profile,
  RadioState,
} from '../../models';
import {selectProfile} from '../profiles/selectors';
import type {RootState} from '../reducer';
import type {DevicesState, LinkPhase} from './slice';

export const selectDevice = (
  state: RootState,
  id: string,
): Device | undefined => state.records.byKind.device[id];

export const selectPairedDevices = createSelector(
  (state: RootState) => state.records.byKind.device,
  devices =>
    Object.values(devices)
      .filter(device => device.paired)
      .sort((a, b) =>
        `${a.model} ${a.serial}`.localeCompare(`${b.model} ${b.serial}`),
      ),
);

export const selectComputerState = (
  state: RootState,
  id: string,
): ComputerState => state.devices.states[id] ?? blankComputerState;

/** The saved profile that was last pushed to a computer, unless it has been deleted. */
export const selectProfileOn = (
  state: RootState,
  id: string,
): Profile | undefined =>
  selectProfile(
    state,
    selectComputerState(state, id).contents?.setup.profile?.id,
  );

export const selectComputerStatus = createSelector(
  selectComputerState,
  selectProfileOn,
  computerStatus,
);

export const selectLinkFailure = (
  state: RootState,
  id: string,
): FailureCode | undefined => state.devices.failures[id];

export const selectLinkPhase = (state: RootState, id: string): LinkPhase =>
  state.devices.phases[id] ?? 'idle';

export const selectRadio = (state: RootState): RadioState =>
  state.devices.radio;

export const selectScan = (state: RootState): DevicesState['scan'] =>
  state.devices.scan;
