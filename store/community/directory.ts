import type {
  Author,
  Paged,
  Person,
  Place,
  PlaceKind,
  SharedDiveFilter,
  SharedDiveWithDiver,
  Shop,
  Spot,
  SpotChanges,
  SpotPage,
  Trend,
} from '../../models';
import {
  accountRoutes,
  peopleRoutes,
  spotRoutes,
  type SignInMethods,
} from '../../protocol/http';
import {
  communityApi,
  changesCommunity,
  request,
  submitDraft,
  nextCursor,
  pagedList,
  showsCommunity,
  type Cursor,
} from './api';

/** People, shops and spots. */
export const directory = communityApi.injectEndpoints({
  endpoints: build => ({
    person: build.query<Person, string>({
      queryFn: (id, api) => request(api, peopleRoutes.person, {params: {id}}),
      ...showsCommunity,
    }),
    sharedDives: build.infiniteQuery<
      Paged<SharedDiveWithDiver>,
      SharedDiveFilter,
      Cursor
    >({
      ...pagedList,
      queryFn: ({queryArg, pageParam}, api) =>
        request(api, peopleRoutes.sharedDives, {
          query: {...queryArg, ...pageParam},
        }),
    }),
    follow: build.mutation<unknown, {userId: string; followed: boolean}>({
      queryFn: ({userId: id, ...body}, api) =>
        request(api, peopleRoutes.follow, {params: {id}, body}),
      ...changesCommunity,
    }),
    block: build.mutation<unknown, {userId: string; blocked: boolean}>({
      queryFn: ({userId: id, ...body}, api) =>
        request(api, peopleRoutes.block, {params: {id}, body}),
      ...changesCommunity,
    }),
    blockedPeople: build.infiniteQuery<Paged<Author>, void, Cursor>({
      ...pagedList,
      queryFn: ({pageParam: query}, api) =>
        request(api, peopleRoutes.blockedPeople, {query}),
    }),
    signInMethods: build.query<SignInMethods, void>({
      queryFn: (_, api) => request(api, accountRoutes.signInMethods, {}),
      ...showsCommunity,
    }),
    describeShop: build.mutation<unknown, Shop>({
      queryFn: (body, api) => request(api, peopleRoutes.describeShop, {body}),
      invalidatesTags: ['community', 'places'],
    }),
    editShop: build.mutation<unknown, Partial<Shop>>({
      queryFn: (body, api) => request(api, peopleRoutes.editShop, {body}),
      invalidatesTags: ['community', 'places'],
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
          query = nextCursor(result.data);
        }
        const {compare} = new Intl.Collator();
        return {data: places.sort((a, b) => compare(a.name, b.name))};
      },
      providesTags: ['places'],
      // The Dive Editor still offers them when the boat has left the network.
      keepUnusedDataFor: 24 * 60 * 60,
    }),
    spot: build.query<SpotPage, string>({
      queryFn: (id, api) => request(api, spotRoutes.spot, {params: {id}}),
      ...showsCommunity,
    }),
    addSpot: build.mutation<unknown, Spot>({
      queryFn: (body, api) => submitDraft(api, spotRoutes.addSpot, {body}),
      invalidatesTags: ['community', 'places'],
    }),
    editSpot: build.mutation<unknown, SpotChanges & {id: string}>({
      queryFn: ({id, ...body}, api) =>
        request(api, spotRoutes.editSpot, {params: {id}, body}),
      invalidatesTags: ['community', 'places'],
    }),
    trends: build.query<Trend[], void>({
      queryFn: (_, api) => request(api, spotRoutes.trends, {}),
      ...showsCommunity,
    }),
  }),
});
