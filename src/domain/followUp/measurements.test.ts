import { resolveMeasurementInputs, sortMeasurements } from './measurements';
import { buildHistory, buildInputs, catchRefusal } from '../../../test/fixtures/builders';

describe('calculateMeasurement', () => {
  it('derives the age from the birth year', () => {
    const { measurements } = buildHistory({ birthYear: 1957 }, [
      { date: '2026-03-01', ageYears: 68 },
    ]);
    expect(measurements).toMatchObject([
      { inputs: { ageYears: 69 }, results: [{ value: expect.closeTo(59, 0), stage: 'G3a' }] },
    ]);
  });

  it('keeps the entered age without a birth year', () => {
    const { measurements } = buildHistory({ birthYear: null }, [
      { date: '2020-01-01', ageYears: 68 },
    ]);
    expect(measurements).toMatchObject([
      { inputs: { ageYears: 68 }, results: [{ value: expect.closeTo(60, 0) }] },
    ]);
  });

  it('takes the sex from the individual', () => {
    const { measurements } = buildHistory({ sex: 'female' }, [{ sex: 'male' }]);
    expect(measurements).toMatchObject([
      { inputs: { sex: 'female' }, results: [{ value: expect.closeTo(45, 0) }] },
    ]);
  });

  it.each([
    [2005, '2020-06-01', 15],
    [2003, '2020-12-31', 17],
    [1905, '2026-01-01', 121],
  ])('refuses birth year %d on %s, which gives age %d', async (birthYear, date, ageYears) => {
    expect(await catchRefusal(() => buildHistory({ birthYear }, [{ date }]))).toEqual({
      reason: 'ageOutOfRange',
      ageYears,
      date,
      label: 'Patient A',
    });
  });

  it.each([
    [2008, 18],
    [1906, 120],
  ])('accepts birth year %d, which gives age %d', (birthYear, ageYears) => {
    expect(
      buildHistory({ birthYear }, [{ date: '2026-01-01' }]).measurements[0]?.inputs.ageYears,
    ).toBe(ageYears);
  });

  it.each(['bmi', 'bsa'] as const)(
    'stores %s with the sex of the individual and no age',
    (module) => {
      const { measurements } = buildHistory({ sex: 'female' }, [
        { module, ageYears: null, sex: null, weightKg: 70, heightCm: 175 },
      ]);
      expect(measurements[0]?.inputs).toMatchObject({ ageYears: null, sex: 'female' });
    },
  );

  it('throws for inputs that give no result', () => {
    expect(() => buildHistory({}, [{ creatinineMgDl: null }])).toThrow(
      'no result for module "ckdepi2021cr"',
    );
  });
});

describe('resolveMeasurementInputs', () => {
  it('returns an age outside the range, so that a preview can explain it', () => {
    expect(
      resolveMeasurementInputs({ sex: 'male', birthYear: 2005 }, '2020-06-01', buildInputs())
        .ageYears,
    ).toBe(15);
  });
});

describe('sortMeasurements', () => {
  it('orders by date, then by creation time', () => {
    const { measurements } = buildHistory({}, [
      { date: '2026-03-01' },
      { date: '2026-03-01' },
      { date: '2021-12-31' },
    ]);
    expect(sortMeasurements(measurements.reverse()).map(({ id }) => id)).toEqual([
      'a-2',
      'a-0',
      'a-1',
    ]);
  });
});
