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

export const surfaceBar = 1.01325;
export const vapourBar = 0.0627;
/** Water of 1,020 kg/m³. */
const barPerMetre = (1020 * 9.80665) / 1e5;
const nitrogenInAir = 0.79;

export const ambientBar = (depthM: number): number =>
  surfaceBar + depthM * barPerMetre;

/**
 * Schreiner's equation for one length of step, as three weights a compartment:
 * on its own pressure, and on what is breathed at the start and at the end.
 */
const weightsFor = (halfTimes: number[], seconds: number): Float64Array => {
  const weights = new Float64Array(compartments * 3);
  halfTimes.forEach((halfTime, i) => {
    const decay = (Math.LN2 * seconds) / (halfTime * 60);
    const taken = -Math.expm1(-decay);
    weights.set(
      [1 - taken, taken / decay - 1 + taken, 1 - taken / decay],
      i * 3,
    );
  });
  return weights;
};

type Step = {seconds: number; n2: Float64Array; he: Float64Array};

/** Logs use few step lengths, so the exponentials are worked out once. */
const steps = new Map<number, Step>();
const stepsKept = 256;

const stepOf = (seconds: number): Step => {
  let step = steps.get(seconds);
  if (!step) {
    if (steps.size >= stepsKept) {
      steps.clear();
    }
    step = {
      seconds,
      n2: weightsFor(nitrogen.halfTimes, seconds),
      he: weightsFor(helium.halfTimes, seconds),
    };
    steps.set(seconds, step);
  }
  return step;
};

const load = (
  held: Float64Array,
  weights: Float64Array,
  fromBar: number,
  toBar: number,
): void => {
  for (let i = 0, w = 0; i < compartments; i += 1, w += 3) {
    held[i] =
      held[i]! * weights[w]! +
      fromBar * weights[w + 1]! +
      toBar * weights[w + 2]!;
  }
};

/** The inert gas in a diver who starts saturated on air. */
export class Tissues {
  private readonly n2 = new Float64Array(compartments).fill(
    (surfaceBar - vapourBar) * nitrogenInAir,
  );
  private readonly he = new Float64Array(compartments);
  private holdsHelium = false;
  private step = stepOf(1);
  /** The compartment last found over its limit, and so the first to ask. */
  private leading = 0;

  copy(): Tissues {
    const copy = new Tissues();
    copy.n2.set(this.n2);
    copy.he.set(this.he);
    copy.holdsHelium = this.holdsHelium;
    return copy;
  }

  /** Breathes inert gas whose pressure runs linearly, of which `heShare` is helium. */
  breathe(
    seconds: number,
    fromBar: number,
    toBar: number,
    heShare: number,
  ): void {
    if (seconds !== this.step.seconds) {
      this.step = stepOf(seconds);
    }
    const n2Share = 1 - heShare;
    load(this.n2, this.step.n2, fromBar * n2Share, toBar * n2Share);
    this.holdsHelium ||= heShare > 0;
    if (this.holdsHelium) {
      load(this.he, this.step.he, fromBar * heShare, toBar * heShare);
    }
  }

  /** The share of the allowed supersaturation that surfacing now would use; 1 is the M-value. */
  surfacingGf(): number {
    let highest = 0;
    for (let i = 0; i < compartments; i += 1) {
      highest = Math.max(highest, this.surfacingGfOf(i));
    }
    return highest;
  }

  /** Whether the ceiling at this gradient factor lies below the surface. */
  needsStop(gf: number): boolean {
    for (let n = 0; n < compartments; n += 1) {
      const i = (this.leading + n) % compartments;
      if (this.surfacingGfOf(i) > gf) {
        this.leading = i;
        return true;
      }
    }
    return false;
  }

  ceilingM(gf: number): number {
    let deepestBar = surfaceBar;
    for (let i = 0; i < compartments; i += 1) {
      const a = this.blend(nitrogen.a, helium.a, i);
      const b = this.blend(nitrogen.b, helium.b, i);
      const heldBar = this.n2[i]! + this.he[i]!;
      deepestBar = Math.max(deepestBar, (heldBar - a * gf) / (gf / b + 1 - gf));
    }
    return (deepestBar - surfaceBar) / barPerMetre;
  }

  private blend(ofN2: Float64Array, ofHe: Float64Array, i: number): number {
    const n2 = this.n2[i]!;
    const he = this.he[i]!;
    return he > 0 ? (ofN2[i]! * n2 + ofHe[i]! * he) / (n2 + he) : ofN2[i]!;
  }

  private surfacingGfOf(i: number): number {
    const excessBar = this.n2[i]! + this.he[i]! - surfaceBar;
    if (excessBar <= 0) {
      return 0;
    }
    const a = this.blend(nitrogen.a, helium.a, i);
    const b = this.blend(nitrogen.b, helium.b, i);
    return (excessBar * b) / (a * b + surfaceBar * (1 - b));
  }
}
