import {checkFirmware, exitCodes} from './run';
import {Session} from './session';
import {parseAddress, tcpLink} from './tcpLink';

const usage = `Usage: dive-logging check-firmware HOST:PORT

Checks a dive computer's firmware against docs/protocol.md, over TCP.
It overwrites the settings, gases and clock, and puts them back at the end.

Exit code: 0 all checks hold, 1 one failed, 2 it could not run, 130 interrupted.`;

const [address = '', ...extra] = process.argv.slice(2);

if (['--help', '-h'].includes(address)) {
  console.log(usage);
} else if (!parseAddress(address) || extra.length > 0) {
  console.error(`Give one address, such as localhost:7000.\n\n${usage}`);
  process.exitCode = exitCodes.cannotRun;
} else {
  // No signal, and no closed pipe, may end the process before the settings are back.
  const interrupt = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => interrupt.abort());
  }
  process.stdout.on('error', () => interrupt.abort());
  checkFirmware(
    new Session(tcpLink, address),
    console.log,
    interrupt.signal,
  ).then(code => (process.exitCode = code));
}
