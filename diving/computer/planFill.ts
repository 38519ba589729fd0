// What New fill lists, warns of and writes.

import {
  mixFault,
  plannedDepthRangeM,
  type Change,
  type ComputerContents,
  type Device,
  type Finding,
  type Gas,
  type Mix,
  type Units,
  type Write,
} from '../../models';
import {wholeMix, withFill} from '../gases/analysis';
import {unaccepted} from '../gases/checkProfile';
import {deepestPlanM, redsWorstFirst} from '../gases/fixes';
import {air, sameMix} from '../gases/mixes';
import {localDay} from '../input';
import {gasesWithOwnMods, type Fill, type FillGas} from './fill';
import {
  heldGases,
  readSlots,
  slotNumberOf,
  type HeldGas,
  type Slot,
} from './gasTable';
import {planWrite, type WritePlan} from './planWrite';
import {expectedAfter} from './settleWrite';
import {newestGasesFirst, type Computer} from './wornComputers';

/** The sheet before anything is typed. `planned` are the gases of the profile that was pushed. */
export type LastFill = Fill & {planned: Gas[]};

/** A gas that is off stays listed if the diver once chose it. */
const listedGases = (contents: ComputerContents): (FillGas | null)[] =>
  gasesWithOwnMods(contents).map((held, slot) => {
    const gas = held ?? contents.setup.gases[slot];
    const analysedAt = contents.setup.analysed[slot]?.at ?? null;
    return gas ? {gas, analysedAt, carried: held !== null} : null;
  });

/** The gases of the computer that was pushed to last. One that only another computer has is listed as left behind. */
export const lastFill = (computers: Computer[]): LastFill => {
  const all = newestGasesFirst(computers).flatMap(
    ({state}) => state.contents ?? [],
  );
  const lists = all.map(listedGases);
  const [newest] = all;
  if (!newest) {
    return {gases: [], plannedDepthM: null, planned: []};
  }
  const length = Math.max(...lists.map(list => list.length));
  const gases = Array.from({length}, (_, slot): FillGas | null => {
    const [own, ...others] = lists.map(list => list[slot]);
    const listed = own ?? others.find(Boolean);
    // A computer starts on gas 1, so that is always carried.
    return slot === 0
      ? {
          gas: {...air, role: 'bottom'},
          analysedAt: null,
          ...listed,
          carried: true,
        }
      : listed
        ? {...listed, carried: Boolean(own?.carried)}
        : null;
  });
  const {plannedDepthM, altitudeM, profile} = newest.setup;
  return {gases, plannedDepthM, altitudeM, planned: profile?.gases ?? []};
};

/** What the diver has entered for one gas. What she leaves out stays as it is, and an analysis is null while it is half typed. */
export type FillEntry = {
  analysis?: Mix | null;
  /** She typed no O2, so that is not analysed anew. */
  heliumOnly?: boolean;
  carried?: boolean;
  modCleared?: boolean;
};

export type FillRow = {
  slot: number;
  carried: boolean;
  /** The shallowest that any computer gets. */
  modM: number | null;
  /** The plan's gas, where the analysis is far enough from it to need a second look. */
  farFrom: Gas | null;
  cautions: Finding[];
};

export type FillTarget = {
  device: Device;
  changes: Change[];
  /** Those beyond what the diver entered. */
  alsoChanges: Change[];
};

export type FillPlan = {
  fill: Fill;
  rows: FillRow[];
  targets: FillTarget[];
  writes: Write[];
  /** The computers that can't take these gases. */
  unable: {device: Device; block: Finding}[];
  /** The red warnings, worst first, and those of them that the diver must accept. */
  warnings: Finding[];
  toConfirm: Finding[];
  /** Every entry is valid, and something would change. */
  canPush: boolean;
};

/** In percentage points. */
const usualBlendError = {o2: 2, he: 5};

const isFar = (analysis: Mix, planned: Mix): boolean =>
  Math.abs(analysis.o2 - planned.o2) > usualBlendError.o2 ||
  Math.abs(analysis.he - planned.he) > usualBlendError.he;

const isPossible = (analysis: Mix | null): analysis is Mix =>
  analysis !== null && !mixFault(wholeMix(analysis));

const withEntry = (
  listed: FillGas,
  {analysis = null, heliumOnly, ...choices}: FillEntry = {},
): FillGas => {
  const chosen = {...listed, ...choices};
  if (!isPossible(analysis)) {
    return chosen;
  }
  if (heliumOnly) {
    return {
      ...chosen,
      gas: withFill(listed.gas, analysis, listed.gas.analysedOn),
    };
  }
  // The Air button claims no analysis.
  const day = sameMix(analysis, air) ? undefined : localDay();
  return {
    ...chosen,
    gas: withFill(listed.gas, analysis, day),
    analysedAt: 'now',
  };
};

