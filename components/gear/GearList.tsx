import {FlashList} from '@shopify/flash-list';
import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {serviceState} from '../../diving';
import type {GearItem} from '../../models';
import {
  saveGearEdit,
  selectGearList,
  useAppSelector,
  useCommand,
  useSyncRefresh,
} from '../../store';
import {gutter} from '../../stylesheets';
import {useFormat} from '../format';
import {Button, ConfirmSheet, EmptyState, Page} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {gearName} from './gearName';
import {GearRow} from './GearRow';
import {useToday} from './useToday';

type ServicedProps = {item: GearItem; today: string; onClose: () => void};

/** Asks first: a slip of the thumb would hide a service that is due. */
const ServicedSheet = ({item, today, onClose}: ServicedProps): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const {run, failure} = useCommand(saveGearEdit);
  const changes = {lastServiceAt: today};
  const dueAt = serviceState({...item, ...changes}, today)?.dueAt ?? today;
  return (
    <ConfirmSheet
      destructive={false}
      title={t('gear.servicedTitle')}
      text={t('gear.servicedText', {
        name: gearName(t, item),
        date: format.date(dueAt),
      })}
      confirmLabel={t('gear.servicedConfirm')}
      failure={failure}
      onConfirm={async () =>
        (await run({gearId: item.id, changes})).ok && onClose()
      }
      onClose={onClose}
    />
  );
};

const byText = new Intl.Collator(undefined, {numeric: true}).compare;
const neverDue = '9999';

/** What is due first comes first. */
export const GearList = ({
  navigation,
}: ScreenProps<'GearList'>): ReactElement => {
  const {t} = useFormat();
  const items = useAppSelector(selectGearList);
  const today = useToday();
  const refresh = useSyncRefresh();
  const [serviced, setServiced] = useState<GearItem | null>(null);
  const rows = useMemo(
    () =>
      items
        .map(item => {
          const service = serviceState(item, today);
          const order = `${service?.dueAt ?? neverDue} ${item.type} ${item.brand} ${item.model}`;
          return {item, service, order};
        })
        .sort((a, b) => byText(a.order, b.order)),
    [items, today],
  );
  return (
    <Page
      list
      footer={
        <Button
          kind="main"
          icon="plus"
          label={t('gear.add')}
          onPress={() => navigation.navigate('GearEditor')}
        />
      }>
      <FlashList
        {...refresh}
        data={rows}
        keyExtractor={({item}) => item.id}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.rows}
        ListEmptyComponent={
          <EmptyState icon="cylinder" text={t('gear.empty')} />
        }
        renderItem={({item: {item, service}}) => (
          <GearRow
            item={item}
            service={service}
            onPress={() => navigation.navigate('GearEditor', {gearId: item.id})}
            onServiced={() => setServiced(item)}
          />
        )}
      />
      {serviced && (
        <ServicedSheet
          item={serviced}
          today={today}
          onClose={() => setServiced(null)}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({rows: {paddingHorizontal: gutter}});
