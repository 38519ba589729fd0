import type {FastifyInstance} from 'fastify';
import {serveBenefits} from '../benefits/routes';
import type {Context} from '../context';
import type {Serve} from '../http/serve';
import {serveLive} from '../live/sockets';
import {serveModeration} from '../maker/moderation';
import {serveMaker} from '../maker/routes';
import {serveBlocks} from '../people/blocks';
import {servePeople} from '../people/routes';
import {serveComments} from '../posts/comments';
import {serveReports} from '../posts/reports';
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
  serveComments(serve, context);
  serveReports(serve, context);
  servePeople(serve, context);
  serveBlocks(serve, context);
  serveSpots(serve, context);
  serveTips(serve, context);
  serveBenefits(serve, context);
  serveMaker(serve, context);
  serveModeration(serve, context);
  await serveLive(app, context);
};
