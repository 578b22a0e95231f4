import type { RawNetwork, RawTraffic } from '../../modules/device/src/info/native';
import { missing, type Reading } from '../../modules/device/src/reading';
import type { Phone } from '../phones/phone';
import type { World } from '../world';

const TRANSPORTS = { wifi: [1], cellular: [0], airplane: [] };
const RESTRICTED = missing('restricted');

export function trafficOf(phone: Phone, world: World, seconds: number): Reading<RawTraffic> {
  if (phone.network === 'unknown') return missing('unreported');
  const counter = (perSecond: number): number =>
    phone.network === 'guarded' ? -1 : Math.round(perSecond * (1000 + seconds + 2 * Math.sin(seconds / 2.5)));
  return { transports: TRANSPORTS[world.network], received: counter(900_000), sent: counter(60_000) };
}

export function networkOf(phone: Phone, world: World): Reading<RawNetwork> {
  if (phone.network === 'unknown') return missing('unreported');
  const transports = TRANSPORTS[world.network];
  const hidden = {
    transports,
    interfaceName: RESTRICTED,
    addresses: RESTRICTED,
    gateways: RESTRICTED,
    dns: RESTRICTED,
    wifi: RESTRICTED,
  };
  if (phone.network === 'guarded' || world.network === 'airplane') return hidden;
  if (world.network === 'cellular') {
    return {
      ...hidden,
      interfaceName: 'rmnet_data1',
      addresses: ['198.51.100.77/30'],
      gateways: ['0.0.0.0'],
      dns: ['198.51.100.53'],
    };
  }
  const modern = phone.build.sdk >= 31;
  return {
    transports,
    interfaceName: 'wlan0',
    addresses: ['2001:db8::5c1e:9aff:fe42:7d10/64', '192.0.2.23/24'],
    gateways: ['192.0.2.1'],
    dns: ['192.0.2.1', '2001:db8::1'],
    wifi: {
      ssid: world.location && world.locationOn ? '"Home"' : '<unknown ssid>',
      frequency: modern ? 5180 : 2437,
      linkSpeed: modern ? 1200 : 72,
      standard: modern ? 6 : missing('oldAndroid'),
      security: modern ? 4 : missing('oldAndroid'),
      leaseSeconds: 86_400,
    },
  };
}
