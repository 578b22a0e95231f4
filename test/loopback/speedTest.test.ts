import { gzipSync } from 'node:zlib';
import { libreSpeedTransport } from '../../platform/speedTest';
import { runSpeedTest } from '../../src/tools/speed/runSpeedTest';
import { startLibreSpeed } from './libreSpeed';

let server;
const run = () => runSpeedTest(libreSpeedTransport(server.url), new AbortController().signal, () => {});
const isDownload = (request) => request.url.includes('garbage');

afterEach(async () => {
  jest.useRealTimers();
  await server.close();
});

test('a whole run pings, downloads and uploads on at most four connections, and the upload does not compress', async () => {
  const asked = new Set();
  const upload = [];
  let open = 0;
  let mostOpen = 0;
  server = await startLibreSpeed({
    intercept: (request, response) => {
      const line = `${request.method} ${request.url.replace(/.r=.*/, '')}`;
      if (request.method === 'POST' && !asked.has(line)) request.on('data', (chunk) => upload.push(chunk));
      asked.add(line);
      mostOpen = Math.max(mostOpen, ++open);
      response.on('finish', () => open--);
    },
  });

  const speeds = await run();
  expect(Object.values(speeds).filter((value) => value > 0 && Number.isFinite(value))).toHaveLength(4);
  expect([...asked]).toEqual([
    'GET /backend/empty.php',
    'GET /backend/garbage.php?ckSize=1',
    'POST /backend/empty.php',
  ]);
  expect(mostOpen).toBe(4);
  expect(gzipSync(Buffer.concat(upload)).length).toBeGreaterThanOrEqual(2 ** 20);
});

test('a download that stalls is aborted after 15 s', async () => {
  jest.useFakeTimers({ doNotFake: ['performance', 'nextTick', 'setImmediate', 'queueMicrotask'] });
  server = await startLibreSpeed({
    intercept: (request, response) =>
      isDownload(request) && response.write('a start', () => jest.advanceTimersByTime(15_000)),
  });
  await expect(run()).rejects.toMatchObject({ why: 'timeout' });
});

test('a refused connection aborts the run', async () => {
  server = await startLibreSpeed();
  await server.close();
  await expect(run()).rejects.toMatchObject({ why: 'network' });
});

test.each([
  ['an error status', 'network', (_, response) => response.writeHead(503).end()],
  [
    'a reset',
    'network',
    (request, response) =>
      isDownload(request) && response.write('a start', () => request.socket.resetAndDestroy()),
  ],
  ['a sign-in page', 'wrongAnswer', (_, response) => response.end('<html>Sign in</html>')],
  [
    'a download of the wrong size',
    'wrongAnswer',
    (request, response) => isDownload(request) && response.end('short'),
  ],
])('%s aborts the run', async (_, why, intercept) => {
  server = await startLibreSpeed({ intercept });
  await expect(run()).rejects.toMatchObject({ why });
});
