import { createSampleHistories } from '../../dev/sampleData';
import { TODAY, type App, type LaunchOptions } from '../support/App';

/** One screen in one state. Screenshots, the accessibility audit and the layout audit share them. */
export interface Scene extends LaunchOptions {
  name: string;
  /** Also captured and audited at every window size, in English, German and Turkish. */
  isMain?: boolean;
  arrange?: (app: App) => Promise<unknown>;
}

export const SAMPLE_HISTORIES = createSampleHistories('small', TODAY);
export const FEMALE_50 = { ageYears: '50', sex: 'female', creatinineMgDl: '1.0' };
