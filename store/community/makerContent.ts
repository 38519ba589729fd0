import type {Benefits, Paged, Ticket, TicketReply, Tip} from '../../models';
import {benefitRoutes, tipRoutes} from '../../protocol/http';
import {
  communityApi,
  changesCommunity,
  request,
  submitDraft,
  pagedList,
  showsCommunity,
  type Cursor,
} from './api';

type TipRating = {id: string} & ({helpful: boolean} | {dismissed: true});

/** What the maker gives: tips and owner benefits. */
export const makerContent = communityApi.injectEndpoints({
  endpoints: build => ({
    tips: build.query<Tip[], void>({
      queryFn: (_, api) => request(api, tipRoutes.tips, {}),
      ...showsCommunity,
    }),
    rateTip: build.mutation<unknown, TipRating>({
      queryFn: ({id, ...body}, api) =>
        request(api, tipRoutes.rateTip, {params: {id}, body}),
      ...changesCommunity,
    }),
    benefits: build.query<Benefits, void>({
      queryFn: (_, api) => request(api, benefitRoutes.benefits, {}),
      providesTags: ['benefits'],
      // The warranty stays in view when the connection goes.
      keepUnusedDataFor: 24 * 60 * 60,
    }),
    tickets: build.infiniteQuery<Paged<Ticket>, void, Cursor>({
      ...pagedList,
      queryFn: ({pageParam: query}, api) =>
        request(api, benefitRoutes.tickets, {query}),
    }),
    replyToTicket: build.mutation<unknown, TicketReply & {ticketId: string}>({
      queryFn: ({ticketId: id, ...body}, api) =>
        submitDraft(api, benefitRoutes.replyToTicket, {params: {id}, body}),
      ...changesCommunity,
    }),
  }),
});
