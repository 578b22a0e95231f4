import type { DriverContext } from './context';

export function startVolumeKeyTest(
  { device, session }: DriverContext,
  expectedKey: 'up' | 'down',
): Promise<void> {
  const subscription = device.hardware.addListener('onVolumeKey', ({ isVolumeUp }) => {
    const pressedKey = isVolumeUp ? 'up' : 'down';
    if (pressedKey === expectedKey) session.endSession('passed');
  });
  session.addSubscription(subscription);
  return device.hardware.captureVolumeKeys();
}
