import {createSelector} from '@reduxjs/toolkit';
import {blankComputerState} from '../../diving';
import type {ComputerState, Device, RadioState} from '../../models';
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
): ComputerState => state.devices.notes[id] ?? blankComputerState;

export const selectLinkPhase = (state: RootState, id: string): LinkPhase =>
  state.devices.phases[id] ?? 'idle';

export const selectRadio = (state: RootState): RadioState =>
  state.devices.radio;

export const selectScan = (state: RootState): DevicesState['scan'] =>
  state.devices.scan;
