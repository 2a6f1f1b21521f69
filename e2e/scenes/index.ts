import type { Page } from '@playwright/test';

import type { Language } from '@/i18n/languages';

import { CALCULATOR_SCENES } from './calculatorScenes';
import { FOLLOW_UP_SCENES } from './followUpScenes';
import { SAVE_SCENES } from './saveScenes';
import type { Scene } from './scene';
import { SETTINGS_SCENES } from './settingsScenes';
import { App } from '../support/App';

export const SCENES = [
  ...CALCULATOR_SCENES,
  ...SAVE_SCENES,
  ...FOLLOW_UP_SCENES,
  ...SETTINGS_SCENES,
];
export const COLOR_SCHEMES = ['light', 'dark'] as const;

export async function showScene(page: Page, scene: Scene, language: Language = 'en') {
  const app = new App(page, language);
  await app.launch(scene);
  await scene.arrange?.(app);
  await app.waitForAnimations();
  return app;
}
