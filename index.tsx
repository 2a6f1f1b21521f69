import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Root } from '@/Root';
import type { Services } from '@/services/context';
import { createDeviceFileExport } from '@/services/device/deviceFileExport';
import { createGoogleAds } from '@/services/device/googleAds';
import { createHttpAnalytics } from '@/services/device/httpAnalytics';

void SplashScreen.preventAutoHideAsync();

const adUnitIds = Platform.select({
  android: {
    banner: process.env.EXPO_PUBLIC_ADMOB_ANDROID_BANNER_UNIT_ID,
    rewarded: process.env.EXPO_PUBLIC_ADMOB_ANDROID_REWARDED_UNIT_ID,
  },
  ios: {
    banner: process.env.EXPO_PUBLIC_ADMOB_IOS_BANNER_UNIT_ID,
    rewarded: process.env.EXPO_PUBLIC_ADMOB_IOS_REWARDED_UNIT_ID,
  },
});

const services: Services = {
  ads: createGoogleAds(adUnitIds),
  analytics: createHttpAnalytics(process.env.EXPO_PUBLIC_ANALYTICS_URL),
  fileExport: createDeviceFileExport(),
};

function App(): ReactElement {
  return <Root services={services} />;
}

registerRootComponent(App);
