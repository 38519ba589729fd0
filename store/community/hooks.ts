import {useEffect, useLayoutEffect, useState} from 'react';
import type {FailureCode} from '../../models';
import {newId} from '../../protocol';
import {useAppDispatch, useAppSelector} from '../hooks';
import {failureOf} from './api';
import {requestEnded} from './connection';
import {watchPost} from './live';

/** Brings a post's likes and comments as they happen, while it is `open`. */
export const useLivePost = (postId: string, open: boolean): void => {
  const dispatch = useAppDispatch();
  useEffect(
    () => (open ? dispatch(watchPost(postId)) : undefined),
    [dispatch, open, postId],
  );
};

/** A draft keeps its id through edits, so that sending it again can't make a second one. */
export const useDraftId = (): {id: string; renew: () => void} => {
  const [id, setId] = useState(newId);
  return {id, renew: () => setId(newId())};
};

export const useConnectionFailure = (): FailureCode | null =>
  useAppSelector(state => state.connectionFailure);

/**
 * Why a form or a sheet could not send. Once the connection is back, "You're
 * offline" would be untrue, so it says that the server could not be reached.
 */
export const useSendFailure = (error: unknown): FailureCode | null => {
  const dispatch = useAppDispatch();
  const connected = useConnectionFailure() === null;
  useLayoutEffect(() => {
    // A command's requests don't report to the store themselves.
    if (error === 'offline') {
      dispatch(requestEnded(error));
    }
  }, [dispatch, error]);
  return error === 'offline' && connected
    ? 'serverUnreachable'
    : failureOf(error);
};
