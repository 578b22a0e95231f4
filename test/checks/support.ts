import { launch, press } from '../support/app';

export async function openHardwareTest(testName: string, simulatorState = {}) {
  const app = await launch(simulatorState);
  await press('Tools', 'Hardware tests', testName);
  return app;
}

export async function startHardwareTest(testName: string, simulatorState = {}) {
  const app = await openHardwareTest(testName, simulatorState);
  await press('Start');
  return app;
}
