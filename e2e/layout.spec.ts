import { expect, test } from '@playwright/test';

import { LANGUAGES } from '@/i18n/languages';

import { SCENES, showScene } from './scenes';

/** Runs in the page. Lists controls below 44 points, and text that is cut off or leaves the window. */
function findLayoutProblems(): string[] {
  const problems: string[] = [];
  const controls = 'button, input, textarea, [role=radio], [role=switch], [role=tab], [role=link]';
  for (const control of document.querySelectorAll(controls)) {
    const { width, height } = control.getBoundingClientRect();
    if (width > 0 && Math.min(width, height) < 43.5) {
      problems.push(`${control.ariaLabel} is ${width} × ${height}`);
    }
  }
  for (const text of document.querySelectorAll('[dir=auto]')) {
    const { left, right, width } = text.getBoundingClientRect();
    const isCutOff = text.scrollWidth > text.clientWidth + 1;
    if (width > 0 && (isCutOff || left < -1 || right > innerWidth + 1)) {
      problems.push(`"${text.textContent}" overflows`);
    }
  }
  return problems;
}

test.use({ viewport: { width: 320, height: 568 } });

// German has the longest words.
for (const scene of SCENES.filter(({ isMain }) => isMain)) {
  test(`${scene.name} fits the smallest window in German`, async ({ page }) => {
    await showScene(page, scene, 'de');
    expect(await page.evaluate(findLayoutProblems)).toEqual([]);
  });
}

for (const language of LANGUAGES) {
  test(`the tab bar fits the smallest window in "${language}"`, async ({ page }) => {
    await showScene(page, { name: 'follow-up', path: '/follow-up' }, language);
    expect(await page.evaluate(findLayoutProblems)).toEqual([]);
  });
}
