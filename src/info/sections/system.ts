import { readSystemInfo, type SystemInfo } from '../../../modules/device/src/info/system';
import { amount, measure } from '../../i18n/values';
import { UPTIME } from '../../live/sources';
import type { Section } from '../section';

export const system: Section<SystemInfo, number> = {
  icon: 'android',
  accent: 'violet',
  facts: { key: ['system'], refresh: 'onReturn', read: readSystemInfo },
  live: UPTIME,
  pages: ({ facts, live: uptimeMs }, t) => {
    const release = { label: t('system.release'), value: facts.release };
    const apiLevel = { label: t('system.apiLevel'), value: amount(facts.apiLevel) };
    return {
      figures: [release, apiLevel],
      rows: [
        release,
        { label: t('system.codename'), value: facts.codename },
        apiLevel,
        { label: t('system.skin'), value: facts.skin },
        { label: t('system.osVersion'), value: facts.osVersion },
        { label: t('system.securityPatch'), value: facts.securityPatch },
        { label: t('system.uptime'), value: measure('duration', uptimeMs) },
        { label: t('settings.language'), value: facts.language },
        { heading: t('system.components') },
        { label: t('system.kernel'), value: facts.kernel },
        { label: t('system.bootloader'), value: facts.bootloader },
        { label: t('system.baseband'), value: facts.baseband },
        { label: t('system.javaVm'), value: facts.javaVm },
        { label: t('system.playServices'), value: facts.playServices ?? t('system.notInstalled') },
        { label: 'Vulkan', value: facts.vulkan ?? t('system.notSupported') },
        { label: 'OpenGL ES', value: facts.openGlEs },
        { label: 'Treble', value: facts.treble },
        { label: t('system.seamlessUpdates'), value: facts.seamlessUpdates },
        { label: t('system.rootApps'), value: facts.rootApps },
      ],
      note: t('system.note'),
    };
  },
};
