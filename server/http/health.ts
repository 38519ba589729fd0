import {sql} from 'drizzle-orm';
import {setTimeout} from 'node:timers/promises';
import {accountRoutes} from '../../protocol/http';
import type {Context} from '../context';
import {Refusal} from './refusal';
import type {Serve} from './serve';

const waitMs = 20;
const maxSilenceMs = 10_000;

/** A busy database is not a dead one, so the reply never waits long behind other queries. */
export const serveHealth = (serve: Serve, {db, now}: Context): void => {
  let probe: {answer: Promise<void>; askedAt: number} | undefined;
  let fault: unknown;
  const ask = async (): Promise<void> => {
    fault = await db.execute(sql`select 1`).then(
      () => undefined,
      error => error,
    );
    probe = undefined;
  };

  serve(accountRoutes.health, async () => {
    probe ??= {askedAt: now().getTime(), answer: ask()};
    await Promise.race([probe.answer, setTimeout(waitMs)]);
    if (fault) {
      throw fault;
    }
    if (probe && now().getTime() - probe.askedAt > maxSilenceMs) {
      throw new Refusal(
        503,
        'serverUnreachable',
        'The database does not answer',
      );
    }
    return {ok: true as const};
  });
};
