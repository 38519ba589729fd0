import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {isConnectionFailure, useAppSelector} from '../../store';

const retryMs = 15_000;

export type Query<Data> = {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  /** Undefined while the query is skipped. */
  requestId?: string;
  refetch: () => unknown;
};

/**
 * Keeps a query up to date while its screen is in view. It is fetched again on
 * coming back to the screen, after each `communityChanged`, and at intervals
 * while the server can't be reached. `Remote` and `PagedList` call it themselves.
 */
export const useFresh = <Of extends Query<unknown>>(query: Of): Of => {
  const {error, isFetching, requestId, refetch} = query;
  const focused = useIsFocused();
  const revision = useAppSelector(state => state.communityRevision);
  const fetched = useRef({requestId, revision: revision as number | null});

  useEffect(() => {
    if (!focused) {
      fetched.current = {requestId, revision: null};
      return;
    }
    if (requestId !== fetched.current.requestId) {
      fetched.current = {requestId, revision};
    }
    // A request under way may be older than the change, so the next one waits for it.
    if (requestId === undefined || isFetching) {
      return;
    }
    if (fetched.current.revision !== revision) {
      fetched.current.revision = revision;
      refetch();
    } else if (isConnectionFailure(error)) {
      const timer = setTimeout(() => refetch(), retryMs);
      return () => clearTimeout(timer);
    }
  }, [error, focused, isFetching, refetch, requestId, revision]);

  return query;
};
