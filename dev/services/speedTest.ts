import type { SpeedTestTransport } from '../../src/services';
import { drift } from '../phones/parts';
import type { Simulator } from '../Simulator';

const LINKS = { wifi: { ping: 14, down: 94, up: 38 }, cellular: { ping: 46, down: 31, up: 9 } };
const PORTAL_PAGE_BYTES = 2300;

/** Answers after the time that a link of a set speed would take. Nothing is sent anywhere. */
export function scriptedSpeedTest(simulator: Simulator): SpeedTestTransport {
  let linkFreeAt = 0;

  const answer = (way: 'ping' | 'down' | 'up', bytes: number, signal: AbortSignal): Promise<number> =>
    new Promise((resolve, reject) => {
      const { network, speedServer } = simulator.state;
      if (signal.aborted || network === 'airplane' || speedServer === 'refuses')
        return reject(new Error('Network Error'));
      const handleAbort = (): void => reject(new Error('Request aborted by signal'));
      signal.addEventListener('abort', handleAbort);
      if (speedServer === 'stalls') return;
      const speed =
        LINKS[network][way] * (1 + 0.1 * drift(simulator.seconds() * (way === 'ping' ? 200 : 1), 1));
      linkFreeAt =
        Math.max(linkFreeAt, performance.now()) + (way === 'ping' ? speed : (bytes * 8) / speed / 1000);
      const size = speedServer === 'captivePortal' ? PORTAL_PAGE_BYTES : way === 'down' ? bytes : 0;
      setTimeout(() => {
        signal.removeEventListener('abort', handleAbort);
        resolve(size);
      }, linkFreeAt - performance.now());
    });

  return {
    serverLabel: 'simulated server',
    ping: (signal) => answer('ping', 0, signal),
    download: (mebibytes, signal) => answer('down', mebibytes * 2 ** 20, signal),
    upload: (payload, signal) => answer('up', payload.byteLength, signal),
  };
}
