import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {
  depthIn,
  heRule,
  isSameBlend,
  localDay,
  maxDepthIn,
  mixOf,
  o2Rule,
  wholeMix,
  withFill,
  withoutOwnMod,
  type GasReport,
  type UnknownGas,
} from '../../diving';
import {
  altitudeRangeM,
  mixFault,
  plannedDepthRangeM,
  type Finding,
  type Gas,
  type Mix,
} from '../../models';
import {useFormat} from '../format';
import {
  fieldText,
  optional,
  useCodecs,
  type Codec,
  type FieldText,
} from '../forms';

/** A gas while it is being typed. */
export type GasDraft = {
  /** Stays with the gas when it moves. */
  key: number;
  /** What it was before the typing, with its role and its day of analysis as they now are. */
  base: Gas;
  o2: FieldText<number>;
  he: FieldText<number>;
  /** The diver's own MOD, which holds only for the mix that it was set for. */
  mod: FieldText<number | null>;
  modFor: Mix;
};

export type GasCodecs = {
  o2: Codec<number>;
  he: Codec<number>;
  mod: Codec<number | null>;
  depth: Codec<number>;
  altitude: Codec<number | null>;
};

export const useGasCodecs = (): GasCodecs => {
  const codecs = useCodecs();
  const {units, number} = useFormat();
  return useMemo(() => {
    const he = codecs.number(heRule);
    const depth = codecs.depth(plannedDepthRangeM, 0);
    return {
      o2: codecs.number(o2Rule),
      he: {...he, read: text => he.read(text.trim() || '0')},
      mod: optional({
        ...depth,
        show: depthM => number(maxDepthIn(units, depthM)),
      }),
      altitude: optional(codecs.depth(altitudeRangeM, 0)),
      depth: {
        ...depth,
        show: depthM =>
          number(depthIn(units, depthM), units === 'metric' ? 1 : 0),
      },
    };
  }, [codecs, number, units]);
};

export const draftOfGas = (
  codecs: GasCodecs,
  gas: Gas,
  key: number,
): GasDraft => ({
  key,
  base: gas,
  o2: fieldText(codecs.o2, gas.analysedO2 ?? gas.o2),
  // Heliox analysed at 10.4/89.6 is kept with 90% helium, which would add up to over 100.
  he: fieldText(codecs.he, Math.min(gas.he, 100 - (gas.analysedO2 ?? 0))),
  // A stored MOD of 0 has to be corrected.
  mod:
    gas.modLimitM !== undefined && gas.modLimitM < 1
      ? {text: '0', ...codecs.mod.read('0')}
      : fieldText(codecs.mod, gas.modLimitM ?? null),
  modFor: mixOf(gas),
});

/** Null while a field has no valid value. */
export const typedMix = ({o2, he}: GasDraft): Mix | null =>
  o2.value === undefined || he.value === undefined
    ? null
    : {o2: o2.value, he: he.value};

const noMod: GasDraft['mod'] = {text: '', value: null};

/** Empty once another mix has been typed. */
export const modOfDraft = (draft: GasDraft): GasDraft['mod'] => {
  const mix = typedMix(draft);
  return mix && !isSameBlend(mix, draft.modFor) ? noMod : draft.mod;
};

export const withTypedMod = (
  draft: GasDraft,
  mod: GasDraft['mod'],
): GasDraft => ({...draft, mod, modFor: typedMix(draft) ?? draft.modFor});

/** An O2 with a decimal was analysed just now. */
export const withTypedO2 = (draft: GasDraft, o2: GasDraft['o2']): GasDraft => {
  const analysed = /\d\s*[.,]\s*\d/.test(o2.text.normalize('NFKC'));
  return {
    ...draft,
    o2,
    base: {...draft.base, analysedOn: analysed ? localDay() : undefined},
  };
};

export const isOverfull = (draft: GasDraft): boolean => {
  const mix = typedMix(draft);
  return mix !== null && mixFault(wholeMix(mix)) !== null;
};

export const readGas = (draft: GasDraft): Gas | UnknownGas => {
  const {base} = draft;
  const mix = typedMix(draft);
  const {value: modLimitM} = modOfDraft(draft);
  return !mix || modLimitM === undefined || isOverfull(draft)
    ? {role: base.role}
    : withFill(
        {...withoutOwnMod(base), ...(modLimitM !== null && {modLimitM})},
        mix,
        base.analysedOn,
      );
};

export const gasFieldId = (key: number, field: 'o2' | 'he' | 'mod'): string =>
  `gas ${key} ${field}`;

/** A field that has no valid value, with its message. */
export type FieldFault = {id: string; text: string; gasKey?: number};

export const gasFault = (
  t: TFunction,
  draft: GasDraft,
  number: number,
): FieldFault | null => {
  const errors = {
    o2: draft.o2.error,
    he:
      draft.he.error ??
      (isOverfull(draft) ? t('findings.mixInvalid.sum') : undefined),
    mod: modOfDraft(draft).error,
  };
  const field = (['o2', 'he', 'mod'] as const).find(each => errors[each]);
  if (!field) {
    return null;
  }
  const label = t('gas.field', {number, field: t(`gas.${field}`)});
  return {
    id: gasFieldId(draft.key, field),
    gasKey: draft.key,
    text: t('common.labelled', {label, text: errors[field] ?? ''}),
  };
};

/** One gas of a profile or of a computer. */
export type GasItem = {
  draft: GasDraft;
  gas: Gas | UnknownGas;
  /** Its place, or its slot, counted from 1. */
  number: number;
  report: GasReport | null;
  /** Where its band ends: at its MOD, or where a red warning begins. */
  deepestM: number | undefined;
  findings: Finding[];
  /** A line below its band. */
  note?: string;
};
