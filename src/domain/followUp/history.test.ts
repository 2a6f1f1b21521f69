import { requiresRecalculation, updateDetails } from './history';
import { buildHistory, catchRefusal, MALE_DETAILS } from '../../../test/fixtures/builders';

const NOW = '2026-04-01T12:00:00.000Z';
const history = buildHistory({}, [{ date: '2026-03-01' }, { date: '2020-06-01' }]);

describe('requiresRecalculation', () => {
  it.each([
    [{ sex: 'female' }, true],
    [{ birthYear: 1957 }, true],
    [{ label: 'B', notes: 'Moved' }, false],
  ] as const)('for the change %j is %s', (changes, expected) => {
    expect(requiresRecalculation(history, { ...MALE_DETAILS, ...changes })).toBe(expected);
  });

  it('is false without measurements', () => {
    expect(requiresRecalculation(buildHistory(), { ...MALE_DETAILS, sex: 'female' })).toBe(false);
  });
});

describe('updateDetails', () => {
  it('recalculates every measurement for a new sex', () => {
    const { measurements } = updateDetails(history, { ...MALE_DETAILS, sex: 'female' }, NOW);
    expect(measurements.map(({ results }) => results[0]?.value)).toEqual([
      expect.closeTo(45, 0),
      expect.closeTo(45, 0),
    ]);
  });

  it('derives each age from a new birth year', () => {
    const { measurements } = updateDetails(history, { ...MALE_DETAILS, birthYear: 1957 }, NOW);
    expect(measurements.map(({ inputs }) => inputs.ageYears)).toEqual([69, 63]);
  });

  it('keeps the derived ages when the birth year is removed', () => {
    const { measurements } = updateDetails(
      buildHistory({ birthYear: 1957 }, [{}]),
      MALE_DETAILS,
      NOW,
    );
    expect(measurements[0]?.inputs.ageYears).toBe(69);
  });

  it('refuses a birth year that puts one measurement below age 18', async () => {
    const refusal = await catchRefusal(() =>
      updateDetails(history, { ...MALE_DETAILS, birthYear: 2005 }, NOW),
    );
    expect(refusal).toMatchObject({ reason: 'ageOutOfRange', ageYears: 15, date: '2020-06-01' });
  });

  it('changes only the label and updatedAt on a rename', () => {
    expect(updateDetails(history, { ...MALE_DETAILS, label: 'B' }, NOW)).toEqual({
      individual: { ...history.individual, label: 'B', updatedAt: NOW },
      measurements: history.measurements,
    });
  });
});
