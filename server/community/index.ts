import type {FastifyInstance} from 'fastify';
import {serveBenefits} from '../benefits/routes';
import type {Context} from '../context';
import type {Serve} from '../http/serve';
import {serveLive} from '../live/sockets';
import {serveMaker} from '../maker/routes';
import {servePeople} from '../people/routes';
import {serveReactions} from '../posts/reactions';
import {servePosts} from '../posts/routes';
import {serveSpots} from '../spots/routes';
import {serveTips} from '../tips/routes';

export {seedTips} from '../tips/routes';

export const serveCommunity = async (
  serve: Serve,
  context: Context,
  app: FastifyInstance,
): Promise<void> => {
  servePosts(serve, context);
  serveReactions(serve, context);
  servePeople(serve, context);
  serveSpots(serve, context);
  serveTips(serve, context);
  serveBenefits(serve, context);
  serveMaker(serve, context);
  await serveLive(app, context);
};
