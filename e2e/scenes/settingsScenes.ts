import { ACCENT_NAMES, getAccentHex } from '@/ui/theme/theme';

import { FEMALE_50, SAMPLE_HISTORIES, type Scene } from './scene';
import type { App } from '../support/App';

const BACKUP_TEXT = JSON.stringify({
  format: 'glomera-backup',
  schemaVersion: 1,
  individuals: SAMPLE_HISTORIES,
});

async function watchAd(app: App, behavior: string) {
  await app.configureAds({ behavior, loadDurationMs: 0, playDurationMs: 0 });
  await app.press(app.t('ads.remove'));
}

const SCENES: Scene[] = [
  { name: 'welcome', path: '/', settings: { disclaimerAcceptedAt: null } },
  {
    name: 'welcome-unreadable-settings',
    path: '/',
    isMain: false,
    rawValues: { settings: '{"schemaVersion":2}' },
  },
  { name: 'settings' },
  { name: 'settings-language', arrange: (app) => app.press(app.t('settings.language')) },
  { name: 'settings-disclaimer', arrange: (app) => app.press(app.t('disclaimer.title')) },
  { name: 'ads-loading', arrange: (app) => watchAd(app, 'hang') },
  { name: 'ads-unavailable', arrange: (app) => watchAd(app, 'fail') },
  { name: 'ads-off', arrange: (app) => watchAd(app, 'complete') },
  {
    name: 'ads-privacy-options',
    path: '/',
    arrange: async (app) => {
      await app.configureAds({ hasPrivacyOptions: true });
      await app.press(app.t('tabs.settings'), 'tab');
      await app.page.getByText('1.0.0').scrollIntoViewIfNeeded();
    },
  },
  { name: 'backup', path: '/backup', histories: SAMPLE_HISTORIES },
  {
    name: 'backup-refused',
    path: '/backup',
    arrange: (app) => app.chooseBackupFile(BACKUP_TEXT.slice(0, 500)),
  },
  {
    name: 'backup-progress',
    path: '/backup',
    histories: SAMPLE_HISTORIES,
    arrange: async (app) => {
      await app.page.evaluate(
        'void (devServices.fileExport.shareFile = () => new Promise(() => {}))',
      );
      await app.press(app.t('backup.create'));
    },
  },
  {
    name: 'restore-preview',
    path: '/backup',
    rawValues: { 'individual:sample-0': '{' },
    arrange: (app) => app.chooseBackupFile(BACKUP_TEXT),
  },
  {
    name: 'share-failed',
    path: '/calculator/ckdepi2021cr',
    arrange: async (app) => {
      await app.page.evaluate(
        'void (devServices.fileExport.captureImage = () => Promise.reject())',
      );
      await app.enterValues(FEMALE_50);
      await app.press(app.t('common.share'));
    },
  },
  {
    name: 'recovery',
    path: '/',
    arrange: async (app) => {
      await app.page.evaluate('void (devServices.ads.isPrivacyOptionsRequired = null)');
      await app.press(app.t('tabs.settings'), 'tab');
    },
  },
  ...ACCENT_NAMES.map((accentName) => ({
    name: `accent-${accentName}`,
    isMain: false,
    settings: { accent: getAccentHex(accentName) },
  })),
];

export const SETTINGS_SCENES = SCENES.map((scene): Scene => ({
  path: '/settings',
  isMain: true,
  ...scene,
}));
