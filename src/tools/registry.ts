import type { ComponentType } from 'react';
import { TESTS_ACCENT } from '../checks/statusFormat';
import { TestChecklist } from '../checks/TestChecklist';
import type { GlyphName } from '../ui/Glyph';
import type { Accent } from '../ui/theme';
import { AppAnalyzer } from './analyzer/AppAnalyzer';
import { PermissionAnalyzer } from './analyzer/PermissionAnalyzer';
import { JunkCleaner } from './junk/JunkCleaner';
import { FloatingMonitorSettings } from './monitor/FloatingMonitorSettings';
import { WidgetInstructions } from './monitor/WidgetInstructions';
import { SpeedTest } from './speed/SpeedTest';
import { DataUsage } from './usage/DataUsage';
import { ScreenTime } from './usage/ScreenTime';
import { WifiAnalyzer } from './wifi/WifiAnalyzer';

export interface Tool {
  icon: GlyphName;
  accent: Accent;
  /** Without this permission the tool's screen only asks for it. */
  needs?: 'location' | 'usage' | 'overlay';
  Body: ComponentType;
}

export const TOOLS = {
  hardwareTests: { icon: 'clipboard-check-outline', accent: TESTS_ACCENT, Body: TestChecklist },
  appAnalyzer: { icon: 'chart-pie', accent: 'pink', Body: AppAnalyzer },
  permissionAnalyzer: { icon: 'shield-key-outline', accent: 'purple', Body: PermissionAnalyzer },
  wifi: { icon: 'wifi', accent: 'indigo', needs: 'location', Body: WifiAnalyzer },
  junk: { icon: 'broom', accent: 'orange', Body: JunkCleaner },
  dataUsage: { icon: 'swap-vertical', accent: 'cyan', needs: 'usage', Body: DataUsage },
  screenTime: { icon: 'timer-sand', accent: 'amber', needs: 'usage', Body: ScreenTime },
  speedTest: { icon: 'speedometer', accent: 'blue', Body: SpeedTest },
  floatingMonitor: {
    icon: 'picture-in-picture-top-right-outline',
    accent: 'teal',
    needs: 'overlay',
    Body: FloatingMonitorSettings,
  },
  widgets: { icon: 'widgets-outline', accent: 'violet', Body: WidgetInstructions },
} satisfies Record<string, Tool>;

export type ToolKey = keyof typeof TOOLS;
