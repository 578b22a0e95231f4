import * as fc from 'fast-check';
import { manufactureDate } from '../../modules/device/src/info/age';
import { parseCpuInfo, parseCpuList } from '../../modules/device/src/info/cpuinfo';
import { parseProperties } from '../../modules/device/src/info/fixed';
import { decodeNetwork } from '../../modules/device/src/info/network';
import { skinName } from '../../modules/device/src/info/skin';
import { socName } from '../../modules/device/src/info/soc';
import { ZoneGauge } from '../../modules/device/src/info/zoneRules';
import { isMissing } from '../../modules/device/src/reading';

const fragment = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 4 }),
  fc.integer().map(String),
  fc.constantFrom(
    '\n',
    ' : ',
    '-',
    '/',
    '.',
    '[',
    ']: [',
    ']',
    'V',
    '0',
    '1e999',
    '0x41',
    '99999999999999999999',
  ),
  fc.constantFrom(
    '\nprocessor : ',
    '\nCPU part : ',
    '\nCPU implementer : ',
    '\nHardware : ',
    'constructor',
    'kirin',
    'mt',
  ),
);
const anyText = fc.array(fragment, { maxLength: 12 }).map((parts) => parts.join(''));
const anyProperties = fc
  .func(fc.option(anyText, { nil: undefined, freq: 2 }))
  .map((get) => ({ get: (key) => get(key)?.trim() || undefined }));
const showable = (reading) =>
  isMissing(reading) || (reading.trim() !== '' && !/NaN|undefined|Infinity|function/.test(reading));

test('kernel files of any text give a bounded list of cores', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const cpus = [...parseCpuList(text), ...parseCpuInfo(text).names.keys()];
      expect(cpus.filter((cpu) => !(Number.isInteger(cpu) && cpu < 256))).toEqual([]);
    }),
  );
});

test('a zone of any name and text is a possible temperature or a reason', () => {
  fc.assert(
    fc.property(anyText, anyText, (name, text) => {
      const tempC = new ZoneGauge(name).read(text);
      expect(isMissing(tempC) || (tempC > -30 && tempC < 125)).toBe(true);
    }),
  );
});

test('getprop output of any text gives no empty property', () => {
  fc.assert(fc.property(anyText, (text) => expect([...parseProperties(text).values()]).not.toContain('')));
});

test('properties of any text give a name or a reason', () => {
  fc.assert(
    fc.property(anyProperties, anyText, anyText, (properties, socMaker, socModel) => {
      expect(showable(skinName(properties))).toBe(true);
      expect(showable(socName({ socMaker, socModel }, properties, socMaker))).toBe(true);
      expect(manufactureDate(properties, 0)).not.toBeNaN();
    }),
  );
});

test('addresses of any text give a mask or a reason', () => {
  fc.assert(
    fc.property(fc.array(anyText), (addresses) => {
      const network = decodeNetwork({
        transports: [0],
        interfaceName: '',
        addresses,
        gateways: addresses,
        dns: addresses,
      });
      expect([network.ipv4, network.subnetMask].every(showable)).toBe(true);
    }),
  );
});
