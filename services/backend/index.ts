import {
  Failure,
  type Backend,
  type FailureCode,
  type Route,
} from '../../models';
import {mediaRoutes, refusalSchema} from '../../protocol/http';

const usualTimeoutMs = 12_000;
const insufficientStorage = 507;

type Fields = Record<string, unknown>;
type Input = {params?: unknown; query?: unknown; body?: unknown};

const encode = (value: unknown): string => encodeURIComponent(String(value));

const pathOf = (route: Route, {params, query = {}}: Input): string => {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encode((params as Fields)[name]),
  );
  const pairs = Object.entries(query as Fields)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encode(value)}`);
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
};

/** What a proxy or a harbour's Wi-Fi portal answers is not the server's word. */
const failureOf = async (response: Response): Promise<Failure> => {
  const refusal = refusalSchema.safeParse(
    await response.json().catch(() => null),
  );
  const isRefusal =
    response.status < 500 || response.status === insufficientStorage;
  if (refusal.success && isRefusal) {
    return new Failure(refusal.data.error as FailureCode, refusal.data.detail);
  }
  return new Failure(
    response.status === 413 ? 'tooLarge' : 'serverUnreachable',
  );
};

/** The one client of the app's server. */
export const createBackend = (
  serverUrl: string,
  send: (url: string, request: RequestInit) => Promise<Response> = (...args) =>
    fetch(...args),
): Backend => {
  const address = serverUrl.replace(/\/+$/, '');
  const refusalListeners = new Set<() => void>();
  let token: string | null = null;

  const exchange = async <Value>(
    route: Route,
    input: Input,
    read: (response: Response) => Promise<Value>,
    signal?: AbortSignal,
  ): Promise<Value> => {
    const bearer = route.access === 'signIn' ? null : token;
    const isJson = route.body !== undefined;
    const stop = new AbortController();
    const abort = (): void => stop.abort();
    const timer = setTimeout(abort, route.timeoutMs ?? usualTimeoutMs);
    signal?.addEventListener('abort', abort);
    let response: Response | undefined;
    try {
      response = await send(address + pathOf(route, input), {
        method: route.method,
        headers: {
          ...(bearer && {authorization: `Bearer ${bearer}`}),
          ...(isJson && {'content-type': 'application/json'}),
        },
        body: isJson ? JSON.stringify(input.body) : (input.body as FormData),
        signal: stop.signal,
      });
      if (response.status === 401 && route.access !== 'signIn') {
        if (bearer === token) {
          refusalListeners.forEach(listener => listener());
        }
        throw new Failure('signedOut');
      }
      if (!response.ok) {
        throw await failureOf(response);
      }
      return await read(response);
    } catch (error) {
      if (error instanceof Failure) {
        throw error;
      }
      if (signal?.aborted) {
        throw new Failure('cancelled');
      }
      const reached = response !== undefined || stop.signal.aborted;
      throw new Failure(reached ? 'serverUnreachable' : 'offline', error);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  };

  const readJson = (route: Route) => async (response: Response) =>
    route.reply.parse(await response.json()) as never;

  return {
    address,
    token: () => token,
    setToken: next => {
      token = next;
    },
    watchRefusals: listener => {
      refusalListeners.add(listener);
      return () => refusalListeners.delete(listener);
    },
    call: (route, input, signal) =>
      exchange(route, input, readJson(route), signal),
    uploadPhoto: async (key, formPart) => {
      const route = mediaRoutes.uploadPhoto;
      const body = new FormData();
      body.append('photo', formPart);
      await exchange(route, {query: {key}, body}, readJson(route));
    },
    downloadPhoto: key =>
      exchange(mediaRoutes.downloadPhoto, {params: {key}}, async response => {
        if (response.headers.get('content-type') !== 'image/jpeg') {
          throw new Failure('serverUnreachable');
        }
        return new Uint8Array(await response.arrayBuffer());
      }),
  };
};
