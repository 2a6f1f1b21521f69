import { test } from '@playwright/test';

import { COLOR_SCHEMES, SCENES, showScene } from './scenes';
import { FEMALE_50, SAMPLE_HISTORIES, type Scene } from './scenes/scene';

const OUTPUT_DIRECTORY = 'screenshots';
const WINDOW_SIZES = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
];

for (const viewport of WINDOW_SIZES) {
  for (const language of ['en', 'de', 'tr'] as const) {
    const variant = `${language}-${viewport.width}`;
    for (const scene of SCENES.filter(({ isMain }) => isMain || variant === 'en-390')) {
      test(`${variant} ${scene.name}`, async ({ page }) => {
        await page.setViewportSize(viewport);
        await showScene(page, scene, language);
        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          await page.waitForFunction(() => new Promise(requestAnimationFrame));
          await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${variant}/${colorScheme}/${scene.name}.png`,
          });
        }
      });
    }
  }
}

function createResultShare(moduleId: string, values: Record<string, string>): Scene {
  return {
    name: moduleId,
    path: `/calculator/${moduleId}`,
    arrange: async (app) => {
      await app.enterValues(values);
      await app.press(app.t('common.share'));
    },
  };
}

const SHARE_SCENES: Scene[] = [
  createResultShare('ckdepi2021cr', FEMALE_50),
  createResultShare('all', { ...FEMALE_50, weightKg: '70', heightCm: '175' }),
  {
    name: 'graph',
    path: '/individual/sample-0',
    histories: SAMPLE_HISTORIES,
    arrange: async (app) => {
      await app.press(app.t('sharing.graphTitle'));
      await app.press(app.t('sharing.shareImage'));
    },
  },
];

for (const scene of SHARE_SCENES) {
  for (const colorScheme of COLOR_SCHEMES) {
    test(`shared-image ${scene.name} ${colorScheme}`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      const download = page.waitForEvent('download');
      await showScene(page, scene);
      await (
        await download
      ).saveAs(`${OUTPUT_DIRECTORY}/shared-images/${colorScheme}/${scene.name}.png`);
    });
  }
}
