// Bühlmann ZHL-16C with compartment 1b. Half-times are in minutes, `a` in bar.
export const nitrogen = {
  halfTimes: [
    5, 8, 12.5, 18.5, 27, 38.3, 54.3, 77, 109, 146, 187, 239, 305, 390, 498,
    635,
  ],
  a: Float64Array.of(
    1.1696,
    1,
    0.8618,
    0.7562,
    0.62,
    0.5043,
    0.441,
    0.4,
    0.375,
    0.35,
    0.3295,
    0.3065,
    0.2835,
    0.261,
    0.248,
    0.2327,
  ),
  b: Float64Array.of(
    0.5578,
    0.6514,
    0.7222,
    0.7825,
    0.8126,
    0.8434,
    0.8693,
    0.891,
    0.9092,
    0.9222,
    0.9319,
    0.9403,
    0.9477,
    0.9544,
    0.9602,
    0.9653,
  ),
};
export const helium = {
  halfTimes: [
    1.88, 3.02, 4.72, 6.99, 10.21, 14.48, 20.53, 29.11, 41.2, 55.19, 70.69,
    90.34, 115.29, 147.42, 188.24, 240.03,
  ],
  a: Float64Array.of(
    1.6189,
    1.383,
    1.1919,
    1.0458,
    0.922,
    0.8205,
    0.7305,
    0.6502,
    0.595,
    0.5545,
    0.5333,
    0.5189,
    0.5181,
    0.5176,
    0.5172,
    0.5119,
  ),
  b: Float64Array.of(
    0.477,
    0.5747,
    0.6527,
    0.7223,
    0.7582,
    0.7957,
    0.8279,
    0.8553,
    0.8757,
    0.8903,
    0.8997,
    0.9073,
    0.9122,
    0.9171,
    0.9217,
    0.9267,
  ),
};
const compartments = 16;
const {a: n2A, b: n2B} = nitrogen;
const {a: heA, b: heB} = helium;

export const barPerMetreOf = (kgPerCubicMetre: number): number =>
  (kgPerCubicMetre * 9.80665) / 1e5;

export const pressures = {
  surfaceBar: 1.01325,
  vapourBar: 0.0627,
  barPerMetre: barPerMetreOf(1020),
};
const {surfaceBar, vapourBar} = pressures;
const nitrogenAtSurfaceBar = (surfaceBar - vapourBar) * 0.79;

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
  private readonly n2 = new Float64Array(compartments).fill(
    nitrogenAtSurfaceBar,
  );
  private readonly he = new Float64Array(compartments);
  /** What each may hold at the surface as nitrogen. With helium it may hold more. */
  private readonly leastLimits: Float64Array;
  private holdsHelium = false;
  private stepSec = 1;
  private weights = weightsOf(1);
  /** The compartment last found over its limit, and so the first to ask. */
  private leading = -1;
  /** The deepest ceiling at GF low so far, from which the factor rises to `gf`. */
  private firstStopBar = surfaceBar;

  /** `gf` is the gradient factor for surfacing; 1 is the M-value. */
  constructor(
    private readonly gf: number,
    from?: Tissues,
  ) {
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
    const copy = new Tissues(this.gf, this);
    copy.firstStopBar = this.firstStopBar;
    return copy;
  }

  /** Breathes air at the surface. */
  rest(seconds: number): void {
    if (seconds > 0) {
      this.breathe(seconds, nitrogenAtSurfaceBar, 0, 0);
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
  ceilingBar(gfLow: number): number {
    this.noteFirstStop(gfLow);
    const {gf, firstStopBar} = this;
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
    return surfaceBar + share * (firstStopBar - surfaceBar);
  }

  private blend(ofN2: Float64Array, ofHe: Float64Array, i: number): number {
    const n2 = this.n2[i]!;
    const he = this.he[i]!;
    return he > 0 ? (ofN2[i]! * n2 + ofHe[i]! * he) / (n2 + he) : ofN2[i]!;
  }

  /** Asked at every step, so it blends in place. */
  private surfacingGfOf(i: number): number {
    const n2 = this.n2[i]!;
    const he = this.he[i]!;
    const excessBar = n2 + he - surfaceBar;
    const heShare = he / (n2 + he);
    const a = n2A[i]! + (heA[i]! - n2A[i]!) * heShare;
    const b = n2B[i]! + (heB[i]! - n2B[i]!) * heShare;
    return (excessBar * b) / (a * b + surfaceBar * (1 - b));
  }
}
