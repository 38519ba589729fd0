import {writeFile} from 'node:fs/promises';
import type {Paged, Route, RouteReply} from '../../models';
import {newId} from '../../protocol';
import {makerRoutes} from '../../protocol/http';

/** It takes values as they were typed: the server names the one that is wrong. */
export type Call = <Of extends Route>(
  route: Of,
  input: object,
) => Promise<RouteReply<Of>>;

type Command = {
  /** Those in brackets may be left out. */
  takes: string[];
  does: string;
  run: (call: Call, ...values: string[]) => Promise<unknown>;
};

const word = (typed: string): string => typed.trim().toLowerCase();
const words = (typed: string): string[] => [
  ...new Set(
    word(typed)
      .split(/[\s,]+/)
      .filter(Boolean),
  ),
];

const publish = async (call: Call, route: Route, fields: object) => {
  const id = newId();
  await call(route, {body: {...fields, id}});
  return {published: id};
};

const everyPage = async (
  call: Call,
  route: Route,
  query: object = {},
): Promise<unknown[]> => {
  const all: unknown[] = [];
  let cursor: string | null = null;
  do {
    const page = (await call(route, {
      query: {...query, cursor},
    })) as Paged<unknown>;
    all.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return all.reverse();
};

/** A command on one record, which prints `{[done]: id}`. */
const byId =
  (route: Route, done: string, body?: object): Command['run'] =>
  async (call, id) => {
    await call(route, {params: {id}, body});
    return {[done]: id};
  };

export const commands: Record<string, Command> = {
  news: {
    takes: ['<text>'],
    does: 'Publishes a post in the News tab',
    run: (call, text) => publish(call, makerRoutes.news, {text}),
  },
  offer: {
    takes: ['<models>', '<YYYY-MM-DD>', '<title>', '<body>'],
    does: 'Shows an offer to owners of these models until that day',
    run: (call, models, validUntil, title, body) =>
      publish(call, makerRoutes.offer, {
        title,
        body,
        validUntil: validUntil.trim(),
        deviceModels: words(models),
      }),
  },
  tip: {
    takes: ['<level>', '<text>', '[tags]'],
    does: 'Publishes a tip',
    run: (call, level, text, tags = '') =>
      publish(call, makerRoutes.tip, {
        text,
        level: word(level),
        tags: words(tags),
      }),
  },
  extend: {
    takes: ['<model>', '<serial>'],
    does: 'Extends a registered computer’s warranty',
    run: (call, model, serial) =>
      call(makerRoutes.extend, {body: {model: word(model), serial}}),
  },
  release: {
    takes: ['<model>', '<serial>'],
    does: 'Frees a computer for a new owner to register',
    run: async (call, model, serial) => {
      await call(makerRoutes.release, {body: {model: word(model), serial}});
      return {released: serial};
    },
  },
  tickets: {
    takes: ['[open|answered|closed|all]'],
    does: 'Lists tickets, the open ones by default, oldest first',
    run: (call, status = 'open') =>
      everyPage(call, makerRoutes.tickets, {status: word(status)}),
  },
  answer: {
    takes: ['<ticket>', '<text>'],
    does: 'Answers a ticket',
    run: (call, id, answer) =>
      byId(makerRoutes.answer, 'answered', {answer, close: false})(call, id),
  },
  close: {
    takes: ['<ticket>', '<text>'],
    does: 'Answers a ticket and closes it',
    run: (call, id, answer) =>
      byId(makerRoutes.answer, 'closed', {answer, close: true})(call, id),
  },
  hidden: {
    takes: [],
    does: 'Lists the posts that reports have hidden',
    run: call => everyPage(call, makerRoutes.hiddenPosts),
  },
  restore: {
    takes: ['<post>'],
    does: 'Shows a hidden post again',
    run: byId(makerRoutes.restore, 'restored'),
  },
  remove: {
    takes: ['<post>'],
    does: 'Deletes a post for good',
    run: byId(makerRoutes.remove, 'removed'),
  },
  reports: {
    takes: [],
    does: 'Lists the reports of comments and of people',
    run: call => everyPage(call, makerRoutes.reports),
  },
  dismiss: {
    takes: ['<report>'],
    does: 'Drops a report that needs no action',
    run: byId(makerRoutes.dismissReport, 'dismissed'),
  },
  'remove-comment': {
    takes: ['<comment>'],
    does: 'Deletes a comment for good',
    run: byId(makerRoutes.removeComment, 'removed'),
  },
  account: {
    takes: ['<account>'],
    does: 'Shows an account’s latest posts and comments',
    run: (call, id) => call(makerRoutes.account, {params: {id}}),
  },
  suspend: {
    takes: ['<account>'],
    does: 'Keeps an account out of the community',
    run: byId(makerRoutes.suspend, 'suspended', {suspended: true}),
  },
  reinstate: {
    takes: ['<account>'],
    does: 'Ends a suspension',
    run: byId(makerRoutes.suspend, 'reinstated', {suspended: false}),
  },
  suspended: {
    takes: [],
    does: 'Lists the suspended accounts',
    run: call => call(makerRoutes.suspendedAccounts, {}),
  },
  photo: {
    takes: ['<key>', '<new file>'],
    does: 'Saves a photo of a ticket or a hidden post',
    run: async (call, id, file) => {
      const {jpegBase64} = await call(makerRoutes.photo, {params: {id}});
      await writeFile(file, jpegBase64, {encoding: 'base64', flag: 'wx'});
      return {saved: file};
    },
  },
};
