import type {CommentDraft, ReportReason, ReportTarget} from '../../models';
import {peopleRoutes, postRoutes} from '../../protocol/http';
import {changesCommunity, communityApi, request, type QueryResult} from './api';
import {addComment, patchPost} from './postCache';

/** It may be gone already, as when the reply to an earlier try was lost. */
const asRemoved = (result: QueryResult<unknown>): QueryResult<unknown> =>
  result.error === 'postGone' || result.error === 'commentGone'
    ? {data: {}}
    : result;

const reportRoutes = {
  comment: postRoutes.reportComment,
  person: peopleRoutes.reportPerson,
};

export const postMutations = communityApi.injectEndpoints({
  endpoints: build => ({
    like: build.mutation<unknown, {postId: string; liked: boolean}>({
      queryFn: async ({postId: id, ...body}, api) => {
        const result = await request(api, postRoutes.like, {
          params: {id},
          body,
        });
        if (result.data) {
          api.dispatch(patchPost(id, result.data));
        }
        return result;
      },
      invalidatesTags: (_, error) =>
        error === 'postGone' ? ['community'] : [],
    }),
    comment: build.mutation<unknown, CommentDraft & {postId: string}>({
      queryFn: async ({postId: id, ...body}, api) => {
        const result = await request(api, postRoutes.comment, {
          params: {id},
          body,
        });
        if (result.data) {
          api.dispatch(addComment(id, result.data));
        }
        return result;
      },
    }),
    removeComment: build.mutation<unknown, string>({
      queryFn: (id, api) =>
        request(api, postRoutes.removeComment, {params: {id}}).then(asRemoved),
      ...changesCommunity,
    }),
    removePost: build.mutation<unknown, string>({
      queryFn: (id, api) =>
        request(api, postRoutes.removePost, {params: {id}}).then(asRemoved),
      ...changesCommunity,
    }),
    report: build.mutation<
      {counted: boolean},
      ReportTarget & {reason: ReportReason}
    >({
      queryFn: ({kind, id, reason}, api) =>
        kind === 'post'
          ? request(api, postRoutes.report, {body: {postId: id, reason}})
          : request(api, reportRoutes[kind], {params: {id}, body: {reason}}),
      ...changesCommunity,
    }),
  }),
});
