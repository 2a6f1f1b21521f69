import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { FEMALE_50, SAMPLE_HISTORIES } from './scenes/scene';
import { App } from './support/App';

test('two saved results of a new individual are graphed after a reload', async ({ page }) => {
  const app = new App(page);
  await page.goto('/');
  await app.press('I understand');
  await app.press('Follow-up', 'tab');
  await app.press('Add individual');
  await app.fill('Label', 'Patient A');
  await app.press('Female', 'radio');
  await app.press('Save');

  await app.press('New measurement');
  await app.enterValues({ ageYears: '50', creatinineMgDl: '1.0' });
  await app.press('Save to individual');
  await app.press('Save and add another');
  await expect(page.getByRole('textbox', { name: 'Serum creatinine' })).toBeFocused();
  await app.enterValues({ ageYears: '55', creatinineMgDl: '1.1' });
  await app.press('Save to individual');
  await app.press('Save');
  await expect(page.getByRole('heading', { name: '2 records' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('slider')).toHaveAccessibleName(
    /2 measurements, from 69 on .* to 59 on/,
  );
});

test('a result takes two taps and the digits', async ({ page }) => {
  const app = new App(page);
  await app.launch();

  await app.press('CKD-EPI 2021, Creatinine');
  await expect(page.getByRole('textbox', { name: 'Age' })).toBeFocused();
  await page.keyboard.type('50');
  await app.press('Female', 'radio');
  await page.keyboard.type('1.0');

  await expect(page.getByTestId('result-value')).toHaveText('69');
});

test('a tap on the graph shows the date of the nearest point', async ({ page }) => {
  const app = new App(page);
  await app.launch({ path: '/individual/sample-0', histories: SAMPLE_HISTORIES });
  const graph = page.getByRole('slider');

  await graph.click({ position: { x: 45, y: 100 } });

  await expect(graph).toContainText('Jul 2023');
});

test('a swipe reveals Delete, which removes the individual after confirmation', async ({
  page,
}) => {
  const app = new App(page);
  await app.launch({ path: '/follow-up', histories: SAMPLE_HISTORIES });

  await app.swipeLeft(app.getControl('J. Moreau'));
  await app.press('Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(app.getControl('J. Moreau')).toBeHidden();
});

test('a backup restores every individual in an empty browser profile', async ({
  page,
  browser,
}) => {
  const app = new App(page);
  await app.launch({ path: '/backup', histories: SAMPLE_HISTORIES });
  const download = page.waitForEvent('download');
  await app.press('Create backup');
  const backupText = await readFile(await (await download).path(), 'utf8');

  const emptyApp = new App(await browser.newPage());
  await emptyApp.launch({ path: '/backup' });
  await emptyApp.chooseBackupFile(backupText);
  await emptyApp.press('Restore');

  await expect(emptyApp.page.getByText('Backup restored')).toBeVisible();
  await expect(emptyApp.page.getByText('7 individuals · 35 records')).toBeVisible();
});

test('sharing a result produces a PNG file', async ({ page }) => {
  const app = new App(page);
  await app.launch({ path: '/calculator/ckdepi2021cr' });
  await app.enterValues(FEMALE_50);
  const download = page.waitForEvent('download');

  await app.press('Share');

  const bytes = await readFile(await (await download).path());
  expect(bytes.toString('ascii', 1, 4)).toBe('PNG');
});
