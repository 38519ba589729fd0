import {
  deviceModels,
  experienceLevels,
  tipTags,
  type Failure,
} from '../../models';
// eslint-disable-next-line import/no-restricted-paths -- The command is a client of the server.
import {createBackend} from '../../services/backend';
import {commands, type Call} from './commands';

const usage = [
  'Usage: dive-logging maker <command>, with MAKER_TOKEN and SERVER_URL set',
  '',
  ...Object.entries(commands).map(
    ([name, {takes, does}]) =>
      `  ${[name, ...takes].join(' ').padEnd(46)}${does}`,
  ),
  '',
  `Models: ${deviceModels.join(', ')}`,
  `Levels: ${experienceLevels.join(', ')}`,
  `Tags: ${tipTags.join(', ')}`,
].join('\n');

const connect = (): Call => {
  const {MAKER_TOKEN, SERVER_URL, PORT} = process.env;
  const address = SERVER_URL || `http://localhost:${PORT || 4000}`;
  if (!MAKER_TOKEN) {
    throw new Error('Set MAKER_TOKEN to the token that the server has.');
  }
  if (
    !/^(https:\/\/.+|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?\/?)$/.test(
      address,
    )
  ) {
    throw new Error('SERVER_URL must be https, or http on this machine.');
  }
  const backend = createBackend(address);
  backend.setToken(MAKER_TOKEN);
  return (route, input) =>
    backend.call(route, input as never).catch(({code, cause}: Failure) => {
      const reasons: Record<string, string> = {
        offline: `No server answers at ${address}.`,
        serverUnreachable: `The server at ${address} failed or took too long.`,
        forbidden: 'The server does not have this MAKER_TOKEN.',
        postGone: 'No post has that id.',
        commentGone: 'No comment has that id.',
        personGone: 'No account has that id.',
      };
      throw new Error(reasons[code] ?? String(cause ?? code));
    });
};

/** JSON, with nothing in users' text that a terminal would act on. */
const printable = (value: unknown): string =>
  JSON.stringify(value, null, 2).replace(
    /[\u007f-\u009f]/g,
    control => `\\u00${control.charCodeAt(0).toString(16)}`,
  );

const main = async ([
  name = '--help',
  ...values
]: string[]): Promise<string> => {
  if (['--help', '-h', 'help'].includes(name)) {
    return usage;
  }
  const command = Object.hasOwn(commands, name) && commands[name];
  if (!command) {
    throw new Error(`There is no command "${name}".\n\n${usage}`);
  }
  const {takes, run} = command;
  const needed = takes.filter(value => value.startsWith('<')).length;
  if (values.length < needed || values.length > takes.length) {
    throw new Error(
      `Write it as: ${[name, ...takes].join(' ')}\nPut text with spaces in quotes.`,
    );
  }
  return printable(await run(connect(), ...values));
};

main(process.argv.slice(2)).then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
