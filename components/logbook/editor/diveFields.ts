import type {TFunction} from 'i18next';
import moment from 'moment';
import {
  blankDive,
  clockFormat,
  readMix,
  roundTo,
  sameMix,
  temperatureIn,
  temperatureToCelsius,
  waterRangeC,
  type NumberRule,
} from '../../../diving';
import {
  diveLimits,
  diveSchema,
  mixFault,
  type Dive,
  type Gas,
  type Units,
} from '../../../models';
import {
  asIs,
  converted,
  optional,
  type Codec,
  type Codecs,
  type EditForm,
  type InitialValues,
  type Submitted,
} from '../../forms';
import type {MixText} from '../../gases/MixFields';

const visibilityRangeM = {min: 0, max: 100};

const minutesRule: NumberRule = {
  unit: 'min',
  min: 0.1,
  max: diveLimits.durationSec / 60,
  decimals: 2,
};

const temperatureCodec = (codecs: Codecs, units: Units): Codec<number> =>
  converted(
    codecs.number(
      {
        unit: units === 'metric' ? 'celsius' : 'fahrenheit',
        min: temperatureIn(units, waterRangeC.min),
        max: temperatureIn(units, waterRangeC.max),
        decimals: 2,
      },
      1,
    ),
    tempC => temperatureIn(units, tempC),
    typed => roundTo(temperatureToCelsius(units, typed), 4),
  );

/** HH:mm:ss, picked without the seconds. */
const timeCodec = (t: TFunction): Codec<string> => ({
  show: time => time.slice(0, 5),
  read: time =>
    /^\d\d:\d\d$/.test(time)
      ? {value: `${time}:00`}
      : {error: t('dateField.notTime')},
});

const buddiesCodec = (t: TFunction): Codec<string[]> => ({
  show: names => names.join(', '),
  read: text => {
    const value = text.split(/[,;，、\n]/).flatMap(name => name.trim() || []);
    return diveSchema.shape.buddies.safeParse(value).success
      ? {value}
      : {
          error: t('logbook.editor.buddiesLimit', {
            most: diveLimits.buddies,
            length: diveLimits.buddyLength,
          }),
        };
  },
});

/** A gas that is as it was keeps its other fields. */
const gasesCodec = (t: TFunction, saved: Gas[]): Codec<Gas[], MixText[]> => ({
  show: gases =>
    gases.map(({o2, he, role}) => ({o2: String(o2), he: String(he), role})),
  read: typed => {
    const value = typed.flatMap(({o2, he, role}) => {
      const {mix} = readMix(o2, he);
      return mix && !mixFault(mix)
        ? (saved.find(gas => sameMix(gas, mix) && gas.role === role) ?? {
            ...mix,
            role,
          })
        : [];
    });
    return value.length === typed.length
      ? {value}
      : {error: t('logbook.editor.impossibleGas')};
  },
});

const createFields = (
  t: TFunction,
  codecs: Codecs,
  units: Units,
  saved: Dive | undefined,
) => ({
  date: codecs.date(),
  time: timeCodec(t),
  maxDepthM: codecs.depth({min: 0.1, max: diveLimits.depthM}),
  durationSec: converted(
    codecs.number(minutesRule, 1),
    seconds => seconds / 60,
    minutes => Math.round(minutes * 60),
  ),
  minTempC: optional(temperatureCodec(codecs, units)),
  visibilityM: optional(codecs.depth(visibilityRangeM)),
  siteName: codecs.text(diveSchema.shape.siteName),
  siteId: asIs<Dive['siteId']>(),
  sitePosition: asIs<Dive['sitePosition']>(),
  gases: gasesCodec(t, saved?.gases ?? []),
  buddies: buddiesCodec(t),
  notes: codecs.text(diveSchema.shape.notes),
  photoKeys: asIs<Dive['photoKeys']>(),
  photoTags: asIs<Dive['photoTags']>(),
  shopId: asIs<Dive['shopId']>(),
  privacy: asIs<Dive['privacy']>(),
});

type DiveFields = ReturnType<typeof createFields>;

export type DiveFormProps = {form: EditForm<DiveFields>};

/** The editor's fields, and what they open with. */
export const diveFormOptions = (
  t: TFunction,
  codecs: Codecs,
  units: Units,
  saved: Dive | undefined,
): {fields: DiveFields; initial: InitialValues<DiveFields>} => {
  const [date, time] = (
    saved?.startAt ?? moment().startOf('minute').format(clockFormat)
  ).split('T');
  return {
    fields: createFields(t, codecs, units, saved),
    initial: {
      ...(saved ?? {
        ...blankDive,
        maxDepthM: undefined,
        durationSec: undefined,
      }),
      date,
      time,
    },
  };
};

/** The touched fields, as a dive holds them. A new dive always gets its start. */
export const diveChanges = (
  {values, changes: {date, time, ...touched}}: Submitted<DiveFields>,
  isNew: boolean,
): Partial<Dive> => {
  const changes: Partial<Dive> = touched;
  if (isNew || date || time) {
    changes.startAt = `${values.date}T${values.time}`;
  }
  if (touched.photoTags || touched.photoKeys) {
    changes.photoTags = Object.fromEntries(
      values.photoKeys.flatMap(key => {
        const species = values.photoTags[key]?.species.trim() ?? '';
        const rig = values.photoTags[key]?.rig.trim() ?? '';
        return species || rig ? [[key, {species, rig}]] : [];
      }),
    );
  }
  return changes;
};
