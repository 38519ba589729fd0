import type {RecordKind} from '../../models';
import {entryKey} from '../records/slice';
import type {RootState} from '../reducer';
import {directory} from './directory';
import {makerContent} from './makerContent';
import {postMutations} from './postMutations';
import {postQueries} from './postQueries';

export {failureOf} from './api';
export {useDraftId, useLivePost} from './hooks';
export {publishPost, sendTicket} from './saga';

export const {usePostsInfiniteQuery, usePostQuery, useCommentsInfiniteQuery} =
  postQueries;

export const {
  useLikeMutation,
  useCommentMutation,
  useReportMutation,
  useRemovePostMutation,
} = postMutations;

export const {
  usePersonQuery,
  useSharedDivesInfiniteQuery,
  useFollowMutation,
  useDescribeShopMutation,
  usePlacesQuery,
  useSpotQuery,
  useAddSpotMutation,
  useTrendsQuery,
} = directory;

export const {
  useTipsQuery,
  useRateTipMutation,
  useBenefitsQuery,
  useTicketsInfiniteQuery,
} = makerContent;

export const selectIsWaiting = (
  state: RootState,
  kind: RecordKind,
  id: string,
): boolean => entryKey(kind, id) in state.records.waiting;
