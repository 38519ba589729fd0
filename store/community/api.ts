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

export const tagTypes = [
  'posts',
  'post',
  'people',
  'spots',
  'shops',
  'trends',
  'tips',
  'benefits',
  'tickets',
] as const;

/** What others wrote. It lives only while a screen shows it, and is never stored. */
export const communityApi = createApi({
  reducerPath: 'community',
  baseQuery: fakeBaseQuery<FailureCode>(),
  tagTypes,
  keepUnusedDataFor: 0,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

export type QueryResult<Data> =
  {data: Data; error?: undefined} | {data?: undefined; error: FailureCode};

export const request = async <Of extends Route>(
  {extra, signal}: {extra: unknown; signal: AbortSignal},
  route: Of,
  input: RouteInput<Of>,
): Promise<QueryResult<RouteReply<Of>>> => {
  const {backend, reportCrash} = extra as Services;
  try {
    return {data: await backend.call(route, input, signal)};
  } catch (error) {
    if (failureCode(error) === 'unexpected') {
      reportCrash(error);
    }
    return {error: failureCode(error)};
  }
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
