// What the dive card says of the computers that are worn together.

import type {
  ComputerContents,
  Device,
  Finding,
  SettingValues,
} from '../../models';
import {findingKey, unaccepted} from '../gases/checkProfile';
import {sameMix} from '../gases/mixes';
import {knownContents, verdicts, type Verdict} from './computerStatus';
import {analysisOf, type Analysis} from './fill';
import {hasGasKeys, heldGases, type HeldGas} from './gasTable';
import {newestGasesFirst, takesGases, type Computer} from './wornComputers';

export type CardGas = HeldGas & {analysis: Analysis | null};

/** How another computer differs from the one that the card shows. */
export type CardDifference = {
  device: Device;
  values: SettingValues;
  /** Slots with another mix or role, or that are on in only one of the two. */
  gases: {own: HeldGas | undefined; shown: HeldGas | undefined}[];
  mode: boolean;
};

export type DiveCardFacts = {
  /** The worst of the computers' own, or `differ` where they disagree in a gas or the mode. */
  verdict: Verdict | 'differ';
  devices: Device[];
  /** Of the oldest reading. */
  readAt: string | undefined;
  /** The computer whose gases the diver chose last. */
  shown: {device: Device; contents: ComputerContents} | undefined;
  /** Each with the shallowest MOD that a computer has for it. */
  gases: CardGas[];
  deeperMods: {device: Device; held: HeldGas}[];
  others: CardDifference[];
  /** `devices` is empty for a warning that all the computers with gases have. */
  warnings: {finding: Finding; devices: Device[]}[];
};

const sameGas = (a: HeldGas | undefined, b: HeldGas | undefined): boolean =>
  a && b ? sameMix(a.gas, b.gas) && a.gas.role === b.gas.role : a === b;

const inSlot = (gases: HeldGas[], slot: number): HeldGas | undefined =>
  gases.find(gas => gas.slot === slot);

const warningsOfAll = (computers: Computer[]): DiveCardFacts['warnings'] =>
  unaccepted(computers.flatMap(({status}) => status.warnings)).map(finding => {
    const has = ({status}: Computer): boolean =>
      status.warnings.map(findingKey).includes(findingKey(finding));
    const devices = computers.filter(takesGases).every(has)
      ? []
      : computers.filter(has).map(({device}) => device);
    return {finding, devices};
  });

export const diveCardFacts = (worn: Computer[]): DiveCardFacts => {
  // A display that was never sent anything has no say beside computers with gases.
  const computers = worn.some(takesGases)
    ? worn.filter(each => takesGases(each) || each.status.verdict !== 'read')
    : worn;
  const known = newestGasesFirst(computers).flatMap(({device, state}) => {
    const contents = knownContents(state);
    if (!contents) {
      return [];
    }
    const {values} = contents.reading;
    return {
      device,
      contents,
      values,
      held: heldGases(values, contents.setup.gases),
    };
  });
  const withGases = known.filter(({values}) => hasGasKeys(values));
  const [shown = known[0], ...rest] = withGases;
  const shownGases = shown?.held ?? [];

  const deeperMods: DiveCardFacts['deeperMods'] = [];
  const gases = shownGases.map((gas): CardGas => {
    const agreeing = withGases.flatMap(({device, contents, held: all}) => {
      const held = inSlot(all, gas.slot);
      return held && sameGas(held, gas)
        ? {device, held, analysis: analysisOf(contents, gas.slot, held.gas)}
        : [];
    });
    const shallowest = agreeing.reduce(
      (a, {held}) =>
        held.shownModM < a.shownModM || (held.modM === a.modM && held.tooDeep)
          ? held
          : a,
      gas,
    );
    deeperMods.push(
      ...agreeing.filter(({held}) => held.modM > shallowest.modM),
    );
    // A dive that any of them logged has used the cylinder.
    const [first = null, ...more] = agreeing.map(({analysis}) => analysis);
    const dived =
      first &&
      !first.old &&
      more.some(
        each =>
          each?.old === 'dived' && each.o2 === first.o2 && each.at === first.at,
      );
    return {...shallowest, analysis: dived ? {...first, old: 'dived'} : first};
  });
  const others = rest.map(({device, values, held}): CardDifference => {
    const slots = [...new Set([...shownGases, ...held].map(({slot}) => slot))];
    const modes = [values.diveMode, shown?.values.diveMode];
    return {
      device,
      values,
      gases: slots
        .map(slot => ({
          own: inSlot(held, slot),
          shown: inSlot(shownGases, slot),
        }))
        .filter(pair => !sameGas(pair.own, pair.shown)),
      mode: !modes.includes(undefined) && modes[0] !== modes[1],
    };
  });

  const worst =
    verdicts.find(verdict =>
      computers.some(({status}) => status.verdict === verdict),
    ) ?? 'read';
  const differ = others.some(other => other.mode || other.gases.length > 0);
  return {
    verdict: differ && worst !== 'inDoubt' ? 'differ' : worst,
    devices: computers.map(({device}) => device),
    readAt: computers
      .flatMap(({state}) => state.contents?.readAt ?? [])
      .sort()[0],
    shown,
    gases,
    deeperMods,
    others,
    warnings: warningsOfAll(computers),
  };
};
