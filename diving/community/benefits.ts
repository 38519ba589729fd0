import moment from 'moment';
import type {DeviceModel, Offer} from '../../models';

/** The last day of cover. From 29 February it is the 28th. */
export const warrantyEndOf = (registeredAt: Date, months: number): string =>
  moment
    .utc(registeredAt)
    .locale('en')
    .add(months, 'months')
    .format('YYYY-MM-DD');

/** Days are `YYYY-MM-DD`, and the last one counts. */
export const stillValid = (lastDay: string, today: string): boolean =>
  lastDay >= today;

export const currentOffers = (
  offers: Offer[],
  owned: DeviceModel[],
  today: string,
): Offer[] =>
  offers.filter(
    offer =>
      stillValid(offer.validUntil, today) &&
      offer.deviceModels.some(model => owned.includes(model)),
  );
