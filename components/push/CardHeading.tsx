import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  selectComputerState,
  selectComputerStatus,
  selectIsPushingTo,
  useAppSelector,
} from '../../store';
import {AppText, Note} from '../generic';
import {useAge} from './useAge';

const tones = {
  inDoubt: 'danger',
  changed: 'caution',
  verified: 'success',
  read: 'info',
} as const;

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
