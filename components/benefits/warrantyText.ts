import type {TFunction} from 'i18next';
import {localDay} from '../../diving';
import {stillValid} from '../../diving/community';
import type {Registration} from '../../models';
import type {Format} from '../format';

export const warrantyText = (
  t: TFunction,
  format: Format,
  {warrantyEnd, extendedWarranty}: Registration,
): string => {
  const running = extendedWarranty ? 'extended' : 'covered';
  const state = stillValid(warrantyEnd, localDay()) ? running : 'ended';
  return t(`benefits.${state}`, {date: format.date(warrantyEnd)});
};
