import {
  carryOver,
  cleanSamples,
  gasMetrics,
  measureDive,
  spanOf,
  type CarryOver,
  type EarlierDive,
} from '../../diving';
import type {Dive, Sample} from '../../models';
import {command} from '../core/command';
import {selectDivesNewestFirst} from '../records';
import {getAccount, transact} from '../records/accountContext';
import {samplesKey} from '../records/slice';
import type {Transaction} from '../records/transaction';
import {readRow, soundSamples} from './rows';

/** Format 1 kept bad samples, and its figures followed other rules. */
const isFromFormat1 = (dive: Dive): boolean =>
  dive.sampleCount > 0 && dive.droppedSamples === undefined;

const remeasure = (dive: Dive, stored: Sample[]) => {
  const {measured, samples} = measureDive({...dive, ...cleanSamples(stored)});
  return {samples, dive: {...dive, ...measured, minTempC: dive.minTempC}};
};

const readEarlier = async (
  transaction: Transaction,
  dives: Dive[],
): Promise<EarlierDive[]> => {
  await transaction.prefetch(dives.map(dive => samplesKey(dive.id)));
  return Promise.all(
    dives.map(async dive => {
      const samples = await soundSamples(transaction, dive.id);
      return {...spanOf(dive), recording: {...dive, samples}};
    }),
  );
};

/** A dive as its page shows it. */
export type DiveReport = Omit<CarryOver, 'residual'> & {
  dive: Dive;
  samples: Sample[];
  carriedOver: boolean;
};

type ReportInput = {dive: Dive; samples: Sample[]; earlier: Dive[]};

/** Worked out at each showing, so that no change to an earlier dive can leave it stale. */
export const reportDive = command('logbook/report', (input: ReportInput) =>
  transact(async (transaction): Promise<DiveReport> => {
    const {dive, samples} = isFromFormat1(input.dive)
      ? remeasure(input.dive, input.samples)
      : input;
    const {residual, ...carried} = carryOver(
      spanOf(dive).fromMs,
      await readEarlier(transaction, input.earlier),
    );
    const metrics = {
      ...dive.metrics,
      ...gasMetrics({...dive, samples}, residual),
    };
    const carriedOver = residual !== undefined;
    return {...carried, carriedOver, samples, dive: {...dive, metrics}};
  }),
);

/** The ids of format 1's dives whose samples have been looked through. */
const checkedKey = 'checkedDives';
const divesPerCheck = 10;

/** Corrects the dives whose maximum depth, in lists and totals, may be a bad sample's. */
export const checkStoredDives = command('logbook/checkStored', function* () {
  const {getState} = yield* getAccount();
  const ids = selectDivesNewestFirst(getState())
    .filter(isFromFormat1)
    .map(dive => dive.id);
  const checked = new Set(
    yield* transact(each => readRow<string[]>(each, checkedKey)),
  );
  const waiting = ids.filter(id => !checked.has(id));
  for (let from = 0; from < waiting.length; from += divesPerCheck) {
    yield* transact(async transaction => {
      for (const id of waiting.slice(from, from + divesPerCheck)) {
        const stored = await readRow<Sample[]>(transaction, samplesKey(id));
        const dive =
          Array.isArray(stored) &&
          cleanSamples(stored).droppedSamples > 0 &&
          (await transaction.get('dive', id))?.record;
        if (dive && isFromFormat1(dive)) {
          const {samples, dive: sound} = remeasure(dive, stored);
          await transaction.save('dive', sound, {minor: true});
          transaction.setValue(samplesKey(id), samples);
        }
      }
    });
  }
  if (waiting.length > 0) {
    yield* transact(transaction => transaction.setValue(checkedKey, ids));
  }
});
