import {useLayoutEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {feedTabs, type FeedTab} from '../../models';
import {
  refreshCommunity,
  useAppDispatch,
  usePostsInfiniteQuery,
} from '../../store';
import {gutter, layout} from '../../stylesheets';
import {useFormat} from '../format';
import {AppText, Button, Choice, EmptyState, IconButton} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {PagedList, useSignedIn} from '../remote';
import {renderPost} from './PostLists';
import {TrendsRow} from './TrendsRow';

export const FeedView = ({navigation}: ScreenProps<'Feed'>): ReactElement => {
  const {t} = useFormat();
  const signedIn = useSignedIn();
  const [tab, setTab] = useState<FeedTab>('global');
  const query = usePostsInfiniteQuery({tab});
  const dispatch = useAppDispatch();

  useLayoutEffect(
    () =>
      navigation.setOptions({
        headerRight: () => (
          <IconButton
            icon="sync"
            colour="onBrand"
            label={t('community.refresh')}
            onPress={() => dispatch(refreshCommunity)}
          />
        ),
      }),
    [dispatch, navigation, t],
  );

  return (
    <PagedList
      footer={
        signedIn ? (
          <Button
            kind="main"
            icon="edit"
            label={t('community.composer.open')}
            onPress={() => navigation.push('Composer')}
          />
        ) : (
          <AppText colour="muted" centred>
            {t('community.guest')}
          </AppText>
        )
      }
      above={
        <View style={styles.tabs}>
          <Choice
            bare
            label={t('community.tabs.label')}
            options={feedTabs
              .filter(value => signedIn || value !== 'following')
              .map(value => ({value, label: t(`community.tabs.${value}`)}))}
            value={tab}
            onChange={setTab}
          />
        </View>
      }
      listKey={tab}
      query={query}
      render={renderPost}
      empty={<EmptyState icon="community" text={t(`community.empty.${tab}`)} />}
      header={
        signedIn && (
          <>
            <View style={layout.wrap}>
              <Button
                icon="pin"
                label={t('spots.map')}
                style={layout.share}
                onPress={() => navigation.push('SpotsMap')}
              />
              <Button
                icon="tip"
                label={t('tips.title')}
                style={layout.share}
                onPress={() => navigation.push('Tips')}
              />
            </View>
            {tab === 'spots' && <TrendsRow />}
          </>
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  tabs: {paddingHorizontal: gutter, paddingTop: 8},
});
