import type {Paged, Post, PostComment, PostFilter} from '../../models';
import {postRoutes} from '../../protocol/http';
import {
  request,
  communityApi,
  pagedList,
  type Cursor,
  type QueryResult,
} from './api';

const longestPage = 200;

/**
 * Where the page after `cursor` ended when the list was last fetched. New posts
 * make a page longer, so that a refresh never drops the post that is being read.
 */
const formerEnd = (
  state: unknown,
  filter: PostFilter,
  {cursor}: Cursor,
): number => {
  const {data} = postQueries.endpoints.posts.select(filter)(state as never);
  const ends = data?.pages.map(page => Number(page.next));
  return ends?.find(end => !cursor || end < Number(cursor)) ?? Infinity;
};

export const postQueries = communityApi.injectEndpoints({
  endpoints: build => ({
    posts: build.infiniteQuery<Paged<Post>, PostFilter, Cursor>({
      ...pagedList,
      queryFn: async (
        {queryArg: filter, pageParam},
        api,
      ): Promise<QueryResult<Paged<Post>>> => {
        const query = {...pageParam, limit: filter.limit};
        if ('tab' in filter) {
          const end = formerEnd(api.getState(), filter, pageParam);
          const items: Post[] = [];
          let {cursor} = pageParam;
          do {
            const result = await request(api, postRoutes.feed, {
              query: {...filter, cursor},
            });
            if (result.error !== undefined) {
              return result;
            }
            items.push(...result.data.items);
            cursor = result.data.next ?? undefined;
          } while (Number(cursor) > end && items.length < longestPage);
          return {data: {items, next: cursor ?? null}};
        }
        if ('hidden' in filter) {
          return request(api, postRoutes.ownHiddenPosts, {query});
        }
        return 'authorId' in filter
          ? request(api, postRoutes.postsBy, {
              params: {id: filter.authorId},
              query,
            })
          : request(api, postRoutes.postsAt, {
              params: {id: filter.spotId},
              query: {...query, kind: filter.kind},
            });
      },
    }),
    post: build.query<Post, string>({
      queryFn: (id, api) => request(api, postRoutes.post, {params: {id}}),
      providesTags: (_post, _error, id) => ['community', {type: 'post', id}],
    }),
    comments: build.infiniteQuery<Paged<PostComment>, string, Cursor>({
      ...pagedList,
      queryFn: ({queryArg: id, pageParam: query}, api) =>
        request(api, postRoutes.comments, {params: {id}, query}),
      providesTags: (_pages, _error, id) => ['community', {type: 'post', id}],
    }),
  }),
});
