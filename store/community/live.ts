import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import {liveBeatMs, type LiveEvent, type Services} from '../../models';
import type {RootState} from '../reducer';
import {addComment, patchPost, refetchPost} from './postCache';
import {postQueries} from './postQueries';

const firstPauseMs = 1000;
const longestPauseMs = 30_000;

/** Doubles with each failure. The random half keeps a crowd from returning at once. */
const pauseAfter = (failures: number): number =>
  Math.min(longestPauseMs, firstPauseMs * 2 ** failures) *
  (0.5 + Math.random() / 2);

/** Keeps an open post up to date, until the function that it returns is called. */
export const watchPost =
  (
    postId: string,
  ): ThunkAction<() => void, RootState, Services, UnknownAction> =>
  (dispatch, getState, {live, backend}) => {
    let failures = 0;
    let close = (): void => {};
    let timer: ReturnType<typeof setTimeout> | undefined;
    const after = (delayMs: number, next: () => void) => {
      clearTimeout(timer);
      timer = setTimeout(next, delayMs);
    };
    const stop = () => {
      clearTimeout(timer);
      close();
    };
    const onDrop = () => {
      stop();
      // The reply tells a hidden post from a lost connection.
      dispatch(refetchPost(postId));
      after(pauseAfter(failures++), connect);
    };
    const expectBeat = () => after(2 * liveBeatMs, onDrop);
    const onEvent = (event: LiveEvent) => {
      expectBeat();
      // A socket that opens and drops at once is still failing.
      failures = event.type === 'ready' ? failures : 0;
      if (event.type === 'likes') {
        dispatch(patchPost(postId, {likeCount: event.likeCount}));
      } else if (event.type === 'comment') {
        dispatch(addComment(postId, event));
      } else if (event.type !== 'beat') {
        dispatch(refetchPost(postId));
      }
    };
    const connect = () => {
      const {error} = postQueries.endpoints.post.select(postId)(getState());
      if (error !== 'postGone') {
        expectBeat();
        close = live(backend, postId, {onEvent, onDrop});
      }
    };
    connect();
    return stop;
  };
