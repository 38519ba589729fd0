import {FlashList} from '@shopify/flash-list';
import {
  Fragment,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Paged} from '../../models';
import {useConnectionFailure} from '../../store';
import {gutter, layout} from '../../stylesheets';
import {useFormat} from '../format';
import {AppText, Button, Loading, Section} from '../generic';
import {OnlinePage, QueryStatus} from './Remote';
import {useRefetchOnReturn, type Query} from './queries';

type PagedQuery<Item> = Query<{pages: Paged<Item>[]}> & {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
};

type ListProps<Item> = {
  query: PagedQuery<Item>;
  render: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactNode;
  /** These two stay in view while the list scrolls. */
  above?: ReactNode;
  footer?: ReactNode;
  /** A change of it starts the list from its top. */
  listKey?: string;
};

/** A page of one long list, which fetches more as the reader nears the end. */
export const PagedList = <Item extends {id: string}>({
  query,
  render,
  empty,
  header,
  above,
  footer,
  listKey,
}: ListProps<Item>): ReactElement => {
  const pages = useRefetchOnReturn(query).currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);
  const [pulled, setPulled] = useState(false);
  const [scrolled, setScrolled] = useState(false);
  const [endReachedAt, setEndReachedAt] = useState(-1);
  const {hasNextPage, isFetching, error, fetchNextPage} = query;
  // The end may be reached offline, or during a refresh. The next page then follows that.
  const wantsMore =
    endReachedAt === items?.length && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (wantsMore) {
      fetchNextPage();
    }
  }, [fetchNextPage, wantsMore]);
  return (
    <OnlinePage list footer={footer}>
      {above}
      <FlashList
        key={listKey}
        data={items ?? []}
        keyExtractor={item => item.id}
        renderItem={({item}) => render(item)}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        // New items push the list down only for a reader who is at its top.
        maintainVisibleContentPosition={{disabled: !scrolled}}
        onScroll={({nativeEvent}) =>
          setScrolled(nativeEvent.contentOffset.y > 0)
        }
        contentContainerStyle={styles.content}
        refreshing={pulled}
        onRefresh={async () => {
          setPulled(true);
          await query.refetch();
          setPulled(false);
        }}
        onEndReached={() => setEndReachedAt(items?.length ?? -1)}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          <View style={layout.stack}>
            {header}
            <QueryStatus query={query} />
          </View>
        }
        ListEmptyComponent={items && !query.error ? empty : null}
        ListFooterComponent={query.isFetchingNextPage ? <Loading /> : null}
      />
    </OnlinePage>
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
  const {t} = useFormat();
  const items = useRefetchOnReturn(query).currentData?.pages[0]?.items;
  const disconnected = useConnectionFailure() !== null;
  if ((disconnected && !items) || (!empty && !items?.length)) {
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
