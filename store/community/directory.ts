import type {
  Author,
  Paged,
  Place,
  PlaceKind,
  SharedDiveFilter,
  SharedDiveWithDiver,
  Shop,
  Spot,
  SpotChanges,
  Ticket,
  TicketReply,
} from '../../models';
import {
  accountRoutes,
  benefitRoutes,
  peopleRoutes,
  spotRoutes,
  tipRoutes,
} from '../../protocol/http';
import {
  communityApi,
  nextCursor,
  pagedList,
  reads,
  request,
  writes,
  type Cursor,
} from './api';

type TipRating = {id: string} & ({helpful: boolean} | {dismissed: true});

const noInput = (_: void) => ({});
const byId = (id: string) => ({params: {id}});
const idAndBody = <Body>({id, ...body}: Body & {id: string}) => ({
  params: {id},
  body,
});
const changesPlaces = {invalidatesTags: ['community', 'places']} as const;

/** All but posts: people, places, tips and owner benefits. */
export const directory = communityApi.injectEndpoints({
  endpoints: build => ({
    person: build.query(reads(peopleRoutes.person, byId)),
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
    follow: build.mutation(
      writes(peopleRoutes.follow, idAndBody<{followed: boolean}>),
    ),
    block: build.mutation(
      writes(peopleRoutes.block, idAndBody<{blocked: boolean}>),
    ),
    blockedPeople: build.infiniteQuery<Paged<Author>, void, Cursor>({
      ...pagedList,
      queryFn: ({pageParam: query}, api) =>
        request(api, peopleRoutes.blockedPeople, {query}),
    }),
    signInMethods: build.query(reads(accountRoutes.signInMethods, noInput)),
    describeShop: build.mutation({
      ...writes(peopleRoutes.describeShop, (body: Shop) => ({body})),
      ...changesPlaces,
    }),
    editShop: build.mutation({
      ...writes(peopleRoutes.editShop, (body: Partial<Shop>) => ({body})),
      ...changesPlaces,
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
    spot: build.query(reads(spotRoutes.spot, byId)),
    addSpot: build.mutation({
      ...writes(spotRoutes.addSpot, (body: Spot) => ({body})),
      ...changesPlaces,
    }),
    editSpot: build.mutation({
      ...writes(spotRoutes.editSpot, idAndBody<SpotChanges>),
      ...changesPlaces,
    }),
    trends: build.query(reads(spotRoutes.trends, noInput)),
    tips: build.query(reads(tipRoutes.tips, noInput)),
    rateTip: build.mutation(
      writes(tipRoutes.rateTip, ({id, ...body}: TipRating) => ({
        params: {id},
        body,
      })),
    ),
    benefits: build.query({
      ...reads(benefitRoutes.benefits, noInput),
      providesTags: ['benefits'],
      // The warranty stays in view when the connection goes.
      keepUnusedDataFor: 24 * 60 * 60,
    }),
    tickets: build.infiniteQuery<Paged<Ticket>, void, Cursor>({
      ...pagedList,
      queryFn: ({pageParam: query}, api) =>
        request(api, benefitRoutes.tickets, {query}),
    }),
    replyToTicket: build.mutation(
      writes(
        benefitRoutes.replyToTicket,
        ({ticketId, ...body}: TicketReply & {ticketId: string}) => ({
          ...byId(ticketId),
          body,
        }),
      ),
    ),
  }),
});
