import { useCallback } from 'react';
import * as v from 'valibot';
import { MONITOR_METRICS, type MonitorMetric } from '../../modules/device/src/monitor/native';
import { useRuntime } from '../runtime';
import { objectKind } from './kinds';
import { useStored } from './useStored';
import type { Vault } from './Vault';

export const TEMP_UNITS = ['C', 'F'] as const;
export const REFRESH_MS = [1000, 2000, 5000] as const;
export const THEMES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['system', 'en', 'es'] as const;

export interface Settings {
  tempUnit: (typeof TEMP_UNITS)[number];
  refreshMs: (typeof REFRESH_MS)[number];
  theme: (typeof THEMES)[number];
  language: (typeof LANGUAGES)[number];
  onboarded: boolean;
  /** Mirrors whether the monitor service is running. Setting it does not start or stop the service. */
  floatingEnabled: boolean;
  floatingMetrics: MonitorMetric[];
  floatingOpacity: number;
  proUnlocked: boolean;
}

export const SETTINGS = objectKind<Settings>(
  'settings',
  {
    tempUnit: 'C',
    refreshMs: 1000,
    theme: 'system',
    language: 'system',
    onboarded: false,
    floatingEnabled: false,
    floatingMetrics: [...MONITOR_METRICS],
    floatingOpacity: 1,
    proUnlocked: false,
  },
  {
    tempUnit: v.picklist(TEMP_UNITS),
    refreshMs: v.picklist(REFRESH_MS),
    theme: v.picklist(THEMES),
    language: v.picklist(LANGUAGES),
    onboarded: v.boolean(),
    floatingEnabled: v.boolean(),
    floatingMetrics: v.pipe(v.array(v.picklist(MONITOR_METRICS)), v.minLength(1)),
    floatingOpacity: v.pipe(v.number(), v.minValue(0.3), v.maxValue(1)),
    proUnlocked: v.boolean(),
  },
);

/** Merges `changes` into the stored settings. The promise resolves when the write has ended, and never rejects. */
export function updateSettings(vault: Vault, changes: Partial<Settings>): Promise<void> {
  return vault.open(SETTINGS).update((settings) => ({ ...settings, ...changes }));
}

export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const { vault } = useRuntime();
  const [settings] = useStored(SETTINGS);
  return [settings, useCallback((changes) => void updateSettings(vault, changes), [vault])];
}
