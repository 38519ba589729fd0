import {isKnownKey, pickValues} from '../diving';
import type {SettingValues} from '../models';
import {
  clockAt,
  clocksDiffer,
  differing,
  valuesText,
  withoutUnusedGases,
  type Computer,
} from './computer';
import {pause} from './session';

const isEmpty = (values: SettingValues): boolean =>
  Object.keys(values).length === 0;

/** What was found. The clock counts only if the checks changed it, and has moved on since. */
const original = ({
  found,
  foundClockOffsetMs,
  held,
  writtenKeys,
}: Computer): SettingValues => {
  const clock = clockAt(foundClockOffsetMs);
  const changed = writtenKeys.has('clock') || clocksDiffer(clock, held);
  return {...pickValues(found, isKnownKey), ...(changed && clock)};
};

/** Those of the values that the last reading lacks. */
const lacking = (values: SettingValues, {held}: Computer): SettingValues =>
  pickValues(
    differing(values, held),
    key => key !== 'clock' || clocksDiffer(values, held),
  );

/** Between checks, so that each starts from what was found. */
export const undoChanges = async (computer: Computer): Promise<void> => {
  await computer.read();
  const changed = lacking(withoutUnusedGases(original(computer)), computer);
  if (!isEmpty(changed)) {
    await computer.write(changed);
    await computer.read();
  }
};

/**
 * The writes to try in turn, since the firmware may be faulty. Naming every key
 * undoes side effects, and the cleared gas of a slot that is off may be refused.
 */
const restoringWrites: ((
  all: SettingValues,
  computer: Computer,
) => SettingValues)[] = [
  (all, computer) => ({...lacking(all, computer), ...all}),
  (all, computer) => withoutUnusedGases({...lacking(all, computer), ...all}),
  (all, computer) => lacking(all, computer),
  (all, computer) => lacking(withoutUnusedGases(all), computer),
];

/** Puts back what was found, reads it over a new connection, and says how that went. */
export const restore = async (
  computer: Computer,
): Promise<{restored: boolean; text: string}> => {
  if (computer.writtenKeys.size === 0) {
    return {restored: true, text: 'Nothing was written to the computer.'};
  }
  const deadline = Date.now() + 25_000;
  const onNewConnection = async (
    request: () => Promise<unknown>,
  ): Promise<boolean> => {
    await computer.session.disconnect();
    return request().then(
      () => true,
      () => false,
    );
  };
  const read = () => onNewConnection(() => computer.read({twice: true}));

  let wasRead = await read();
  for (const write of restoringWrites) {
    // Only a reading shows that it is the same computer, and not on a dive.
    if (wasRead) {
      await onNewConnection(() =>
        computer.write(write(original(computer), computer)),
      );
    }
    wasRead = await read();
    if (wasRead && isEmpty(lacking(original(computer), computer))) {
      return {
        restored: true,
        text: 'All that the computer held was put back, and read back over a new connection.',
      };
    }
    if (Date.now() > deadline) {
      break;
    }
    await pause(250);
  }

  const all = original(computer);
  const inUse = withoutUnusedGases(all);
  const keys = Object.keys(lacking(all, computer));
  const difference = `  It held:  ${valuesText(all, keys)}\n  It holds: ${valuesText(computer.held, keys)}`;
  if (wasRead && isEmpty(lacking(inUse, computer))) {
    return {
      restored: true,
      text: `All was put back and read back, except in gas slots that are off.\n${difference}`,
    };
  }
  return {
    restored: false,
    text: [
      'THE SETTINGS COULD NOT BE PUT BACK. Do not dive with this computer until you have checked its gases and settings.',
      wasRead ? difference : '  It could not be read.',
      `  To restore it, send: ${JSON.stringify({op: 'writeSettings', values: inUse})}`,
    ].join('\n'),
  };
};
