import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

const BUNDLE_ID = 'app.eixo.carrier';
const BRAND_BACKGROUND = '#111827';

const REQUIRED_SETTINGS = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
];

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Eixo uses the camera to scan invoices and to photograph loads and services.',
    NSLocationWhenInUseUsageDescription: 'Eixo uses your position to fill in the start of a trip.',
  },
  'pt-BR': {
    NSCameraUsageDescription: 'O Eixo usa a câmera para ler notas fiscais e fotografar cargas e serviços.',
    NSLocationWhenInUseUsageDescription: 'O Eixo usa sua posição para preencher o início de uma viagem.',
  },
};

// A build without these would install and then fail at launch.
const missingSettings = REQUIRED_SETTINGS.filter((name) => !process.env[name]);
if (process.env.EAS_BUILD && missingSettings.length > 0) {
  throw new Error(`${missingSettings.join(', ')} must be set in the EAS environment. See .env.example.`);
}

const config: ExpoConfig = {
  name: 'Eixo',
  slug: 'eixo',
  scheme: 'eixo',
  version: '1.2.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, 'pt-BR': { ios: PERMISSION_TEXTS['pt-BR'] } },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    },
  },
  android: {
    package: BUNDLE_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_BACKGROUND,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    './plugins/withBytecodeOptions',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_BACKGROUND },
    ],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-localization', { supportedLocales: ['en', 'pt-BR'] }],
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};

// Prebuild applies the plugin of expo-dev-client, which another workspace installs, and that plugin adds these.
export default withInfoPlist(config, (plistConfig) => {
  delete plistConfig.modResults.NSLocalNetworkUsageDescription;
  delete plistConfig.modResults.NSBonjourServices;
  return plistConfig;
});
