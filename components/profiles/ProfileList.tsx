import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {starterNames} from '../../diving';
import type {Profile} from '../../models';
import {selectIsPushing, selectProfiles, useAppSelector} from '../../store';
import {
  Button,
  EmptyState,
  LinkRow,
  Page,
  Sheet,
  useStableCallback,
  AppText,
} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {usePushFlow} from '../push/usePushFlow';
import {ProfileRow} from './ProfileRow';

const keepScrollOffset = {disabled: true};

export const ProfileList = ({
  route,
  navigation,
}: ScreenProps<'Profiles'>): ReactElement => {
  const {t} = useTranslation();
  const deviceId = route.params?.deviceId;
  const profiles = useAppSelector(selectProfiles);
  const pushing = useAppSelector(selectIsPushing);
  const pushFlow = usePushFlow(deviceId);
  const [starting, setStarting] = useState(false);
  const onOpen = useStableCallback(({id}: Profile) =>
    navigation.navigate('ProfileEditor', {profileId: id, deviceId}),
  );
  const onPush = useStableCallback((profile: Profile) =>
    pushFlow.begin({profile}),
  );
  return (
    <Page
      list
      footer={
        <Button
          kind={profiles.length > 0 ? 'plain' : 'main'}
          icon="plus"
          label={t('profiles.create')}
          onPress={() => setStarting(true)}
        />
      }>
      <FlashList
        data={profiles}
        extraData={pushing}
        keyExtractor={profile => profile.id}
        maintainVisibleContentPosition={keepScrollOffset}
        renderItem={({item}) => (
          <ProfileRow
            profile={item}
            pushing={pushing}
            onOpen={onOpen}
            onPush={onPush}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon="cylinder" text={t('profiles.empty')} />
        }
      />
      {starting && (
        <Sheet
          title={t('profiles.startFrom')}
          onClose={() => setStarting(false)}>
          <View>
            {starterNames.map(starter => (
              <LinkRow
                key={starter}
                title={t(`profiles.starters.${starter}`)}
                onPress={() => {
                  setStarting(false);
                  navigation.navigate('ProfileEditor', {starter, deviceId});
                }}>
                <AppText kind="small">
                  {t(`profiles.starterHints.${starter}`)}
                </AppText>
              </LinkRow>
            ))}
          </View>
        </Sheet>
      )}
      {pushFlow.sheet}
    </Page>
  );
};
