#!/usr/bin/env node
/* eslint-env node */
const {join} = require('node:path');

const usage = `Usage: dive-logging <command>

  demo                      Serve the app on localhost, with virtual computers and a stand-in sign-in
  server                    Run the backend
  maker                     Post news and offers, answer tickets and review reports
  check-firmware HOST:PORT  Check a dive computer's firmware against the protocol

Settings are environment variables, such as PORT and DATA_DIR.`;

const dist = join(__dirname, '../dist');
// The command reads its own arguments as if it had been started directly.
const [command] = process.argv.splice(2, 1);

if (['demo', 'server', 'maker', 'check-firmware'].includes(command)) {
  const [extra] = process.argv.slice(2);
  if (['demo', 'server'].includes(command) && extra) {
    const asked = ['--help', '-h'].includes(extra);
    console.error(asked ? usage : `${command} takes no arguments.\n\n${usage}`);
    process.exit(asked ? 0 : 2);
  }
  if (command === 'demo') {
    process.env.WEB_DIR = join(dist, 'web');
  }
  require(join(dist, 'commands', command));
} else if (command === '--version') {
  console.log(require('../package.json').version);
} else if ([undefined, 'help', '--help', '-h'].includes(command)) {
  console.log(usage);
} else {
  console.error(`There is no command "${command}".\n\n${usage}`);
  process.exitCode = 2;
}
