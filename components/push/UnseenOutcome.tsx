import {StackActions, useNavigation} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  selectComputerState,
  selectComputerStatus,
  selectPushRuns,
  selectUnseenResults,
  useAppSelector,
} from '../../store';
import {usePalette} from '../../stylesheets';
import {deviceName} from '../format';
import {Banner, Touchable} from '../generic';
import {originText, outcomeTitle} from './OutcomeReport';
import {useOutcomeSeen} from './useOutcomeSeen';

/** Good news needs no tap. */
const verifiedShownMs = 6000;

type Props = {
  /** The open screen, which may show the outcome itself. */
  route: {name: string; params?: object} | undefined;
};

/** How a push ended that the diver left early, below whichever screen is open. */
export const UnseenOutcome = ({route}: Props): ReactElement | null => {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const navigation = useNavigation();
  const palette = usePalette();
  const runs = useAppSelector(selectPushRuns);
  const isOnScreen = (id: string): boolean =>
    route?.name === 'Push'
      ? id in runs
      : route?.name === 'DeviceDetail' && isEqual(route.params, {deviceId: id});
  const results = useAppSelector(selectUnseenResults).filter(
    ({device}) => !isOnScreen(device.id),
  );
  const result =
    results.find(({outcome}) => outcome.kind !== 'verified') ?? results[0];
  const deviceId = result?.device.id ?? '';
  const shown = useAppSelector(
    state => selectComputerState(state, deviceId).lastPush,
  );
  const good = useAppSelector(
    state =>
      result?.outcome.kind === 'verified' &&
      !selectComputerStatus(state, deviceId).doubt,
  );
  useOutcomeSeen(deviceId, good ? shown : null, verifiedShownMs);

  if (!result) {
    return null;
  }
  const title =
    good || result.outcome.kind !== 'verified'
      ? outcomeTitle(t, result.outcome)
      : t('card.verdict.inDoubt');
  return (
    <Touchable
      onPress={() =>
        navigation.dispatch(StackActions.push('DeviceDetail', {deviceId}))
      }
      style={{
        paddingBottom: bottom,
        backgroundColor: good ? palette.successBanner : palette.dangerBanner,
      }}>
      <Banner
        tone={good ? 'success' : 'danger'}
        title={title}
        text={t('push.unseen', {
          what: originText(t, result.origin),
          name: deviceName(t, result.device),
        })}
      />
    </Touchable>
  );
};
