import { parseDecimal } from './decimal';
import {
  parseAge,
  parseCreatinine,
  parseCystatin,
  parseImperialHeight,
  parseMetricHeight,
  parseWeight,
  type ParsedField,
} from './parseFields';
import { HEIGHT_RANGE_INCHES, WEIGHT_RANGE_LB } from '../limits';

describe('parseDecimal', () => {
  it.each([
    ['1.9', 1.9],
    ['1,9', 1.9],
    [',9', 0.9],
    ['1.', 1],
    [' 1.9 ', 1.9],
    ['1.9\u00A0', 1.9],
    ['007', 7],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['1.2.3', '1,2.3', '1e1', '0x10', '-1', '+1', '1.9x', '1 9', '.', '', 'Infinity'])(
    'rejects %j',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});

describe.each<[string, (text: string) => ParsedField, string[], string[]]>([
  ['age', parseAge, ['18', '120'], ['17', '121']],
  ['mg/dL', (text) => parseCreatinine(text, 'mg/dL'), ['0.1', '20'], ['0.09', '1769']],
  ['µmol/L', (text) => parseCreatinine(text, 'µmol/L'), ['9', '1768'], ['0.09', '1769']],
  ['cystatin C', parseCystatin, ['0.2', '10'], ['0.19', '10.01']],
  ['kg', (text) => parseWeight(text, 'metric'), ['20', '300'], ['19.9', '300.1']],
  ['lb', (text) => parseWeight(text, 'imperial'), ['44.1', '661.3'], ['44', '662']],
  ['cm', parseMetricHeight, ['100', '250'], ['99.9', '250.1']],
])('%s', (_, parseField, limitTexts, outOfRangeTexts) => {
  it.each(limitTexts)('accepts the limit %s', (text) => {
    expect(parseField(text)).toEqual({ value: expect.any(Number), error: null });
  });

  it.each([...outOfRangeTexts, '0'])('rejects %s as out of range', (text) => {
    expect(parseField(text)).toEqual({ value: null, error: 'outOfRange' });
  });

  it('rejects text that is not a number', () => {
    expect(parseField('1.9x')).toEqual({ value: null, error: 'notANumber' });
  });

  it('has neither value nor error when blank', () => {
    expect(parseField('  ')).toEqual({ value: null, error: null });
  });
});

describe('parseAge', () => {
  it('rejects a fraction', () => {
    expect(parseAge('50.5')).toEqual({ value: null, error: 'notWhole' });
  });
});

describe('parseCreatinine', () => {
  it.each([
    ['115', 'mg/dL'],
    ['20.1', 'mg/dL'],
    ['8.9', 'µmol/L'],
    ['1.2', 'µmol/L'],
  ] as const)('suggests the other unit for %s %s', (text, unit) => {
    expect(parseCreatinine(text, unit)).toEqual({ value: null, error: 'otherUnit' });
  });

  it.each(['1.200', '1,200', '1 200', '1\u202F200', "1'200", '1.200,5'])(
    'reports a thousands separator in %j µmol/L',
    (text) => {
      expect(parseCreatinine(text, 'µmol/L')).toEqual({ value: null, error: 'thousandsSeparator' });
    },
  );

  it('reads 1.200 mg/dL as 1.2', () => {
    expect(parseCreatinine('1.200', 'mg/dL').value).toBe(1.2);
  });
});

describe('imperial values', () => {
  it('converts pounds to kilograms', () => {
    expect(parseWeight('100', 'imperial').value).toBeCloseTo(45.359237, 12);
  });

  it.each([
    ['5', '9', 175.26],
    ['6', '', 182.88],
    ['5', '11,5', 181.61],
    ['3', '4', 101.6],
    ['8', '2', 248.92],
  ])('reads %j ft %j in as %d cm', (feet, inches, heightCm) => {
    expect(parseImperialHeight(feet, inches).value).toBeCloseTo(heightCm, 10);
  });

  it.each([
    ['3', '3', 'outOfRange'],
    ['8', '3', 'outOfRange'],
    ['', '9', 'outOfRange'],
    ['5', '12', 'inchesTooLarge'],
    ['5.9', '', 'notWhole'],
    ['5', 'x', 'notANumber'],
    ['', '', null],
  ])('gives no height for %j ft %j in, with error %s', (feet, inches, error) => {
    expect(parseImperialHeight(feet, inches)).toEqual({ value: null, error });
  });

  it('states ranges whose ends are valid', () => {
    expect([WEIGHT_RANGE_LB, HEIGHT_RANGE_INCHES]).toEqual([
      { min: 44.1, max: 661.3 },
      { min: 40, max: 98 },
    ]);
  });
});
