import type {
  ListedDive,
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
import {ask, byCursor, communityApi, type Cursor} from './api';

/** People, shops and spots. */
export const directory = communityApi.injectEndpoints({
  endpoints: build => ({
    person: build.query<Person, string>({
      queryFn: (id, api) => ask(api, peopleRoutes.person, {params: {id}}),
      providesTags: ['people'],
    }),
    sharedDives: build.infiniteQuery<
      Paged<ListedDive>,
      SharedDiveFilter,
      Cursor
    >({
      infiniteQueryOptions: byCursor,
      queryFn: ({queryArg, pageParam}, api) =>
        ask(api, peopleRoutes.sharedDives, {
          query: {...queryArg, ...pageParam},
        }),
      providesTags: ['people'],
    }),
    follow: build.mutation<unknown, {userId: string; followed: boolean}>({
      queryFn: ({userId: id, ...body}, api) =>
        ask(api, peopleRoutes.follow, {params: {id}, body}),
      invalidatesTags: done => (done ? ['people', 'posts', 'post'] : []),
    }),
    describeShop: build.mutation<unknown, Shop>({
      queryFn: (body, api) => ask(api, peopleRoutes.describeShop, {body}),
      invalidatesTags: done => (done ? ['people', 'shops'] : []),
    }),
    places: build.query<Place[], PlaceKind>({
      queryFn: async (kind, api) => {
        const places: Place[] = [];
        let query: Cursor | null = {};
        while (query) {
          const answer = await ask(api, spotRoutes[`${kind}s`], {query});
          if (answer.error !== undefined) {
            return answer;
          }
          places.push(...answer.data.items);
          query = byCursor.getNextPageParam(answer.data);
        }
        const {compare} = new Intl.Collator();
        return {data: places.sort((a, b) => compare(a.name, b.name))};
      },
      providesTags: (_places, _error, kind) => [`${kind}s`],
      // The Dive Editor still offers them when the boat has left the network.
      keepUnusedDataFor: 24 * 60 * 60,
    }),
    spot: build.query<Spot, string>({
      queryFn: (id, api) => ask(api, spotRoutes.spot, {params: {id}}),
      providesTags: ['spots'],
    }),
    addSpot: build.mutation<unknown, Spot>({
      queryFn: (body, api) => ask(api, spotRoutes.addSpot, {body}),
      invalidatesTags: done => (done ? ['spots'] : []),
    }),
    trends: build.query<Trend[], void>({
      queryFn: (_, api) => ask(api, spotRoutes.trends, {}),
      providesTags: ['trends'],
    }),
  }),
});
