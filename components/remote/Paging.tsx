import {FlashList} from '@shopify/flash-list';
import {
  Fragment,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Paged} from '../../models';
import {gutter, layout} from '../../stylesheets';
import {AppText, Button, Loading, Section} from '../generic';
import {QueryStatus} from './Remote';
import {useFresh, type Query} from './useFresh';

type PagedQuery<Item> = Query<{pages: Paged<Item>[]}> & {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
};

type ListProps<Item> = {
  query: PagedQuery<Item>;
  render: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactNode;
  /** What pulling the list down does, if more than fetching it again. */
  onRefresh?: () => unknown;
};

/** A long list that fetches its next page as the reader nears the end. */
export const PagedList = <Item extends {id: string}>({
  query,
  render,
  empty,
  header,
  onRefresh = query.refetch,
}: ListProps<Item>): ReactElement => {
  const pages = useFresh(query).currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);
  const [pulled, setPulled] = useState(false);
  const [scrolled, setScrolled] = useState(false);
  const nextPageFailed = query.isFetchNextPageError;
  return (
    <FlashList
      data={items ?? []}
      keyExtractor={item => item.id}
      renderItem={({item}) => render(item)}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // New items push the list down only for a reader who is at its top.
      maintainVisibleContentPosition={{disabled: !scrolled}}
      onScroll={({nativeEvent}) => setScrolled(nativeEvent.contentOffset.y > 0)}
      contentContainerStyle={styles.content}
      refreshing={pulled}
      onRefresh={async () => {
        setPulled(true);
        await onRefresh();
        setPulled(false);
      }}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <View style={layout.stack}>
          {header}
          {!nextPageFailed && <QueryStatus query={query} />}
        </View>
      }
      ListEmptyComponent={items && !query.error ? empty : null}
      ListFooterComponent={
        nextPageFailed ? (
          <QueryStatus query={{...query, refetch: query.fetchNextPage}} />
        ) : query.isFetchingNextPage ? (
          <Loading />
        ) : null
      }
    />
  );
};

export const previewSize = 3;

type PreviewProps<Item> = {
  title: string;
  /** Without it, an empty list is left out. */
  empty?: string;
  query: PagedQuery<Item>;
  render: (item: Item) => ReactElement;
  onSeeAll: () => void;
};

/** The start of a long list, as a section of a page. */
export const Preview = <Item extends {id: string}>({
  title,
  empty,
  query,
  render,
  onSeeAll,
}: PreviewProps<Item>): ReactElement | null => {
  const {t} = useTranslation();
  const items = useFresh(query).currentData?.pages[0]?.items;
  // Offline, the page around it already says so.
  if ((query.error === 'offline' && !items) || (!empty && !items?.length)) {
    return null;
  }
  return (
    <Section title={title}>
      <QueryStatus query={query} />
      {items?.length === 0 && <AppText colour="muted">{empty}</AppText>}
      {items?.length ? (
        <View>
          {items.map(item => (
            <Fragment key={item.id}>{render(item)}</Fragment>
          ))}
        </View>
      ) : null}
      {query.hasNextPage && (
        <Button label={t('community.seeAll')} onPress={onSeeAll} />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: gutter, paddingVertical: 8},
});
