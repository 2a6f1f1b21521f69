import type { TFunction } from 'i18next';

import type { FormatDecimal } from '@/domain/form/decimal';
import { FIELD_BY_TEXT_KEY, type FormState, type TextKey } from '@/domain/form/formState';
import { AGE_RANGE, HEIGHT_RANGE_FEET, type Range } from '@/domain/limits';
import { INCHES_PER_FOOT } from '@/domain/units';
import { getDisplayedRange } from '@/i18n/describeFieldError';
import type { TextFieldProps } from '@/ui/form/TextField';

type TextInputDescription = Pick<
  TextFieldProps,
  'label' | 'aria-label' | 'isLabelHidden' | 'unit' | 'placeholder' | 'inputMode'
>;

/** The label, unit, keypad and range placeholder of one text input. */
export function describeTextInput(
  key: TextKey,
  form: FormState,
  { t, formatDecimal }: { t: TFunction; formatDecimal: FormatDecimal },
): TextInputDescription {
  const field = FIELD_BY_TEXT_KEY[key];
  const label = t(`fields.${field}`);
  const formatRange = ({ min, max }: Range): string =>
    `${formatDecimal(min, 0, 1)}–${formatDecimal(max, 0, 1)}`;

  if (field === 'ageYears') {
    return {
      label,
      unit: t('units.years'),
      placeholder: formatRange(AGE_RANGE),
      inputMode: 'numeric',
    };
  }
  if (key === 'inches') {
    const placeholder = formatRange({ min: 0, max: INCHES_PER_FOOT - 1 });
    return {
      label: t('fields.inches'),
      isLabelHidden: true,
      unit: t('units.inches'),
      placeholder,
      inputMode: 'decimal',
    };
  }
  if (key === 'height' && form.unitSystem === 'imperial') {
    return {
      label,
      'aria-label': t('fields.feet'),
      unit: t('units.feet'),
      placeholder: formatRange(HEIGHT_RANGE_FEET),
      inputMode: 'numeric',
    };
  }
  const range = getDisplayedRange(field, form);
  // The creatinine input has a unit toggle in place of a unit label.
  return {
    label,
    unit: key === 'creatinine' ? undefined : range.unit,
    placeholder: formatRange(range),
    inputMode: 'decimal',
  };
}
