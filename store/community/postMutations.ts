import type {CommentDraft, ReportReason, ReportTarget} from '../../models';
import {peopleRoutes, postRoutes} from '../../protocol/http';
import {
  communityApi,
  refreshesQueries,
  request,
  submitDraft,
  type QueryResult,
} from './api';
import {
  addComment,
  dropComment,
  forgetPost,
  patchPost,
  refetchPost,
  type CacheChange,
} from './postCache';

/** Shows what the server answered about a post, also that it is gone. */
const updateCache = <Data>(
  {dispatch}: {dispatch: (change: CacheChange) => unknown},
  postId: string,
  result: QueryResult<Data>,
  changeFor: (data: Data) => CacheChange | false,
): QueryResult<Data> => {
  const change =
    result.error === undefined
      ? changeFor(result.data)
      : result.error === 'postGone' && forgetPost(postId);
  if (change) {
    dispatch(change);
  }
  return result;
};

export const postMutations = communityApi.injectEndpoints({
  endpoints: build => ({
    like: build.mutation<unknown, {postId: string; liked: boolean}>({
      queryFn: async ({postId: id, ...body}, api) =>
        updateCache(
          api,
          id,
          await request(api, postRoutes.like, {params: {id}, body}),
          fields => patchPost(id, fields),
        ),
    }),
    comment: build.mutation<unknown, CommentDraft & {postId: string}>({
      queryFn: async ({postId: id, ...body}, api) =>
        updateCache(
          api,
          id,
          await submitDraft(api, postRoutes.comment, {params: {id}, body}),
          sent => addComment(id, sent),
        ),
    }),
    removeComment: build.mutation<unknown, {postId: string; id: string}>({
      queryFn: async ({postId, id}, api) => {
        const result = await request(api, postRoutes.removeComment, {
          params: {id},
        });
        if (result.error === 'commentGone') {
          api.dispatch(refetchPost(postId));
          return {data: {}};
        }
        return updateCache(api, postId, result, ({commentCount}) =>
          dropComment(postId, {commentId: id, commentCount}),
        );
      },
    }),
    report: build.mutation<
      {counted: boolean},
      ReportTarget & {reason: ReportReason}
    >({
      queryFn: async ({kind, id, reason}, api) => {
        if (kind !== 'post') {
          const route =
            kind === 'comment'
              ? postRoutes.reportComment
              : peopleRoutes.reportPerson;
          return request(api, route, {params: {id}, body: {reason}});
        }
        return updateCache(
          api,
          id,
          await request(api, postRoutes.report, {body: {postId: id, reason}}),
          ({hidden}) => hidden && forgetPost(id),
        );
      },
    }),
    removePost: build.mutation<unknown, string>({
      queryFn: async (id, api) => {
        const result = await request(api, postRoutes.removePost, {
          params: {id},
        });
        // Gone already, as when the reply to an earlier try was lost.
        const removal = result.error === 'postGone' ? {data: {}} : result;
        return updateCache(api, id, removal, () => forgetPost(id));
      },
      ...refreshesQueries,
    }),
  }),
});
