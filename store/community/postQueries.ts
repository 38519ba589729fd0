import type {Paged, Post, PostComment, PostFilter} from '../../models';
import {postRoutes} from '../../protocol/http';
import {request, byCursor, communityApi, type Cursor} from './api';

export const postQueries = communityApi.injectEndpoints({
  endpoints: build => ({
    posts: build.infiniteQuery<Paged<Post>, PostFilter, Cursor>({
      infiniteQueryOptions: byCursor,
      queryFn: ({queryArg: filter, pageParam}, api) => {
        const query = {...pageParam, limit: filter.limit};
        if ('tab' in filter) {
          return request(api, postRoutes.feed, {
            query: {...query, tab: filter.tab},
          });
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
      providesTags: (_post, _error, id) => [{type: 'post', id}],
    }),
    comments: build.infiniteQuery<Paged<PostComment>, string, Cursor>({
      infiniteQueryOptions: byCursor,
      queryFn: ({queryArg: id, pageParam: query}, api) =>
        request(api, postRoutes.comments, {params: {id}, query}),
      providesTags: (_pages, _error, id) => [{type: 'post', id}],
    }),
  }),
});
