import type {Surroundings} from './surroundings';

// Bühlmann ZHL-16C with compartment 1b. A row is one compartment: the half-time
// in minutes, `a` in bar and `b` for nitrogen, then the same for helium.
const table = [
  [5, 1.1696, 0.5578, 1.88, 1.6189, 0.477],
  [8, 1, 0.6514, 3.02, 1.383, 0.5747],
  [12.5, 0.8618, 0.7222, 4.72, 1.1919, 0.6527],
  [18.5, 0.7562, 0.7825, 6.99, 1.0458, 0.7223],
  [27, 0.62, 0.8126, 10.21, 0.922, 0.7582],
  [38.3, 0.5043, 0.8434, 14.48, 0.8205, 0.7957],
  [54.3, 0.441, 0.8693, 20.53, 0.7305, 0.8279],
  [77, 0.4, 0.891, 29.11, 0.6502, 0.8553],
  [109, 0.375, 0.9092, 41.2, 0.595, 0.8757],
  [146, 0.35, 0.9222, 55.19, 0.5545, 0.8903],
  [187, 0.3295, 0.9319, 70.69, 0.5333, 0.8997],
  [239, 0.3065, 0.9403, 90.34, 0.5189, 0.9073],
  [305, 0.2835, 0.9477, 115.29, 0.5181, 0.9122],
  [390, 0.261, 0.9544, 147.42, 0.5176, 0.9171],
  [498, 0.248, 0.9602, 188.24, 0.5172, 0.9217],
  [635, 0.2327, 0.9653, 240.03, 0.5119, 0.9267],
];
const column = (place: number): Float64Array =>
  Float64Array.from(table, row => row[place]!);
export const nitrogen = {halfTimes: column(0), a: column(1), b: column(2)};
export const helium = {halfTimes: column(3), a: column(4), b: column(5)};
const compartments = table.length;
const {a: n2A, b: n2B} = nitrogen;
const {a: heA, b: heB} = helium;

/** Water vapour in the lungs. */
export const vapourBar = 0.0627;
const nitrogenInAir = (bar: number): number => (bar - vapourBar) * 0.79;

/**
 * Schreiner's equation for one length of step, as four weights a compartment.
 * For nitrogen, then helium: the share of the gap to the gas breathed that is
 * closed, and the share of a steady rise in that gas that is taken up.
 */
const weightsFor = (seconds: number): Float64Array => {
  const weights = new Float64Array(compartments * 4);
  [nitrogen, helium].forEach(({halfTimes}, gas) =>
    halfTimes.forEach((halfTime, i) => {
      const decay = (Math.LN2 * seconds) / (halfTime * 60);
      const closed = -Math.expm1(-decay);
      weights.set([closed, 1 - closed / decay], i * 4 + gas * 2);
    }),
  );
  return weights;
};

/** Logs use few step lengths, so the exponentials are worked out once. */
const knownWeights = new Map<number, Float64Array>();
const mostKnown = 256;

const weightsOf = (seconds: number): Float64Array => {
  let weights = knownWeights.get(seconds);
  if (!weights) {
    if (knownWeights.size >= mostKnown) {
      knownWeights.clear();
    }
    weights = weightsFor(seconds);
    knownWeights.set(seconds, weights);
  }
  return weights;
};

/** The inert gas in a diver, who starts saturated on air or with what `from` holds. */
export class Tissues {
  private readonly n2 = new Float64Array(compartments);
  private readonly he = new Float64Array(compartments);
  /** What each may hold at the surface as nitrogen. With helium it may hold more. */
  private readonly leastLimits: Float64Array;
  private holdsHelium = false;
  private stepSec = 1;
  private weights = weightsOf(1);
  /** The compartment that was last over its limit, which is checked first. */
  private leading = -1;
  /** The deepest ceiling at GF low so far, from which the factor rises to `gf`. */
  private firstStopBar: number;

  /** `gf` is the gradient factor for surfacing; 1 is the M-value. */
  constructor(
    private readonly gf: number,
    readonly surroundings: Surroundings,
    from?: Tissues,
  ) {
    const {surfaceBar} = surroundings;
    this.firstStopBar = surfaceBar;
    this.n2.fill(nitrogenInAir(surfaceBar));
    if (from) {
      this.n2.set(from.n2);
      this.he.set(from.he);
      this.holdsHelium = from.holdsHelium;
    }
    this.leastLimits = nitrogen.a.map(
      (a, i) =>
        surfaceBar + gf * (a + surfaceBar / nitrogen.b[i]! - surfaceBar),
    );
  }

