import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {DiveCardFacts} from '../../diving';
import {selectIsPushingTo, useAppSelector} from '../../store';
import {deviceNames, useFormat} from '../format';
import {AppText, Note} from '../generic';
import {useAge} from './useAge';

const tones = {
  inDoubt: 'danger',
  differ: 'danger',
  missed: 'danger',
  warned: 'danger',
  changed: 'caution',
  read: 'info',
  verified: 'success',
} as const;

type Props = Pick<DiveCardFacts, 'devices' | 'verdict' | 'readAt'> & {
  named?: boolean;
};

/** What is claimed, of which computers, and how old the claim is. */
export const CardHeading = ({
  devices,
  verdict,
  readAt,
  named,
}: Props): ReactElement => {
  const {t} = useFormat();
  const age = useAge(readAt);
  const sending = useAppSelector(state =>
    devices.some(({id}) => selectIsPushingTo(state, id)),
  );
  const claim = sending
    ? t('settings.status.sending')
    : t(`card.verdict.${verdict}`);
  const tone = sending ? 'info' : tones[verdict];
  return named ? (
    <View accessible>
      <Note strong tone={tone} text={claim} />
      <AppText
        kind="small"
        colour="text">{`${deviceNames(t, devices)} · ${age}`}</AppText>
    </View>
  ) : (
    <Note tone={tone} text={`${claim} · ${age}`} />
  );
};
