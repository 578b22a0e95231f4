import { readAccess, type Access } from '../../modules/device/src/access/permissions';
import { valueOr } from '../../modules/device/src/reading';
import { useFacts, type Facts } from './useFacts';

export const ACCESS: Facts<Access> = {
  key: ['access'],
  refresh: 'onReturn',
  read: ({ access }) => readAccess(access),
};

/** Which permissions the app holds, or undefined while that is not known. */
export function useGranted(): Access['granted'] | undefined {
  return valueOr(useFacts(ACCESS).value, undefined)?.granted;
}
