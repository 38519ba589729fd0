import {depthToMetres, type DiveFilter} from '../../diving';
import {diveLimits} from '../../models';
import {FieldReader, type Wording} from '../common/fieldReader';
import type {DraftReading} from '../common/useDraftForm';

export type FilterDraft = {
  source: DiveFilter['source'] | null;
  fromDate: string;
  toDate: string;
  site: string;
  minDepth: string;
  maxDepth: string;
  gas: DiveFilter['gas'] | null;
};

/** The filters as typed, to open the sheet with again, and as read. */
export type Filters = {draft: FilterDraft; filter: DiveFilter};

export const noFilters: Filters = {
  filter: {},
  draft: {
    source: null,
    fromDate: '',
    toDate: '',
    site: '',
    minDepth: '',
    maxDepth: '',
    gas: null,
  },
};

export const countFilters = ({filter}: Filters): number =>
  [
    filter.source,
    filter.fromDate ?? filter.toDate,
    filter.site,
    filter.minDepthM ?? filter.maxDepthM,
    filter.gas,
  ].filter(value => value !== undefined).length;

export const readFilters = (
  wording: Wording,
  draft: FilterDraft,
): DraftReading<FilterDraft, Filters> => {
  const {t, format} = wording;
  const fields = new FieldReader(wording, draft);
  const fromDate = fields.date('fromDate') ?? undefined;
  const toDate = fields.date('toDate', {ahead: true}) ?? undefined;
  const minM = fields.depthM('minDepth', 0, diveLimits.depthM);
  const maxM = fields.depthM('maxDepth', 0, diveLimits.depthM);
  if (fromDate && toDate && toDate < fromDate) {
    fields.errors.toDate = t('logbook.filters.datesReversed');
  }
  if (minM !== null && maxM !== null && maxM < minM) {
    fields.errors.maxDepth = t('logbook.filters.depthsReversed');
  }
  // A dive that is shown as 60 ft matches a limit of 60 ft.
  const roundingM =
    format.units === 'metric' ? 0.0499 : depthToMetres(format.units, 0.499);
  const filter = {
    fromDate,
    toDate,
    source: draft.source ?? undefined,
    gas: draft.gas ?? undefined,
    site: draft.site.trim() || undefined,
    minDepthM: minM === null ? undefined : minM - roundingM,
    maxDepthM: maxM === null ? undefined : maxM + roundingM,
  };
  return {value: {draft, filter}, errors: fields.errors};
};
