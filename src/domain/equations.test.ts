import * as fc from 'fast-check';

import { EQUATIONS } from './modules';
import { EQUATION_IDS, type EquationId, type Inputs } from './types';
import {
  createRangeArbitrary,
  inputsArbitrary,
  PROPERTY_OPTIONS,
} from '../../test/fixtures/arbitraries';

function calculateValue(equationId: EquationId, inputs: Inputs): number {
  return EQUATIONS[equationId].calculate(inputs) ?? NaN;
}

/** Asserts that the result is multiplied by `expectedRatio` from `before` to `after`. */
function assertRatio(
  equationId: EquationId,
  before: Partial<Inputs>,
  after: Partial<Inputs>,
  expectedRatio: number,
): void {
  fc.assert(
    fc.property(inputsArbitrary, (inputs) => {
      const ratio =
        calculateValue(equationId, { ...inputs, ...after }) /
        calculateValue(equationId, { ...inputs, ...before });
      expect(ratio).toBeCloseTo(expectedRatio, 7);
    }),
    PROPERTY_OPTIONS,
  );
}

it.each(EQUATION_IDS)('%s is finite and positive for all valid inputs', (equationId) => {
  fc.assert(
    fc.property(inputsArbitrary, (inputs) => {
      const value = calculateValue(equationId, inputs);
      expect(value).toBeGreaterThan(0);
      expect(value).toBeLessThan(Infinity);
    }),
    PROPERTY_OPTIONS,
  );
});

describe('monotonicity', () => {
  const STEP = 0.01;
  const GFR_EQUATION_IDS = EQUATION_IDS.filter((id) => id !== 'bmi' && id !== 'bsa');

  type Case = [EquationId, 'falls' | 'rises', keyof Inputs, number, number];

  it.each<Case>([
    ...GFR_EQUATION_IDS.map((id): Case => [id, 'falls', 'ageYears', 18, 120]),
    ['ckdepi2021cr', 'falls', 'creatinineMgDl', 0.1, 20],
    ['ckdepi2021crcys', 'falls', 'creatinineMgDl', 0.1, 20],
    ['ckdepi2009cr', 'falls', 'creatinineMgDl', 0.1, 20],
    ['mdrd', 'falls', 'creatinineMgDl', 0.1, 20],
    ['cockcroftGault', 'falls', 'creatinineMgDl', 0.1, 20],
    // The quadratic peaks at 0.8055 mg/dL.
    ['mayo', 'falls', 'creatinineMgDl', 0.8055, 20],
    ['ckdepi2021crcys', 'falls', 'cystatinMgL', 0.2, 10],
    ['ckdepi2012cys', 'falls', 'cystatinMgL', 0.2, 10],
    ['cockcroftGault', 'rises', 'weightKg', 20, 300],
    ['bmi', 'rises', 'weightKg', 20, 300],
    ['bmi', 'falls', 'heightCm', 100, 250],
    ['bsa', 'rises', 'weightKg', 20, 300],
    ['bsa', 'rises', 'heightCm', 100, 250],
  ])('%s %s with %s from %d to %d', (equationId, direction, field, min, max) => {
    fc.assert(
      fc.property(inputsArbitrary, createRangeArbitrary(min, max - STEP), (inputs, value) => {
        const difference =
          calculateValue(equationId, { ...inputs, [field]: value + STEP }) -
          calculateValue(equationId, { ...inputs, [field]: value });
        expect(Math.sign(difference)).toBe(direction === 'rises' ? 1 : -1);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('continuity', () => {
  const EPSILON = 1e-10;

  describe.each(['ckdepi2021cr', 'ckdepi2021crcys', 'ckdepi2009cr'] as const)(
    '%s',
    (equationId) => {
      it.each([
        ['female', 0.7],
        ['male', 0.9],
      ] as const)('is continuous for a %s at κ = %d', (sex, kappa) => {
        assertRatio(
          equationId,
          { sex, creatinineMgDl: kappa - EPSILON },
          { sex, creatinineMgDl: kappa + EPSILON },
          1,
        );
      });
    },
  );

  it.each(['ckdepi2021crcys', 'ckdepi2012cys'] as const)(
    '%s is continuous at cystatin C 0.8',
    (equationId) => {
      assertRatio(equationId, { cystatinMgL: 0.8 - EPSILON }, { cystatinMgL: 0.8 + EPSILON }, 1);
    },
  );

  it.each([0.1, 0.5, 0.79])('mayo treats creatinine %d as 0.8', (creatinineMgDl) => {
    assertRatio('mayo', { creatinineMgDl }, { creatinineMgDl: 0.8 }, 1);
  });
});

describe('coefficients', () => {
  it.each([
    ['ckdepi2021cr', 'female', -0.241],
    ['ckdepi2021cr', 'male', -0.302],
    ['ckdepi2021crcys', 'female', -0.219],
    ['ckdepi2021crcys', 'male', -0.144],
    ['ckdepi2009cr', 'female', -0.329],
    ['ckdepi2009cr', 'male', -0.411],
  ] as const)('%s for a %s has α = %d below κ', (equationId, sex, alpha) => {
    assertRatio(equationId, { sex, creatinineMgDl: 0.3 }, { sex, creatinineMgDl: 0.6 }, 2 ** alpha);
  });

  it.each([
    ['ckdepi2012cys', 0.932],
    ['mdrd', 0.742],
    ['cockcroftGault', 0.85],
    ['mayo', Math.exp(-0.205)],
  ] as const)('%s has the female factor %d', (equationId, factor) => {
    assertRatio(equationId, { sex: 'male' }, { sex: 'female' }, factor);
  });

  it.each([
    ['ckdepi2009cr', 1.159],
    ['mdrd', 1.212],
  ] as const)('%s has the race factor %d', (equationId, factor) => {
    assertRatio(equationId, { black: false }, { black: true }, factor);
  });

  it.each(EQUATION_IDS.filter((id) => id !== 'ckdepi2009cr' && id !== 'mdrd'))(
    '%s has no race factor',
    (equationId) => {
      assertRatio(equationId, { black: false }, { black: true }, 1);
    },
  );
});
