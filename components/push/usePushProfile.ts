import {goesInOneTap} from '../../diving';
import type {PushableProfile} from '../../models';
import {selectComputer, selectTickedComputers, useAppStore} from '../../store';
import {useAppNavigation} from '../navigation';
import {useStartPush, type Transition} from './useStartPush';

/** Pushes to the given computer, or else to the ticked ones. What the diver must know is shown first. */
export const usePushProfile = (): ((
  profile: PushableProfile,
  deviceId: string | undefined,
  how?: Transition,
) => void) => {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const {start} = useStartPush();
  return (profile, deviceId, how = 'push') => {
    const state = store.getState();
    const given = selectComputer(state, deviceId ?? '');
    const computers = given ? [given] : selectTickedComputers(state);
    if (
      goesInOneTap(
        profile,
        computers.map(computer => computer.state),
      )
    ) {
      start(
        {
          kind: 'profile',
          profile,
          deviceIds: computers.map(({device}) => device.id),
        },
        how,
      );
    } else {
      navigation[how]('ChooseComputers', {profile, deviceId: given?.device.id});
    }
  };
};
