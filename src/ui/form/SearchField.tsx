import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { TextField } from './TextField';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('followUp.search')}
      isLabelHidden
      placeholder={t('followUp.search')}
      value={query}
      onChangeText={onChangeQuery}
      enterKeyHint="search"
      autoCapitalize="none"
      leading={
        <View className="pl-3.5">
          <Icon icon={Search} size={18} color="textMuted" />
        </View>
      }
      trailing={
        query !== '' && (
          <IconButton
            label={t('followUp.clearSearch')}
            icon={X}
            color="textMuted"
            onPress={() => onChangeQuery('')}
          />
        )
      }
    />
  );
}
