import type {Benefits, Paged, Ticket, Tip} from '../../models';
import {benefitRoutes, tipRoutes} from '../../protocol/http';
import {request, byCursor, communityApi, type Cursor} from './api';

type TipRating = {id: string} & ({helpful: boolean} | {dismissed: true});

/** What the maker gives: tips and owner benefits. */
export const makerContent = communityApi.injectEndpoints({
  endpoints: build => ({
    tips: build.query<Tip[], void>({
      queryFn: (_, api) => request(api, tipRoutes.tips, {}),
      providesTags: ['tips'],
    }),
    rateTip: build.mutation<unknown, TipRating>({
      queryFn: ({id, ...body}, api) =>
        request(api, tipRoutes.rateTip, {params: {id}, body}),
      invalidatesTags: done => (done ? ['tips'] : []),
    }),
    benefits: build.query<Benefits, void>({
      queryFn: (_, api) => request(api, benefitRoutes.benefits, {}),
      providesTags: ['benefits'],
      // The warranty stays in view when the connection goes.
      keepUnusedDataFor: 24 * 60 * 60,
    }),
    tickets: build.infiniteQuery<Paged<Ticket>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      queryFn: ({pageParam: query}, api) =>
        request(api, benefitRoutes.tickets, {query}),
      providesTags: ['tickets'],
    }),
  }),
});
