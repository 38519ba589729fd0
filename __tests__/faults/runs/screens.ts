// What the screens get from the store, by the calls that they make themselves.

import {
  canRetry,
  diveCardFacts,
  findingKey,
  isHeld,
  lastFill,
  modCorrections,
  planFill,
  takesGases,
  tickedOf,
} from '../../../diving';
import {
  selectComputer,
  selectComputers,
  selectComputerState,
  selectTickedComputers,
  selectUnseenResults,
} from '../../../store';

const pageOf = computer => {
  const {contents, results} = computer.state;
  const {values} = contents.reading;
  return {
    ...computer.status,
    values,
    readAt: Date.parse(contents.readAt),
    setup: contents.setup,
    edits: contents.edits,
    results,
    canRetry: ({outcome}) => canRetry(outcome),
    isTallied: result =>
      result.outcome.kind === 'verified' && isHeld(result, values),
    warningKeys: () => computer.status.toConfirm.map(findingKey),
    modCorrections: () => modCorrections(computer.state),
    card: () => diveCardFacts([computer]),
  };
};

const pages = new WeakMap();

/** A computer's page, its settings and its results. It is the same object until they change. */
export const computerPage = (state, deviceId) => {
  const known = selectComputerState(state, deviceId);
  if (!pages.has(known)) {
    pages.set(known, pageOf(selectComputer(state, deviceId)));
  }
  return pages.get(known);
};

/** The part of that which is drawn while a push runs. */
export const lastReading = (state, deviceId) => {
  const {contents, results} = selectComputerState(state, deviceId);
  const {reading, readAt, setup} = contents;
  return {values: reading.values, readAt: Date.parse(readAt), setup, results};
};

/** When each push began whose outcome stands above every screen. */
export const announcedPushes = (state, deviceId) =>
  selectUnseenResults(state)
    .filter(({device}) => device.id === deviceId)
    .map(({startedAt}) => startedAt);

export const tickedIds = state =>
  selectTickedComputers(state).map(({device}) => device.id);

/** The head of the Devices tab. */
export const nextDiveCard = state =>
  diveCardFacts(selectTickedComputers(state));

/** New fill as it opens. `enter` gives what it then shows, and the order that Push sends. */
export const fillSheet = state => {
  const ticked = tickedOf(selectComputers(state).filter(takesGases));
  const last = lastFill(ticked);
  const enter = (entries, depthM) => {
    const plan = planFill(last, entries, depthM, ticked);
    const order = {
      kind: 'fill',
      fill: plan.fill,
      accepted: plan.toConfirm.map(findingKey),
      previewed: Object.fromEntries(
        plan.targets.map(({device, changes}) => [device.id, changes]),
      ),
    };
    return {...plan, order};
  };
  return {...last, enter};
};
