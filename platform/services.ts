import AsyncStorage from '@react-native-async-storage/async-storage';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { Services } from '../src/services';
import { playBilling } from './billing';
import { device } from './device';
import { pickFolder } from './folders';
import { lifecycle } from './lifecycle';
import { recordings } from './recordings';
import { sharing } from './sharing';
import { libreSpeedTransport } from './speedTest';

const speedTestUrl = process.env.EXPO_PUBLIC_SPEED_TEST_URL;

export const phoneServices: Services = {
  device,
  storage: AsyncStorage,
  lifecycle,
  sharing,
  recordings,
  pickFolder,
  billing: playBilling,
  pulseVibrator: () => impactAsync(ImpactFeedbackStyle.Heavy),
  speedTest: speedTestUrl ? libreSpeedTransport(speedTestUrl) : null,
};
