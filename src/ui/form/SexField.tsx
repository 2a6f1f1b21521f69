import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SEXES, type Sex } from '@/domain/types';

import { SegmentedControl } from '../SegmentedControl';
import { FieldLabel } from './FieldLabel';

interface SexFieldProps {
  sex: Sex | null;
  onSelect: (sex: Sex) => void;
  isDisabled?: boolean;
}

export function SexField({ sex, onSelect, isDisabled }: SexFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <FieldLabel>{t('fields.sex')}</FieldLabel>
      <SegmentedControl
        label={t('fields.sex')}
        values={SEXES}
        selectedValue={sex}
        onSelect={onSelect}
        getLabel={(value) => t(`sex.${value}`)}
        isDisabled={isDisabled}
        className="min-h-input"
      />
    </View>
  );
}
