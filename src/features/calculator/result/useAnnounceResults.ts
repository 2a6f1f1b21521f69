import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Result } from '@/domain/types';
import { joinFacts, useFormatter } from '@/i18n/formatter';

import { useDebouncedEffect } from '../useDebouncedEffect';
import { describeResult } from './describeResult';

/** Changes exactly when a result does. Null without results. */
export function getResultsKey(results: Result[]): string | null {
  return results.length === 0 ? null : results.map(({ value }) => value).join();
}

export function useAnnounceResults(results: Result[]): void {
  const { t } = useTranslation();
  const formatter = useFormatter();

  useDebouncedEffect(getResultsKey(results), () => {
    const sentences = results.map((result) => {
      const { title, detail, caution } = describeResult(result, t, formatter);
      return joinFacts(
        t(`modules.${result.module}.shortName`),
        formatter.formatResultWithUnit(result),
        title,
        caution ?? detail,
      );
    });
    AccessibilityInfo.announceForAccessibility(sentences.join('\n'));
  });
}
