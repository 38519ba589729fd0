import type {TFunction} from 'i18next';
import {gearTypes, type GearType, type NumberRule} from '../../diving';
import {gearLimits, type GearItem} from '../../models';
import {FieldReader, type Wording} from '../common/fieldReader';
import type {DraftReading} from '../common/useDraftForm';

export type GearDraft = Record<
  | 'type'
  | 'brand'
  | 'model'
  | 'serial'
  | 'purchasedAt'
  | 'interval'
  | 'lastServiceAt'
  | 'notes',
  string
>;

const intervalRule: NumberRule = {
  unit: 'months',
  min: 1,
  max: gearLimits.intervalMonths,
  decimals: 0,
};

export const knownType = ({type}: Pick<GearItem, 'type'>): GearType =>
  gearTypes.find(known => known === type) ?? 'other';

export const gearName = (t: TFunction, item: GearItem): string =>
  `${item.brand} ${item.model}`.trim() || t(`gear.types.${knownType(item)}`);

export const draftOfGear = (
  {format}: Wording,
  item: GearItem | undefined,
): GearDraft => ({
  type: item ? knownType(item) : gearTypes[0],
  brand: item?.brand ?? '',
  model: item?.model ?? '',
  serial: item?.serial ?? '',
  purchasedAt: item?.purchasedAt ? format.date(item.purchasedAt) : '',
  interval: String(item?.serviceIntervalMonths ?? ''),
  lastServiceAt: item?.lastServiceAt ? format.date(item.lastServiceAt) : '',
  notes: item?.notes ?? '',
});

/** Reads the fields that were touched. `opened` is null for a new item. */
export const readGearDraft = (
  wording: Wording,
  draft: GearDraft,
  opened: GearDraft | null,
): DraftReading<GearDraft, Partial<GearItem>> => {
  const fields = new FieldReader(wording, draft, opened);
  const changes: Partial<GearItem> = fields.copies([
    'type',
    'brand',
    'model',
    'serial',
    'notes',
  ]);
  for (const name of ['purchasedAt', 'lastServiceAt'] as const) {
    if (fields.touched(name)) {
      changes[name] = fields.date(name, {needsYear: true});
    }
  }
  if (fields.touched('interval')) {
    changes.serviceIntervalMonths = fields.number('interval', intervalRule);
  }
  if (
    draft.interval.trim() &&
    !`${draft.purchasedAt}${draft.lastServiceAt}`.trim()
  ) {
    fields.errors.lastServiceAt = wording.t('gear.needsDate');
  }
  return {value: changes, errors: fields.errors};
};
