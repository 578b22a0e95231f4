import { fact, launch, press } from '../support/app';

test('the maximum frequency is shown even if the current frequency is unreadable', async () => {
  const files = {
    '/sys/devices/system/cpu/possible': '0-2',
    '/sys/devices/system/cpu/cpu0/cpufreq/cpuinfo_max_freq': '1800000',
    '/sys/devices/system/cpu/cpu1/cpufreq/cpuinfo_max_freq': '1800000',
    '/sys/devices/system/cpu/cpu2/cpufreq/cpuinfo_max_freq': '2400000',
  };
  await launch({ recording: { files } });
  await press('Info', 'CPU');
  expect(fact('Maximum frequency')).toHaveTextContent(/1,800 MHz, 2,400 MHz$/);
});
