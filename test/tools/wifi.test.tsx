import { screen } from '@testing-library/react-native';
import { channelOf, distanceOf, securityOf } from '../../modules/device/src/wifi/radio';
import { launch, pass, press } from '../support/app';

test('channels', () => {
  const frequencies = [2412, 2472, 2484, 4920, 5180, 5825, 5935, 5955, 7115];
  expect(frequencies.map(channelOf)).toEqual([1, 13, 14, 184, 36, 165, 2, 1, 233]);
  expect(channelOf(0)).toEqual({ missing: 'implausible' });
});

test('distance, to a tenth of a metre', () => {
  expect([distanceOf(2412, -57), distanceOf(5180, -70)]).toEqual([7, 14.6]);
});

test.each([
  ['[ESS]', []],
  ['[WEP][ESS]', ['WEP']],
  ['[WPA-PSK-TKIP][WPA2-PSK-CCMP]', ['WPA/WPA2']],
  ['[RSN-PSK+SAE-CCMP]', ['WPA2/WPA3']],
  ['[RSN-SAE-CCMP][MFPR]', ['WPA3']],
  ['[RSN-OWE-CCMP]', ['OWE']],
  ['[WPA2-EAP/SHA1-CCMP]', ['WPA2-Enterprise']],
  ['[RSN-EAP_SUITE_B_192-GCMP-256]', ['WPA3-Enterprise']],
])('the security of %s is %j', (capabilities, expected) => {
  expect(securityOf(capabilities)).toEqual(expected);
});

test('the count of scans outlives the screen, and lapses after two minutes', async () => {
  const { device } = await launch({ location: true });
  const scan = jest.spyOn(device.wifi, 'scan');
  await press('Tools');
  for (let visit = 0; visit < 5; visit++) {
    await press('Wi-Fi analyzer', 'Scan');
    await pass(600);
    await press('Back');
  }
  expect(scan).toHaveBeenCalledTimes(4);
  jest.setSystemTime(Date.now() + 120_000);
  await press('Wi-Fi analyzer', 'Scan');
  expect(scan).toHaveBeenCalledTimes(5);
});

test('a scan that Android refuses shows the banner, with the cached results and their age', async () => {
  const { set } = await launch({ location: true });
  await press('Tools', 'Wi-Fi analyzer', 'Scan');
  await pass(8000);
  await set({ wifiScansRefused: true });
  await press('Scan');
  expect(screen.getByText(/Scan throttled.*These results are [78] s old/)).toBeOnTheScreen();
  expect(screen.getByText('Hidden network')).toBeOnTheScreen();
});
