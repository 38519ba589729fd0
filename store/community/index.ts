import type {RecordKind} from '../../models';
import {entryKey} from '../records/slice';
import type {RootState} from '../reducer';
import {directory} from './directory';
import {postMutations} from './postMutations';
import {postQueries} from './postQueries';

export {failureOf, refreshCommunity} from './api';
export {isConnectionFailure} from './connection';
export {
  useConnectionFailure,
  useDraftId,
  useLivePost,
  useSendFailure,
} from './hooks';
export {publishPost, sendTicket} from './saga';

export const {usePostsInfiniteQuery, usePostQuery, useCommentsInfiniteQuery} =
  postQueries;

export const {
  useLikeMutation,
  useCommentMutation,
  useRemoveCommentMutation,
  useReportMutation,
  useRemovePostMutation,
} = postMutations;

export const {
  usePersonQuery,
  useSharedDivesInfiniteQuery,
  useFollowMutation,
  useBlockMutation,
  useBlockedPeopleInfiniteQuery,
  useSignInMethodsQuery,
  useDescribeShopMutation,
  useEditShopMutation,
  usePlacesQuery,
  useSpotQuery,
  useAddSpotMutation,
  useEditSpotMutation,
  useTrendsQuery,
  useTipsQuery,
  useRateTipMutation,
  useBenefitsQuery,
  useTicketsInfiniteQuery,
  useReplyToTicketMutation,
} = directory;

export const selectIsWaiting = (
  state: RootState,
  kind: RecordKind,
  id: string,
): boolean => entryKey(kind, id) in state.records.waiting;
