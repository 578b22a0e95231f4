import * as fc from 'fast-check';
import { readDataUse } from '../../modules/device/src/usage/dataUsage';
import { readScreenDays } from '../../modules/device/src/usage/screenTime';
import { EVENT } from '../../modules/device/src/usage/visits';

// Clocks in Madrid go back on 25 October 2026, which makes a day of 25 hours.
const at = (dayAndTime: string) => new Date(`2026-10-${dayAndTime.replace(' ', 'T')}`).getTime();
const event = (when, type, packageName = 'a', activity = 'Main') => ({
  time: at(when),
  type: EVENT[type],
  packageName,
  activity,
});

async function minutesPerDay(now, count, events) {
  const days = await readScreenDays({ readEvents: async () => events }, count, at(now));
  return days.map(({ totalMs }) => totalMs.missing ?? totalMs / 60_000);
}

test('a visit is split at local midnight, and a day before Android’s record has no figure', async () => {
  const events = [event('19 23:40', 'resumed'), event('20 00:10', 'paused')];
  expect(await minutesPerDay('20 12:00', 3, events)).toEqual(['noRecord', 20, 10]);
});

test('a daylight-saving day is 25 hours long', async () => {
  expect(await minutesPerDay('26 01:00', 3, [event('24 23:00', 'resumed')])).toEqual([60, 25 * 60, 60]);
});

test.each([
  ['screen-off', 5, [event('20 08:05', 'screenOff')]],
  ['shutdown', 7, [event('20 08:07', 'shutdown'), event('20 11:00', 'startup')]],
  ['a dead battery', 3, [event('20 08:03', 'resumed', 'b'), event('20 11:00', 'startup')]],
  ['another app', 10, [event('20 08:04', 'resumed', 'b'), event('20 08:10', 'paused', 'b')]],
  ['the present', 240, []],
])('a resume with no pause is closed by %s', async (_, minutes, rest) => {
  expect(await minutesPerDay('20 12:00', 1, [event('20 08:00', 'resumed'), ...rest])).toEqual([minutes]);
});

test('a pause with no resume counts for nothing', async () => {
  expect(await minutesPerDay('20 12:00', 1, [event('20 09:00', 'paused')])).toEqual([0]);
});

test('two apps in split screen share the time, whichever leaves first', async () => {
  const events = [
    event('20 08:00', 'resumed'),
    event('20 08:01', 'resumed', 'b'),
    event('20 08:10', 'paused', 'b'),
    event('20 08:30', 'paused'),
  ];
  expect(await minutesPerDay('20 12:00', 1, events)).toEqual([30]);
});

test('no events, in any order, make a day longer than it is', async () => {
  const anyEvent = fc.record({
    time: fc.integer({ min: at('18 00:00'), max: at('22 00:00') }),
    type: fc.constantFrom(...Object.values(EVENT)),
    packageName: fc.constantFrom('a', 'b', 'c'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(anyEvent, { maxLength: 30 }), async (events) => {
      const [yesterday, today] = await minutesPerDay('20 12:00', 2, events);
      expect(yesterday > 1440 || today > 720 || yesterday < 0 || today < 0).toBe(false);
    }),
  );
});

test('data use is summed by consumer, and the parts make the total', async () => {
  const transfers = [
    [0, [], 1],
    [1000, ['android'], 2],
    [10_100, ['chat'], 50],
    [-4, [], 4],
    [10_200, [], 4],
    [-5, [], 20],
    [10_300, ['idle'], 0],
  ];
  const usage = {
    readTransfers: async () => transfers.map(([uid, packages, bytes]) => ({ uid, packages, bytes })),
  };
  const { totalBytes, consumers } = await readDataUse(usage, 'wifi', 0, 1);
  expect([totalBytes, ...consumers.map(Object.values)]).toEqual([
    81,
    ['chat', 50],
    ['tethering', 20],
    ['removed', 8],
    ['system', 3],
  ]);
});
