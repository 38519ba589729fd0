import type {UnknownAction} from '@reduxjs/toolkit';
import {
  all,
  call,
  debounce,
  put,
  take,
  takeLatest,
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
import {onEveryTrigger} from '../core/triggers';
import {getAccount} from '../records/accountContext';
import {entriesStored} from '../records/slice';
import {accountEdited} from '../session/slice';
import {pullNow, sendDiveNow} from '../sync/now';
import {roundEnded, syncRequested} from '../sync/slice';
import {communityApi, communityChanged, refreshCommunity} from './api';
import {requestEnded} from './connection';
import {sendDraft} from './sendDraft';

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
 * `makePublic` is the diver's consent to make a private dive public. The server
 * does that together with storing the post, so neither happens alone.
 */
export const publishPost = command(
  'community/publish',
  function* ({draft, makePublic}: {draft: PostDraft; makePublic: boolean}) {
    const fault = postFault(draft);
    if (fault) {
      throw new Failure(fault);
    }
    yield* sendPhotos(draft.photoKeys);
    if (draft.diveId) {
      yield* sendDiveNow(draft.diveId);
    }
    const {backend} = yield* getServices();
    const body = {...draft, mayUnveil: makePublic};
    try {
      yield* call(() => sendDraft(backend, postRoutes.publish, {body}));
    } catch (error) {
      // If only the reply was lost, the sync learns that the dive is public.
      yield* put(syncRequested());
      throw error;
    }
    if (makePublic) {
      yield* pullNow();
    }
    yield* put(communityChanged());
  },
);

export const sendTicket = command(
  'community/ticket',
  function* (body: TicketDraft) {
    const {backend} = yield* getServices();
    yield* sendPhotos(body.photoKeys);
    yield* call(() => sendDraft(backend, benefitRoutes.openTicket, {body}));
    yield* put(communityChanged());
  },
);

const settleMs = 300;

/** A synced dive changes what is shared, and a synced computer may now be registered. */
const isSyncedDiveOrDevice = (action: {type: string}) =>
  entriesStored.match(action) &&
  action.payload.some(
    ({kind, unsent}) => (kind === 'dive' || kind === 'device') && !unsent,
  );

/** When the network or the app comes back, for guests too. */
export const refreshOnReturnSaga = (): SagaGenerator<void> =>
  onEveryTrigger(function* (trigger) {
    if (trigger === 'return') {
      yield* put(requestEnded(null));
      // The store takes thunks, though the type of `put` knows only actions.
      yield* put(refreshCommunity as unknown as UnknownAction);
    }
  });

export function* communitySaga(): SagaGenerator<void> {
  yield* all([
    debounce(settleMs, isSyncedDiveOrDevice, function* () {
      yield* put(communityApi.util.invalidateTags(['community', 'benefits']));
    }),
    // A new name or account type shows once the sync has sent it.
    takeLatest(accountEdited, function* () {
      yield* take(roundEnded.type);
      yield* put(communityChanged());
    }),
  ]);
}
