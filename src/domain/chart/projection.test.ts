import { createDateScale, createLinePath, createScale, findNearestIndex } from './projection';

describe('createScale', () => {
  it('maps onto an inverted output range', () => {
    expect([30, 45, 90].map(createScale({ min: 30, max: 90 }, 200, 0))).toEqual([200, 150, 0]);
  });
});

describe('createDateScale', () => {
  it('is proportional to time', () => {
    const scaleDate = createDateScale('2026-01-01', '2026-01-11', 0, 100);
    expect(['2026-01-01', '2026-01-02', '2026-01-11'].map(scaleDate)).toEqual([0, 10, 100]);
  });

  it('centers the points when all share one date', () => {
    expect(createDateScale('2026-01-01', '2026-01-01', 40, 100)('2026-01-01')).toBe(70);
  });
});

describe('createLinePath', () => {
  it('joins the positions in order, to a tenth of a point', () => {
    expect(
      createLinePath([
        { x: 0, y: 10.04 },
        { x: 20.26, y: 5 },
      ]),
    ).toBe('M0 10L20.3 5');
  });
});

describe('findNearestIndex', () => {
  const positions = [
    { x: 0, y: 0 },
    { x: 50, y: 150 },
    { x: 50, y: 20 },
  ];

  it('prefers the nearest date over the nearest value', () => {
    expect(findNearestIndex(positions, { x: 10, y: 150 })).toBe(0);
  });

  it('chooses by value among the points of one date', () => {
    expect(findNearestIndex(positions, { x: 48, y: 30 })).toBe(2);
  });
});
