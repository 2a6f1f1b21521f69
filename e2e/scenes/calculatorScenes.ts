import { getModuleDefinition } from '@/domain/modules';
import { MODULE_IDS, type ModuleId } from '@/domain/types';

import { FEMALE_50, type Scene } from './scene';

const VALID_VALUES = { ...FEMALE_50, cystatinMgL: '1.0', weightKg: '70', heightCm: '175' };
const INVALID_VALUES = {
  ageYears: '15',
  sex: 'female',
  creatinineMgDl: '115',
  cystatinMgL: '50',
  weightKg: '7',
  heightCm: '1.75',
};

function pickValues(moduleId: ModuleId, values: typeof VALID_VALUES) {
  return Object.fromEntries(
    getModuleDefinition(moduleId).fields.map((field) => [field, values[field]]),
  );
}

function createModuleScenes(moduleId: ModuleId): Scene[] {
  const path = `/calculator/${moduleId}`;
  const isMain = ['ckdepi2021cr', 'all', 'bmi'].includes(moduleId);
  return [
    { name: `${moduleId}-empty`, path, isMain },
    {
      name: `${moduleId}-filled`,
      path,
      isMain,
      arrange: (app) => app.enterValues(pickValues(moduleId, VALID_VALUES)),
    },
    {
      name: `${moduleId}-invalid`,
      path,
      isMain,
      arrange: (app) => app.enterValues(pickValues(moduleId, INVALID_VALUES)),
    },
    {
      name: `${moduleId}-info`,
      path,
      isMain,
      arrange: (app) => app.press(app.t('calculator.info')),
    },
  ];
}

/** A browser has no keyboard. A window as short as the space above one gives the compact result. */
function createCompactScene(moduleId: ModuleId): Scene {
  return {
    name: `${moduleId}-compact`,
    path: `/calculator/${moduleId}`,
    isMain: true,
    arrange: async (app) => {
      await app.page.setViewportSize({ width: app.page.viewportSize()!.width, height: 400 });
      await app.enterValues(FEMALE_50);
      await app.page.getByRole('textbox', { name: app.t('fields.creatinineMgDl') }).focus();
    },
  };
}

const EXTREME_VALUES = { ageYears: '18', sex: 'male', creatinineMgDl: '0.1' };

export const CALCULATOR_SCENES: Scene[] = [
  { name: 'calculators', isMain: true },
  ...MODULE_IDS.flatMap(createModuleScenes),
  createCompactScene('ckdepi2021cr'),
  createCompactScene('all'),
  {
    name: 'unit-hint',
    path: '/calculator/ckdepi2021cr',
    isMain: true,
    arrange: (app) => app.enterValues({ ...FEMALE_50, creatinineMgDl: '12' }),
  },
  {
    name: 'long-stage-text',
    path: '/calculator/ckdepi2009cr',
    isMain: true,
    arrange: (app) => app.enterValues({ ...FEMALE_50, creatinineMgDl: '1.6' }),
  },
  {
    name: 'four-digits',
    path: '/calculator/mdrd',
    isMain: true,
    arrange: (app) => app.enterValues(EXTREME_VALUES),
  },
  {
    name: 'all-four-digits',
    path: '/calculator/all',
    isMain: true,
    arrange: (app) => app.enterValues({ ...EXTREME_VALUES, weightKg: '90' }),
  },
  {
    name: 'bmi-imperial',
    path: '/calculator/bmi',
    isMain: true,
    settings: { unitSystem: 'imperial' },
    arrange: (app) => app.enterValues({ weightKg: '154', feet: '5', inches: '9' }),
  },
];
