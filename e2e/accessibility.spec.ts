import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { COLOR_SCHEMES, SCENES, showScene } from './scenes';

for (const scene of SCENES.filter(({ isMain }) => isMain)) {
  test(`${scene.name} has no serious axe finding`, async ({ page }) => {
    await showScene(page, scene);
    const findings = [];
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).analyze();
      const seriousViolations = violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical',
      );
      findings.push(
        ...seriousViolations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`),
        ),
      );
    }
    expect(findings).toEqual([]);
  });
}
