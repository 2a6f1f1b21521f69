import { createDateScale, createScale, type Position } from '@/domain/chart/projection';
import { createTimeTicks, type TickUnit } from '@/domain/chart/timeAxis';
import { createValueAxis } from '@/domain/chart/valueAxis';
import type { Series } from '@/domain/followUp/series';
import { EQUATIONS } from '@/domain/modules';
import type { LocalDate, Stage } from '@/domain/types';

export const GRAPH_HEIGHT = 208;
export const PLOT = { left: 34, top: 6, bottom: GRAPH_HEIGHT - 26 };

const POINT_INSET = 14;
const STAGE_LABEL_WIDTH = 26;

export interface GraphLayout {
  positions: Position[];
  bands: { stage: Stage; top: number; height: number }[];
  valueTicks: { value: number; y: number }[];
  dateTicks: { date: LocalDate; x: number; unit: TickUnit }[];
}

/** Projects a series onto a graph of `width` points. */
export function createGraphLayout(
  { equationId, points, firstPoint, lastPoint }: Series,
  width: number,
): GraphLayout {
  const valueAxis = createValueAxis(
    EQUATIONS[equationId].quantity,
    points.map(({ result }) => result.value),
  );
  const rightInset =
    POINT_INSET + (valueAxis.stageBands.length > 0 ? STAGE_LABEL_WIDTH : POINT_INSET);
  const scaleX = createDateScale(
    firstPoint.date,
    lastPoint.date,
    PLOT.left + POINT_INSET,
    width - rightInset,
  );
  const scaleY = createScale(valueAxis.range, PLOT.bottom, PLOT.top);
  const { unit, dates } = createTimeTicks(firstPoint.date, lastPoint.date);
  return {
    positions: points.map(({ date, result }) => ({ x: scaleX(date), y: scaleY(result.value) })),
    bands: valueAxis.stageBands.map(({ stage, min, max }) => ({
      stage,
      top: scaleY(max),
      height: scaleY(min) - scaleY(max),
    })),
    valueTicks: valueAxis.ticks.map((value) => ({ value, y: scaleY(value) })),
    dateTicks: dates.map((date) => ({ date, x: scaleX(date), unit })),
  };
}
