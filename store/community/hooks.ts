import {useEffect, useState} from 'react';
import {newId} from '../../protocol';
import {useAppDispatch} from '../hooks';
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
