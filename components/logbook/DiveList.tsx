import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {countFilters, findDives, type DiveFilter} from '../../diving';
import type {Dive} from '../../models';
import {
  selectDiveNumbers,
  selectDivesNewestFirst,
  selectDiveTotals,
  selectPairedDevices,
  selectRecordsComplete,
  selectUser,
  useAppSelector,
  useSyncRefresh,
} from '../../store';
import {gutter, layout, themed} from '../../stylesheets';
import {totalTimeText, useFormat} from '../format';
import {Button, EmptyState, LiveText, Loading} from '../generic';
import {useAppNavigation} from '../navigation/routes';
import {DiveRow} from './DiveRow';

/** `found` is given while a search or a filter narrows the list. */
const TotalsBar = ({found}: {found: number | null}): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const totals = useAppSelector(state =>
    selectRecordsComplete(state) ? selectDiveTotals(state) : null,
  );
  const summary =
    totals &&
    (found === null
      ? t('logbook.totals', {
          count: totals.dives,
          time: totalTimeText(t, format, totals.bottomSec),
        })
      : t('logbook.found', {count: found}));
  return (
    <View style={styles.totals}>
      <LiveText style={layout.fill}>
        {summary ?? t('logbook.readingOlder')}
      </LiveText>
      <Button
        kind="quiet"
        icon="chart"
        label={t('progress.title')}
        onPress={() => navigation.navigate('Progress')}
      />
    </View>
  );
};

/** Syncs the one paired computer, or leads to where one is paired or chosen. */
const SyncButton = (): ReactElement => {
  const {t} = useFormat();
  const navigation = useAppNavigation();
  const [only, other] = useAppSelector(selectPairedDevices);
  const open = (): void =>
    only && !other
      ? navigation.navigate('DiveImport', {deviceId: only.id})
      : navigation.navigate('Home', {
          screen: 'DevicesTab',
          params: {screen: 'Devices', pop: true},
        });
  return (
    <Button icon="sync" label={t('logbook.syncComputer')} onPress={open} />
  );
};

// A dive that is added at the top must come into view, and not push the view down.
const followTop = {disabled: true};

/** Each keystroke of a search redraws every row, so fewer are drawn ahead then. */
const drawDistance = {usual: 250, searching: 80};

const idOf = (dive: Dive): string => dive.id;

type Props = {filter: DiveFilter; query: string; onShowAll: () => void};

/** The dives that match, and their totals. It is drawn apart from the search box, so typing never waits for it. */
export const DiveList = memo(
  ({filter, query, onShowAll}: Props): ReactElement => {
    const {t, units} = useFormat();
    const styles = useStyles();
    const navigation = useAppNavigation();
    const refresh = useSyncRefresh();
    const signedIn = useAppSelector(state => selectUser(state) !== null);
    const dives = useAppSelector(selectDivesNewestFirst);
    const numbers = useAppSelector(selectDiveNumbers);
    const narrowed = countFilters(filter) > 0 || query !== '';
    const found = useMemo(
      () => findDives(dives, filter, query, units),
      [dives, filter, query, units],
    );
    const open = useCallback(
      (diveId: string) => navigation.navigate('LoggedDive', {diveId}),
      [navigation],
    );
    const renderItem = useCallback(
      ({item}: {item: Dive}) => (
        <DiveRow
          dive={item}
          number={numbers?.get(item.id)}
          overlapped={
            numbers?.has(item.id) === false && item.source !== 'simulated'
          }
          onPress={open}
        />
      ),
      [numbers, open],
    );

    const list = useRef<FlashListRef<Dive>>(null);
    useLayoutEffect(() => {
      list.current?.scrollToOffset({offset: 0, animated: false});
    }, [filter, query]);

    const nothing =
      dives.length > 0 ? (
        <EmptyState icon="search" text={t('logbook.noMatch')}>
          <Button label={t('logbook.showAll')} onPress={onShowAll} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="logbook"
          text={t(signedIn ? 'logbook.empty' : 'logbook.emptyGuest')}>
          {signedIn && <SyncButton />}
        </EmptyState>
      );
    return (
      <>
        <FlashList
          ref={list}
          {...(signedIn && refresh)}
          data={found}
          keyExtractor={idOf}
          drawDistance={query ? drawDistance.searching : drawDistance.usual}
          maintainVisibleContentPosition={followTop}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.rows}
          ListEmptyComponent={numbers ? nothing : Loading}
          renderItem={renderItem}
        />
        <TotalsBar found={narrowed ? found.length : null} />
      </>
    );
  },
);

const useStyles = themed(palette => ({
  rows: {paddingHorizontal: gutter, paddingVertical: 8},
  totals: {
    ...layout.row,
    paddingLeft: gutter,
    paddingRight: 4,
    backgroundColor: palette.panel,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
  },
}));
