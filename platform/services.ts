import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../src/services';
import { device } from './device';
import { lifecycle } from './lifecycle';
import { recordings } from './recordings';
import { sharing } from './sharing';

export const phoneServices: Services = {
  device,
  storage: AsyncStorage,
  lifecycle,
  sharing,
  recordings,
};
