import { EQUATIONS } from '../modules';
import {
  EQUATION_IDS,
  type EquationId,
  type Inputs,
  type LocalDate,
  type Measurement,
  type Result,
} from '../types';
import { sortMeasurements } from './measurements';

export interface SeriesPoint {
  date: LocalDate;
  inputs: Inputs;
  result: Result;
}

/** Results that are comparable over time: one equation, with or without its race factor. */
export interface Series {
  id: string;
  equationId: EquationId;
  usesRaceFactor: boolean;
  /** Oldest first, and never empty. */
  points: SeriesPoint[];
  firstPoint: SeriesPoint;
  lastPoint: SeriesPoint;
}

export interface SeriesOverview {
  /** In the order of `EQUATION_IDS`. */
  allSeries: Series[];
  /** The series of the latest measurement's first result. */
  latestSeries: Series | null;
  /** The series whose last point is the latest staged result. */
  latestStagedSeries: Series | null;
}

export function usesRaceFactor(inputs: Inputs, equationId: EquationId): boolean {
  return inputs.black && EQUATIONS[equationId].hasRaceFactor;
}

/** Appends `point` to its series in `seriesById`, creating the series if needed. */
function appendPoint(seriesById: Map<string, Series>, point: SeriesPoint): Series {
  const equationId = point.result.module;
  const hasFactor = usesRaceFactor(point.inputs, equationId);
  const id = hasFactor ? `${equationId}:race` : equationId;
  const series = seriesById.get(id) ?? {
    id,
    equationId,
    usesRaceFactor: hasFactor,
    points: [],
    firstPoint: point,
    lastPoint: point,
  };
  seriesById.set(id, series);
  series.points.push(point);
  series.lastPoint = point;
  return series;
}

export function groupIntoSeries(measurements: readonly Measurement[]): SeriesOverview {
  const seriesById = new Map<string, Series>();
  let latestSeries: Series | null = null;
  let latestStagedSeries: Series | null = null;

  for (const { date, inputs, results } of sortMeasurements(measurements)) {
    // The first result represents the measurement; in Calculate all it is CKD-EPI 2021 Cr.
    const [series = null] = results.map((result) =>
      appendPoint(seriesById, { date, inputs, result }),
    );
    latestSeries = series;
    if (series?.lastPoint.result.stage) latestStagedSeries = series;
  }

  const allSeries = [...seriesById.values()].sort(
    (first, second) =>
      EQUATION_IDS.indexOf(first.equationId) - EQUATION_IDS.indexOf(second.equationId),
  );
  return { allSeries, latestSeries, latestStagedSeries };
}
