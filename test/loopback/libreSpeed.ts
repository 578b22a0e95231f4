import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

const CHUNK = randomBytes(65_536);

interface Options {
  /** Shared by all connections, as on a real link. */
  mbps?: number;
  /** Returns true if it has dealt with the request itself. */
  intercept?(request: IncomingMessage, response: ServerResponse): unknown;
}

/** A server on loopback that answers as a LibreSpeed backend does. */
export async function startLibreSpeed({ mbps = 400, intercept }: Options = {}) {
  let linkFreeAt = 0;
  const carry = async (bytes: number) => {
    // Timers run late, so the link may catch up on the last few milliseconds.
    linkFreeAt = Math.max(linkFreeAt, performance.now() - 10) + (bytes * 8) / mbps / 1000;
    if (linkFreeAt > performance.now()) await sleep(linkFreeAt - performance.now());
  };

  const answer = async (request: IncomingMessage, response: ServerResponse) => {
    if (intercept?.(request, response)) return;
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    for await (const chunk of request) await carry(chunk.length);
    if (pathname === '/backend/garbage.php') {
      for (let left = 16 * Number(searchParams.get('ckSize')); left > 0; left--) {
        await carry(CHUNK.length);
        response.write(CHUNK);
      }
    } else if (pathname !== '/backend/empty.php') response.statusCode = 404;
    response.end();
  };

  const server = createServer((request, response) =>
    answer(request, response).catch(() => response.destroy()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/backend`,
    close: () => new Promise((done) => server.close(done).closeAllConnections()),
  };
}
