import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EQUATIONS } from '@/domain/modules';
import { SEXES, type EquationId } from '@/domain/types';
import { useFormatter } from '@/i18n/formatter';
import { Text } from '@/ui/Text';

import { EQUATION_INFO } from './equationInfo';

/** Splitting on this puts the exponents at the odd indexes. */
const EXPONENT_PATTERN = /\^\[(.+?)\]/;
const DECIMAL_PATTERN = /\d+\.(\d+)/g;

export function Formula({
  equationId,
  showsName,
}: {
  equationId: EquationId;
  showsName: boolean;
}): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatDecimal } = useFormatter();
  const { formula, constants } = EQUATION_INFO[equationId];
  const { fields } = EQUATIONS[equationId];

  function localizeText(template: string): string {
    const words = t('info.formula', { returnObjects: true });
    return i18n.services.interpolator
      .interpolate(template, words, i18n.language, {})
      .replace(DECIMAL_PATTERN, (number, decimals: string) =>
        formatDecimal(Number(number), decimals.length),
      );
  }

  const legend = [
    ...(constants ? SEXES.map((sex) => `${t(`sex.${sex}`)}: ${localizeText(constants[sex])}`) : []),
    ...(fields.includes('creatinineMgDl') ? [t('info.formula.creatinine')] : []),
    ...(fields.includes('cystatinMgL') ? [t('info.formula.cystatin')] : []),
  ];

  return (
    <View className="gap-1 rounded-input bg-surface-muted p-3.5">
      {showsName && (
        <Text size="caption" font="bold" color="primary">
          {t(`modules.${equationId}.shortName`)}
        </Text>
      )}
      {formula.map(localizeText).map((line) => (
        <View
          key={line}
          accessible
          role="math"
          aria-label={line}
          className="flex-row flex-wrap items-start"
        >
          {line.split(EXPONENT_PATTERN).map((part, index) => (
            <Text
              key={index}
              font="semibold"
              size={index % 2 === 1 ? 'label' : 'body'}
              className={index % 2 === 1 ? '-mt-px pl-px' : 'shrink'}
            >
              {part}
            </Text>
          ))}
        </View>
      ))}
      {legend.length > 0 && (
        <Text size="caption" color="textMuted" className="pt-1">
          {legend.join('\n')}
        </Text>
      )}
    </View>
  );
}
