import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { formatInputTexts } from '@/domain/form/formState';
import { getModuleDefinition } from '@/domain/modules';
import type { Field, Inputs, ModuleId, UnitSystem } from '@/domain/types';
import { useSetting } from '@/storage/stores';

import { joinValueAndUnit, useFormatter, type Formatter } from './formatter';

export const CYSTATIN_UNIT = 'mg/L';
export const METRIC_HEIGHT_UNIT = 'cm';
export const WEIGHT_UNITS: Record<UnitSystem, string> = { metric: 'kg', imperial: 'lb' };

export interface InputDescription {
  field: Field | 'black';
  label: string;
  text: string;
}

export function formatFeetAndInches(feet: string, inches: string, t: TFunction): string {
  return `${joinValueAndUnit(feet, t('units.feet'))} ${joinValueAndUnit(inches, t('units.inches'))}`;
}

/** The entered values of `moduleId`, each with its label and unit, in form order. */
function describeInputs(
  moduleId: ModuleId,
  inputs: Inputs,
  { t, formatter, unitSystem }: { t: TFunction; formatter: Formatter; unitSystem: UnitSystem },
): InputDescription[] {
  const texts = formatInputTexts(inputs, unitSystem, formatter.formatDecimal);

  function formatField(field: Field): string {
    switch (field) {
      case 'ageYears':
        return t('units.ageValue', { age: texts.age });
      case 'sex':
        return inputs.sex ? t(`sex.${inputs.sex}`) : '';
      case 'creatinineMgDl':
        return joinValueAndUnit(texts.creatinine, inputs.creatinineEnteredUnit);
      case 'cystatinMgL':
        return joinValueAndUnit(texts.cystatin, CYSTATIN_UNIT);
      case 'weightKg':
        return joinValueAndUnit(texts.weight, WEIGHT_UNITS[unitSystem]);
      case 'heightCm':
        return unitSystem === 'imperial'
          ? formatFeetAndInches(texts.height, texts.inches, t)
          : joinValueAndUnit(texts.height, METRIC_HEIGHT_UNIT);
    }
  }

  const { fields, hasRaceToggle } = getModuleDefinition(moduleId);
  const descriptions: InputDescription[] = fields
    .filter((field) => inputs[field] !== null)
    .map((field) => ({ field, label: t(`fields.${field}`), text: formatField(field) }));
  if (hasRaceToggle) {
    const text = t(inputs.black ? 'result.raceFactorApplied' : 'result.raceFactorNotApplied');
    descriptions.push({ field: 'black', label: t('fields.black'), text });
  }
  return descriptions;
}

export function useDescribeInputs(): (moduleId: ModuleId, inputs: Inputs) => InputDescription[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const unitSystem = useSetting('unitSystem');
  return (moduleId, inputs) => describeInputs(moduleId, inputs, { t, formatter, unitSystem });
}
