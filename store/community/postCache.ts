import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import type {Post, PostComment} from '../../models';
import {postQueries} from './postQueries';

const {util, endpoints} = postQueries;

type State = Parameters<typeof util.selectCachedArgsForQuery>[0];
export type CacheChange = ThunkAction<void, State, unknown, UnknownAction>;

export const refetchPost = (id: string): UnknownAction =>
  util.invalidateTags([{type: 'post', id}]);

/** Changes a post wherever it is shown, without fetching it. */
export const patchPost =
  (id: string, fields: Partial<Post>): CacheChange =>
  (dispatch, getState) => {
    const patch = (post: Post | undefined) => {
      Object.assign(post ?? {}, fields);
    };
    dispatch(util.updateQueryData('post', id, patch));
    for (const filter of util.selectCachedArgsForQuery(getState(), 'posts')) {
      dispatch(
        util.updateQueryData('posts', filter, ({pages}) =>
          patch(pages.flatMap(page => page.items).find(post => post.id === id)),
        ),
      );
    }
    // A reply that is on its way may be older than this change.
    const queries = [endpoints.post, endpoints.comments];
    if (queries.some(({select}) => select(id)(getState()).isLoading)) {
      dispatch(refetchPost(id));
    }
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
