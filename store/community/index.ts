import type {RecordKind} from '../../models';
import {entryKey} from '../records/slice';
import type {RootState} from '../reducer';
import {directory} from './directory';
import {makerContent} from './makerContent';
import {postMutations} from './postMutations';
import {postQueries} from './postQueries';

export {failureOf} from './api';
export {useDraftId, useLivePost} from './hooks';
export {communityChanged} from './revision';
export {publishPost, sendTicket} from './saga';
export {isConnectionFailure} from './sendDraft';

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
} = directory;

export const {
  useTipsQuery,
  useRateTipMutation,
  useBenefitsQuery,
  useTicketsInfiniteQuery,
  useReplyToTicketMutation,
} = makerContent;

export const selectIsWaiting = (
  state: RootState,
  kind: RecordKind,
  id: string,
): boolean => entryKey(kind, id) in state.records.waiting;
