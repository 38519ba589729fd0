import type {Context} from '../context';

/** Runs at every start of the demo, so it must be repeatable. */
export const seedSamples = async (_context: Context): Promise<void> => {};
