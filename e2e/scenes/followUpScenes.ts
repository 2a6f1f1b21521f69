import { calculateMeasurement } from '@/domain/followUp/measurements';
import { createEmptyInputs } from '@/domain/form/formState';
import type { IndividualHistory, Inputs, ModuleId } from '@/domain/types';

import { SAMPLE_HISTORIES, type Scene } from './scene';
import { createSampleHistories } from '../../dev/sampleData';
import { TODAY, type App } from '../support/App';

const LONG_LABEL = 'Maximiliane Wolkenstein-Rodeneggerhausen';

/** A 40-character label, notes, four-digit results and unstaged series. */
function createEdgeCaseHistory(): IndividualHistory {
  const createdAt = `${TODAY}T08:00:00.000Z`;
  const individual = {
    id: 'edge',
    label: LONG_LABEL,
    sex: 'male',
    birthYear: null,
    notes: 'Transplant in 2019. Laboratory values every three months.',
    createdAt,
    updatedAt: createdAt,
  } as const;
  const drafts: [string, ModuleId, Partial<Inputs>][] = [
    ['2026-09-01', 'bmi', { weightKg: 84, heightCm: 175 }],
    ['2026-10-05', 'bmi', { weightKg: 79, heightCm: 175 }],
    ['2026-11-02', 'mdrd', { creatinineMgDl: 1.4, black: true }],
    ['2026-12-14', 'mdrd', { creatinineMgDl: 0.1, black: true }],
  ];
  const measurements = drafts.map(([date, module, inputs]) =>
    calculateMeasurement(individual, {
      id: date,
      date,
      module,
      createdAt,
      inputs: { ...createEmptyInputs('mg/dL'), ageYears: 18, ...inputs },
    }),
  );
  return { individual, measurements };
}

const EDGE_CASE_HISTORIES = [createEdgeCaseHistory(), ...SAMPLE_HISTORIES];
const LIST_PATH = '/follow-up';
const DETAIL_PATH = '/individual/sample-0';
const RECORD_PATH = `${DETAIL_PATH}/measurement/sample-0-7`;

async function chooseFromMenu(app: App, label: string) {
  await app.press(app.t('individual.menu'));
  await app.press(label);
}

const SCENES: Scene[] = [
  { name: 'list-empty', path: LIST_PATH, histories: [] },
  { name: 'list', path: LIST_PATH },
  { name: 'list-long-label', path: LIST_PATH, histories: EDGE_CASE_HISTORIES },
  {
    name: 'list-swiped',
    path: LIST_PATH,
    isMain: false,
    arrange: (app) => app.swipeLeft(app.getControl('J. Moreau')),
  },
  {
    name: 'list-no-match',
    path: LIST_PATH,
    arrange: (app) => app.fill(app.t('followUp.search'), 'Zoe'),
  },
  {
    name: 'list-unreadable',
    path: LIST_PATH,
    rawValues: { 'individual:damaged': '{"schemaVersion":1,"indiv' },
  },
  {
    name: 'list-load-failed',
    arrange: async (app) => {
      await app.page.evaluate(
        'void (Storage.prototype.key = () => { throw new Error("I/O error"); })',
      );
      await app.press(app.t('tabs.followUp'), 'tab');
    },
  },
  { name: 'individual-add', path: '/individual/new' },
  {
    name: 'individual-add-invalid',
    path: '/individual/new',
    arrange: async (app) => {
      await app.fill(app.t('individual.birthYear'), '58');
      await app.press(app.t('common.save'));
    },
  },
  {
    name: 'individual-recalculate',
    path: `${DETAIL_PATH}/edit`,
    arrange: async (app) => {
      await app.fill(app.t('individual.birthYear'), '1960');
      await app.press(app.t('common.save'));
    },
  },
  { name: 'detail', path: DETAIL_PATH },
  {
    name: 'detail-tooltip',
    path: DETAIL_PATH,
    arrange: (app) => app.page.getByRole('slider').click(),
  },
  { name: 'detail-single-point', path: '/individual/sample-5' },
  { name: 'detail-empty', path: '/individual/sample-6' },
  { name: 'detail-long-label', path: '/individual/edge', histories: EDGE_CASE_HISTORIES },
  {
    name: 'detail-bmi',
    path: '/individual/edge',
    histories: EDGE_CASE_HISTORIES,
    arrange: (app) => app.press(app.t('modules.bmi.shortName'), 'radio'),
  },
  {
    name: 'detail-2000-points',
    path: DETAIL_PATH,
    isMain: false,
    histories: createSampleHistories('clinic', TODAY).slice(0, 1),
  },
  { name: 'detail-menu', path: DETAIL_PATH, arrange: (app) => app.press(app.t('individual.menu')) },
  {
    name: 'detail-delete',
    path: '/individual/edge',
    histories: EDGE_CASE_HISTORIES,
    arrange: (app) => chooseFromMenu(app, app.t('individual.delete')),
  },
  {
    name: 'detail-share',
    path: DETAIL_PATH,
    arrange: (app) => app.press(app.t('sharing.graphTitle')),
  },
  {
    name: 'new-measurement',
    path: DETAIL_PATH,
    arrange: (app) => app.press(app.t('individual.newMeasurement')),
  },
  {
    name: 'new-measurement-long-label',
    path: '/calculator/mdrd?individualId=edge',
    histories: EDGE_CASE_HISTORIES,
  },
  {
    name: 'change-equation',
    path: '/calculator/mdrd?individualId=sample-0',
    arrange: (app) => app.press(app.t('calculator.changeEquation')),
  },
  { name: 'record-edit', path: RECORD_PATH },
  {
    name: 'record-discard',
    path: RECORD_PATH,
    arrange: async (app) => {
      await app.enterValues({ creatinineMgDl: '2' });
      await app.press(app.t('common.back'));
    },
  },
  {
    name: 'record-deleted',
    path: RECORD_PATH,
    arrange: (app) => app.press(app.t('record.delete')),
  },
  { name: 'not-found', path: '/individual/deleted' },
];

export const FOLLOW_UP_SCENES = SCENES.map((scene): Scene => ({
  histories: SAMPLE_HISTORIES,
  isMain: true,
  ...scene,
}));
