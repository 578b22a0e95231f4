import type { ComponentType } from 'react';
import { DashboardTab } from '../dashboard/DashboardTab';
import { InfoTab } from '../info/InfoTab';
import type { GlyphName } from '../ui/Glyph';

export const TABS = {
  dashboard: { icon: 'view-dashboard', component: DashboardTab },
  info: { icon: 'information', component: InfoTab },
} as const satisfies Record<string, { icon: GlyphName; component: ComponentType }>;

export type TabName = keyof typeof TABS;

export const TAB_NAMES = Object.keys(TABS) as TabName[];
