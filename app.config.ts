import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const VARIANTS: Record<string, { name: string; id: string; colour: string }> = {
  development: { name: 'Glassback Dev', id: 'app.glassback.dev', colour: '#49454F' },
  preview: { name: 'Glassback Preview', id: 'app.glassback.preview', colour: '#00695C' },
  production: { name: 'Glassback', id: 'app.glassback', colour: '#4F378B' },
};

const variant = VARIANTS[process.env.APP_VARIANT ?? 'production'];
if (!variant) throw new Error(`APP_VARIANT must be one of: ${Object.keys(VARIANTS).join(', ')}`);

const speedTestUrl = process.env.EXPO_PUBLIC_SPEED_TEST_URL;
const schemes = variant === VARIANTS.development ? /^https?:\/\// : /^https:\/\//;
if (speedTestUrl && !(schemes.test(speedTestUrl) && URL.canParse(speedTestUrl))) {
  throw new Error(
    'EXPO_PUBLIC_SPEED_TEST_URL must be an https address. Only a development build may use http.',
  );
}

const config: ExpoConfig = {
  name: variant.name,
  slug: 'glassback',
  version: '1.0.0',
  platforms: ['android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  android: {
    package: variant.id,
    versionCode: 1,
    // Test results and what was learnt about the battery are true of one phone only.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: variant.colour,
    },
  },
  plugins: [
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: variant.colour }],
    'expo-localization',
    'expo-iap',
  ],
};

/** Sets `openiapStore=play`. Without it, expo-iap infers the store at build time. */
function withPlayBilling(baseConfig: ExpoConfig): ExpoConfig {
  return withGradleProperties(baseConfig, (modConfig) => {
    modConfig.modResults.push({ type: 'property', key: 'openiapStore', value: 'play' });
    return modConfig;
  });
}

export default withPlayBilling(config);
