import { FEMALE_50, SAMPLE_HISTORIES, type Scene } from './scene';
import type { App } from '../support/App';

async function openSaveSheet(app: App) {
  await app.enterValues(FEMALE_50);
  await app.press(app.t('calculator.saveToIndividual'));
  await app.waitForAnimations();
}

async function openMonthPicker(app: App) {
  await app.press(app.t('save.date'));
  await app.waitForAnimations();
  await app.page.getByRole('button', { name: /2027/ }).click();
  await app.waitForAnimations();
}

async function choosePastDate(app: App, year: string) {
  await openMonthPicker(app);
  await app.press(year, 'radio');
  await app.page
    .getByRole('radiogroup', { name: app.t('calendar.month') })
    .getByRole('radio')
    .first()
    .click();
  await app.waitForAnimations();
  await app.page.getByRole('radio').nth(14).click();
}

function createSaveScene(
  name: string,
  arrange?: Scene['arrange'],
  options?: Partial<Scene>,
): Scene {
  return {
    name,
    path: '/calculator/ckdepi2021cr',
    histories: SAMPLE_HISTORIES,
    isMain: true,
    arrange: async (app) => {
      await openSaveSheet(app);
      await arrange?.(app);
    },
    ...options,
  };
}

export const SAVE_SCENES: Scene[] = [
  createSaveScene('save-first-individual', undefined, { histories: [] }),
  createSaveScene('save-label-missing', (app) => app.press(app.t('common.save')), {
    histories: [],
  }),
  createSaveScene('save-selected', (app) => app.press('Patient A', 'radio')),
  createSaveScene('save-all', (app) => app.press('Patient A', 'radio'), {
    path: '/calculator/all',
  }),
  createSaveScene('save-search', (app) =>
    app.press(app.t('save.findIndividual', { total: SAMPLE_HISTORIES.length })),
  ),
  createSaveScene('save-calendar', (app) => app.press(app.t('save.date'))),
  createSaveScene('save-month-picker', openMonthPicker),
  createSaveScene('save-age-on-date', (app) => choosePastDate(app, '2022')),
  createSaveScene('save-age-refused', async (app) => {
    await app.press('Patient A', 'radio');
    await choosePastDate(app, '1974');
  }),
  createSaveScene('save-toast', async (app) => {
    await app.press('Patient A', 'radio');
    await app.press(app.t('common.save'));
  }),
  createSaveScene('save-failed', async (app) => {
    await app.page.evaluate(
      'void (Storage.prototype.setItem = () => { throw new Error("Disk full"); })',
    );
    await app.press('Patient A', 'radio');
    await app.press(app.t('common.save'));
  }),
  createSaveScene('save-from-individual', undefined, {
    path: '/calculator/ckdepi2021cr?individualId=sample-1',
  }),
];
