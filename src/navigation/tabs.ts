import type { ComponentType } from 'react';
import { AppsTab } from '../apps/AppsTab';
import { DashboardTab } from '../dashboard/DashboardTab';
import { InfoTab } from '../info/InfoTab';
import { ToolsTab } from '../tools/ToolsTab';
import type { GlyphName } from '../ui/Glyph';

export const TABS = {
  dashboard: { icon: 'view-dashboard', component: DashboardTab },
  info: { icon: 'information', component: InfoTab },
  apps: { icon: 'view-grid', component: AppsTab },
  tools: { icon: 'toolbox', component: ToolsTab },
} as const satisfies Record<string, { icon: GlyphName; component: ComponentType }>;

export type TabName = keyof typeof TABS;

export const TAB_NAMES = Object.keys(TABS) as TabName[];