  copy(): Tissues {
    const copy = new Tissues(this.gf, this.surroundings, this);
    copy.firstStopBar = this.firstStopBar;
    return copy;
  }

  /** Breathes air at the surface. */
  rest(seconds: number, {surfaceBar}: Surroundings): void {
    if (seconds > 0) {
      this.breathe(seconds, nitrogenInAir(surfaceBar), 0, 0);
    }
  }

  /** Breathes inert gas whose pressure rises steadily, of which `heShare` is helium. */
  breathe(
    seconds: number,
    fromBar: number,
    riseBar: number,
    heShare: number,
  ): void {
    if (seconds !== this.stepSec) {
      this.stepSec = seconds;
      this.weights = weightsOf(seconds);
    }
    const {n2, he, weights} = this;
    const heFrom = fromBar * heShare;
    const heRise = riseBar * heShare;
    const n2From = fromBar - heFrom;
    const n2Rise = riseBar - heRise;
    const withHelium = (this.holdsHelium ||= heShare > 0);
    for (let i = 0, w = 0; i < compartments; i += 1, w += 4) {
      const before = n2[i]!;
      n2[i] =
        before + (n2From - before) * weights[w]! + n2Rise * weights[w + 1]!;
    }
    for (let i = 0, w = 2; withHelium && i < compartments; i += 1, w += 4) {
      const before = he[i]!;
      he[i] =
        before + (heFrom - before) * weights[w]! + heRise * weights[w + 1]!;
    }
  }

  /** The share of the allowed supersaturation that surfacing now would use. */
  surfacingGf(): number {
    let highest = 0;
    for (let i = 0; i < compartments; i += 1) {
      highest = Math.max(highest, this.surfacingGfOf(i));
    }
    return highest;
  }

  /** Whether the ceiling lies below the surface. */
  needsStop(): boolean {
    const {n2, he, leastLimits, leading} = this;
    if (leading >= 0 && this.surfacingGfOf(leading) > this.gf) {
      return true;
    }
    for (let i = 0; i < compartments; i += 1) {
      if (
        n2[i]! + he[i]! > leastLimits[i]! &&
        this.surfacingGfOf(i) > this.gf
      ) {
        this.leading = i;
        return true;
      }
    }
    this.leading = -1;
    return false;
  }

  noteFirstStop(gfLow: number): void {
    for (let i = 0; i < compartments; i += 1) {
      const a = this.blend(n2A, heA, i);
      const b = this.blend(n2B, heB, i);
      const bar =
        (this.n2[i]! + this.he[i]! - a * gfLow) / (gfLow / b + 1 - gfLow);
      this.firstStopBar = Math.max(this.firstStopBar, bar);
    }
  }

  /** Baker's gradient factors: each limit runs straight from GF low at the first stop to `gf` at the surface. */
  ceilingM(gfLow: number): number {
    this.noteFirstStop(gfLow);
    const {gf, firstStopBar} = this;
    const {surfaceBar, barPerMetre} = this.surroundings;
    let share = 0;
    for (let i = 0; i < compartments; i += 1) {
      const a = this.blend(n2A, heA, i);
      const b = this.blend(n2B, heB, i);
      const atSurface = surfaceBar + gf * (a + surfaceBar / b - surfaceBar);
      const atFirstStop =
        firstStopBar + gfLow * (a + firstStopBar / b - firstStopBar);
      const excessBar = this.n2[i]! + this.he[i]! - atSurface;
      if (excessBar > 0) {
        share = Math.max(share, excessBar / (atFirstStop - atSurface));
      }
    }
    return (share * (firstStopBar - surfaceBar)) / barPerMetre;
  }

  private blend(ofN2: Float64Array, ofHe: Float64Array, i: number): number {
    const n2 = this.n2[i]!;
    const he = this.he[i]!;
    return he > 0 ? (ofN2[i]! * n2 + ofHe[i]! * he) / (n2 + he) : ofN2[i]!;
  }

  /** This runs at every step, so `blend` is written out for speed. */
  private surfacingGfOf(i: number): number {
    const n2 = this.n2[i]!;
    const he = this.he[i]!;
    const {surfaceBar} = this.surroundings;
    const excessBar = n2 + he - surfaceBar;
    const heShare = he / (n2 + he);
    const a = n2A[i]! + (heA[i]! - n2A[i]!) * heShare;
    const b = n2B[i]! + (heB[i]! - n2B[i]!) * heShare;
    return (excessBar * b) / (a * b + surfaceBar * (1 - b));
  }
}
