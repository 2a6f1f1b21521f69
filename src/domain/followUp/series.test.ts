import { groupIntoSeries, type SeriesOverview } from './series';
import { buildHistory, type DraftOverrides } from '../../../test/fixtures/builders';

const BODY = { weightKg: 70, heightCm: 175 };

function groupDrafts(...drafts: DraftOverrides[]): SeriesOverview {
  return groupIntoSeries(buildHistory({}, drafts).measurements);
}

describe('allSeries', () => {
  it('lists a Calculate all measurement under each of its equations', () => {
    const { allSeries } = groupDrafts({ module: 'all', ...BODY }, { module: 'ckdepi2021cr' });
    expect(allSeries.map(({ equationId, points }) => [equationId, points.length])).toEqual([
      ['ckdepi2021cr', 2],
      ['mdrd', 1],
      ['cockcroftGault', 1],
    ]);
  });

  it('separates results with and without the race factor', () => {
    const mdrd = { module: 'mdrd', ageYears: 60, creatinineMgDl: 1.4 } as const;
    expect(
      groupDrafts({ ...mdrd, black: true }, { ...mdrd, black: false }).allSeries,
    ).toMatchObject([
      { usesRaceFactor: true, points: [{ result: { value: expect.closeTo(63, 0) } }] },
      { usesRaceFactor: false, points: [{ result: { value: expect.closeTo(52, 0) } }] },
    ]);
  });

  it('does not split an equation that has no race factor', () => {
    expect(groupDrafts({ black: true }, { black: false }).allSeries).toHaveLength(1);
  });

  it('orders points by date and keeps both points of one date', () => {
    const { allSeries } = groupDrafts(
      { date: '2026-03-01' },
      { date: '2021-05-01' },
      { date: '2026-03-01' },
    );
    expect(allSeries[0]?.points.map(({ date }) => date)).toEqual([
      '2021-05-01',
      '2026-03-01',
      '2026-03-01',
    ]);
  });

  it('is empty without measurements', () => {
    expect(groupDrafts()).toEqual({ allSeries: [], latestSeries: null, latestStagedSeries: null });
  });
});

describe('latestSeries', () => {
  it('belongs to the latest measurement, staged or not', () => {
    const { latestSeries } = groupDrafts(
      { date: '2026-03-01', module: 'bmi', ...BODY },
      { date: '2025-03-01' },
    );
    expect(latestSeries?.equationId).toBe('bmi');
  });
});

describe('latestStagedSeries', () => {
  it('is not replaced by an older report entered later', () => {
    const { latestStagedSeries } = groupDrafts(
      { date: '2026-03-01', module: 'mayo' },
      { date: '2021-03-01' },
    );
    expect(latestStagedSeries).toMatchObject({
      equationId: 'mayo',
      lastPoint: { date: '2026-03-01' },
    });
  });

  it('follows the creation time within one date', () => {
    expect(groupDrafts({ module: 'mayo' }, { module: 'mdrd' }).latestStagedSeries?.equationId).toBe(
      'mdrd',
    );
  });

  it('is CKD-EPI 2021 Cr for Calculate all', () => {
    expect(
      groupDrafts({ module: 'all', cystatinMgL: 1, ...BODY }).latestStagedSeries?.equationId,
    ).toBe('ckdepi2021cr');
  });

  describe.each(['cockcroftGault', 'bmi', 'bsa'] as const)('with %s', (module) => {
    it('stays on the earlier staged result', () => {
      const { latestStagedSeries } = groupDrafts(
        { date: '2025-03-01' },
        { date: '2026-03-01', module, ...BODY },
      );
      expect(latestStagedSeries?.lastPoint.date).toBe('2025-03-01');
    });

    it('is null when nothing is staged', () => {
      expect(groupDrafts({ module, ...BODY }).latestStagedSeries).toBeNull();
    });
  });
});
