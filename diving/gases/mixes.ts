import type {Mix} from '../../models';

export const air: Mix = {o2: 21, he: 0};

/** The mixes that filling stations commonly blend. */
export const standardMixes: Mix[] = [
  ...[21, 28, 32, 36, 40, 50, 80, 100].map(o2 => ({o2, he: 0})),
  {o2: 35, he: 25},
  {o2: 21, he: 35},
  {o2: 18, he: 45},
  {o2: 15, he: 55},
  {o2: 12, he: 65},
  {o2: 10, he: 70},
];

export const nitrogenOf = ({o2, he}: Mix): number => 100 - o2 - he;

export const sameMix = (a: Mix, b: Mix): boolean =>
  a.o2 === b.o2 && a.he === b.he;

export type MixKind = 'air' | 'nitrox' | 'oxygen' | 'trimix' | 'heliox';

export const mixKind = (mix: Mix): MixKind => {
  if (mix.he > 0) {
    return nitrogenOf(mix) === 0 ? 'heliox' : 'trimix';
  }
  if (mix.o2 === 100) {
    return 'oxygen';
  }
  return mix.o2 === air.o2 ? 'air' : 'nitrox';
};
