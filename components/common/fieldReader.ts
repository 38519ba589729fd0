import equal from 'fast-deep-equal';
import type {TFunction} from 'i18next';
import {
  depthIn,
  depthToMetres,
  depthUnit,
  earliestYear,
  localDay,
  readDate,
  readNumber,
  type NumberRule,
} from '../../diving';
import type {Format} from './format';

export type Wording = {t: TFunction; format: Format; language: string};

export const exampleDate = (format: Format): string =>
  format.date('2025-05-23');

export const depthRule = (
  format: Format,
  min: number,
  maxM: number,
): NumberRule => ({
  unit: depthUnit(format.units),
  min,
  max: Math.floor(depthIn(format.units, maxM)),
  decimals: 2,
});

export const depthText = (format: Format, depthM: number | null): string =>
  depthM === null ? '' : format.number(depthIn(format.units, depthM), 1);

type TextKey<Draft> = {
  [Key in keyof Draft]: Draft[Key] extends string ? Key : never;
}[keyof Draft];

/** Gives typed fields their meaning, and gathers a message for each that has none. */
export class FieldReader<Draft> {
  readonly errors: Partial<Record<keyof Draft, string>> = {};

  /** `before` is the draft that the form opened with, if it edits a record. */
  constructor(
    private readonly wording: Wording,
    private readonly draft: Draft,
    private readonly before: Draft | null = null,
  ) {}

  /** A field that was not touched is not read, so that saving can't round it. */
  touched(name: keyof Draft): boolean {
    return !this.before || !equal(this.draft[name], this.before[name]);
  }

  /** The touched ones among fields that are stored as they stand. */
  copies<Name extends keyof Draft>(names: Name[]): Partial<Pick<Draft, Name>> {
    return Object.fromEntries(
      names
        .filter(name => this.touched(name))
        .map(name => {
          const value = this.draft[name];
          return [name, typeof value === 'string' ? value.trim() : value];
        }),
    ) as Partial<Pick<Draft, Name>>;
  }

  number(
    name: TextKey<Draft>,
    rule: NumberRule,
    required = false,
  ): number | null {
    const {value, fault} = readNumber(String(this.draft[name]), rule);
    if (fault && (required || fault !== 'empty')) {
      this.errors[name] = this.wording.format.typingFault(fault, rule) ?? '';
    }
    return fault ? null : value;
  }

  /** In metres, from the diver's units. */
  depthM(
    name: TextKey<Draft>,
    min: number,
    maxM: number,
    required = false,
  ): number | null {
    const {format} = this.wording;
    const depth = this.number(name, depthRule(format, min, maxM), required);
    return depth === null ? null : depthToMetres(format.units, depth);
  }

  date(
    name: TextKey<Draft>,
    {required = false, ahead = false, needsYear = false} = {},
  ): string | null {
    const {t, format, language} = this.wording;
    const {value, fault, ...rest} = readDate(
      String(this.draft[name]),
      language,
      localDay(),
      needsYear,
    );
    if (ahead && fault === 'future' && 'readings' in rest) {
      return rest.readings?.[0] ?? null;
    }
    if (fault && (required || fault !== 'empty')) {
      this.errors[name] = t(`dateField.${fault}`, {
        example: exampleDate(format),
        year: earliestYear,
      });
    }
    return value ?? null;
  }
}
