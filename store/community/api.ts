import type {Dispatch, UnknownAction} from '@reduxjs/toolkit';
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
import {isConnectionFailure, requestEnded} from './connection';
import {draftRoutes, sendDraft} from './sendDraft';

/** What others wrote. It lives only while a screen shows it, and is never stored. */
export const communityApi = createApi({
  reducerPath: 'community',
  baseQuery: fakeBaseQuery<FailureCode>(),
  tagTypes: ['community', 'post', 'places', 'benefits'],
  // By default, one slow request would hold back every refetch.
  invalidationBehavior: 'immediately',
  keepUnusedDataFor: 0,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

export type QueryResult<Data> =
  {data: Data; error?: undefined} | {data?: undefined; error: FailureCode};

type QueryApi = {extra: unknown; signal: AbortSignal; dispatch: Dispatch};

export const request = async <Of extends Route>(
  {extra, signal, dispatch}: QueryApi,
  route: Of,
  input: RouteInput<Of>,
): Promise<QueryResult<RouteReply<Of>>> => {
  const {backend, reportCrash} = extra as Services;
  try {
    const data = await (draftRoutes.includes(route)
      ? sendDraft(backend, route, input, signal)
      : backend.call(route, input, signal));
    dispatch(requestEnded(null));
    return {data};
  } catch (thrown) {
    const error = failureCode(thrown);
    if (error === 'unexpected') {
      reportCrash(thrown);
    }
    if (!signal.aborted) {
      dispatch(requestEnded(error));
    }
    return {error};
  }
};

/** Fetches again every shown query but places and benefits, which have their own tags. */
export const communityChanged = (): UnknownAction =>
  communityApi.util.invalidateTags(['community']);

/** For a mutation that other queries may show. A refusal can mean that they are out of date too. */
export const changesCommunity = {
  invalidatesTags: (_: unknown, error: unknown): 'community'[] =>
    isConnectionFailure(error) ? [] : ['community'],
};

/**
 * Fetches again all that screens show. Places and benefits follow `onOnline`,
 * because a tag would also discard the copies that are kept for use offline.
 */
export const refreshCommunity = (dispatch: Dispatch): void => {
  dispatch(communityChanged());
  dispatch(communityApi.internalActions.onOnline());
};

/** An endpoint that calls one route, with the input that `inputOf` makes of its argument. */
const endpointOf = <Of extends Route, Arg>(
  route: Of,
  inputOf: (arg: Arg) => RouteInput<Of>,
) => ({
  queryFn: (arg: Arg, api: QueryApi) => request(api, route, inputOf(arg)),
});

export const reads: typeof endpointOf = (route, inputOf) => ({
  ...endpointOf(route, inputOf),
  providesTags: ['community'],
});

export const writes: typeof endpointOf = (route, inputOf) => ({
  ...endpointOf(route, inputOf),
  ...changesCommunity,
});

/** The first page has no cursor. */
export type Cursor = {cursor?: string};

export const nextCursor = ({next}: Paged<unknown>): Cursor | null =>
  next ? {cursor: next} : null;

export const pagedList = {
  providesTags: ['community'] as const,
  infiniteQueryOptions: {
    initialPageParam: {} as Cursor,
    getNextPageParam: nextCursor,
  },
};

/** The code of a query's or a mutation's error. */
export const failureOf = (error: unknown): FailureCode | null => {
  if (!error) {
    return null;
  }
  return typeof error === 'string' ? (error as FailureCode) : 'unexpected';
};
