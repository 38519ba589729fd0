import {
  Failure,
  failureCode,
  type Backend,
  type Route,
  type RouteInput,
  type RouteReply,
} from '../../models';
import {
  accountRoutes,
  benefitRoutes,
  postRoutes,
  spotRoutes,
} from '../../protocol/http';
import {isConnectionFailure} from './connection';

/** The mutations that go through `sendDraft`. */
export const draftRoutes: Route[] = [
  postRoutes.comment,
  spotRoutes.addSpot,
  benefitRoutes.replyToTicket,
];

/**
 * Sends a post, comment, spot, ticket or reply, whose id makes sending it again
 * harmless. A lost request looks like a lost reply, so the connection is tried
 * first: `offline` then means not sent, and `unconfirmed` means perhaps sent.
 */
export const sendDraft = async <Of extends Route>(
  backend: Backend,
  route: Of,
  input: RouteInput<Of>,
  signal?: AbortSignal,
): Promise<RouteReply<Of>> => {
  const {token} = backend;
  const sender = token();
  const send = () =>
    // The next account on this phone must not send this one's draft.
    token() === sender
      ? backend.call(route, input, signal)
      : Promise.reject(new Failure('cancelled'));
  const wasLost = (error: unknown) => isConnectionFailure(failureCode(error));

  await backend.call(accountRoutes.health, {}, signal);
  return send()
    .catch(error => (wasLost(error) ? send() : Promise.reject(error)))
    .catch(error => {
      throw wasLost(error) ? new Failure('unconfirmed', error) : error;
    });
};
