import type {Dispatch} from '@reduxjs/toolkit';
import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import {
  failureCode,
  type FailureCode,
  type Paged,
  type Route,
  type RouteInput,
  type RouteReply,
  type Services,
} from '../../models';
import {communityChanged} from './revision';
import {sendDraft} from './sendDraft';

/**
 * What others wrote. It lives only while a screen shows it, and is never stored.
 * A shown query is fetched again after each `communityChanged`.
 */
export const communityApi = createApi({
  reducerPath: 'community',
  baseQuery: fakeBaseQuery<FailureCode>(),
  tagTypes: ['post'],
  keepUnusedDataFor: 0,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

export type QueryResult<Data> =
  {data: Data; error?: undefined} | {data?: undefined; error: FailureCode};

type QueryApi = {extra: unknown; signal: AbortSignal; dispatch: Dispatch};

type Requester = <Of extends Route>(
  api: QueryApi,
  route: Of,
  input: RouteInput<Of>,
) => Promise<QueryResult<RouteReply<Of>>>;

const requestBy =
  (send: typeof sendDraft): Requester =>
  async ({extra, signal}, route, input) => {
    const {backend, reportCrash} = extra as Services;
    try {
      return {data: await send(backend, route, input, signal)};
    } catch (error) {
      if (failureCode(error) === 'unexpected') {
        reportCrash(error);
      }
      return {error: failureCode(error)};
    }
  };

export const request = requestBy((backend, ...call) => backend.call(...call));
export const submitDraft = requestBy(sendDraft);

/** For a mutation that other queries may show. A failed one may have gone through too. */
export const refreshesQueries = {
  onQueryStarted: async (
    _input: unknown,
    api: {dispatch: Dispatch; queryFulfilled: Promise<unknown>},
  ): Promise<void> => {
    await api.queryFulfilled.catch(() => {});
    api.dispatch(communityChanged());
  },
};

/** The first page has no cursor. */
export type Cursor = {cursor?: string};

export const byCursor = {
  initialPageParam: {} as Cursor,
  getNextPageParam: ({next}: Paged<unknown>): Cursor | null =>
    next ? {cursor: next} : null,
};

/** The code of a query's or a mutation's error. */
export const failureOf = (error: unknown): FailureCode | null => {
  if (!error) {
    return null;
  }
  return typeof error === 'string' ? (error as FailureCode) : 'unexpected';
};
