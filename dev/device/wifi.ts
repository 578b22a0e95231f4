import { missing } from '../../modules/device/src/reading';
import type { WifiModule } from '../../modules/device/src/wifi/native';
import { drift } from '../phones/parts';
import type { Phone } from '../phones/phone';
import type { Simulator } from '../Simulator';

const SCAN_MS = 500;

const NEIGHBOURS: [
  ssid: string,
  mhz: number,
  centre: number,
  width: number,
  rssi: number,
  standard: number,
  capabilities: string,
][] = [
  ['Home', 2437, 0, 0, -44, 6, '[WPA2-PSK-CCMP][RSN-PSK+SAE-CCMP][ESS]'],
  ['Flat 4B', 2412, 0, 0, -63, 4, '[WPA-PSK-TKIP][WPA2-PSK-CCMP][ESS]'],
  ['Café <guest>', 2462, 2452, 1, -74, 4, '[ESS]'],
  ['', 2437, 0, 0, -83, 4, '[WPA2-PSK-CCMP][ESS]'],
  ['Home', 5180, 5210, 2, -52, 6, '[RSN-SAE-CCMP][ESS]'],
  ['Studio', 5500, 5510, 1, -71, 5, '[RSN-EAP/SHA1-CCMP][ESS]'],
  ['Library', 5745, 5775, 2, -80, 5, '[RSN-OWE-CCMP][ESS]'],
  ['Home 6E', 6135, 6185, 3, -61, 8, '[RSN-SAE-CCMP][ESS][MFPR]'],
];

export function simulatedWifi(simulator: Simulator, phone: Phone): WifiModule {
  const modern = phone.build.sdk >= 30;
  let scannedAt: number | undefined;
  return {
    scan: async () => {
      if (simulator.state.network === 'airplane') return missing('wifiOff');
      if (simulator.state.wifiScansRefused) return false;
      await new Promise((done) => setTimeout(done, SCAN_MS));
      scannedAt = simulator.seconds();
      return true;
    },
    readAccessPoints: async () => {
      if (phone.network !== 'open') return missing(phone.refusal);
      const at = scannedAt;
      if (at === undefined) return [];
      return NEIGHBOURS.filter(([, mhz]) => modern || mhz < 5000).map(
        ([ssid, frequency, centreFrequency, channelWidth, rssi, standard, capabilities], index) => ({
          ssid,
          bssid: `02:00:5e:10:00:0${index}`,
          rssi: rssi + Math.round(3 * drift(at, index)),
          frequency,
          centreFrequency,
          channelWidth,
          capabilities,
          standard: modern ? standard : missing('oldAndroid'),
          ageMs: (simulator.seconds() - at) * 1000,
        }),
      );
    },
  };
}
