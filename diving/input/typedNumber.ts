import {heRange, o2Range, type Mix, type Units} from '../../models';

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
  const fault = numberFault(value, rule);
  return fault ? {value, fault} : {value};
};

export const o2Rule: NumberRule = {...o2Range, unit: 'percent', decimals: 0};
export const heRule: NumberRule = {...heRange, unit: 'percent', decimals: 0};

export type TypedMix = {o2: Typed; he: Typed; mix: Mix | null};

/** An empty O2 is an error, never air; an empty He is 0. `mix` may exceed 100%. */
export const readMix = (o2Text: string, heText: string): TypedMix => {
  const o2 = readNumber(o2Text, o2Rule);
  const typedHe = readNumber(heText, heRule);
  const he: Typed = typedHe.fault === 'empty' ? {value: 0} : typedHe;
  return {
    o2,
    he,
    mix: o2.fault || he.fault ? null : {o2: o2.value, he: he.value},
  };
};
