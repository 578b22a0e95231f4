import { en } from '../../src/i18n/en';

const INFO_SECTION_KEYS = [
  'device',
  'system',
  'cpu',
  'battery',
  'network',
  'connectivity',
  'display',
  'memory',
  'sensors',
  'temperature',
  'camera',
];
const TOOL_KEYS = [
  'hardwareTests',
  'appAnalyzer',
  'permissionAnalyzer',
  'wifi',
  'junk',
  'dataUsage',
  'screenTime',
  'speedTest',
  'floatingMonitor',
  'widgets',
];

export const PHONE_MODELS = ['flagship', 'budget', 'locked'] as const;

/** Simulator state in which no screen is replaced by a permission request. */
export const GRANTED_PERMISSIONS = { phone: true, location: true, usage: true, overlay: true, storage: true };

/** The navigation steps from the dashboard to one screen. */
interface ScreenPath {
  tab: string;
  buttons: string[];
  expectedTitle: string;
}

/**
 * Returns a path to every screen after onboarding, with labels from the translation table `strings`.
 * `appLabel` must be near the top of the app list, where its row is mounted.
 */
export function listScreenPaths({ strings = en, appLabel = 'Browser' } = {}): ScreenPath[] {
  const { tab, sensors, hardwareTests, testReport } = strings;
  const createPath = (tabLabel: string, buttons: string[], expectedTitle = buttons.at(-1) ?? tabLabel) => ({
    tab: tabLabel,
    buttons,
    expectedTitle,
  });

  return [
    createPath(tab.dashboard, [], 'Glassback'),
    createPath(tab.dashboard, [strings.settings.title]),
    createPath(tab.info, []),
    ...INFO_SECTION_KEYS.map((key) => createPath(tab.info, [strings[key].title])),
    createPath(tab.info, [sensors.title, strings.sensorKinds.accelerometer.name]),
    createPath(tab.info, [sensors.title, strings.sensorCheck.invite], strings.sensorCheck.title),
    createPath(tab.info, [sensors.title, strings.recording.list]),
    createPath(tab.apps, []),
    createPath(tab.apps, [appLabel]),
    createPath(tab.tools, []),
    ...TOOL_KEYS.map((key) => createPath(tab.tools, [strings[key].title])),
    createPath(tab.tools, [strings.permissionAnalyzer.title, 'INTERNET']),
    createPath(tab.tools, [hardwareTests.title, hardwareTests.tests.microphone.name]),
    createPath(tab.tools, [hardwareTests.title, testReport.open], testReport.title),
    createPath(tab.tools, [strings.pro.title]),
  ];
}
