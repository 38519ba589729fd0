import {
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useState,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  countFilters,
  noFilter,
  prepareSearch,
  type DiveFilter,
} from '../../diving';
import {diveLimits} from '../../models';
import {selectDivesNewestFirst, selectUser, useAppSelector} from '../../store';
import {gutter, layout} from '../../stylesheets';
import {useFormat} from '../format';
import {Button, IconButton, Page, TextField} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {DiveList} from './DiveList';
import {FilterSheet} from './FilterSheet';

export const Logbook = ({navigation}: ScreenProps<'Logbook'>): ReactElement => {
  const {t} = useFormat();
  const signedIn = useAppSelector(state => selectUser(state) !== null);
  const dives = useAppSelector(selectDivesNewestFirst);
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<DiveFilter>(noFilter);
  const [filtering, setFiltering] = useState(false);
  const query = useDeferredValue(typed).trim();
  const active = countFilters(filter);
  const showAll = useCallback(() => {
    setTyped('');
    setFilter(noFilter);
  }, []);

  // An empty logbook shows no search or filters, so none may stay on unseen.
  if (dives.length === 0 && (typed !== '' || active > 0)) {
    showAll();
  }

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
      <DiveList filter={filter} query={query} onShowAll={showAll} />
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

const styles = StyleSheet.create({
  search: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    paddingHorizontal: gutter,
    paddingTop: 8,
  },
  filter: {minHeight: 50, maxWidth: '50%'},
});
