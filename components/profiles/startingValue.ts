import {isInRange, settingsCatalogue, type SettingKey} from '../../diving';
import type {SettingValue} from '../../models';
import {
  selectComputerState,
  selectPairedDevices,
  selectUnits,
  type RootState,
} from '../../store';

/** What a setting starts as when it is added to a profile: the diver's own choice, or else what a computer of hers holds. */
export const selectStartingValue = (
  state: RootState,
  key: SettingKey,
  deviceId?: string,
): SettingValue => {
  if (key === 'units') {
    return selectUnits(state);
  }
  const ids = deviceId
    ? [deviceId]
    : selectPairedDevices(state).map(({id}) => id);
  return (
    ids
      .map(id => selectComputerState(state, id).contents?.reading.values[key])
      .find(value => value !== undefined && isInRange(key, value)) ??
    settingsCatalogue[key].initial
  );
};
