import {heRange, o2Range, type Units} from '../../models';

/** How divers end a number in each unit, in the app's seven languages. */
const unitSpellings = {
  m: /^(m|mt|msw|met(er|re|ro)s?|mètres?|metri|미터)$/,
  ft: /^(ft|fsw|'|’|′|feet|foot|fu(ß|ss)|pieds?|pies?|pied[ei]|pés?|피트)$/,
  percent: /^(%|퍼센트)$/,
  bar: /^(bars?|ata|바)$/,
  min: /^(mins?|mn|minut(es?|en|os?|i)|분)$/,
  sec: /^(s|secs?|seconds?|초)$/,
  celsius: /^[°o]? ?c?$/,
  fahrenheit: /^[°o]? ?f?$/,
  months: /^(mo|months?|mois|mes(es|e|i)?|mês|monate?|개월)$/,
  none: /^$/,
};
export type TypedUnit = keyof typeof unitSpellings;

export const depthUnit = (units: Units): 'm' | 'ft' =>
  units === 'metric' ? 'm' : 'ft';

export type NumberRule = {
  unit: TypedUnit;
  min: number;
  max: number;
  decimals: number;
};

export type TypingFault =
  | 'empty'
  | 'notNumber'
  | 'ambiguous'
  | 'wrongUnit'
  | 'notWhole'
  | 'notPercent'
  | 'tooPrecise'
  | 'outOfRange';

/** A number that breaks its rule comes with both the value and the fault. */
export type Typed =
  {value: number; fault?: undefined} | {value?: number; fault: TypingFault};

export const numberFault = (
  value: number,
  {min, max, decimals}: NumberRule,
): TypingFault | undefined => {
  const steps = value * 10 ** decimals;
  if (Math.abs(steps - Math.round(steps)) > 1e-6) {
    return decimals === 0 ? 'notWhole' : 'tooPrecise';
  }
  return value >= min && value <= max ? undefined : 'outOfRange';
};

/** Reads a number as people type it: "1,4", " 32 %", "４０ m". */
export const readNumber = (text: string, rule: NumberRule): Typed => {
  const clean = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[−–]/g, '-')
    .replace(/[\s\u200b-\u200f]+/g, ' ')
    .trim();
  if (clean === '') {
    return {fault: 'empty'};
  }
  const [, sign, whole = '', fraction = '', unit = ''] =
    /^([+-]?) ?(\d*) ?(?:[.,] ?(\d*))? ?([^\d.,]*)\.?$/.exec(clean) ?? [];
  if (whole + fraction === '') {
    return {fault: 'notNumber'};
  }
  if (unit !== '' && !unitSpellings[rule.unit].test(unit)) {
    return {fault: 'wrongUnit'};
  }
  // "1,200" is 1.2 or 1200; it is 1.2 only where decimals fit and 1200 does not.
  const asThousands = Number(whole + fraction);
  if (
    fraction.length === 3 &&
    asThousands >= 1000 &&
    (asThousands <= rule.max || rule.decimals === 0)
  ) {
    return {fault: 'ambiguous'};
  }
  const value = Number(`${sign}0${whole}.${fraction}0`) + 0;
  // "0.32" is a fraction, where a percent is asked for.
  const fault =
    rule.unit === 'percent' && value > 0 && value < 1
      ? 'notPercent'
      : numberFault(value, rule);
  return fault ? {value, fault} : {value};
};

// As an analyser shows them.
export const o2Rule: NumberRule = {...o2Range, unit: 'percent', decimals: 1};
export const heRule: NumberRule = {...heRange, unit: 'percent', decimals: 1};
