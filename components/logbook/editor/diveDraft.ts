import moment from 'moment';
import {
  blankDive,
  clockFormat,
  readMix,
  readTime,
  roundTo,
  temperatureIn,
  temperatureToCelsius,
  waterRangeC,
  type NumberRule,
} from '../../../diving';
import {
  diveLimits,
  mixFault,
  type Dive,
  type Gas,
  type Units,
} from '../../../models';
import {depthText, FieldReader, type Wording} from '../../common/fieldReader';
import type {MixText} from '../../common/MixFields';
import type {DraftReading} from '../../common/useDraftForm';

const keptAsTheyAre = [
  'siteName',
  'siteId',
  'sitePosition',
  'notes',
  'shopId',
  'photoKeys',
  'privacy',
] as const;

/** A dive as it stands in the editor. */
export type DiveDraft = Pick<
  Dive,
  (typeof keptAsTheyAre)[number] | 'photoTags'
> & {
  date: string;
  time: string;
  maxDepth: string;
  duration: string;
  temperature: string;
  visibility: string;
  buddies: string;
  gases: MixText[];
};

const clearestM = 100;

const durationRule: NumberRule = {
  unit: 'min',
  min: 0.1,
  max: diveLimits.durationSec / 60,
  decimals: 2,
};

export const temperatureRule = (units: Units): NumberRule => ({
  unit: units === 'metric' ? 'celsius' : 'fahrenheit',
  min: temperatureIn(units, waterRangeC.min),
  max: temperatureIn(units, waterRangeC.max),
  decimals: 2,
});

export const draftOfDive = (
  {format}: Wording,
  saved: Dive | undefined,
): DiveDraft => {
  const dive = saved ?? {...blankDive, startAt: moment().format(clockFormat)};
  const {siteName, siteId, sitePosition, notes, shopId} = dive;
  const {photoKeys, photoTags, privacy, minTempC} = dive;
  return {
    ...{siteName, siteId, sitePosition, notes, shopId},
    ...{photoKeys, photoTags, privacy},
    date: format.date(dive.startAt),
    time: dive.startAt.slice(11, 16),
    maxDepth: saved ? depthText(format, dive.maxDepthM) : '',
    duration: saved ? format.number(dive.durationSec / 60, 1) : '',
    temperature:
      minTempC === null
        ? ''
        : format.number(temperatureIn(format.units, minTempC), 1),
    visibility: depthText(format, dive.visibilityM),
    buddies: dive.buddies.join(', '),
    gases: dive.gases.map(({o2, he, role}) => ({
      o2: String(o2),
      he: String(he),
      role,
    })),
  };
};

const readStart = (
  {t}: Wording,
  fields: FieldReader<DiveDraft>,
  draft: DiveDraft,
  savedStart = '',
): string => {
  const day = fields.touched('date')
    ? fields.date('date', {required: true})
    : savedStart.slice(0, 10);
  const time = readTime(draft.time.trim() || '0');
  if (!time) {
    fields.errors.time = t('dateField.notTime');
  }
  return `${day}T${fields.touched('time') ? `${time}:00` : savedStart.slice(11)}`;
};

/** Null if a mix is impossible. A gas that is as it was keeps its switch depth. */
const readGases = (typed: MixText[], saved: Gas[]): Gas[] | null => {
  const gases = typed.flatMap(({o2, he, role}) => {
    const {mix} = readMix(o2, he);
    const same = saved.find(
      gas => gas.o2 === mix?.o2 && gas.he === mix.he && gas.role === role,
    );
    return mix && !mixFault(mix) ? (same ?? {...mix, role}) : [];
  });
  return gases.length === typed.length ? gases : null;
};

/** Reads the fields that were touched, and leaves out the rest. */
export const readDiveDraft = (
  wording: Wording,
  draft: DiveDraft,
  opened: DiveDraft,
  saved: Dive | undefined,
): DraftReading<DiveDraft, Partial<Dive>> => {
  const {t, format} = wording;
  const fields = new FieldReader(wording, draft, saved ? opened : null);
  const changes: Partial<Dive> = fields.copies([...keptAsTheyAre]);
  if (fields.touched('date') || fields.touched('time')) {
    changes.startAt = readStart(wording, fields, draft, saved?.startAt);
  }
  if (fields.touched('maxDepth')) {
    changes.maxDepthM =
      fields.depthM('maxDepth', 0.1, diveLimits.depthM, true) ?? 0;
  }
  if (fields.touched('duration')) {
    const minutes = fields.number('duration', durationRule, true) ?? 0;
    changes.durationSec = Math.round(minutes * 60);
  }
  if (fields.touched('temperature')) {
    const typed = fields.number('temperature', temperatureRule(format.units));
    changes.minTempC =
      typed === null
        ? null
        : roundTo(temperatureToCelsius(format.units, typed), 4);
  }
  if (fields.touched('visibility')) {
    changes.visibilityM = fields.depthM('visibility', 0, clearestM);
  }
  if (fields.touched('buddies')) {
    const {buddies: most, buddyLength: length} = diveLimits;
    const names = draft.buddies
      .split(/[,;，、\n]/)
      .flatMap(name => name.trim() || []);
    changes.buddies = names;
    if (names.length > most || names.some(name => name.length > length)) {
      fields.errors.buddies = t('logbook.editor.buddiesLimit', {most, length});
    }
  }
  if (fields.touched('gases')) {
    const gases = readGases(draft.gases, saved?.gases ?? []);
    changes.gases = gases ?? [];
    if (!gases) {
      fields.errors.gases = t('logbook.editor.impossibleGas');
    }
  }
  if (fields.touched('photoTags') || fields.touched('photoKeys')) {
    changes.photoTags = Object.fromEntries(
      draft.photoKeys.flatMap(key => {
        const species = draft.photoTags[key]?.species.trim() ?? '';
        const rig = draft.photoTags[key]?.rig.trim() ?? '';
        return species || rig ? [[key, {species, rig}]] : [];
      }),
    );
  }
  return {value: changes, errors: fields.errors};
};
