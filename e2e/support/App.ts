import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { IndividualHistory } from '@/domain/types';
import { createI18n } from '@/i18n/createI18n';
import type { Language } from '@/i18n/languages';
import { createDefaultSettings, type Settings } from '@/storage/settingsSchema';

export const TODAY = '2027-01-10';

/** Longer than the sheet and ring animations. */
const ANIMATION_MS = 600;

export interface LaunchOptions {
  path?: string;
  settings?: Partial<Settings>;
  histories?: IndividualHistory[];
  rawValues?: Record<string, string>;
}

/** Drives the browser preview by role and translated label. */
export class App {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly language: Language = 'en',
  ) {
    this.t = createI18n(language).t;
  }

  /** Seeds storage once, so that a reload keeps what the test saved. */
  async launch({ path = '/', settings, histories = [], rawValues }: LaunchOptions = {}) {
    const serialize = (value: object) => JSON.stringify({ schemaVersion: 1, ...value });
    const values = {
      settings: serialize({
        ...createDefaultSettings(this.language),
        disclaimerAcceptedAt: `${TODAY}T08:00:00.000Z`,
        ...settings,
      }),
      ...Object.fromEntries(
        histories.map((history) => [`individual:${history.individual.id}`, serialize(history)]),
      ),
      ...rawValues,
    };
    await this.page.addInitScript((initialValues) => {
      if (localStorage.length > 0) return;
      for (const [key, value] of Object.entries(initialValues)) localStorage.setItem(key, value);
    }, values);
    await this.page.clock.setSystemTime(`${TODAY}T09:41:00`);
    await this.page.goto(path);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  /** Matches labels that start with `name`, since a row's label continues with its details. */
  getControl(name: string, role: 'button' | 'radio' | 'switch' | 'tab' = 'button'): Locator {
    const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    return this.page.getByRole(role, { name: new RegExp(`^${escapedName}($|,| ·)`) }).last();
  }

  async press(name: string, role?: Parameters<App['getControl']>[1]) {
    await this.getControl(name, role).click();
  }

  async fill(label: string, text: string) {
    await this.page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
  }

  /** Fills the calculator, keyed by the names under `fields` in the translations. */
  async enterValues(values: Record<string, string>) {
    for (const [field, text] of Object.entries(values)) {
      if (field === 'sex') await this.press(this.t(`sex.${text}` as 'sex.male'), 'radio');
      else await this.fill(this.t(`fields.${field}` as 'fields.sex'), text);
    }
    await this.page
      .locator(':focus')
      .evaluateAll((elements) => elements.forEach((element) => element.blur()));
  }

  async waitForAnimations() {
    await this.page.waitForTimeout(ANIMATION_MS);
  }

  async configureAds(settings: object) {
    await this.page.evaluate(`Object.assign(devServices.ads, ${JSON.stringify(settings)})`);
  }

  async swipeLeft(row: Locator) {
    await row.waitFor();
    await this.waitForAnimations();
    const box = (await row.boundingBox())!;
    await this.page.mouse.move(box.x + box.width - 40, box.y + box.height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + box.width - 170, box.y + box.height / 2, { steps: 8 });
    await this.page.mouse.up();
  }

  async chooseBackupFile(text: string) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.press(this.t('backup.chooseFile'));
    await (
      await fileChooser
    ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
  }
}
