import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {listRefusedDives, useLoad, type RefusedDive} from '../../store';
import {useFormat} from '../format';
import {AppText, Banner, Button} from '../generic';
import {useAppNavigation} from '../navigation/routes';

const mostListed = 20;

type BannerProps = {dives: RefusedDive[]; onReadAgain?: () => void};

export const RefusedBanner = ({
  dives,
  onReadAgain,
}: BannerProps): ReactElement | null => {
  const format = useFormat();
  const {t} = format;
  return dives.length > 0 ? (
    <Banner
      tone="caution"
      title={t('diveImport.rejected', {count: dives.length})}
      text={t('diveImport.rejectedText')}>
      {dives.slice(0, mostListed).map(({index, startAt, fault}, place) => (
        <AppText key={place}>
          {t('diveImport.rejectedLine', {
            dive: startAt
              ? format.dateTime(startAt)
              : index === null
                ? t('diveImport.unnamed')
                : t('diveImport.byIndex', {index}),
            reason: t(`diveImport.faults.${fault}`),
          })}
        </AppText>
      ))}
      {dives.length > mostListed && (
        <AppText>
          {t('diveImport.rejectedMore', {number: dives.length - mostListed})}
        </AppText>
      )}
      {onReadAgain && (
        <Button
          icon="sync"
          label={t('diveImport.readAgain')}
          onPress={onReadAgain}
        />
      )}
    </Banner>
  ) : null;
};

/** The dives of this computer that could not be imported. Nothing, if there are none. */
export const RefusedDives = ({deviceId}: {deviceId: string}): ReactElement => {
  const navigation = useAppNavigation();
  const listed = useLoad(listRefusedDives, deviceId, useIsFocused());
  return (
    <RefusedBanner
      dives={listed?.ok ? listed.value : []}
      onReadAgain={() =>
        navigation.navigate('DiveImport', {deviceId, readRefused: true})
      }
    />
  );
};
