import {
  carryOver,
  cleanSamples,
  divesBefore,
  gasMetrics,
  type CarryOver,
} from '../../diving';
import {Failure, type Dive, type Sample} from '../../models';
import {command} from '../core/command';
import {getAccount, transact} from '../records/accountContext';
import {samplesKey} from '../records/slice';
import {loadSamples} from '../sync/samples';
import {allDivesRead, soundSamples} from './rows';
import {selectEntryGroups, selectOwnDive} from './selectors';

/** A dive as its page shows it. */
export type DiveReport = Omit<CarryOver, 'residual'> & {
  dive: Dive;
  samples: Sample[];
  carriedOver: boolean;
  /** Another entry of the same dive. */
  twin: Dive | undefined;
};

/** Worked out at each showing, so that no change to an earlier dive can leave it stale. */
export const reportDive = command('logbook/report', function* (diveId: string) {
  const {samples} = cleanSamples(yield* loadSamples(diveId));
  yield* allDivesRead();
  const state = (yield* getAccount()).getState();
  const dive = selectOwnDive(state, diveId);
  if (!dive) {
    throw new Failure('recordDeleted');
  }
  const groups = selectEntryGroups(state);
  const before = divesBefore(dive, groups);
  const earlier = yield* transact(async transaction => {
    await transaction.prefetch(before.map(each => samplesKey(each.dive.id)));
    return Promise.all(
      before.map(async each => {
        const stored = await soundSamples(transaction, each.dive.id);
        return {...each, recording: {...each.dive, samples: stored}};
      }),
    );
  });
  const {residual, ...carried} = carryOver(dive, earlier);
  const metrics = {
    ...dive.metrics,
    ...gasMetrics({...dive, samples}, residual),
  };
  const entries = groups.find(group => group.includes(dive));
  return {
    ...carried,
    dive: {...dive, metrics},
    samples,
    carriedOver: residual !== undefined,
    twin: entries?.find(entry => entry !== dive),
  } satisfies DiveReport;
});
