import moment from 'moment';
import type {GearItem} from '../../models';
import {dayFormat} from '../input/days';

export const gearTypes = [
  'regulator',
  'bcd',
  'cylinder',
  'computer',
  'rebreather',
  'suit',
  'light',
  'camera',
  'other',
] as const;
export type GearType = (typeof gearTypes)[number];

export const blankGear = {
  type: gearTypes[0],
  brand: '',
  model: '',
  serial: '',
  purchasedAt: null,
  serviceIntervalMonths: null,
  lastServiceAt: null,
  notes: '',
};

const dueSoonDays = 30;

export type ServiceState = {dueAt: string; status: 'due' | 'soon' | 'fine'};

/** Null for gear with no service interval, or no date to count it from. */
export const serviceState = (
  item: Pick<
    GearItem,
    'purchasedAt' | 'lastServiceAt' | 'serviceIntervalMonths'
  >,
  today: string,
): ServiceState | null => {
  const since = item.lastServiceAt ?? item.purchasedAt;
  if (since === null || item.serviceIntervalMonths === null) {
    return null;
  }
  const due = moment.utc(since).add(item.serviceIntervalMonths, 'months');
  const daysLeft = due.diff(moment.utc(today), 'days');
  const ahead = daysLeft <= dueSoonDays ? 'soon' : 'fine';
  return {dueAt: due.format(dayFormat), status: daysLeft <= 0 ? 'due' : ahead};
};
