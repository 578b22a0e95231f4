import { networkOf } from '../../dev/device/network';
import { BACK_CAMERA, FRONT_CAMERA } from '../../dev/phones/cameraParts';
import { flagship } from '../../dev/phones/flagship';
import { deviceAge, manufactureDate } from '../../modules/device/src/info/age';
import { decodeCamera } from '../../modules/device/src/info/cameras';
import { decodeDisplay } from '../../modules/device/src/info/display';
import { decodeNetwork, explainSsid } from '../../modules/device/src/info/network';
import { decodeTelephony } from '../../modules/device/src/info/telephony';
import { probeTraffic } from '../../modules/device/src/info/traffic';

const phone = flagship(1);

describe('display', () => {
  test('inches come from the physical density, also at a lowered resolution', () => {
    expect(decodeDisplay(phone.display).inches).toBeCloseTo(6.72, 2);
    const lowered = { ...phone.display, drawnWidth: 720, drawnHeight: 1560, xdpi: 256, ydpi: 255.6 };
    expect(decodeDisplay(lowered).inches).toBeCloseTo(6.72, 2);
  });

  test.each([0.4, 0, 160, 5000])('a density of %d dpi gives no size', (dpi) => {
    const absurd = { missing: 'implausible' };
    expect(decodeDisplay({ ...phone.display, xdpi: dpi, ydpi: dpi })).toMatchObject({
      inches: absurd,
      ppi: absurd,
    });
  });
});

describe('network', () => {
  const on = (world) => decodeNetwork(networkOf(phone, world));

  test('Wi-Fi', () => {
    expect(on({ network: 'wifi', location: true, locationOn: true })).toMatchObject({
      ssid: 'Home',
      ipv4: '192.0.2.23',
      subnetMask: '255.255.255.0',
      standard: 'Wi-Fi 6',
      leaseMs: 86_400_000,
    });
  });

  test('mobile data has no Wi-Fi facts, and no all-zero gateway', () => {
    expect(on({ network: 'cellular' })).toMatchObject({
      subnetMask: '255.255.255.252',
      gateways: { missing: 'unreported' },
      linkMbps: { missing: 'notOnWifi' },
    });
  });

  test('<unknown ssid> is a missing permission, or location being off', () => {
    const { ssid } = on({ network: 'wifi' });
    expect(explainSsid(ssid, { granted: { location: false }, locationOn: true })).toEqual({
      missing: 'permission',
    });
    expect(explainSsid(ssid, { granted: { location: true }, locationOn: false })).toEqual({
      missing: 'locationOff',
    });
  });

  test('speed needs two close readings of a counter that has not been reset', () => {
    const probe = probeTraffic();
    const down = (uptimeMs, received) =>
      probe.decode({ uptimeMs, traffic: { transports: [1], received, sent: 0 } }).down;
    const measuring = { missing: 'measuring' };
    expect([down(0, 100), down(2000, 900), down(90_000, 5000), down(91_000, 10), down(92_000, -1)]).toEqual([
      measuring,
      400,
      measuring,
      measuring,
      { missing: 'unreported' },
    ]);
  });
});

describe('age', () => {
  const now = Date.UTC(2027, 0, 1);
  const android13 = new Map([['ro.product.first_api_level', '33']]);

  test('installs stamped by an unset or a future clock are ignored', () => {
    const installs = [
      0,
      Date.UTC(2009, 0, 1),
      Date.UTC(2022, 0, 1),
      Date.UTC(2024, 0, 1),
      Date.UTC(2030, 0, 1),
    ];
    expect(deviceAge(Date.UTC(2026, 5, 1), installs, android13, now)).toEqual({
      ageMs: now - Date.UTC(2024, 0, 1),
      since: 'install',
    });
    expect(deviceAge(-1000, [0], android13, now)).toEqual({ missing: 'unreported' });
  });

  test('the manufacture date is unavailable unless the phone gives one', () => {
    expect(manufactureDate(android13, now)).toEqual({ missing: 'unreported' });
    expect(manufactureDate(new Map([['ril.rfcal_date', '2023.04.19']]), now)).toBe(
      new Date(2023, 3, 19).getTime(),
    );
  });
});

test('a camera gives its unbinned size where Android exposes one', () => {
  expect(decodeCamera(BACK_CAMERA)).toMatchObject({
    megapixels: 12.4848,
    raw: true,
    cropFactor: expect.closeTo(4.24),
  });
  expect(decodeCamera({ ...BACK_CAMERA, unbinnedPixels: [8000, 6000] }).megapixels).toBe(48);
  expect(decodeCamera(FRONT_CAMERA)).toMatchObject({ raw: false, flashModes: [] });
});

test('a phone without a SIM is not said to be at home', () => {
  const noSim = { missing: 'noSim' };
  expect(decodeTelephony({ ...phone.telephony, simState: 1, sims: [] })).toMatchObject({
    sims: noSim,
    operator: noSim,
    roaming: noSim,
  });
});
