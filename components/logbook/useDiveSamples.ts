import {useEffect, useState} from 'react';
import type {Dive, Result, Sample} from '../../models';
import {readDiveSamples, useAppDispatch} from '../../store';

/** Null while they load, and for a dive that has none. */
export const useDiveSamples = (
  dive: Dive | undefined,
): Result<Sample[]> | null => {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<Result<Sample[]> | null>(null);
  const {id, sampleCount, samplesDigest} = dive ?? {};
  useEffect(() => {
    let wanted = true;
    setResult(null);
    if (id && sampleCount) {
      dispatch(readDiveSamples(id)).then(read => wanted && setResult(read));
    }
    return () => {
      wanted = false;
    };
  }, [dispatch, id, sampleCount, samplesDigest]);
  return result;
};
