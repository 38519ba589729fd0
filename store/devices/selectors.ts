import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {
  blankComputerState,
  computerStatus,
  tickedOf,
  type Computer,
  type ComputerStatus,
} from '../../diving';
import type {
  ComputerState,
  Device,
  FailureCode,
  RadioState,
} from '../../models';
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

const statusOf = weakMapMemoize(computerStatus);

export const selectComputerStatus = (
  state: RootState,
  id: string,
): ComputerStatus => statusOf(selectComputerState(state, id));

export const selectComputers = createSelector(
  selectPairedDevices,
  (state: RootState) => state.devices.states,
  (devices, states): Computer[] =>
    devices.map(device => {
      const state = states[device.id] ?? blankComputerState;
      return {device, state, status: statusOf(state)};
    }),
);

/** Undefined once it has been removed. */
export const selectComputer = (
  state: RootState,
  id: string,
): Computer | undefined =>
  selectComputers(state).find(({device}) => device.id === id);

export const selectTickedComputers = createSelector(selectComputers, tickedOf);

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
