import { probeCoreSpeeds } from '../../modules/device/src/info/cores';
import { deviceWith, shown, tickOf } from '../support/phones';

const ROOT = '/sys/devices/system/cpu';
const core = (cpu, implementer, part, variant = '0x0') =>
  `processor : ${cpu}\nCPU implementer : ${implementer}\nCPU variant : ${variant}\nCPU part : ${part}\n\n`;
const names = async (files) => (await shown({ files })).cores.map(({ name }) => name);

test.each([
  ['0x41', '0xd82', '0x0', 'Cortex-X4'],
  ['0x51', '0x001', '0x4', 'Oryon'],
  ['0x53', '0x001', '0x1', 'Exynos M1'],
  ['0x53', '0x001', '0x4', 'Exynos M2'],
  ['0x48', '0xd40', '0x1', 'Cortex-A76'],
  ['0x41', '0xfff', '0x0', 'Arm 0xfff'],
])('designer %s, part %s, variant %s is %s', async (implementer, part, variant, name) => {
  expect(await names({ '/proc/cpuinfo': core(0, implementer, part, variant) })).toEqual([name]);
});

const dozing = {
  '/proc/cpuinfo': core(0, '0x41', '0xd03') + core(2, '0x41', '0xd09'),
  [`${ROOT}/possible`]: '0-3\n',
  [`${ROOT}/online`]: '0,2\n',
  [`${ROOT}/cpu0/cpufreq/scaling_cur_freq`]: '600000\n',
  [`${ROOT}/cpu1/cpufreq/scaling_cur_freq`]: '600000\n',
  [`${ROOT}/cpu2/cpufreq/scaling_cur_freq`]: '1800000\n',
  [`${ROOT}/cpu2/cpufreq/cpuinfo_max_freq`]: '2400000\n',
  [`${ROOT}/cpu2/cpufreq/related_cpus`]: '2 3\n',
};

test('a sleeping core keeps its number, and is named only through its cluster', async () => {
  expect(await names(dozing)).toEqual(['Cortex-A53', null, 'Cortex-A73', 'Cortex-A73']);
  expect((await shown({ files: dozing })).cores[3].maxMhz).toBe(2400);
});

test('a sleeping core is offline, and stays out of the average', async () => {
  const { info } = deviceWith({ files: dozing });
  const { cores, averageMhz } = await tickOf(await probeCoreSpeeds(info), info);
  expect(cores.map(({ mhz }) => mhz)).toEqual([
    600,
    { missing: 'coreOffline' },
    1800,
    { missing: 'coreOffline' },
  ]);
  expect(averageMhz).toBe(1200);
});

test('one description for all cores names them only if they are one cluster', async () => {
  const files = { '/proc/cpuinfo': `processor : 0\n${core(1, '0x41', '0xd03')}` };
  expect(await names(files)).toEqual([null, null]);
  expect(await names({ ...files, [`${ROOT}/cpu0/cpufreq/related_cpus`]: '0 1' })).toEqual([
    'Cortex-A53',
    'Cortex-A53',
  ]);
});

test.each([
  ['Qualcomm SM7450', { 'ro.soc.manufacturer': 'QTI', 'ro.soc.model': 'SM7450' }, ''],
  ['Google Tensor G4', { 'ro.soc.manufacturer': 'Google', 'ro.soc.model': 'Tensor G4' }, ''],
  ['HiSilicon Kirin 9000', { 'ro.soc.model': 'kirin', 'ro.board.platform': 'kirin9000' }, ''],
  ['Qualcomm SDM660', { 'ro.soc.model': 'unknown' }, 'Hardware : Qualcomm Technologies, Inc SDM660'],
  ['Samsung Exynos 9611', { 'ro.board.platform': 'exynos5', 'ro.chipname': 'exynos9611' }, ''],
  [null, { 'ro.board.platform': 'lahaina' }, ''],
])('the SoC is %s for %j', async (expected, props, cpuinfo) => {
  expect((await shown({ props, files: { '/proc/cpuinfo': cpuinfo } })).soc).toBe(expected);
});
