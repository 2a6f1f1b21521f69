import { filterByLabel, sortByRecentActivity } from './search';
import { buildHistory } from '../../../test/fixtures/builders';

describe('filterByLabel', () => {
  it.each([
    ['ipek', 'İpek'],
    ['İPEK', 'ipek'],
    ['isik', 'Işık'],
    ['ışık', 'ISIK'],
    ['celik', 'Çelik'],
    ['José', 'Jose'],
    ['muller', 'Mu\u0308ller'],
    ['gross', 'Groß'],
    ["o'neil", 'O’Neil'],
    [' celik  ip ', 'İpek Çelik'],
    ['(2)', 'Room (2)'],
  ])('finds with %j only %j', (query, label) => {
    const match = buildHistory({ label });
    expect(filterByLabel([buildHistory({ label: 'Other' }), match], query)).toEqual([match]);
  });

  it('requires every word', () => {
    expect(filterByLabel([buildHistory({ label: 'İpek Çelik' })], 'ipek kaya')).toEqual([]);
  });

  it('keeps everyone for a blank query', () => {
    expect(filterByLabel([buildHistory()], '  ')).toHaveLength(1);
  });
});

describe('sortByRecentActivity', () => {
  it('puts the most recently changed individual first', () => {
    const histories = [
      buildHistory({ id: 'february', updatedAt: '2026-02-01T00:00:00.000Z' }),
      buildHistory({ id: 'march', updatedAt: '2026-03-01T00:00:00.000Z' }),
      buildHistory({ id: 'january', updatedAt: '2026-01-01T00:00:00.000Z' }),
    ];
    expect(sortByRecentActivity(histories).map(({ individual }) => individual.id)).toEqual([
      'march',
      'february',
      'january',
    ]);
  });
});
