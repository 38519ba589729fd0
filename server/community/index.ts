import type {FastifyInstance} from 'fastify';
import type {CommunityHooks, Context} from '../context';
import type {Serve} from '../http/serve';

export const serveCommunity = async (
  _serve: Serve,
  _context: Context,
  _app: FastifyInstance,
): Promise<void> => {};

export const communityHooks: CommunityHooks = {
  divesDeleted: async () => {},
  deviceStored: async () => {},
  accountDeleted: async () => {},
  accountPurged: async () => {},
};

/** Runs at every start of every server, so it must be repeatable. */
export const seedTips = async (_context: Context): Promise<void> => {};
