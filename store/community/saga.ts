import type {UnknownAction} from '@reduxjs/toolkit';
import {
  all,
  call,
  debounce,
  put,
  takeEvery,
  type SagaGenerator,
} from 'typed-redux-saga';
import {
  Failure,
  postFault,
  type PostDraft,
  type TicketDraft,
} from '../../models';
import {benefitRoutes, postRoutes} from '../../protocol/http';
import {command} from '../core/command';
import {getServices} from '../core/context';
import {getAccount} from '../records/accountContext';
import {entriesStored} from '../records/slice';
import {callServer} from '../session/server';
import {pullNow, sendDiveNow} from '../sync/now';
import {roundEnded, syncRequested} from '../sync/slice';
import {communityApi, tagTypes} from './api';
import {dropFromLists, patchInLists, type CacheChange} from './postCache';
import {postQueries} from './postQueries';

const {invalidateTags} = communityApi.util;
const {post} = postQueries.endpoints;

function* sendPhotos(keys: string[]): SagaGenerator<void> {
  const {backend} = yield* getServices();
  const {photos} = yield* getAccount();
  for (const key of keys) {
    const formPart = yield* call(photos.formPart, key);
    if (!formPart) {
      throw new Failure('photoUnreadable');
    }
    yield* call(backend.uploadPhoto, key, formPart);
  }
}

/**
 * `mayUnveil` is the diver's consent to make a private dive public. The server
 * does that together with storing the post, so neither happens alone.
 */
export const publishPost = command(
  'community/publish',
  function* ({draft, mayUnveil}: {draft: PostDraft; mayUnveil: boolean}) {
    const fault = postFault(draft);
    if (fault) {
      throw new Failure(fault);
    }
    yield* sendPhotos(draft.photoKeys);
    if (draft.diveId) {
      yield* sendDiveNow(draft.diveId);
    }
    try {
      yield* callServer(postRoutes.publish, {body: {...draft, mayUnveil}});
    } catch (error) {
      // Perhaps only the reply was lost.
      yield* put(syncRequested());
      throw error;
    }
    if (mayUnveil) {
      yield* pullNow();
    }
    yield* put(invalidateTags(['posts']));
  },
);

export const sendTicket = command(
  'community/ticket',
  function* (draft: TicketDraft) {
    yield* sendPhotos(draft.photoKeys);
    yield* callServer(benefitRoutes.openTicket, {body: draft});
    yield* put(invalidateTags(['tickets']));
  },
);

/** The store takes thunks, though the type of `put` knows only actions. */
const changeCache = (change: CacheChange) =>
  put(change as unknown as UnknownAction);

const settleMs = 300;

const isSynced = (kind: 'dive' | 'device') => (action: {type: string}) =>
  entriesStored.match(action) &&
  action.payload.some(entry => entry.kind === kind && !entry.unsent);

/** The sync notices first when the connection is back. */
function* retryOnceOnline(): SagaGenerator<void> {
  const {sync, community} = (yield* getAccount()).getState();
  const failedOffline = Object.values(community.queries).some(query =>
    ['offline', 'serverUnreachable'].includes(String(query?.error)),
  );
  if (failedOffline && !sync.failure) {
    yield* put(invalidateTags([...tagTypes]));
  }
}

/** A synced dive changes what is shared, and a synced computer may now be registered. */
export function* communitySaga(): SagaGenerator<void> {
  yield* all([
    debounce(settleMs, isSynced('dive'), function* () {
      yield* put(invalidateTags(['posts', 'post', 'people', 'trends']));
    }),
    takeEvery(isSynced('device'), function* () {
      yield* put(invalidateTags(['benefits']));
    }),
    takeEvery(roundEnded, retryOnceOnline),
    // The lists behind an open post learn what it learns.
    takeEvery(post.matchFulfilled, function* ({payload}) {
      yield* changeCache(patchInLists(payload.id, payload));
    }),
    takeEvery(post.matchRejected, function* ({payload, meta}) {
      if (payload === 'postGone') {
        yield* changeCache(dropFromLists(meta.arg.originalArgs));
      }
    }),
  ]);
}
