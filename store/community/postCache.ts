import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import type {Post, PostComment} from '../../models';
import {postQueries} from './postQueries';

const {util, endpoints} = postQueries;

type State = Parameters<typeof util.selectCachedArgsForQuery>[0];
export type CacheChange = ThunkAction<void, State, unknown, UnknownAction>;

const changeLists =
  (change: (posts: Post[]) => void): CacheChange =>
  (dispatch, getState) => {
    for (const filter of util.selectCachedArgsForQuery(getState(), 'posts')) {
      dispatch(
        util.updateQueryData('posts', filter, ({pages}) =>
          pages.forEach(page => change(page.items)),
        ),
      );
    }
  };

export const refetchPost =
  (id: string): CacheChange =>
  dispatch => {
    dispatch(util.invalidateTags([{type: 'post', id}]));
  };

/** In place, so that no list loses the reader's position. */
export const patchInLists = (id: string, fields: Partial<Post>): CacheChange =>
  changeLists(posts =>
    Object.assign(posts.find(post => post.id === id) ?? {}, fields),
  );

export const dropFromLists = (id: string): CacheChange =>
  changeLists(posts => {
    const index = posts.findIndex(post => post.id === id);
    if (index >= 0) {
      posts.splice(index, 1);
    }
  });

export const patchPost =
  (id: string, fields: Partial<Post>): CacheChange =>
  (dispatch, getState) => {
    dispatch(patchInLists(id, fields));
    dispatch(
      util.updateQueryData('post', id, post => {
        Object.assign(post ?? {}, fields);
      }),
    );
    // A reply that is on its way may be older than this change.
    const queries = [endpoints.post, endpoints.comments];
    if (queries.some(({select}) => select(id)(getState()).isLoading)) {
      dispatch(refetchPost(id));
    }
  };

export const forgetPost =
  (id: string): CacheChange =>
  dispatch => {
    dispatch(dropFromLists(id));
    dispatch(refetchPost(id));
  };

/** One's own comment arrives twice: as the reply, and by the socket. */
export const addComment =
  (
    postId: string,
    {comment, commentCount}: {comment: PostComment; commentCount: number},
  ): CacheChange =>
  dispatch => {
    let known = false;
    dispatch(
      util.updateQueryData('comments', postId, ({pages}) => {
        const shown = pages
          .flatMap(page => page.items)
          .find(({id}) => id === comment.id);
        known = shown !== undefined;
        if (shown) {
          shown.text = comment.text;
        } else {
          pages[0]?.items.unshift(comment);
        }
      }),
    );
    if (!known) {
      dispatch(patchPost(postId, {commentCount}));
    }
  };

export const dropComment =
  (
    postId: string,
    {commentId, commentCount}: {commentId: string; commentCount: number},
  ): CacheChange =>
  dispatch => {
    dispatch(
      util.updateQueryData('comments', postId, ({pages}) =>
        pages.forEach(page => {
          page.items = page.items.filter(({id}) => id !== commentId);
        }),
      ),
    );
    dispatch(patchPost(postId, {commentCount}));
  };
