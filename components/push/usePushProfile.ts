import {StackActions} from '@react-navigation/native';
import {
  checkProfile,
  planWrite,
  unaccepted,
  type WritePlan,
} from '../../diving';
import type {ComputerState, Finding, PushableProfile} from '../../models';
import {
  selectComputerState,
  selectPairedDevices,
  useAppStore,
} from '../../store';
import {useAppNavigation} from '../navigation';
import {useStartPush, type Transition} from './useStartPush';

/** The push as it would be, going by the last reading. The push itself reads afresh. */
export const previewPush = (
  profile: PushableProfile,
  {contents}: ComputerState,
): WritePlan | null =>
  contents && planWrite({kind: 'profile', profile}, contents);

export const takesNothing = (plan: WritePlan | null): boolean =>
  plan !== null &&
  (plan.blocks.length > 0 || Object.keys(plan.write.values).length === 0);

export const warningsToAccept = (
  profile: PushableProfile,
  plans: (WritePlan | null)[],
): Finding[] =>
  unaccepted(
    [...checkProfile(profile), ...plans.flatMap(plan => plan?.toConfirm ?? [])],
    profile.accepted,
  );

/** Pushes at once when the computer is known and there is nothing to tell; otherwise lets the diver choose. */
export const usePushProfile = (): ((
  profile: PushableProfile,
  deviceId: string | undefined,
  how?: Transition,
) => void) => {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const start = useStartPush();
  return (profile, deviceId, how = 'navigate') => {
    const state = store.getState();
    const paired = selectPairedDevices(state).map(device => device.id);
    const target =
      paired.length === 1 ? paired[0] : paired.find(id => id === deviceId);
    const plan = target
      ? previewPush(profile, selectComputerState(state, target))
      : null;
    const plain =
      !takesNothing(plan) &&
      !plan?.write.limitations.loweredMods.length &&
      warningsToAccept(profile, [plan]).length === 0;
    if (target && plain) {
      start({kind: 'profile', profile, deviceIds: [target]}, how);
    } else {
      const open = how === 'replace' ? StackActions.replace : StackActions.push;
      navigation.dispatch(open('ChooseComputers', {profile, deviceId: target}));
    }
  };
};
