import type { Range } from '../limits';
import { EGFR, type Quantity } from '../quantities';
import type { Stage } from '../types';

export interface StageBand extends Range {
  stage: Stage;
}

export interface ValueAxis {
  range: Range;
  ticks: number[];
  /** Clipped to `range`. Empty unless the quantity is eGFR. */
  stageBands: StageBand[];
}

/** Stages apply to rounded values, so a band begins half a unit below its lowest whole number. */
const ROUNDING_OFFSET = 0.5;
const STAGE_STEP = 15;
const STAGE_MARGIN = 8;
/** Above this eGFR the stage boundaries are too close together to serve as ticks. */
const MAX_STAGE_TICK_RANGE = 180;
/** Rounding enlarges a step by less than 2.5 times, so 5 intervals leave at least two ticks. */
const MAX_INTERVAL_COUNT = 5;

/** The smallest of 1, 2, 5 or 10 times a power of ten that is at least `minStep`. */
function findRoundStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
}

function createRoundTicks({ min, max }: Range): number[] {
  const step = findRoundStep((max - min) / MAX_INTERVAL_COUNT);
  const firstIndex = Math.ceil(min / step);
  const tickCount = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step);
}

function createStageBands(range: Range): StageBand[] {
  return EGFR.bands
    .map((band, index) => ({
      stage: band.colorStage,
      min: Math.max(band.min - ROUNDING_OFFSET, range.min),
      max: Math.min((EGFR.bands[index + 1]?.min ?? Infinity) - ROUNDING_OFFSET, range.max),
    }))
    .filter(({ min, max }) => max > min);
}

/** Shows at least one stage step beyond the data, so that a small change does not look steep. */
function createEgfrAxis(data: Range): ValueAxis {
  const min = Math.max(0, Math.floor((data.min - STAGE_MARGIN) / STAGE_STEP - 1) * STAGE_STEP);
  const max = Math.ceil((data.max * 1.05 + STAGE_MARGIN) / STAGE_STEP + 1) * STAGE_STEP;
  const range = { min: Math.max(0, min - ROUNDING_OFFSET), max: max - ROUNDING_OFFSET };
  const boundaries = [...EGFR.bands.map((band) => band.min), EGFR.gaugeMax, EGFR.plausibleMax];
  const ticks =
    max > MAX_STAGE_TICK_RANGE
      ? createRoundTicks(range)
      : boundaries.filter((boundary) => boundary >= min && boundary <= max);
  return { range, ticks, stageBands: createStageBands(range) };
}

export function createValueAxis(quantity: Quantity, values: readonly number[]): ValueAxis {
  const data = { min: Math.min(...values), max: Math.max(...values) };
  if (quantity === EGFR) return createEgfrAxis(data);

  const margin = Math.max((data.max - data.min) / 4, quantity.gaugeMax / 15);
  const range = { min: Math.max(0, data.min - margin), max: data.max + margin };
  return { range, ticks: createRoundTicks(range), stageBands: [] };
}
