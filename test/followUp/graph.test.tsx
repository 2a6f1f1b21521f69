import { screen } from '@testing-library/react-native';

import { selectRadio } from '../support/actions';
import { TODAY } from '../support/device';
import { adjustGraph, dragGraph, tapGraph } from '../support/gestures';
import {
  getGraphBandTops,
  getGraphMarkers,
  getLabels,
  getRadio,
  type Element,
} from '../support/queries';
import { renderApp } from '../support/renderApp';
import { buildHistory, INDIVIDUAL_URL, type MeasurementSeed } from '../support/storedData';

/** For a man of 60 these give 60, 55 and 50. */
const DECLINE: MeasurementSeed[] = [
  { date: '2024-01-01', creatinineMgDl: 1.352 },
  { date: '2025-01-01', creatinineMgDl: 1.4537 },
  { date: '2026-01-01', creatinineMgDl: 1.574 },
];

async function openIndividual(seeds: MeasurementSeed[]): Promise<void> {
  await renderApp({ url: INDIVIDUAL_URL, histories: [buildHistory({}, seeds)] });
}

/** The tooltip is hidden from screen readers, which read the graph's value instead. */
function queryTooltip(text: string): Element | null {
  return screen.queryByText(text, { includeHiddenElements: true });
}

describe('series', () => {
  it('asks for a first measurement while there is none', async () => {
    await openIndividual([]);
    expect(screen.getByText('Add a measurement to start the graph.')).toBeOnTheScreen();
  });

  it('includes a Calculate all record under each of its equations', async () => {
    await openIndividual([
      { date: '2025-01-01', module: 'all', creatinineMgDl: 1.3 },
      { date: '2026-01-01', creatinineMgDl: 1.5 },
    ]);
    expect(getLabels('radio')).toEqual(['CKD-EPI 2021 Cr', 'MDRD']);
    expect(getGraphMarkers()).toHaveLength(2);
  });

  it("starts on the latest record's equation and graphs only the selected one", async () => {
    await openIndividual([...DECLINE, { date: '2026-02-01', module: 'mdrd', creatinineMgDl: 1.4 }]);
    expect(getRadio('MDRD')).toBeChecked();

    await selectRadio('CKD-EPI 2021 Cr');
    expect(getGraphMarkers()).toHaveLength(3);
  });

  it('never joins results with and without the race factor', async () => {
    await openIndividual([
      { date: '2025-01-01', module: 'mdrd', creatinineMgDl: 1.4, black: true },
      { date: '2026-01-01', module: 'mdrd', creatinineMgDl: 1.4 },
    ]);
    expect(getLabels('radio').sort()).toEqual(['MDRD', 'MDRD with race factor']);
    expect(screen.getByText('Add another measurement to see a trend')).toBeOnTheScreen();
  });

  it('heads the screen with the latest eGFR and its equation, never with BMI', async () => {
    await openIndividual([
      { date: '2026-01-01', module: 'all', creatinineMgDl: 1.3 },
      { date: '2026-02-01', module: 'bmi', weightKg: 70, heightCm: 175 },
    ]);
    expect(screen.getByText('CKD-EPI 2021 Cr · 1 Jan 2026')).toBeOnTheScreen();
  });

  it.each(['bmi', 'cockcroftGault'] as const)('graphs %s without stage bands', async (module) => {
    await openIndividual(DECLINE.map((seed) => ({ ...seed, module, weightKg: 70, heightCm: 175 })));
    expect(getGraphMarkers()).toHaveLength(3);
    expect(getGraphBandTops()).toEqual([]);
  });
});

describe('geometry', () => {
  it('spaces the points in proportion to time', async () => {
    await openIndividual(
      ['2026-01-01', '2026-01-11', '2026-01-31'].map((date) => ({ date, creatinineMgDl: 1.3 })),
    );
    const [first = 0, second = 0, third = 0] = getGraphMarkers().map(({ x }) => x);
    expect((second - first) / (third - first)).toBeCloseTo(1 / 3);
  });

  it('draws each measurement of one date as its own point', async () => {
    await openIndividual([
      { date: TODAY, creatinineMgDl: 1.3 },
      { date: TODAY, creatinineMgDl: 1.5 },
    ]);
    const coordinates = getGraphMarkers().flatMap(({ x, y }) => [x, y]);
    expect(coordinates.map(Number.isFinite)).toEqual([true, true, true, true]);
  });

  it('draws a band edge between 59.84, which is G2, and 59.47, which is G3a', async () => {
    await openIndividual([
      { date: '2025-01-01', ageYears: 68, creatinineMgDl: 1.3 },
      { date: '2026-01-01', ageYears: 69, creatinineMgDl: 1.3 },
    ]);
    const [g2Point, g3aPoint] = getGraphMarkers();
    const edgesBetweenPoints = getGraphBandTops().filter((y) => g2Point!.y < y && y < g3aPoint!.y);
    expect(edgesBetweenPoints).toHaveLength(1);
  });
});

describe('trend', () => {
  it('shows the change from the previous value and the slope per year', async () => {
    await openIndividual(DECLINE);
    expect(getLabels('group')).toEqual(['−5 vs previous', '−5.0 per year']);
  });

  it('shows no slope for two points', async () => {
    await openIndividual(DECLINE.slice(1));
    expect(getLabels('group')).toEqual(['−5 vs previous']);
  });
});

describe('reading points', () => {
  beforeEach(() => openIndividual(DECLINE));

  it('shows the value and date of a tapped point', () => {
    tapGraph(getGraphMarkers()[1]!);
    expect(queryTooltip('55 mL/min/1.73 m² · G3a · 1 Jan 2025')).toBeOnTheScreen();
  });

  it('follows a drag', () => {
    const [firstMarker, , lastMarker] = getGraphMarkers();
    dragGraph(lastMarker!, firstMarker!);
    expect(queryTooltip('60 mL/min/1.73 m² · G2 · 1 Jan 2024')).toBeOnTheScreen();
  });

  it('has a text summary', () => {
    expect(screen.getByRole('adjustable')).toHaveAccessibleName(
      /CKD-EPI 2021 Cr .* 3 measurements, from 60 on 1 Jan 2024 to 50 on 1 Jan 2026/,
    );
  });

  it('lets a screen reader step to the previous point', () => {
    adjustGraph('decrement');
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /^55\s.*1 Jan 2025$/ });
  });

  it('stops a screen reader at the last point', () => {
    adjustGraph('increment');
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /^50\s.*1 Jan 2026$/ });
  });
});
