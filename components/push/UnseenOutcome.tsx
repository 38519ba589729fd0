import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  markOutcomeSeen,
  selectComputerStatus,
  selectUnseenResults,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import {usePalette} from '../../stylesheets';
import {deviceName, useFormat} from '../format';
import {Banner, Touchable} from '../generic';
import type {Routes} from '../navigation';
import {originText, outcomeTitle} from './OutcomeReport';
import {useOutcomeSeen} from './useOutcomeSeen';

/** Good news needs no tap. */
const verifiedShownMs = 6000;

type Props = {
  /** The open screen, which may be the one that shows the outcome. */
  route: {name: string; params?: object} | undefined;
};

/** How a push ended that the diver left early, below whichever screen is open. */
export const UnseenOutcome = ({route}: Props): ReactElement | null => {
  const {t} = useFormat();
  const {bottom} = useSafeAreaInsets();
  const navigation = useNavigation();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const order =
    route?.name === 'Push' ? (route.params as Routes['Push']).order : null;
  const results = useAppSelector(selectUnseenResults).filter(
    ({startedAt}) => startedAt !== order?.startedAt,
  );
  const result =
    results.find(({outcome}) => outcome.kind !== 'verified') ?? results[0];
  const deviceId = result?.device.id ?? '';
  const {verdict} = useAppSelector(state =>
    selectComputerStatus(state, deviceId),
  );
  const verified = result?.outcome.kind === 'verified';
  const good = verified && verdict === 'verified';
  useOutcomeSeen(deviceId, good ? result : undefined, verifiedShownMs);

  if (!result) {
    return null;
  }
  const title =
    verified && !good
      ? t(`card.verdict.${verdict}`)
      : outcomeTitle(t, result.outcome);
  return (
    <Touchable
      onPress={() => {
        dispatch(markOutcomeSeen({deviceId, shown: result}));
        navigation.dispatch(StackActions.push('DeviceDetail', {deviceId}));
      }}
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
