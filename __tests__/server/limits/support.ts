import {randomBytes, randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {WebSocket} from 'ws';

/** Text that no compression shrinks much. */
export const noise = length =>
  randomBytes(length).toString('base64').slice(0, length);

/** Waits for what a background task brings about. */
export const until = async check => {
  const deadline = performance.now() + 50_000;
  while (!(await check())) {
    if (performance.now() > deadline) {
      throw new Error(`Never true: ${check}`);
    }
    await setTimeout(50);
  }
};

/** A post's socket once it is ready, or the refusal's `{status, error, detail}`. */
export const openSocket = (
  address,
  postId,
  {protocols = [], ...options} = {},
) =>
  new Promise(resolve => {
    const url = `${address.replace('http', 'ws')}/posts/${postId}/live`;
    const socket = new WebSocket(url, protocols, options);
    socket.once('message', () => resolve(socket));
    socket.on('error', error => resolve({error: error.code}));
    socket.on('unexpected-response', (_request, reply) =>
      reply.once('data', body =>
        resolve({status: reply.statusCode, ...JSON.parse(body)}),
      ),
    );
  });

/** A photo upload over a real connection. Gives `{status, error, detail}`. */
export const postPhoto = async (
  address,
  token,
  bytes,
  {chunked = false} = {},
) => {
  const form = new FormData();
  form.append('photo', new Blob([bytes]));
  const encoded = new Response(form);
  const reply = await fetch(`${address}/media?key=${randomUUID()}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': encoded.headers.get('content-type'),
    },
    body: chunked ? encoded.body : await encoded.arrayBuffer(),
    duplex: 'half',
  });
  return {status: reply.status, ...(await reply.json())};
};
