import {useLayoutEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {feedTabs, type FeedTab} from '../../models';
import {selectUser, useAppSelector, usePostsInfiniteQuery} from '../../store';
import {gutter, layout} from '../../stylesheets';
import {Button, Choice, EmptyState, IconButton, Page, Words} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {TrendsRow} from '../spots/TrendsRow';
import {PagedList} from './Paging';
import {renderPost} from './PostLists';
import {sharesLine} from './wrapping';

export const FeedView = ({navigation}: ScreenProps<'Feed'>): ReactElement => {
  const {t} = useTranslation();
  const signedIn = useAppSelector(state => selectUser(state) !== null);
  const [tab, setTab] = useState<FeedTab>('global');
  const query = usePostsInfiniteQuery({tab});
  const {refetch} = query;

  useLayoutEffect(
    () =>
      navigation.setOptions({
        headerRight: () => (
          <IconButton
            icon="sync"
            colour="onBrand"
            label={t('community.refresh')}
            onPress={() => refetch({refetchCachedPages: false})}
          />
        ),
      }),
    [navigation, refetch, t],
  );

  return (
    <Page
      list
      footer={
        signedIn ? (
          <Button
            kind="main"
            icon="edit"
            label={t('community.composer.open')}
            onPress={() => navigation.push('Composer')}
          />
        ) : (
          <Words colour="muted" centred>
            {t('community.guest')}
          </Words>
        )
      }>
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
      <PagedList
        key={tab}
        query={query}
        onRefresh={() => refetch({refetchCachedPages: false})}
        render={renderPost}
        empty={
          <EmptyState icon="community" text={t(`community.empty.${tab}`)} />
        }
        header={
          signedIn && (
            <>
              <View style={layout.wrap}>
                <Button
                  icon="pin"
                  label={t('spots.map')}
                  style={sharesLine}
                  onPress={() => navigation.push('SpotsMap')}
                />
                <Button
                  icon="tip"
                  label={t('tips.title')}
                  style={sharesLine}
                  onPress={() => navigation.push('Tips')}
                />
              </View>
              {tab === 'spots' && <TrendsRow />}
            </>
          )
        }
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  tabs: {paddingHorizontal: gutter, paddingTop: 8},
});
