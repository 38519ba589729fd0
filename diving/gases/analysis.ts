import type {Gas, Mix} from '../../models';
import {heRule, o2Rule, readNumber, type Typed} from '../input/typedNumber';
import {air} from './mixes';

/** With no helium, an analyser that shows this little is still showing air. */
const leanestAir = 20.5;

/**
 * The whole percents that a computer takes of an analysed fill. Rounding O2 down
 * is the safe side for decompression; the MOD still comes from the analysis.
 */
export const wholeMix = ({o2, he}: Mix): Mix => {
  if (o2 + he > 100) {
    // Rounded up, so that 55.5 and 45 are still over 100, and are refused.
    return {o2: Math.ceil(o2), he: Math.ceil(he)};
  }
  const leastO2 = he === 0 && o2 >= leanestAir ? air.o2 : 0;
  return {o2: Math.max(leastO2, Math.floor(o2)), he: Math.round(he)};
};

/** The gas with a fill in it. A figure that was analysed, on the day given, is kept beside the whole one. */
export const withFill = (
  {analysedO2: _o2, analysedOn: _day, ...gas}: Gas,
  fill: Mix,
  analysedOn?: string,
): Gas => ({
  ...gas,
  ...wholeMix(fill),
  ...((analysedOn || !Number.isInteger(fill.o2)) && {analysedO2: fill.o2}),
  ...(analysedOn && {analysedOn}),
});

/** Whether a fill is the same gas, within what blending and analysing can hit. The margins are our choice. */
export const isSameBlend = (a: Mix, b: Mix): boolean =>
  Math.abs(a.o2 - b.o2) <= 1.5 && Math.abs(a.he - b.he) <= 3;

export type TypedMix = {o2: Typed; he: Typed; mix: Mix | null};

/** An empty O2 is an error, never air; an empty He is 0. `mix` may exceed 100%. */
export const readMix = (o2Text: string, heText: string): TypedMix => {
  const o2 = readNumber(o2Text, o2Rule);
  const typedHe = readNumber(heText, heRule);
  const he: Typed = typedHe.fault === 'empty' ? {value: 0} : typedHe;
  return {
    o2,
    he,
    mix: o2.fault || he.fault ? null : wholeMix({o2: o2.value, he: he.value}),
  };
};
