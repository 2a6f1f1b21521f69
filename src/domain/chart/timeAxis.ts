import moment from 'moment';

import { LOCAL_DATE_FORMAT } from '../dates';
import type { LocalDate } from '../types';

export type TickUnit = 'year' | 'month' | 'day';

interface TimeTicks {
  unit: TickUnit;
  dates: LocalDate[];
}

/** Year labels are the shortest, so more of them fit. */
const MAX_TICK_COUNTS: Record<TickUnit, number> = { year: 5, month: 3, day: 3 };

function createTicks(firstDate: LocalDate, lastDate: LocalDate, unit: TickUnit): TimeTicks {
  const firstTick = moment(firstDate).subtract(1, 'day').startOf(unit).add(1, unit);
  const boundaryCount = Math.floor(moment(lastDate).endOf('day').diff(firstTick, unit, true)) + 1;
  const step = Math.max(1, Math.ceil(boundaryCount / MAX_TICK_COUNTS[unit]));
  const dates = Array.from({ length: Math.ceil(boundaryCount / step) }, (_, index) =>
    firstTick
      .clone()
      .add(index * step, unit)
      .format(LOCAL_DATE_FORMAT),
  );
  return { unit, dates };
}

/** Ticks at the boundaries of the coarsest calendar unit that has at least two in the period. */
export function createTimeTicks(firstDate: LocalDate, lastDate: LocalDate): TimeTicks {
  for (const unit of ['year', 'month'] as const) {
    const ticks = createTicks(firstDate, lastDate, unit);
    if (ticks.dates.length >= 2) return ticks;
  }
  return createTicks(firstDate, lastDate, 'day');
}
