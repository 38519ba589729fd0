import {isKnownKey} from '../diving';
import {Failure, type Reading} from '../models';
import type {DeviceClient} from './deviceClient';

/** Enough for two to agree after one bad reading and one real change. */
const mostReadings = 4;

/** All that must be the same in two readings. The battery and the log move on by themselves. */
const summaryOf = ({values, ...status}: Reading, alsoKeys: string[]): string =>
  JSON.stringify([
    [status.model, status.serial, status.firmware, status.diveInProgress],
    [status.battery, status.newestDiveIndex, status.logId].map(
      value => value === null,
    ),
    Object.keys(values)
      .sort()
      .map(key =>
        isKnownKey(key) || alsoKeys.includes(key) ? [key, values[key]] : key,
      ),
  ]);

/**
 * Frames have no checksum, and a reply can be valid JSON after a chunk was lost
 * or altered. So a reading counts only if it is as expected, or like another.
 * Keys outside the catalogue may tick, and only those in `alsoKeys` are compared.
 */
export const readUntilAgreed = async (
  client: DeviceClient,
  expected: Reading | null,
  alsoKeys: string[] = [],
): Promise<Reading> => {
  const earlier = expected ? [expected] : [];
  for (let count = 1; count <= mostReadings; count++) {
    const reading = await client.readSettings();
    // A clock that the diver set never reads the same twice.
    const keys = count < mostReadings ? alsoKeys : [];
    const summary = summaryOf(reading, keys);
    if (earlier.some(other => summaryOf(other, keys) === summary)) {
      return reading;
    }
    earlier.push(reading);
  }
  throw new Failure('garbled');
};
