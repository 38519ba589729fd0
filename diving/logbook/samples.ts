import type {Sample} from '../../models';
import {roundTo} from '../input/units';

export const switchEvent = (gas: number): string => `gas:${gas + 1}`;

/** The gas that a sample switches to, counted from 0. */
export const switchOf = (sample: Sample): number | undefined =>
  sample[4] !== undefined && /^gas:[1-9]\d?$/.test(sample[4])
    ? Number(sample[4].slice('gas:'.length)) - 1
    : undefined;

/** The gases that a dive switches to, in turn. */
export const switchesOf = (samples: Sample[]): number[] => {
  const switches: number[] = [];
  for (let i = 0; i < samples.length; i += 1) {
    if (samples[i]!.length > 4) {
      switches.push(switchOf(samples[i]!) ?? -1);
    }
  }
  return switches.filter(gas => gas >= 0);
};

/** Reads the depth at times that never fall, linear between samples. */
export const depthReader = (samples: Sample[]): ((tSec: number) => number) => {
  let next = 0;
  return tSec => {
    while (next < samples.length - 1 && samples[next]![0] < tSec) {
      next += 1;
    }
    const to = samples[next]!;
    const from = samples[next > 0 ? next - 1 : 0]!;
    return tSec >= to[0] || next === 0
      ? to[1]
      : from[1] + ((to[1] - from[1]) * (tSec - from[0])) / (to[0] - from[0]);
  };
};

/**
 * At most `limit` samples: the first, the last, the events, and the shallowest
 * and the deepest of each stretch between.
 */
export const thinSamples = (samples: Sample[], limit: number): Sample[] => {
  if (samples.length <= limit) {
    return samples;
  }
  const events = samples.flatMap((sample, i) => (sample[4] ? i : []));
  // Events may take half the room, and gas switches go first.
  const kept = new Set([
    0,
    samples.length - 1,
    ...[
      ...events.filter(i => switchOf(samples[i]!) !== undefined),
      ...events,
    ].slice(0, Math.floor(limit / 2) - 2),
  ]);
  const stretches = Math.floor((limit - kept.size) / 2);
  const edge = (stretch: number): number =>
    Math.floor((stretch * samples.length) / stretches);
  for (let stretch = 0; stretch < stretches; stretch += 1) {
    let shallowest = edge(stretch);
    let deepest = shallowest;
    for (let i = shallowest; i < edge(stretch + 1); i += 1) {
      shallowest = samples[i]![1] < samples[shallowest]![1] ? i : shallowest;
      deepest = samples[i]![1] > samples[deepest]![1] ? i : deepest;
    }
    kept.add(shallowest).add(deepest);
  }
  return samples.filter((_, i) => kept.has(i));
};

const outlinePoints = 32;

/** Depths at even steps of time, for a thumbnail. */
export const outlineOf = (samples: Sample[]): number[] => {
  const depthAt = depthReader(samples);
  const endSec = samples[samples.length - 1]?.[0] ?? 0;
  return Array.from({length: outlinePoints}, (_, step) =>
    roundTo(depthAt((step * endSec) / (outlinePoints - 1)), 1),
  );
};

/** Logs run on at the surface; the dive ends where it leaves this depth. */
export const isSubmerged = (sample: Sample): boolean => sample[1] >= 1;

/** The sample that ends the dive's last interval under water. */
export const surfacingIndex = (samples: Sample[]): number => {
  for (let i = samples.length - 2; i >= 0; i -= 1) {
    if (isSubmerged(samples[i]!) || isSubmerged(samples[i + 1]!)) {
      return i + 1;
    }
  }
  return samples.length - 1;
};

const sameDepthM = 0.05;

/** The share of a reading's samples under water that another reading has too. */
export const sharedSamples = (samples: Sample[], other: Sample[]): number => {
  const depths = new Map(other.map(([tSec, depthM]) => [tSec, depthM]));
  const telling = samples.some(isSubmerged)
    ? samples.filter(isSubmerged)
    : samples;
  const shared = telling.filter(
    ([tSec, depthM]) =>
      Math.abs((depths.get(tSec) ?? Infinity) - depthM) <= sameDepthM,
  );
  return shared.length / Math.max(1, telling.length);
};
