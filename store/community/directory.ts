import type {
  SharedDiveWithDiver,
  Paged,
  Person,
  Place,
  PlaceKind,
  SharedDiveFilter,
  Shop,
  Spot,
  Trend,
} from '../../models';
import {peopleRoutes, spotRoutes} from '../../protocol/http';
import {request, byCursor, communityApi, type Cursor} from './api';

/** People, shops and spots. */
export const directory = communityApi.injectEndpoints({
  endpoints: build => ({
    person: build.query<Person, string>({
      queryFn: (id, api) => request(api, peopleRoutes.person, {params: {id}}),
      providesTags: ['people'],
    }),
    sharedDives: build.infiniteQuery<
      Paged<SharedDiveWithDiver>,
      SharedDiveFilter,
      Cursor
    >({
      infiniteQueryOptions: byCursor,
      queryFn: ({queryArg, pageParam}, api) =>
        request(api, peopleRoutes.sharedDives, {
          query: {...queryArg, ...pageParam},
        }),
      providesTags: ['people'],
    }),
    follow: build.mutation<unknown, {userId: string; followed: boolean}>({
      queryFn: ({userId: id, ...body}, api) =>
        request(api, peopleRoutes.follow, {params: {id}, body}),
      invalidatesTags: done => (done ? ['people', 'posts', 'post'] : []),
    }),
    describeShop: build.mutation<unknown, Shop>({
      queryFn: (body, api) => request(api, peopleRoutes.describeShop, {body}),
      invalidatesTags: done => (done ? ['people', 'shops'] : []),
    }),
    places: build.query<Place[], PlaceKind>({
      queryFn: async (kind, api) => {
        const places: Place[] = [];
        let query: Cursor | null = {};
        while (query) {
          const result = await request(api, spotRoutes[`${kind}s`], {query});
          if (result.error !== undefined) {
            return result;
          }
          places.push(...result.data.items);
          query = byCursor.getNextPageParam(result.data);
        }
        const {compare} = new Intl.Collator();
        return {data: places.sort((a, b) => compare(a.name, b.name))};
      },
      providesTags: (_places, _error, kind) => [`${kind}s`],
      // The Dive Editor still offers them when the boat has left the network.
      keepUnusedDataFor: 24 * 60 * 60,
    }),
    spot: build.query<Spot, string>({
      queryFn: (id, api) => request(api, spotRoutes.spot, {params: {id}}),
      providesTags: ['spots'],
    }),
    addSpot: build.mutation<unknown, Spot>({
      queryFn: (body, api) => request(api, spotRoutes.addSpot, {body}),
      invalidatesTags: done => (done ? ['spots'] : []),
    }),
    trends: build.query<Trend[], void>({
      queryFn: (_, api) => request(api, spotRoutes.trends, {}),
      providesTags: ['trends'],
    }),
  }),
});
