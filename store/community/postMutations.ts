import type {CommentDraft, ReportReason} from '../../models';
import {postRoutes} from '../../protocol/http';
import {ask, communityApi, type Answer} from './api';
import {addComment, amendPost, forgetPost, type CacheChange} from './postCache';

/** Shows what the server answered about a post, also that it is gone. */
const reflect = <Data>(
  {dispatch}: {dispatch: (change: CacheChange) => unknown},
  postId: string,
  answer: Answer<Data>,
  changeFor: (data: Data) => CacheChange | false,
): Answer<Data> => {
  const change =
    answer.error === undefined
      ? changeFor(answer.data)
      : answer.error === 'postGone' && forgetPost(postId);
  if (change) {
    dispatch(change);
  }
  return answer;
};

export const postMutations = communityApi.injectEndpoints({
  endpoints: build => ({
    like: build.mutation<unknown, {postId: string; liked: boolean}>({
      queryFn: async ({postId: id, ...body}, api) =>
        reflect(
          api,
          id,
          await ask(api, postRoutes.like, {params: {id}, body}),
          fields => amendPost(id, fields),
        ),
    }),
    comment: build.mutation<unknown, CommentDraft & {postId: string}>({
      queryFn: async ({postId: id, ...body}, api) =>
        reflect(
          api,
          id,
          await ask(api, postRoutes.comment, {params: {id}, body}),
          sent => addComment(id, sent),
        ),
    }),
    report: build.mutation<unknown, {postId: string; reason: ReportReason}>({
      queryFn: async (body, api) =>
        reflect(
          api,
          body.postId,
          await ask(api, postRoutes.report, {body}),
          ({hidden}) => hidden && forgetPost(body.postId),
        ),
    }),
    removePost: build.mutation<unknown, string>({
      queryFn: async (id, api) =>
        reflect(
          api,
          id,
          await ask(api, postRoutes.removePost, {params: {id}}),
          () => forgetPost(id),
        ),
    }),
  }),
});
