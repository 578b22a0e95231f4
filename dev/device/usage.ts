import { derive, missing, type Reading } from '../../modules/device/src/reading';
import type { RawUsageEvent, UsageModule } from '../../modules/device/src/usage/native';
import { EVENT } from '../../modules/device/src/usage/visits';
import type { Phone } from '../phones/phone';
import type { Simulator } from '../Simulator';
import { appCatalog, type SimulatedApp } from './appCatalog';

const SLOT_MS = 30 * 60_000;

/** The user picks the phone up every half hour, mostly for the same few apps. */
function eventsBetween(from: number, to: number, apps: SimulatedApp[]): RawUsageEvent[] {
  const events: RawUsageEvent[] = [];
  for (let slot = Math.ceil(from / SLOT_MS); slot * SLOT_MS < to; slot++) {
    const { packageName } = apps[Math.floor(apps.length * (((slot * 7) % 23) / 23) ** 2)];
    const time = slot * SLOT_MS;
    const minutes = 1 + ((slot * 5) % 7) + (Math.floor(slot / 48) % 4);
    events.push(
      { type: EVENT.resumed, time, packageName, activity: 'Main' },
      {
        type: slot % 5 === 0 ? EVENT.screenOff : EVENT.paused,
        time: time + minutes * 60_000,
        packageName,
        activity: 'Main',
      },
    );
  }
  return events.filter(({ time }) => time < to);
}

export function simulatedUsage(simulator: Simulator, phone: Phone): UsageModule {
  const favourites = derive(phone.appCount, (count) => appCatalog(count).slice(0, 14));
  const usedApps = (): Reading<SimulatedApp[]> =>
    simulator.state.usage ? favourites : missing('permission');
  return {
    readTransfers: async (networkType, from, to) =>
      networkType === 0 && phone.build.sdk < 29 && !simulator.state.phone
        ? missing('permission')
        : derive(usedApps(), (apps) => {
            const bytes = (rank: number): number =>
              Math.round(((to - from) * (networkType ? 4 : 0.7)) / rank ** 1.4);
            const byApp = apps.map(({ packageName, seed }) => ({
              uid: 10_000 + seed,
              packages: [packageName],
              bytes: bytes(1 + ((seed * 5 + 4) % 14)),
            }));
            return [
              ...byApp,
              { uid: 1000, packages: ['android'], bytes: bytes(6) },
              { uid: -4, packages: [], bytes: bytes(20) },
            ];
          }),
    readEvents: async (from, to) => derive(usedApps(), (apps) => eventsBetween(from, to, apps)),
  };
}
