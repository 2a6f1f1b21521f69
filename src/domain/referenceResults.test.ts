import { evaluateForm } from './form/evaluateForm';
import type { CreatinineUnit, EquationId, Sex } from './types';
import { buildForm } from '../../test/fixtures/builders';
import { readFixture } from '../../test/fixtures/readFixture';

/** Project and license of each `source`. test/fixtures/README.md gives the details. */
const CREDITS: Record<string, string> = {
  admiral: 'pharmaverse/admiral, Apache-2.0',
  clinpk: 'InsightRX/clinPK, MIT',
  'cran-egfr': 'CRAN package egfr, MIT',
  epocakir: 'alwinw/epocakir, MIT',
  scicalc: 'A2-ai/scicalc, MIT',
  'cscmisc-run': 'rpkyle/cscmisc, MIT',
};

function parseRow(line: string) {
  const cells = line.split(',');
  const [module, age, sex, creatinine, unit, cystatin, weight, height, black] = cells;
  const [expected, tolerance, source = ''] = cells.slice(9);
  return {
    description: cells.slice(0, 9).filter(Boolean).join(' '),
    equationId: module as EquationId,
    form: buildForm({
      age,
      creatinine,
      cystatin,
      weight,
      height,
      sex: (sex || null) as Sex | null,
      unit: (unit || 'mg/dL') as CreatinineUnit,
      black: black === 'true',
    }),
    expected: Number(expected),
    tolerance: Number(tolerance),
    credit: CREDITS[source],
  };
}

const rows = readFixture('referenceResults.csv').trim().split(/\r?\n/).slice(1).map(parseRow);

it('has 75 credited rows', () => {
  expect(rows.filter(({ credit }) => credit !== undefined)).toHaveLength(75);
});

it.each(rows)(
  '$description gives $expected ($credit)',
  ({ equationId, form, expected, tolerance }) => {
    const actual = evaluateForm(equationId, form).results[0]?.value ?? NaN;
    expect(Math.abs(actual - expected)).toBeLessThanOrEqual(tolerance + 1e-9);
  },
);
