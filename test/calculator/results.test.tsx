import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import {
  fillForm,
  pressButton,
  pressElement,
  toggleSwitch,
  waitForDebounce,
  type FormValues,
} from '../support/actions';
import { setWindowMetrics } from '../support/device';
import {
  getButton,
  getResultText,
  getResultValue,
  getText,
  isInsideScrollView,
  queryAlert,
  queryButton,
} from '../support/queries';
import { renderApp, renderCalculator } from '../support/renderApp';
import { readStoredMeasurements } from '../support/storedData';

const FEMALE_50 = { age: '50', sex: 'Female' } as const;
const BODY = { weight: '70', height: '175' };

describe('modules', () => {
  it.each<[string, FormValues, string]>([
    ['CKD-EPI 2021, Creatinine', { age: '50', sex: 'Male', creatinine: '1.0' }, '92'],
    [
      'CKD-EPI 2021, Creatinine and cystatin C',
      { ...FEMALE_50, creatinine: '1.0', cystatin: '1.0' },
      '74',
    ],
    ['CKD-EPI 2012, Cystatin C', { ...FEMALE_50, cystatin: '1.0' }, '75'],
    ['CKD-EPI 2009, Creatinine', { ...FEMALE_50, creatinine: '1.0' }, '66'],
    ['MDRD, Creatinine, IDMS-traceable', { ...FEMALE_50, creatinine: '1.0' }, '59'],
    [
      'Cockcroft-Gault, Creatinine clearance',
      { ...FEMALE_50, creatinine: '1.0', weight: '70' },
      '74',
    ],
    ['Mayo Quadratic, Creatinine', { ...FEMALE_50, creatinine: '1.0' }, '90'],
    ['BMI', BODY, '22.9'],
    ['BSA', BODY, '1.84'],
  ])(
    'opens "%s" from the list and calculates from only its inputs',
    async (name, values, expectedValue) => {
      await renderApp();
      await pressButton(name);
      fillForm(values);
      expect(getResultValue()).toBe(expectedValue);
      expect(screen.queryAllByDisplayValue('')).toHaveLength(0);
    },
  );

  it.each([
    ['ckdepi2009cr', '76'],
    ['mdrd', '71'],
  ] as const)(
    'applies the race factor of %s once it is turned on',
    async (moduleId, expectedValue) => {
      await renderCalculator(moduleId);
      fillForm({ ...FEMALE_50, creatinine: '1.0' });
      await toggleSwitch(/^Black race/);
      expect(getResultValue()).toBe(expectedValue);
    },
  );

  it.each(['ckdepi2021cr', 'mayo', 'all'] as const)(
    'has no race toggle in %s',
    async (moduleId) => {
      await renderCalculator(moduleId);
      expect(screen.queryByRole('switch')).toBeNull();
    },
  );

  it('says that Cockcroft-Gault uses the entered weight', async () => {
    await renderCalculator('cockcroftGault');
    fillForm({ age: '60', sex: 'Male', creatinine: '1.0', weight: '70' });
    expect(getResultText()).toContain('Uses the entered weight');
  });
});

describe('classification', () => {
  it.each([
    ['Male', '68', '1.3', '60', 'G2'],
    ['Female', '55', '1.1', '59', 'G3a'],
    ['Female', '55', '3.5', '15', 'G4'],
  ] as const)(
    'stages %s, %s, %s mg/dL by the rounded value %s as %s',
    async (sex, age, creatinine, expectedValue, expectedStage) => {
      await renderCalculator();
      fillForm({ age, sex, creatinine });
      expect(getResultValue()).toBe(expectedValue);
      expect(getResultText()).toContain(`Stage ${expectedStage}`);
    },
  );

  it('categorizes BMI by the rounded value', async () => {
    await renderCalculator('bmi');
    fillForm({ weight: '76.5', height: '175' });
    expect(getResultText()).toMatch(/^25\.0 .*kg\/m² Overweight/);
  });

  it('shows an eGFR above 150 with a caution', async () => {
    await renderCalculator('mdrd');
    fillForm({ age: '18', sex: 'Male', creatinine: '0.1' });
    expect(getResultValue()).toBe('1387');
    expect(getResultText()).toContain('Check the inputs.');
  });
});

