import type {TFunction} from 'i18next';
import {gearTypes, type GearType} from '../../diving';
import type {GearItem} from '../../models';

export const knownType = ({type}: Pick<GearItem, 'type'>): GearType =>
  gearTypes.find(known => known === type) ?? 'other';

export const gearName = (t: TFunction, item: GearItem): string =>
  `${item.brand} ${item.model}`.trim() || t(`gear.types.${knownType(item)}`);
