import type {TFunction} from 'i18next';
import {captureProfile, starterProfile, startingDepthM} from '../../diving';
import {maxProfileNameLength} from '../../models';
import {
  selectComputerState,
  selectDevice,
  selectProfile,
  selectUser,
  type RootState,
} from '../../store';
import {deviceName} from '../format';
import type {Routes} from '../navigation/routes';
import type {Draft} from './useDraft';

/** What the editor opens with. */
export const openingDraft = (
  t: TFunction,
  state: RootState,
  source: Routes['ProfileEditor'],
): Draft => {
  const level = selectUser(state)?.experienceLevel ?? 'beginner';
  const blank = {...starterProfile('blank', level), name: ''};
  if ('starter' in source) {
    const {starter} = source;
    return starter === 'blank'
      ? blank
      : {
          ...starterProfile(starter, level),
          name: t(`profiles.starters.${starter}`),
        };
  }
  if ('captureFrom' in source) {
    const device = selectDevice(state, source.captureFrom);
    const {reading, plannedDepthM} = selectComputerState(
      state,
      source.captureFrom,
    );
    return {
      ...captureProfile(
        reading?.values ?? {},
        plannedDepthM ?? startingDepthM[level],
      ),
      name: device ? deviceName(t, device).slice(0, maxProfileNameLength) : '',
    };
  }
  if ('copyOf' in source) {
    const original = selectProfile(state, source.copyOf) ?? blank;
    return {
      ...original,
      name: t('profiles.copyName', {name: original.name}).slice(
        0,
        maxProfileNameLength,
      ),
    };
  }
  return selectProfile(state, source.profileId) ?? blank;
};
