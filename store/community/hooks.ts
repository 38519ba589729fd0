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

type DraftId = {idFor: (content: unknown) => string; sent: () => void};

/** The same content keeps its id, so trying again after a lost reply posts it once. */
export const useDraftId = (): DraftId => {
  const [ids] = useState(() => new Map<string, string>());
  return {
    idFor: content => {
      const key = JSON.stringify(content);
      const id = ids.get(key) ?? newId();
      ids.set(key, id);
      return id;
    },
    sent: () => ids.clear(),
  };
};
