import { useCallback } from 'react';
import * as v from 'valibot';
import { objectKind } from './kinds';
import { useStored } from './useStored';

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
}

export const SETTINGS = objectKind<Settings>(
  'settings',
  {
    tempUnit: 'C',
    refreshMs: 1000,
    theme: 'system',
    language: 'system',
    onboarded: false,
  },
  {
    tempUnit: v.picklist(TEMP_UNITS),
    refreshMs: v.picklist(REFRESH_MS),
    theme: v.picklist(THEMES),
    language: v.picklist(LANGUAGES),
    onboarded: v.boolean(),
  },
);

export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const [settings, update] = useStored(SETTINGS);
  return [settings, useCallback((changes) => void update((old) => ({ ...old, ...changes })), [update])];
}
