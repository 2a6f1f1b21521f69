import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdSettings } from '@/features/ads/AdSettings';
import { UnreadableSettingsNotice } from '@/features/unreadable/UnreadableSettingsNotice';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';
import { useSetting } from '@/storage/stores';
import { TabHeader } from '@/ui/layout/Header';
import { Screen, ScreenScrollView } from '@/ui/layout/Screen';
import { ListGroup } from '@/ui/ListGroup';
import { ActionRow } from '@/ui/ListRow';
import { ChoiceSheet } from '@/ui/overlay/ChoiceSheet';
import { Sheet } from '@/ui/overlay/Sheet';
import { SheetPage } from '@/ui/overlay/SheetPage';
import { Text } from '@/ui/Text';

import { AppearanceControls } from './AppearanceControls';
import { Disclaimer } from './Disclaimer';
import { AnalyticsOptOutRow, CreatinineUnitRow, UnitSystemRow } from './preferenceRows';
import { useUpdateSettings } from './useUpdateSettings';
import { version } from '../../../package.json';

const LANGUAGE_CHOICES = LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] }));

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const selectedLanguage = useSetting('language');
  const [openSheet, setOpenSheet] = useState<'language' | 'disclaimer' | null>(null);

  return (
    <Screen>
      <TabHeader title={t('tabs.settings')} />
      <ScreenScrollView>
        <UnreadableSettingsNotice />
        <ListGroup>
          <ActionRow
            icon={Languages}
            title={t('settings.language')}
            subtitle={LANGUAGE_NAMES[selectedLanguage]}
            onPress={() => setOpenSheet('language')}
          />
          <AppearanceControls />
        </ListGroup>
        <ListGroup title={t('settings.units')}>
          <UnitSystemRow />
          <CreatinineUnitRow />
        </ListGroup>
        <AdSettings />
        <ListGroup title={t('settings.dataAndPrivacy')}>
          <ActionRow
            icon={Archive}
            title={t('backup.title')}
            onPress={() => router.navigate('/backup')}
          />
          <AnalyticsOptOutRow icon={EyeOff} />
          <ActionRow
            icon={FileText}
            title={t('disclaimer.title')}
            onPress={() => setOpenSheet('disclaimer')}
          />
        </ListGroup>
        <Text size="label" color="textMuted" className="text-center">
          {t('settings.version', { version })}
        </Text>
      </ScreenScrollView>
      {openSheet === 'language' && (
        <ChoiceSheet
          title={t('settings.language')}
          choices={LANGUAGE_CHOICES}
          selectedValue={selectedLanguage}
          onSelect={(language) => updateSettings({ language })}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'disclaimer' && (
        <Sheet onDismiss={() => setOpenSheet(null)}>
          <SheetPage title={t('disclaimer.title')}>
            <Disclaimer isOutlined />
          </SheetPage>
        </Sheet>
      )}
    </Screen>
  );
}