describe('Calculate all', () => {
  const VALUES = { ...FEMALE_50, creatinine: '1.0', weight: '70' };

  it('says that MDRD is without the race factor', async () => {
    await renderCalculator('all');
    fillForm(VALUES);
    expect(getResultText('mdrd')).toContain('without race factor');
  });

  it('suppresses only the cards that depend on an invalid field', async () => {
    await renderCalculator('all');
    fillForm({ ...VALUES, cystatin: '50' });
    expect(queryAlert('Enter a value from 0.2 to 10 mg/L.')).toBeOnTheScreen();
    expect(screen.getAllByTestId(/^result-/).map(getText)).toEqual([
      expect.stringContaining(' 69 '),
      expect.stringContaining('Check the cystatin C'),
      expect.stringContaining(' 59 '),
      expect.stringContaining(' 74 '),
    ]);
  });

  it('disables Save and Share while a field is invalid', async () => {
    await renderCalculator('all');
    fillForm({ ...VALUES, cystatin: '50' });
    expect(getButton('Save to individual')).toBeDisabled();
    expect(getButton('Share')).toBeDisabled();
  });

  it('saves only the results that were computed', async () => {
    await renderCalculator('all');
    fillForm({ ...FEMALE_50, creatinine: '1.0' });
    await pressButton('Save to individual');
    fillForm({ label: 'Patient A' });
    await pressButton('Save');
    expect(await readStoredMeasurements()).toMatchObject([
      { module: 'all', results: [{ module: 'ckdepi2021cr' }, { module: 'mdrd' }] },
    ]);
  });

  it('shows BMI and BSA once weight and height are entered', async () => {
    await renderCalculator('all');
    fillForm(BODY);
    expect(screen.getByText('BMI 22.9 kg/m² · BSA 1.84 m²')).toBeOnTheScreen();
  });
});

describe('Info sheet', () => {
  it.each([
    ['ckdepi2021cr', /changing quickly, on dialysis, in pregnancy, .* muscle mass/],
    ['ckdepi2021crcys', /G1 or G2 alone is not kidney disease/],
    ['ckdepi2009cr', /European laboratories report CKD-EPI 2009 without the race factor/],
    ['mdrd', /imprecise above 60/],
    ['mdrd', /race factor is historical/],
    ['mayo', /below 0\.8 mg\/dL is treated as 0\.8/],
    ['cockcroftGault', /overestimates in obesity/],
  ] as const)('states a limit of %s: %s', async (moduleId, expectedLimit) => {
    await renderCalculator(moduleId);
    await pressButton('Info');
    expect(screen.getByText(expectedLimit)).toBeOnTheScreen();
  });

  it('shows the formula, the reference and the disclaimer', async () => {
    await renderCalculator();
    await pressButton('Info');
    expect(screen.getByRole('math', { name: /142 × min/ })).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /^Inker LA/ })).toBeOnTheScreen();
    expect(screen.getByText('Results are informational and not a diagnosis.')).toBeOnTheScreen();
  });

  it('opens a reference by its DOI', async () => {
    await renderCalculator();
    await pressButton('Info');
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
    await pressElement(screen.getByRole('link', { name: /^Inker LA/ }));
    expect(Linking.openURL).toHaveBeenCalledWith('https://doi.org/10.1056/NEJMoa2102953');
  });

  it('reports a reference that cannot be opened', async () => {
    await renderCalculator();
    await pressButton('Info');
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No browser is installed.'));
    await pressElement(screen.getByRole('link', { name: /^Inker LA/ }));
    expect(screen.getByText('Could not open the link')).toBeOnTheScreen();
  });

  it('hides the calculator from screen readers until it is closed', async () => {
    await renderCalculator();
    await pressButton('Info');
    expect(queryButton('Clear')).toBeNull();

    await pressButton('Close');
    expect(queryButton('Clear')).toBeOnTheScreen();
  });
});

describe('accessibility', () => {
  it('announces the value, unit and stage once typing pauses', async () => {
    await renderCalculator();
    fillForm({ ...FEMALE_50, creatinine: '1.0' });
    await waitForDebounce();
    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      [expect.stringMatching(/69\smL\/min\/1\.73\sm² · Stage G2/)],
    ]);
  });

  it('lets the whole result scroll and wrap at 320 points and 200% font scale', async () => {
    setWindowMetrics(320, 568, 2);
    await renderCalculator('mdrd');
    fillForm({ age: '18', sex: 'Male', creatinine: '0.1' });
    const result = screen.getByTestId('result');
    expect(isInsideScrollView(result)).toBe(true);
    expect(result.findAll(({ props }) => props.numberOfLines !== undefined)).toHaveLength(0);
  });
});
