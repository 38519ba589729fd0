import moment from 'moment';

const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace('’', "'");

export const dayFormat = 'YYYY-MM-DD';

/** The phone's own day, or one so many days before it. */
export const localDay = (daysAgo = 0): string =>
  moment().subtract(daysAgo, 'days').format(dayFormat);

export type DateFault =
  'empty' | 'notDate' | 'noSuchDay' | 'ambiguous' | 'future' | 'tooEarly';

/** A date that is ambiguous or in the future comes with its readings. */
export type TypedDate =
  | {value: string; fault?: undefined}
  | {value?: undefined; fault: DateFault; readings?: string[]};

/** In English, French, Spanish, Italian, Portuguese and German, without accents. */
const monthNames = [
  'january janvier enero gennaio janeiro januar janner',
  'february fevrier febrero febbraio fevereiro februar',
  'march mars marzo marco marz maerz mrz',
  'april avril abril aprile',
  'may mai mayo maggio maio',
  'june juin junio giugno junho juni',
  'july juillet julio luglio julho juli',
  'august aout agosto',
  'september septembre septiembre setiembre settembre setembro',
  'october octobre octubre ottobre outubro oktober',
  'november novembre noviembre novembro',
  'december decembre diciembre dicembre dezembro dezember',
].map(names => names.split(' '));

const fillers = ['st', 'nd', 'rd', 'th', 'er', 'o', 'of', 'de', 'del', 'le'];
const dayWords = [
  /^(today|aujourd'hui|hoy|oggi|hoje|heute|오늘)$/,
  /^(yesterday|hier|ayer|ieri|ontem|gestern|어제)$/,
];
export const earliestYear = 1940;

const monthOf = (word: string): number | null => {
  const months = monthNames.flatMap((names, i) =>
    word.length >= 3 && names.some(name => name.startsWith(word)) ? i + 1 : [],
  );
  return months.length === 1 ? months[0]! : null;
};

type Parts = [year: string | undefined, month: string, day: string];

/** The orders in which someone writing this language could have meant the text. */
const readingsOf = (text: string, language: string): Parts[] => {
  const marked = /^(?:(\d+) ?년)? ?(\d+) ?월 ?(\d+) ?일?$/.exec(text);
  if (marked) {
    return [[marked[1], marked[2]!, marked[3]!]];
  }
  const folded = foldText(text)
    .replace(/^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/, '$1-$2-$3')
    .replace(/^(\d\d)(\d\d)(\d{4})$/, '$1/$2/$3');
  const numbers = folded.match(/\d+/g) ?? [];
  const words = (folded.match(/[^\d\s.,/'°-]+/g) ?? []).filter(
    word => !fillers.includes(word),
  );
  const [first, second, third] = numbers;
  if (!first || numbers.length + words.length > 3 || words.length > 1) {
    return [];
  }
  if (words[0]) {
    const month = monthOf(words[0])?.toString();
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return month && day ? [[year, month, day]] : [];
  }
  if (!second) {
    return [];
  }
  if (
    third &&
    (first.length === 4 || (language === 'ko' && third.length < 4))
  ) {
    return [[first, second, third]];
  }
  const dayFirst: Parts = [third, second, first];
  const monthFirst: Parts = [third, first, second];
  if (language === 'ko' && !third) {
    return [monthFirst];
  }
  const eitherWay =
    language === 'ko' || (language === 'en' && !folded.includes('.'));
  return eitherWay || Number(second) > 12 ? [dayFirst, monthFirst] : [dayFirst];
};

/** A year that is left out or has two digits is the latest that is not ahead. */
const dayOf = ([year, month, day]: Parts, today: string): string | null => {
  const thisYear = Number(today.slice(0, 4));
  const monthDay = `${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  let fullYear = year ?? thisYear - Number(monthDay > today.slice(5));
  if (year?.length === 2) {
    // Next year is more likely a slip than a dive of a century ago.
    fullYear =
      Number(year) + (Number(year) + 1900 < earliestYear ? 2000 : 1900);
  }
  const date = `${fullYear}-${monthDay}`;
  return moment.utc(date, dayFormat, true).isValid() ? date : null;
};

/** Reads a past date as people type it: "23.5.26", "May 23rd, 2026", "2026년 5월 23일". */
export const readDate = (
  typed: string,
  language: string,
  today = localDay(),
  /** Where "05/24" could be a sticker's month and year. */
  needsYear = false,
): TypedDate => {
  const text = typed.normalize('NFKC').replace(/\s+/g, ' ').trim();
  if (text === '') {
    return {fault: 'empty'};
  }
  const word = foldText(text).normalize('NFC');
  const daysAgo = dayWords.findIndex(spelling => spelling.test(word));
  const dayFromToday = (days: number): string =>
    moment.utc(today).add(days, 'days').format(dayFormat);
  if (daysAgo >= 0) {
    return {value: dayFromToday(-daysAgo)};
  }
  const orders = readingsOf(text, language).filter(
    ([year]) => year || !needsYear,
  );
  const days = [...new Set(orders.flatMap(parts => dayOf(parts, today) ?? []))];
  // Where the dive was made it may be tomorrow already.
  const readings = days.filter(day => day <= dayFromToday(1));
  const [value] = readings;
  if (!value) {
    const unreal = orders.length > 0 ? 'noSuchDay' : 'notDate';
    return days.length > 0
      ? {fault: 'future', readings: days}
      : {fault: unreal};
  }
  if (readings.length > 1) {
    return {fault: 'ambiguous', readings};
  }
  return value < String(earliestYear) ? {fault: 'tooEarly'} : {value};
};

/**
 * The last day of a range, if it is typed with no year: the first such day from
 * the range's start on, or with no start the one nearest to today.
 */
export const readRangeEnd = (
  typed: string,
  language: string,
  from: string | undefined,
  today = localDay(),
): string | null => {
  const {value} = readDate(typed, language, today);
  if (!value || readDate(typed, language, today, true).value) {
    return null;
  }
  const earliest =
    from ?? moment.utc(today).subtract(6, 'months').format(dayFormat);
  const year =
    Number(earliest.slice(0, 4)) + Number(value.slice(5) < earliest.slice(5));
  return dayOf([String(year), value.slice(5, 7), value.slice(8)], today);
};

/** Reads "9:30", "9.30 pm", "9h30", "0930" or "오후 2:30" as HH:mm; null if it is no time. */
export const readTime = (typed: string): string | null => {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    // After a word for the hour, the minutes may have one digit.
    .replace(
      /(?:uhr|h|시)(\d\d?)(?!\d)/,
      (_, minute) => `:${minute.padStart(2, '0')}`,
    );
  const [, before, hours, minutes = '00', after] =
    /^(오전|오후)?(\d\d?)(?:[:.,]?(\d\d))?(?::\d\d)?(?:h|uhr|분|시|([ap])\.?m?\.?)?$/.exec(
      text,
    ) ?? [];
  const half = before ?? after;
  const hour = Number(hours);
  if (!hours || Number(minutes) > 59 || hour > (half ? 12 : 23)) {
    return null;
  }
  const afternoon = half === 'p' || half === '오후' ? 12 : 0;
  const hourOfDay = half ? (hour % 12) + afternoon : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
};
