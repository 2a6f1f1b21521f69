// Expo compiles only this file; the hook compiles the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import productionConfig from '../app.config';

const { name, slug, scheme, version, orientation, userInterfaceStyle, experiments, ios } =
  productionConfig;

/** Runs in Expo Go and the browser, where config plugins and store settings have no effect. */
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ['android', 'ios', 'web'],
  // No `icon`: the dev server cannot serve a manifest asset from outside this directory.
  ios: { supportsTablet: ios?.supportsTablet },
  extra: { router: { sitemap: false } },
  web: { output: 'single', favicon: '../assets/icon.png' },
};

export default config;
