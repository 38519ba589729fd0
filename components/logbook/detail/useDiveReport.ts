import {useEffect, useMemo, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {divesBefore, divesNear, isSameDescent} from '../../../diving';
import type {Dive, Result} from '../../../models';
import {
  reportDive,
  selectDivesNewestFirst,
  selectRecordsComplete,
  useAppDispatch,
  useAppSelector,
  type DiveReport,
} from '../../../store';
import {useDiveSamples} from '../useDiveSamples';

type Reported = {
  /** Null until it is first worked out. */
  report: Result<DiveReport> | null;
  /** Other entries of the same dive. */
  overlapping: Dive[];
};

export const useDiveReport = (dive: Dive): Reported => {
  const dispatch = useAppDispatch();
  const complete = useAppSelector(selectRecordsComplete);
  const near = useAppSelector(
    state => divesNear(dive, selectDivesNewestFirst(state)),
    shallowEqual,
  );
  const stored = useDiveSamples(dive);
  const [report, setReport] = useState<Reported['report']>(null);

  useEffect(() => {
    let wanted = true;
    if (stored?.ok === false) {
      setReport(stored);
    } else if (complete && (stored || dive.sampleCount === 0)) {
      const samples = stored?.value ?? [];
      dispatch(
        reportDive({dive, samples, earlier: divesBefore(dive, near)}),
      ).then(result => wanted && setReport(result));
    }
    return () => {
      wanted = false;
    };
  }, [complete, dispatch, dive, near, stored]);

  const overlapping = useMemo(
    () => near.filter(other => isSameDescent(dive, other)),
    [dive, near],
  );
  return {report, overlapping};
};