/** Whether the diver's own entry accounts for all that happens to this slot of a computer. */
const isEntered = (
  held: Slot | undefined,
  listed: FillGas | null | undefined,
  {analysis, carried}: FillEntry = {},
): boolean =>
  carried !== undefined ||
  Boolean(
    analysis &&
    held?.enabled &&
    held.role === listed?.gas.role &&
    held.he === listed.gas.he,
  );

const gasesAfter = (write: Write): HeldGas[] =>
  heldGases(expectedAfter(write), write.setup.gases);

/** A deco gas's switch depth is on its row already. */
const isWorthALine = (finding: Finding): boolean =>
  finding.level === 'caution' &&
  (finding.code !== 'modShallow' || finding.detail.cause !== 'switchDepth');

/** Lays the diver's entries, by slot, over the last fill, and plans the write to each computer. */
export const planFill = (
  last: LastFill,
  entries: Record<number, FillEntry>,
  plannedDepthM: number | null,
  computers: Computer[],
): FillPlan => {
  const gases = last.gases.map(
    (listed, slot) => listed && withEntry(listed, entries[slot]),
  );
  const fill = {gases, plannedDepthM, altitudeM: last.altitudeM};
  const unfinished = gases.flatMap((listed, slot) => {
    const analysis = entries[slot]?.analysis;
    return listed?.carried && analysis !== undefined && !isPossible(analysis)
      ? slot
      : [];
  });
  const targets: FillTarget[] = [];
  const unable: FillPlan['unable'] = [];
  const plans: WritePlan[] = [];
  for (const {
    device,
    state: {contents},
  } of computers) {
    if (!contents) {
      // The push reads it, and shows its changes then.
      targets.push({device, changes: [], alsoChanges: []});
      continue;
    }
    const plan = planWrite({kind: 'fill', fill}, contents);
    const {
      changes,
      blocks: [block],
    } = plan;
    if (block) {
      unable.push({device, block});
      continue;
    }
    const slots = readSlots(contents.reading.values);
    const entered = last.gases.map((listed, slot) =>
      isEntered(slots[slot], listed, entries[slot]),
    );
    plans.push(plan);
    targets.push({
      device,
      changes,
      alsoChanges: changes.filter(
        ({key}) => !entered[Number(slotNumberOf(key))],
      ),
    });
  }

  const writes = plans.map(({write}) => write);
  const held = writes.flatMap(gasesAfter);
  // A half-typed analysis leaves the old gas in the plan, and nothing is said of that.
  const known = (findings: Finding[]): Finding[] =>
    findings.filter(({gas}) => !unfinished.some(slot => slot === gas));
  const rows = gases.flatMap((listed, slot): FillRow[] => {
    const [analysis, planned] = [
      !unfinished.includes(slot) && entries[slot]?.analysis,
      last.planned[slot],
    ];
    const mods = held
      .filter(each => each.slot === slot && !unfinished.includes(slot))
      .map(({shownModM}) => shownModM);
    return listed
      ? [
          {
            slot,
            carried: listed.carried,
            modM: mods.length > 0 ? Math.min(...mods) : null,
            farFrom:
              analysis && planned && isFar(analysis, planned) ? planned : null,
            cautions: (plans[0]?.warnings ?? []).filter(
              finding =>
                analysis && finding.gas === slot && isWorthALine(finding),
            ),
          },
        ]
      : [];
  });
  const isNews =
    gases.some(listed => listed?.analysedAt === 'now') ||
    plans.length < targets.length ||
    plans.some(({changes}) => changes.length > 0) ||
    plannedDepthM !== (last.plannedDepthM ?? plannedDepthM);
  return {
    fill,
    rows,
    targets,
    writes,
    unable,
    warnings: redsWorstFirst(
      unaccepted(known(plans.flatMap(plan => plan.warnings))),
    ),
    toConfirm: unaccepted(known(plans.flatMap(plan => plan.toConfirm))),
    canPush:
      isNews &&
      plannedDepthM !== null &&
      unfinished.length === 0 &&
      plans.length > 0,
  };
};

/** The deepest plan that ends a warning about a gas's depth, on every computer. Null where none does. */
export const deepestFillPlanM = (
  {writes}: FillPlan,
  finding: Finding,
  units: Units,
): number | null => {
  const depthM = Math.min(
    ...writes.flatMap(write =>
      gasesAfter(write)
        .filter(({band}) => band.deep)
        .map(({gas, band}) =>
          deepestPlanM(gas, band, expectedAfter(write), units),
        ),
    ),
  );
  return 'depthM' in finding &&
    depthM >= plannedDepthRangeM.min &&
    depthM < finding.depthM
    ? depthM
    : null;
};
