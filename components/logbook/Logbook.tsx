import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  countFilters,
  findDives,
  noFilter,
  prepareSearch,
  type DiveFilter,
} from '../../diving';
import {diveLimits, type Dive} from '../../models';
import {
  selectDiveNumbers,
  selectDivesNewestFirst,
  selectDiveTotals,
  selectPairedDevices,
  checkStoredDives,
  useAppDispatch,
  useSyncRefresh,
  selectRecordsComplete,
  selectUser,
  useAppSelector,
} from '../../store';
import {gutter, layout, themed} from '../../stylesheets';
import {totalTimeText, useFormat} from '../format';
import {
  Button,
  LiveText,
  EmptyState,
  IconButton,
  Loading,
  Page,
  TextField,
} from '../generic';
import {useAppNavigation, type ScreenProps} from '../navigation/routes';
import {DiveRow} from './DiveRow';
import {FilterSheet} from './FilterSheet';
import {GuestOffer} from './GuestOffer';

/** `found` is given while a search or a filter narrows the list. */
const TotalsBar = ({found}: {found: number | null}): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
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
  const {t} = useTranslation();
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

export const Logbook = ({navigation}: ScreenProps<'Logbook'>): ReactElement => {
  const {t} = useTranslation();
  const styles = useStyles();
  const signedIn = useAppSelector(state => selectUser(state) !== null);
  const dives = useAppSelector(selectDivesNewestFirst);
  const numbers = useAppSelector(selectDiveNumbers);
  const complete = useAppSelector(selectRecordsComplete);
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<DiveFilter>(noFilter);
  const {units} = useFormat();
  const refresh = useSyncRefresh();

  const [filtering, setFiltering] = useState(false);
  const query = useDeferredValue(typed).trim();
  const active = countFilters(filter);
  const narrowed = active > 0 || query !== '';
  const found = useMemo(
    () => (narrowed ? findDives(dives, filter, query, units) : dives),
    [dives, filter, narrowed, query, units],
  );
  const open = useCallback(
    (diveId: string) => navigation.navigate('LoggedDive', {diveId}),
    [navigation],
  );

  const list = useRef<FlashListRef<Dive>>(null);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [filter, query]);

  const dispatch = useAppDispatch();
  useEffect(() => {
    if (complete) {
      dispatch(checkStoredDives());
    }
  }, [complete, dispatch]);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        signedIn && (
          <IconButton
            icon="plus"
            colour="onBrand"
            label={t('logbook.add')}
            onPress={() => navigation.navigate('DiveEditor')}
          />
        ),
    });
  }, [navigation, signedIn, t]);

  const nothing =
    dives.length > 0 ? (
      <EmptyState icon="search" text={t('logbook.noMatch')}>
        <Button
          label={t('logbook.showAll')}
          onPress={() => {
            setTyped('');
            setFilter(noFilter);
          }}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon="logbook"
        text={t(signedIn ? 'logbook.empty' : 'logbook.emptyGuest')}>
        {signedIn && <SyncButton />}
      </EmptyState>
    );

  return (
    <Page list>
      {dives.length > 0 && (
        <View style={styles.search}>
          <TextField
            label={t('logbook.search')}
            returnKeyType="search"
            clearButtonMode="while-editing"
            autoCorrect={false}
            maxLength={diveLimits.nameLength}
            value={typed}
            onFocus={() => prepareSearch(dives)}
            onChangeText={setTyped}
            style={layout.fill}
          />
          <Button
            kind={active > 0 ? 'main' : 'plain'}
            icon="filter"
            label={
              active > 0
                ? t('logbook.filters.active', {number: active})
                : t('logbook.filters.title')
            }
            onPress={() => setFiltering(true)}
            style={styles.filter}
          />
        </View>
      )}
      <FlashList
        ref={list}
        {...(signedIn && refresh)}
        data={found}
        extraData={numbers}
        keyExtractor={dive => dive.id}
        maintainVisibleContentPosition={followTop}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.rows}
        ListHeaderComponent={signedIn ? GuestOffer : null}
        ListEmptyComponent={complete ? nothing : Loading}
        renderItem={({item}) => (
          <DiveRow
            dive={item}
            number={numbers?.get(item.id)}
            overlapped={
              numbers?.has(item.id) === false && item.source !== 'simulated'
            }
            onPress={open}
          />
        )}
      />
      <TotalsBar found={narrowed ? found.length : null} />
      {filtering && (
        <FilterSheet
          filter={filter}
          onClose={() => setFiltering(false)}
          onApply={applied => {
            setFilter(applied);
            setFiltering(false);
          }}
        />
      )}
    </Page>
  );
};

const useStyles = themed(palette => ({
  search: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    paddingHorizontal: gutter,
    paddingTop: 8,
  },
  filter: {minHeight: 50, maxWidth: '50%'},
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
