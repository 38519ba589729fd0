// SEEDS=1-1000 or SEEDS=17,40 chooses the runs. A failing run that is chosen alone is also shortened.
import {installFakeClock} from './rig/phone';
import {report, runSeed, shorten} from './rig/runs';

const chosen = process.env.SEEDS ?? '1-3';
const seeds = chosen.split(',').flatMap(range => {
  const [first, last = first] = range.split('-').map(Number);
  return Array.from({length: last - first + 1}, (_, n) => first + n);
});

installFakeClock();

test.each(seeds)(
  'in run %i, all that the screens show is true',
  async seed => {
    const fault = await runSeed(seed);
    if (fault) {
      throw new Error(
        report(seeds.length === 1 ? await shorten(fault) : fault),
      );
    }
  },
  300_000,
);
