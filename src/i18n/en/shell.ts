export const shell = {
  tab: { dashboard: 'Dashboard', info: 'Info', apps: 'Apps', tools: 'Tools' },
  onboarding: {
    title: 'See inside your phone',
    intro:
      'Most readings need no permission. These unlock a few more. Skip any of them: you can allow it later in Settings.',
    skipAll: 'Skip all',
    skipRest: 'Skip the rest',
    done: 'Continue',
  },
  access: {
    allow: 'Allow',
    allowed: 'Allowed',
    grant: 'Grant access',
    needed: 'Permission needed: {{name}}',
    why: {
      overlay: 'The floating monitor draws a small panel on top of other apps. It cannot see what they show.',
      location:
        'Android shows nearby networks only to apps that may use precise location, and only while location is on. Glassback never reads where you are.',
      usage:
        'Android shares these figures only with apps that you give usage access. They stay on this phone.',
    },
    blocked:
      'Android will not ask for this here. You can allow it in Glassback’s page of the system settings.',
    openSettings: 'Open settings',
    failed: 'Could not ask for the permission',
  },
  permission: {
    phone: { name: 'Phone state', unlocks: 'SIM cards and the type of mobile network' },
    location: {
      name: 'Location',
      unlocks: 'Wi-Fi scans and your network’s name. Android requires precise location for both.',
    },
    usage: { name: 'Usage access', unlocks: 'Screen time and data usage' },
    overlay: { name: 'Display over other apps', unlocks: 'The floating monitor' },
    storage: { name: 'Storage access', unlocks: 'Finding junk outside Glassback’s own cache' },
    notifications: { name: 'Notifications', unlocks: 'The floating monitor’s notice and its Stop button' },
    activity: { name: 'Physical activity', unlocks: 'The step sensors' },
    body: { name: 'Body sensors', unlocks: 'The heart sensors' },
    microphone: {
      name: 'Microphone',
      unlocks: 'The sound level in the microphone test. Nothing is recorded.',
    },
    bluetooth: { name: 'Nearby devices', unlocks: 'Turning Bluetooth on in its test' },
  },
  settings: {
    title: 'Settings',
    readings: 'Readings',
    tempUnit: 'Temperature unit',
    units: { C: 'Celsius (°C)', F: 'Fahrenheit (°F)' },
    refresh: 'Refresh interval',
    seconds_one: '{{count}} second',
    seconds_other: '{{count}} seconds',
    appearance: 'Appearance',
    theme: 'Theme',
    themes: { system: 'Same as the phone', light: 'Light', dark: 'Dark' },
    language: 'Language',
    permissions: 'Permissions',
  },
  dashboard: {
    averageOf_one: '{{count}} core running',
    averageOf_other: 'Average of {{count}} cores',
    noTemperature: 'Temperature unavailable',
    usedOf: '{{used}} of {{total}}',
    freeOf: 'free of {{total}}',
    receiving: 'Down',
    sending: 'Up {{rate}}',
    fromMaker: '{{count}} of the maker’s own',
    userApps_one: '{{count}} user app',
    userApps_other: '{{count}} user apps',
  },
};
