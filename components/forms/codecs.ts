import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {Platform} from 'react-native';
import {z} from 'zod';
import {
  depthIn,
  depthToMetres,
  depthUnit,
  localDay,
  readNumber,
  type NumberRule,
} from '../../diving';
import {useFormat, type Format} from '../format';
import type {TextFieldProps} from '../generic';

export type Parsed<Value> =
  {value: Value; error?: undefined} | {value?: undefined; error: string};

/** Turns a value into what a field holds while it is edited, and back. */
export type Codec<Value, Draft = string> = {
  show: (value: Value) => Draft;
  read: (draft: Draft) => Parsed<Value>;
  /** The keypad and unit of its text field. */
  input?: Partial<TextFieldProps>;
};

/** For a field that can't be half typed: a choice, a list of photos. */
export const asIs = <Value>(): Codec<Value, Value> => ({
  show: value => value,
  read: value => ({value}),
});

/** An empty field is null. */
export const optional = <Value>(codec: Codec<Value>): Codec<Value | null> => ({
  ...codec,
  show: value => (value === null ? '' : codec.show(value)),
  read: text => (text.trim() === '' ? {value: null} : codec.read(text)),
});

/** Stores a number in another unit than it is typed in. */
export const converted = (
  codec: Codec<number>,
  toTyped: (stored: number) => number,
  toStored: (typed: number) => number,
): Codec<number> => ({
  ...codec,
  show: value => codec.show(toTyped(value)),
  read: text => {
    const typed = codec.read(text);
    return typed.error === undefined ? {value: toStored(typed.value)} : typed;
  },
});

export type Codecs = {
  /** Trimmed. Long text is refused with a message, never cut. */
  text: (schema: z.ZodString, ifEmpty?: string) => Codec<string>;
  number: (rule: NumberRule, shownDecimals?: number) => Codec<number>;
  /** Metres, typed in the diver's units. `decimals` is for metres, and for feet unless given. */
  depth: (
    rangeM: {min: number; max: number},
    decimals?: number,
    feetDecimals?: number,
  ) => Codec<number>;
  date: (options?: {allowFuture: boolean}) => Codec<string>;
};

// iOS has no minus sign on its number pads.
const signedKeypad =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const keypadFor = ({min, decimals}: NumberRule) =>
  min < 0 ? signedKeypad : decimals > 0 ? 'decimal-pad' : 'number-pad';

const earliestYear = 1940;

export const createCodecs = (t: TFunction, format: Format): Codecs => {
  const number: Codecs['number'] = (rule, shownDecimals = rule.decimals) => ({
    show: value => format.number(value, shownDecimals),
    read: text => {
      const {value, fault} = readNumber(text, rule);
      return fault ? {error: format.typingFault(fault, rule)} : {value};
    },
    input: {
      keyboardType: keypadFor(rule),
      unit: format.unit(rule.unit),
      autoCorrect: false,
      maxLength: 20,
    },
  });

  return {
    number,
    text: (schema, ifEmpty = t('forms.required')) => ({
      show: value => value,
      read: text => {
        const value = text.trim();
        if (schema.safeParse(value).success) {
          return {value};
        }
        const max = Number(schema.maxLength);
        return {
          error:
            value === ''
              ? ifEmpty
              : t('forms.tooLong', {length: value.length, max}),
        };
      },
    }),
    depth: (rangeM, metreDecimals = 2, feetDecimals = metreDecimals) => {
      const {units} = format;
      const decimals = units === 'metric' ? metreDecimals : feetDecimals;
      const steps = 10 ** Math.min(decimals, 1);
      const min = Math.ceil(depthIn(units, rangeM.min) * steps) / steps;
      const max = Math.floor(depthIn(units, rangeM.max));
      return converted(
        number(
          {unit: depthUnit(units), min, max, decimals},
          Math.min(decimals, 1),
        ),
        // 120 m rounds to 394 ft, which would be out of range if typed.
        depthM =>
          depthM > rangeM.max
            ? depthIn(units, depthM)
            : Math.min(max, depthIn(units, depthM)),
        depth => depthToMetres(units, depth),
      );
    },
    date: options => ({
      show: day => day,
      read: day => {
        if (!z.iso.date().safeParse(day).success) {
          return {error: t('dateField.notDate')};
        }
        if (day < String(earliestYear)) {
          return {error: t('dateField.tooEarly', {year: earliestYear})};
        }
        // Where the dive was made it may be tomorrow already.
        return day > localDay(1) && !options?.allowFuture
          ? {error: t('dateField.future')}
          : {value: day};
      },
    }),
  };
};

/** The codecs for the diver's language and units. */
export const useCodecs = (): Codecs => {
  const format = useFormat();
  return useMemo(() => createCodecs(format.t, format), [format]);
};
