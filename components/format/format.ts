import type {TFunction} from 'i18next';
import moment from 'moment';
import {
  depthIn,
  depthUnit,
  maxDepthIn,
  minDepthIn,
  mixKind,
  roundTo,
  temperatureIn,
  type NumberRule,
  type TypedUnit,
  type TypingFault,
} from '../../diving';
import type {Mix, Units} from '../../models';

/** Words and figures, in one language and one system of units. */
export type Format = {
  language: string;
  units: Units;
  /** Remembers its texts, since i18next's lookups are too slow for each keystroke. */
  t: TFunction;
  /** Up to `decimals` places, and at least `leastDecimals`. */
  number: (value: number, decimals?: number, leastDecimals?: number) => string;
  unit: (unit: TypedUnit) => string;
  amount: (value: number, unit: TypedUnit, decimals?: number) => string;
  /** To 0.1 m, or a whole foot. */
  depth: (depthM: number) => string;
  /** Limits, rounded to the safe side. */
  maxDepth: (depthM: number) => string;
  minDepth: (depthM: number) => string;
  /** Converted before it is rounded, and never deeper than the depth that it is for. */
  end: (endM: number, depthM: number) => string;
  temperature: (tempC: number) => string;
  bar: (pressure: number) => string;
  mix: (mix: Mix) => string;
  /** Trimix by its figures alone: 18/45. */
  shortMix: (mix: Mix) => string;
  date: (iso: string) => string;
  /** A time with no zone is shown as written. */
  dateTime: (iso: string) => string;
  typingFault: (fault: TypingFault, rule: NumberRule) => string;
};

const mostCachedTexts = 1000;

const withCache = (t: TFunction): TFunction => {
  const texts = new Map<string, unknown>();
  return ((...args: Parameters<TFunction>) => {
    const key = JSON.stringify(args);
    const text = texts.get(key) ?? t(...args);
    if (texts.size >= mostCachedTexts) {
      texts.clear();
    }
    texts.set(key, text);
    return text;
  }) as TFunction;
};

export const createFormat = (
  translate: TFunction,
  language: string,
  units: Units,
): Format => {
  const t = withCache(translate);
  // Building a NumberFormat costs far more than using one.
  const numberFormats = new Map<string, Intl.NumberFormat>();
  const number: Format['number'] = (value, decimals = 0, leastDecimals = 0) => {
    const key = `${leastDecimals}-${decimals}`;
    const numberFormat =
      numberFormats.get(key) ??
      new Intl.NumberFormat(language, {
        useGrouping: false,
        minimumFractionDigits: leastDecimals,
        maximumFractionDigits: decimals,
      });
    numberFormats.set(key, numberFormat);
    // Hermes on iOS would round a tie to even. Adding 0 turns −0 into 0.
    return numberFormat.format(roundTo(value, decimals) + 0);
  };
  const unit: Format['unit'] = name =>
    name === 'none' ? '' : t(`common.unit.${name}`);
  const mix: Format['mix'] = ({o2, he}) =>
    t(`gas.name.${mixKind({o2, he})}`, {o2, he});
  const amount: Format['amount'] = (value, name, decimals) =>
    `${number(value, decimals)}\u00a0${unit(name)}`.trim();
  const length = depthUnit(units);
  const dated = (pattern: string) => (iso: string) =>
    (iso.endsWith('Z') ? moment(iso) : moment.utc(iso))
      .locale(language)
      .format(pattern);

  return {
    language,
    units,
    t,
    number,
    unit,
    amount,
    depth: depthM =>
      amount(depthIn(units, depthM), length, units === 'metric' ? 1 : 0),
    maxDepth: depthM => amount(maxDepthIn(units, depthM), length),
    minDepth: depthM => amount(minDepthIn(units, depthM), length),
    end: (endM, depthM) =>
      amount(
        Math.min(Math.round(depthIn(units, endM)), depthIn(units, depthM)),
        length,
        units === 'metric' ? 1 : 0,
      ),
    temperature: tempC =>
      units === 'metric'
        ? amount(tempC, 'celsius', 1)
        : amount(temperatureIn(units, tempC), 'fahrenheit'),
    bar: pressure => `${number(pressure, 2, 1)}\u00a0${unit('bar')}`,
    mix,
    shortMix: ({o2, he}) => (he > 0 ? `${o2}/${he}` : mix({o2, he})),
    date: dated('ll'),
    dateTime: dated('lll'),
    typingFault: (fault, rule) =>
      t(`common.typing.${fault}`, {
        min: number(rule.min, rule.decimals),
        max: amount(rule.max, rule.unit, rule.decimals),
        decimals: rule.decimals,
      }),
  };
};
