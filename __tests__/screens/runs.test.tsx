// SEEDS=1-1000 or SEEDS=17 chooses the runs. A failing run that is chosen alone is also shortened.
import {installFakeClock} from './rig/phone';
import {report, runSeed, shorten} from './rig/runs';

const [first, last = first] = (process.env.SEEDS ?? '1-3')
  .split('-')
  .map(Number);
const seeds = Array.from({length: last - first + 1}, (_, n) => first + n);

installFakeClock();

test.each(seeds)(
  'in run %i, all that the screens show is true',
  async seed => {
    const fault = await runSeed(seed);
    if (fault) {
      throw new Error(report(first === last ? await shorten(fault) : fault));
    }
  },
  300_000,
);
