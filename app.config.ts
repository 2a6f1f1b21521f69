// Expo compiles only this file; the hook compiles the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { type Language, LANGUAGES } from './src/i18n/languages';
import { ACCENT_COLORS, NEUTRAL_COLORS } from './src/ui/theme/tokens';

/** Google's sample app ids, which go with its test ad units. */
const TEST_ADMOB_APP_IDS = {
  android: 'ca-app-pub-3940256099942544~3347511713',
  ios: 'ca-app-pub-3940256099942544~1458002511',
};

/** iOS requires this text for "Save Image" in the share sheet. */
const PHOTO_LIBRARY_USAGE: Record<Language, string> = {
  en: 'Saves the image of a result or graph to your photos.',
  de: 'Speichert das Bild eines Ergebnisses oder Diagramms in Ihren Fotos.',
  es: 'Guarda la imagen de un resultado o gráfico en sus fotos.',
  fr: 'Enregistre l’image d’un résultat ou d’un graphique dans vos photos.',
  it: 'Salva l’immagine di un risultato o di un grafico nelle foto.',
  pt: 'Salva a imagem de um resultado ou gráfico nas suas fotos.',
  tr: 'Bir sonucun veya grafiğin görüntüsünü fotoğraflarınıza kaydeder.',
};

const applicationId = process.env.EXPO_PUBLIC_APPLICATION_ID || 'com.example.glomera';
const buildNumber = process.env.EXPO_PUBLIC_BUILD_NUMBER || '1';

const config: ExpoConfig = {
  name: 'Glomera',
  slug: 'glomera',
  scheme: 'glomera',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      { ios: { NSPhotoLibraryAddUsageDescription: PHOTO_LIBRARY_USAGE[language] } },
    ]),
  ),
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSPhotoLibraryAddUsageDescription: PHOTO_LIBRARY_USAGE.en },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: ACCENT_COLORS.green.brand,
    },
    blockedPermissions: [
      // Added by Expo's template and expo-file-system.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Added by the ad SDK. Non-personalized ads need no advertising id or interest topics.
      'com.google.android.gms.permission.AD_ID',
      'android.permission.ACCESS_ADSERVICES_AD_ID',
      'android.permission.ACCESS_ADSERVICES_TOPICS',
    ],
  },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: NEUTRAL_COLORS.light.background,
        dark: {
          image: './assets/splash-dark.png',
          backgroundColor: NEUTRAL_COLORS.dark.background,
        },
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          extraProguardRules: '-keep class com.google.android.gms.internal.consent_sdk.** { *; }',
        },
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'react-native-google-mobile-ads',
      {
        androidAppId: process.env.EXPO_PUBLIC_ADMOB_ANDROID_APP_ID || TEST_ADMOB_APP_IDS.android,
        iosAppId: process.env.EXPO_PUBLIC_ADMOB_IOS_APP_ID || TEST_ADMOB_APP_IDS.ios,
        // Otherwise the SDK contacts Google at launch, before the disclaimer and the consent flow.
        delayAppMeasurementInit: true,
        skAdNetworkItems: ['cstr6suwn9.skadnetwork'],
      },
    ],
    ['./plugins/withAsyncStorageSize.ts', { sizeMb: 128 }],
    './plugins/withoutDeviceTransfer.ts',
  ],
};

export default config;
