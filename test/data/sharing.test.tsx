import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillForm,
  openTab,
  pressButton,
  pressButtonTwice,
  toggleSwitch,
  typeText,
  waitForDebounce,
  type FormValues,
} from '../support/actions';
import { CAPTURED_FILE, type FakeFileExport } from '../support/fakeFileExport';
import { getSwitch, getText } from '../support/queries';
import { renderApp, renderCalculator } from '../support/renderApp';
import { buildHistory, INDIVIDUAL_URL } from '../support/storedData';

const FEMALE_50: FormValues = { age: '50', sex: 'Female', creatinine: '1.0' };
const PATIENT_A = buildHistory({ notes: 'Transplant in 2019' }, [
  { date: '2025-06-01', creatinineMgDl: 1.3 },
  { date: '2026-01-15', creatinineMgDl: 1.5 },
]);

describe('result image', () => {
  let fileExport: FakeFileExport;

  beforeEach(async () => {
    ({ fileExport } = await renderCalculator());
    fillForm(FEMALE_50);
  });

  it('has the equation, date, result, inputs, units, app name and disclaimer', async () => {
    await pressButton('Share');
    const expectedTexts = [
      'CKD-EPI 2021',
      '10 Mar 2026',
      '69',
      'mL/min/1.73 m²',
      '50 years',
      'Female',
      '1.0 mg/dL',
      'Glomera',
      'not a diagnosis',
    ];
    for (const text of expectedTexts) expect(fileExport.capturedImages[0]?.text).toContain(text);
  });

  it('has no controls', async () => {
    await pressButton('Share');
    expect(fileExport.capturedImages).toMatchObject([{ controlCount: 0 }]);
  });

  it('reaches the share sheet once on a double tap', async () => {
    await pressButtonTwice('Share');
    expect(fileExport.shareFile.mock.calls).toEqual([[CAPTURED_FILE]]);
  });

  // The platforms resolve a cancelled share sheet like a completed one.
  it('leaves the screen as it was when the share sheet closes', async () => {
    const screenText = getText(screen.root);
    await pressButton('Share');
    expect(getText(screen.root)).toBe(screenText);
  });

  it('reports a failed capture and shares nothing', async () => {
    fileExport.captureImage.mockRejectedValueOnce(new Error('The view could not be drawn.'));
    await pressButton('Share');
    expect(screen.getByText('Could not create image')).toBeOnTheScreen();
    expect(fileExport.shareFile).not.toHaveBeenCalled();
  });

  it('can be shared again after a failure', async () => {
    fileExport.captureImage.mockRejectedValueOnce(new Error('The view could not be drawn.'));
    await pressButton('Share');
    await pressButton('Share');
    expect(fileExport.shareFile).toHaveBeenCalledTimes(1);
  });
});

it('puts all four cards of Calculate all in the image', async () => {
  const { fileExport } = await renderCalculator('all');
  fillForm({ ...FEMALE_50, weight: '70' });
  await pressButton('Share');
  expect(fileExport.capturedImages[0]?.text).toMatch(
    /Cr 69 .*needs cystatin C MDRD 59 .*Gault 74 /,
  );
});

describe('graph image', () => {
  let fileExport: FakeFileExport;

  beforeEach(async () => {
    ({ fileExport } = await renderApp({ url: INDIVIDUAL_URL, histories: [PATIENT_A] }));
    await pressButton('Share graph');
  });

  it('has the equation and the latest value, and no label by default', async () => {
    await pressButton('Share image');
    expect(fileExport.capturedImages[0]?.text).toMatch(/CKD-EPI 2021 Cr .* 53 G3a/);
    expect(fileExport.capturedImages[0]?.text).not.toContain('Patient A');
  });

  it('has the label when it is turned on, but never the notes', async () => {
    await toggleSwitch(/^Include the label/);
    await pressButton('Share image');
    expect(fileExport.capturedImages[0]?.text).toContain('Patient A');
    expect(fileExport.capturedImages[0]?.text).not.toContain('Transplant');
  });

  it('turns the label off again for the next share', async () => {
    await toggleSwitch(/^Include the label/);
    await pressButton('Share image');
    await pressButton('Share graph');
    expect(getSwitch(/^Include the label/)).not.toBeChecked();
  });
});

it('deletes temporary files at launch', async () => {
  const { fileExport } = await renderApp();
  expect(fileExport.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

describe('analytics', () => {
  async function calculateSaveAndShare(): Promise<void> {
    fillForm(FEMALE_50);
    await waitForDebounce();
    await pressButton('Save to individual');
    fillForm({ label: 'Patient A' });
    await pressButton('Save');
    await pressButton('Share');
  }

  it('receives no label, age, sex, value or stage from a calculate, save and share flow', async () => {
    const { analytics } = await renderCalculator();
    await calculateSaveAndShare();
    expect(analytics.events).toEqual([
      { event: 'calc_done', props: { module: 'ckdepi2021cr' } },
      { event: 'saved', props: { module: 'ckdepi2021cr' } },
      { event: 'shared', props: { kind: 'result' } },
    ]);
  });

  it('counts one calculation for several keystrokes', async () => {
    const { analytics } = await renderCalculator();
    fillForm({ age: '50', sex: 'Female' });
    for (const text of ['1', '1.', '1.2', '1.25']) {
      typeText('Serum creatinine', text);
      await advanceTime(300);
    }
    await waitForDebounce();
    expect(analytics.events).toHaveLength(1);
  });

  it('receives nothing after the user opts out', async () => {
    const { analytics } = await renderApp({ url: '/settings' });
    await toggleSwitch(/^Opt out of analytics/);
    await openTab('Calculators');
    await pressButton('CKD-EPI 2021, Creatinine');
    await calculateSaveAndShare();
    expect(analytics.events).toEqual([]);
  });
});
