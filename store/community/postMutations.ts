import type {CommentDraft, ReportReason} from '../../models';
import {postRoutes} from '../../protocol/http';
import {request, communityApi, type QueryResult} from './api';
import {addComment, patchPost, forgetPost, type CacheChange} from './postCache';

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
          await request(api, postRoutes.comment, {params: {id}, body}),
          sent => addComment(id, sent),
        ),
    }),
    report: build.mutation<unknown, {postId: string; reason: ReportReason}>({
      queryFn: async (body, api) =>
        updateCache(
          api,
          body.postId,
          await request(api, postRoutes.report, {body}),
          ({hidden}) => hidden && forgetPost(body.postId),
        ),
    }),
    removePost: build.mutation<unknown, string>({
      queryFn: async (id, api) =>
        updateCache(
          api,
          id,
          await request(api, postRoutes.removePost, {params: {id}}),
          () => forgetPost(id),
        ),
    }),
  }),
});
