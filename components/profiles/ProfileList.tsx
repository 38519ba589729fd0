import {FlashList} from '@shopify/flash-list';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {starterNames} from '../../diving';
import type {Profile} from '../../models';
import {
  selectIsPushing,
  selectProfiles,
  useAppSelector,
  useSyncRefresh,
} from '../../store';
import {layout} from '../../stylesheets';
import {profileName, useFormat} from '../format';
import {
  AppText,
  Button,
  EmptyState,
  LinkRow,
  Page,
  Sheet,
  useStableCallback,
} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {usePushProfile} from '../push/usePushProfile';
import {readClipboard} from './clipboard';
import {OpenProfileLink} from './ProfileLinks';
import {ProfileRow, rowWords} from './ProfileRow';

const keepScrollOffset = {disabled: true};

export const ProfileList = ({
  route,
  navigation,
}: ScreenProps<'Profiles'>): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const deviceId = route.params?.deviceId;
  const profiles = useAppSelector(selectProfiles);
  const pushing = useAppSelector(selectIsPushing);
  const rows = useMemo(() => {
    const byWords = new Map<string, Profile[]>();
    return profiles.map(profile => {
      const words = JSON.stringify(rowWords(t, format, profile));
      const alike = byWords.get(words) ?? [];
      alike.push(profile);
      byWords.set(words, alike);
      return {profile, alike};
    });
  }, [format, profiles, t]);
  const pushProfile = usePushProfile();
  const [pasted, setPasted] = useState<string | null>(null);
  const closeLink = useCallback(() => setPasted(null), []);
  const [starting, setStarting] = useState(false);
  const onOpen = useStableCallback(({id}: Profile) =>
    navigation.navigate('ProfileEditor', {profileId: id, deviceId}),
  );
  const onPush = useStableCallback((profile: Profile) =>
    pushProfile({...profile, name: profileName(t, format, profile)}, deviceId),
  );
  return (
    <Page
      list
      footer={
        <View style={layout.wrap}>
          <Button
            icon="paste"
            label={t('share.paste')}
            onPress={() => readClipboard().then(setPasted, () => setPasted(''))}
            style={layout.share}
          />
          <Button
            kind={profiles.length > 0 ? 'plain' : 'main'}
            icon="plus"
            label={t('profiles.create')}
            onPress={() => setStarting(true)}
            style={layout.share}
          />
        </View>
      }>
      <FlashList
        data={rows}
        extraData={pushing}
        keyExtractor={({profile}) => profile.id}
        maintainVisibleContentPosition={keepScrollOffset}
        {...useSyncRefresh()}
        renderItem={({item}) => (
          <ProfileRow
            {...item}
            pushing={pushing}
            onOpen={onOpen}
            onPush={onPush}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon="profiles" text={t('profiles.empty')} />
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
      {pasted !== null && <OpenProfileLink link={pasted} onDone={closeLink} />}
    </Page>
  );
};
