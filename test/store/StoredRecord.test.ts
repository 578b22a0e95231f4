import AsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import * as v from 'valibot';
import { listKind } from '../../src/store/kinds';
import { SETTINGS } from '../../src/store/settings';
import { StoredRecord } from '../../src/store/StoredRecord';

const KEY = 'glassback.numbers';
const NUMBERS = listKind('numbers', v.number());
const append = (number) => (list) => [...list, number];
const saved = async () => JSON.parse(await AsyncStorage.getItem(KEY));
const problems = jest.fn();

async function setAside() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('.damaged.'));
  return Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
}

beforeEach(async () => {
  problems.mockClear();
  await AsyncStorage.clear();
  await AsyncStorage.setItem(KEY, '{"version":1,"data":[1,2]}');
});
afterEach(() => jest.useRealTimers());

test('a write before loading ends is added to what was stored', async () => {
  const record = new StoredRecord(NUMBERS, AsyncStorage, problems);
  await record.update(append(3));
  expect(record.value).toEqual([1, 2, 3]);
  expect(await saved()).toEqual({ version: 1, data: [1, 2, 3] });
});

test('after failed reads it shows the defaults, and writes only once a read succeeds', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());
  const record = new StoredRecord(NUMBERS, AsyncStorage, problems);
  await record.update(append(3));
  expect([record.value, (await saved()).data, problems.mock.calls]).toEqual([[3], [1, 2], [['writeFailed']]]);

  await record.update(append(4));
  expect((await saved()).data).toEqual([1, 2, 3, 4]);
});

test('storage that never answers does not hang the start', async () => {
  jest.useFakeTimers();
  AsyncStorage.getItem.mockReturnValueOnce(new Promise(() => {}));
  const record = new StoredRecord(NUMBERS, AsyncStorage, problems);
  await jest.advanceTimersByTimeAsync(3000);
  expect(record.state.getState()).toEqual({ value: [], loaded: true });
});

test.each([
  ['truncated JSON', '{"version":1,"data":[1,', [9]],
  ['no version', '[1,2]', [9]],
  ['a wrong shape', '{"version":1,"data":{"a":1}}', [9]],
  ['a partly bad list', '{"version":1,"data":[1,"two",3]}', [1, 3, 9]],
])('%s is set aside before it is replaced', async (_, text, expected) => {
  await AsyncStorage.setItem(KEY, text);
  await new StoredRecord(NUMBERS, AsyncStorage, problems).update(append(9));
  expect([await setAside(), (await saved()).data]).toEqual([[text], expected]);
});

test('damaged text stays in place if it cannot be set aside', async () => {
  await AsyncStorage.setItem(KEY, '{"vers');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error());
  await new StoredRecord(NUMBERS, AsyncStorage, problems).update(append(9));
  expect(await AsyncStorage.getItem(KEY)).toBe('{"vers');
});

test('data from a newer version is never written over', async () => {
  await AsyncStorage.setItem(KEY, '{"version":2,"data":"later"}');
  await new StoredRecord(NUMBERS, AsyncStorage, problems).update(append(9));
  expect([await saved(), problems.mock.calls]).toEqual([{ version: 2, data: 'later' }, [['newerVersion']]]);
});

test('older data is migrated', async () => {
  const kind = { ...NUMBERS, migrations: [(list) => list.map((number) => number * 10)] };
  await new StoredRecord(kind, AsyncStorage, problems).update(append(9));
  expect(await saved()).toEqual({ version: 2, data: [10, 20, 9] });
});

test('a failed write is reported, stays in memory and is saved with the next', async () => {
  const record = new StoredRecord(NUMBERS, AsyncStorage, problems);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error());
  await record.update(append(3));
  expect([record.value, problems.mock.calls]).toEqual([[1, 2, 3], [['writeFailed']]]);
  await record.update(append(4));
  expect((await saved()).data).toEqual([1, 2, 3, 4]);
});

test('one bad setting leaves the others', () => {
  expect(SETTINGS.salvage({ tempUnit: 'F', refreshMs: 7 })).toEqual({
    value: { ...SETTINGS.initial, tempUnit: 'F' },
    whole: false,
  });
});
