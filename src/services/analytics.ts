import type { ModuleId } from '@/domain/types';

import type { RewardedOutcome } from './ads';

export type ShareKind = 'result' | 'graph';

/** The allowlist of events and props. It has no label, id, age, sex, value or stage. */
export interface AnalyticsEvents {
  calc_done: { module: ModuleId };
  saved: { module: ModuleId };
  shared: { kind: ShareKind };
  rewarded_result: { outcome: RewardedOutcome | 'unavailable' };
}

export interface Analytics {
  /** Returns immediately and never throws. */
  track<Event extends keyof AnalyticsEvents>(event: Event, props: AnalyticsEvents[Event]): void;
}
