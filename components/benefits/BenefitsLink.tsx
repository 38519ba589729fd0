import type {ReactElement} from 'react';
import {useTicketsInfiniteQuery} from '../../store';
import {useFormat} from '../format';
import {LinkRow} from '../generic';
import {useAppNavigation} from '../navigation';
import {useBenefits} from '../remote';

/** For an owner. A former owner keeps the way to their support requests. */
export const BenefitsLink = (): ReactElement | null => {
  const {t} = useFormat();
  const navigation = useAppNavigation();
  const owned = useBenefits().currentData?.registrations.length;
  const tickets = useTicketsInfiniteQuery(undefined, {skip: owned !== 0});
  return owned || tickets.data?.pages[0]?.items.length ? (
    <LinkRow
      icon={owned ? 'gift' : 'comment'}
      title={t(owned ? 'benefits.title' : 'benefits.tickets')}
      onPress={() => navigation.push('Benefits')}
    />
  ) : null;
};
