import {readSlots} from '../diving';
import {failureCode, type FailureCode} from '../models';
import {
  CheckFailed,
  Computer,
  NotChecked,
  valuesText,
  type Check,
} from './computer';
import {frameChecks} from './frameChecks';
import {logChecks} from './logChecks';
import {restore, undoChanges} from './restore';
import type {Session} from './session';
import {settingChecks} from './settingChecks';
import {writeChecks} from './writeChecks';

export const exitCodes = {passed: 0, failed: 1, cannotRun: 2, interrupted: 130};

const expectedByFailure: Partial<Record<FailureCode, string>> = {
  silent: 'a reply that ends in a newline, with no silence of 5 s',
  garbled:
    'exactly one well-formed reply, with every required field, that reads the same twice',
  replyTooLarge: 'a reply within the limits of size and nesting',
  linkLost: 'the connection to stay open',
  notFound: 'a new connection within 3 s of a disconnect',
  wrongComputer: 'the same serial in every reading',
};

/** Each takes seconds, so the run ends at this many. */
const mostTimeouts = 2;

const byHand = (section: Check['section'], name: string): Check => ({
  section,
  name,
  run: () => Promise.reject(new NotChecked('try this by hand')),
});

const checksFor = ({found}: Computer): Check[] => [
  ...logChecks,
  ...settingChecks(readSlots(found)),
  ...writeChecks,
  ...frameChecks,
  byHand('Writing', 'a write during a dive is refused'),
  byHand('Writing', 'a write outlasts a loss of power'),
  byHand('Dives', 'logId changes when the log is erased'),
  byHand(
    'Bluetooth LE',
    'the advertised name, the UUIDs and the size of chunks',
  ),
  byHand('Bluetooth LE', 'only a bonded phone can write'),
];

const shown = (frame: string): string =>
  (frame.length > 2000 ? `${frame.slice(0, 2000)}…` : frame.trimEnd())
    // Control characters would act on the terminal.
    .replace(/\p{Cc}/gu, character => encodeURI(character)) || '(none)';

const failureText = (
  title: string,
  section: Check['section'],
  error: unknown,
  {transcript}: Session,
): string =>
  [
    `FAIL         ${title}`,
    ...transcript
      .slice(-3)
      .flatMap(({request, reply}) => [
        `  request:   ${shown(request)}`,
        `  reply:     ${shown(reply)}`,
      ]),
    `  expected:  ${error instanceof CheckFailed ? error.message : (expectedByFailure[failureCode(error)] ?? error)}`,
    `  see:       docs/protocol.md, "${section}"`,
  ].join('\n');

/** Runs every check, puts back what the computer held, and returns the exit code. */
export const checkFirmware = async (
  session: Session,
  print: (line: string) => void,
  interrupt: AbortSignal,
): Promise<number> => {
  const computer = new Computer(session);
  try {
    await computer.readFirst();
    computer.assertNotDiving();
  } catch (error) {
    await session.disconnect();
    if (error instanceof NotChecked) {
      print(
        'The computer reports a dive in progress. Nothing was checked or written.',
      );
    } else if (failureCode(error) === 'notFound') {
      print(
        `Could not connect to ${session.address}. Is the firmware or its bridge listening there?`,
      );
    } else {
      print(
        failureText(
          'Settings: the app can read them',
          'Settings',
          error,
          session,
        ),
      );
      print('Nothing else was checked, and nothing was written.');
      return exitCodes.failed;
    }
    return exitCodes.cannotRun;
  }
  print(
    `Checking ${valuesText(computer.found, ['model', 'serial', 'firmware'])}\n`,
  );

  const count = {passed: 0, failed: 0, notChecked: 0, timeouts: 0};
  session.interrupt = interrupt;
  // A log can take minutes, so that is cut short. A write is left to finish.
  interrupt.addEventListener(
    'abort',
    () => computer.writtenKeys.size === 0 && session.disconnect(),
  );
  for (const {section, name, run} of checksFor(computer)) {
    const title = `${section}: ${name}`;
    try {
      if (count.timeouts >= mostTimeouts) {
        throw new NotChecked('the computer keeps failing to answer');
      }
      computer.assertNotDiving();
      await undoChanges(computer);
      session.transcript = session.transcript.slice(-1);
      const remark = await run(computer);
      count.passed += 1;
      print(`ok           ${title}${remark ? ` (${remark})` : ''}`);
    } catch (error) {
      if (failureCode(error) === 'cancelled') {
        print('Interrupted. The remaining checks were not run.');
        break;
      }
      if (error instanceof NotChecked) {
        count.notChecked += 1;
        print(`not checked  ${title} (${error.message})`);
      } else {
        count.failed += 1;
        count.timeouts += Number(
          ['silent', 'notFound'].includes(failureCode(error)),
        );
        print(failureText(title, section, error, session));
        await session.disconnect();
      }
    }
  }

  session.interrupt = null;
  const {restored, text} = await restore(computer);
  await session.disconnect();
  print(
    `\n${count.passed} passed, ${count.failed} failed, ${count.notChecked} not checked.\n${text}`,
  );
  if (count.failed > 0 || !restored) {
    return exitCodes.failed;
  }
  if (computer.held.diveInProgress) {
    return exitCodes.cannotRun;
  }
  return interrupt.aborted ? exitCodes.interrupted : exitCodes.passed;
};
