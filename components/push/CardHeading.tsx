import moment from 'moment';
import {useEffect, useReducer, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState, View} from 'react-native';
import {
  selectComputerState,
  selectComputerStatus,
  selectIsPushingTo,
  useAppSelector,
} from '../../store';
import {AppText, Note} from '../generic';

const tones = {
  inDoubt: 'danger',
  changed: 'caution',
  verified: 'success',
  read: 'info',
} as const;

const tickMs = 30_000;

/** "just now", then "3 minutes ago", moving on while it is shown. */
const useAge = (instant: string | undefined): string => {
  const {t, i18n} = useTranslation();
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, tickMs);
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, []);
  if (!instant) {
    return t('card.notRead');
  }
  const time = moment(instant).locale(i18n.language);
  return moment().diff(time, 'seconds') < 45
    ? t('card.readJustNow')
    : t('card.read', {ago: time.fromNow()});
};

type Props = {deviceId: string; name?: string};

/** The dive card's first line: what is claimed, of which computer, and how old the claim is. */
export const CardHeading = ({deviceId, name}: Props): ReactElement => {
  const {t} = useTranslation();
  const {verdict} = useAppSelector(state =>
    selectComputerStatus(state, deviceId),
  );
  const age = useAge(
    useAppSelector(
      state => selectComputerState(state, deviceId).contents?.readAt,
    ),
  );
  const sending = useAppSelector(state => selectIsPushingTo(state, deviceId));
  const claim = sending
    ? t('settings.status.sending')
    : verdict !== 'read' && t(`card.verdict.${verdict}`);
  const tone = sending ? 'info' : tones[verdict];
  if (!name) {
    return <Note tone={tone} text={[claim, age].filter(Boolean).join(' · ')} />;
  }
  return (
    <View accessible>
      <Note strong tone={tone} text={claim || name} />
      <AppText kind="small" colour="text">
        {claim ? `${name} · ${age}` : age}
      </AppText>
    </View>
  );
};
