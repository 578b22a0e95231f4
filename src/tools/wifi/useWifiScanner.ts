import { useState } from 'react';
import * as v from 'valibot';
import { missing, type Missing } from '../../../modules/device/src/reading';
import { useRuntime } from '../../runtime';
import { listKind } from '../../store/kinds';

const WINDOW_MS = 120_000;
const SCANS_PER_WINDOW = 4;

/** Stored, because Android's own count also outlives a restart of the app. */
const SCAN_TIMES = listKind('wifiScanTimes', v.number());

export type ScanState = 'idle' | 'scanning' | 'throttled' | Missing;

/** Counts scans itself: Android ignores one over its limit without saying why. */
export function useWifiScanner(onEnd: () => void): [ScanState, () => Promise<void>] {
  const { device, vault } = useRuntime();
  const [state, setState] = useState<ScanState>('idle');

  const attempt = async (): Promise<ScanState> => {
    const times = vault.open(SCAN_TIMES);
    await times.loaded;
    const now = Date.now();
    const recent = times.value.filter((time) => time <= now && time > now - WINDOW_MS);
    if (recent.length >= SCANS_PER_WINDOW) return 'throttled';
    const scanned = await device.wifi.scan().catch(() => missing('failed'));
    if (scanned !== true) return scanned || 'throttled';
    void times.update(() => [...recent, now]);
    return 'idle';
  };

  const scan = async (): Promise<void> => {
    setState('scanning');
    setState(await attempt());
    onEnd();
  };
  return [state, scan];
}
