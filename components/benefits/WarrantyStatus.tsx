import type {ReactElement} from 'react';
import {View} from 'react-native';
import {selectIsWaiting, useAppSelector} from '../../store';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {AppText, LabelledRow} from '../generic';
import {useBenefits} from '../remote';
import {warrantyText} from './warrantyText';

export const WarrantyStatus = ({
  deviceId,
}: {
  deviceId: string;
}): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const {currentData, error, isFetching} = useBenefits();
  const waiting = useAppSelector(state =>
    selectIsWaiting(state, 'device', deviceId),
  );
  const registration = currentData?.registrations.find(
    own => own.deviceId === deviceId,
  );
  const claimed = !registration && !waiting && !isFetching && !error;
  const status = (): string => {
    if (registration) {
      return warrantyText(t, format, registration);
    }
    if (claimed) {
      return t('benefits.notYours');
    }
    if (waiting) {
      return t('benefits.waiting');
    }
    return error ? t('benefits.unknown') : t('common.loading');
  };
  return (
    <View style={layout.tight}>
      <LabelledRow label={t('benefits.warranty')} value={status()} />
      {claimed && <AppText kind="small">{t('benefits.notYoursHint')}</AppText>}
    </View>
  );
};
