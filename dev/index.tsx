import { Root } from '@/Root';
import { createDeviceFileExport } from '@/services/device/deviceFileExport';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { createBrowserFileExport } from './browserFileExport';
import { createFakeAds, FAKE_ADS_BEHAVIORS } from './fakeAds';
import { createFakeAnalytics } from './fakeAnalytics';
import { loadSampleData } from './loadSampleData';
import './preview.css';

const sampleSize = process.env.EXPO_PUBLIC_SAMPLE_DATA;
const services = {
  ads: createFakeAds(
    FAKE_ADS_BEHAVIORS.find((behavior) => behavior === process.env.EXPO_PUBLIC_FAKE_ADS),
  ),
  analytics: createFakeAnalytics(),
  fileExport: Platform.OS === 'web' ? createBrowserFileExport() : createDeviceFileExport(),
};

// Lets browser tests and the debugger console inspect and configure the fakes.
Object.assign(globalThis, { devServices: services });

function DevApp(): ReactElement | null {
  const [isStorageReady, setIsStorageReady] = useState(!sampleSize);
  useEffect(() => {
    if (sampleSize) void loadSampleData(sampleSize).finally(() => setIsStorageReady(true));
  }, []);
  return isStorageReady ? <Root services={services} /> : null;
}

void preventAutoHideAsync();
registerRootComponent(DevApp);
