import CRC32 from 'crc-32';
import isEqual from 'fast-deep-equal';
import {readIndex, readListedDive} from '../diving';
import {OversizedDive} from '../protocol';
import {checksOf, expect, NotChecked, type Computer} from './computer';

/** What is kept of a dive, since a log can be large. */
type Entry = {index: number; checksum: number; fault?: string};

const entryOf = (dive: unknown): Entry => {
  const oversized = dive instanceof OversizedDive;
  return {
    index: readIndex(oversized ? dive.fields : dive) ?? NaN,
    checksum: CRC32.str(JSON.stringify(dive)),
    fault: oversized ? 'tooLarge' : readListedDive(dive).fault,
  };
};

const readPage = async (
  {session}: Computer,
  since: number,
): Promise<Entry[]> => {
  const page: Entry[] = [];
  const client = await session.connected();
  await client.listDives(since, dive => page.push(entryOf(dive)));
  expect(
    page.every(({index}, at) => index > (page[at - 1]?.index ?? since)),
    `whole, rising indexes above ${since}`,
  );
  return page;
};

const readLog = async (
  computer: Computer,
  onPage?: (page: Entry[]) => void,
): Promise<Entry[]> => {
  const log: Entry[] = [];
  for (;;) {
    const page = await readPage(computer, log.at(-1)?.index ?? -1);
    if (page.length === 0) {
      return log;
    }
    onPage?.(page);
    log.push(...page);
    const {newestDiveIndex = Infinity} = computer.held;
    expect(
      log.at(-1)!.index <= Number(newestDiveIndex),
      `no dive above newestDiveIndex ${newestDiveIndex}`,
    );
  }
};

const requireDives = (log: Entry[], count: number): void => {
  if (log.length < count) {
    throw new NotChecked(`the log needs ${count} or more dives`);
  }
};

export const logChecks = checksOf('Dives', {
  'the log comes oldest first, and ends at newestDiveIndex': async computer => {
    const last = (await readLog(computer)).at(-1)?.index ?? -1;
    const {newestDiveIndex = last} = computer.held;
    expect(
      last === newestDiveIndex,
      `a log that ends at index ${newestDiveIndex}, but it ends at ${last}`,
    );
  },

  'the app can import every dive': async computer => {
    const log = await readLog(computer, page =>
      page.forEach(({index, fault}) =>
        expect(
          !fault,
          `dive ${index} in the page's form, but the app refuses it (${fault})`,
        ),
      ),
    );
    requireDives(log, 1);
    return `${log.length} in the log`;
  },

  'since gives the dives above it': async computer => {
    const log = await readLog(computer);
    requireDives(log, 2);
    for (const at of [0, Math.floor(log.length / 2), log.length - 1]) {
      for (const since of [-1, 0, 1].map(step => log[at]!.index + step)) {
        const later = log.filter(({index}) => index > since);
        const page = await readPage(computer, since);
        expect(
          page[0]?.index === later[0]?.index &&
            page.every(({index}, place) => index === later[place]?.index),
          later[0]
            ? `the dives from index ${later[0].index} on, with none left out`
            : '{"dives":[]}',
        );
      }
    }
  },

  'each dive is the same over a new connection': async computer => {
    const log = await readLog(computer);
    requireDives(log, 1);
    await computer.session.disconnect();
    await readLog(computer, page =>
      page.forEach(entry =>
        expect(
          isEqual(entry, log.shift()),
          `dive ${entry.index} as it was sent before`,
        ),
      ),
    );
    expect(log.length === 0, `dive ${log[0]?.index} again`);
  },
});
