import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnreadableSettingsNotice } from '@/features/unreadable/UnreadableSettingsNotice';
import { BrandMark } from '@/ui/BrandMark';
import { Button } from '@/ui/Button';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/layout/Screen';
import { ListGroup } from '@/ui/ListGroup';
import { CONSTRAINED_FONT_SCALE, Text } from '@/ui/Text';

import { Disclaimer } from './Disclaimer';
import { AnalyticsOptOutRow, CreatinineUnitRow } from './preferenceRows';
import { useUpdateSettings } from './useUpdateSettings';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <Screen>
      <ScreenScrollView>
        <View className="gap-1.5 pb-2 pt-7">
          <BrandMark size={68} />
          <Text
            role="heading"
            size="title"
            font="bold"
            maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
            className="pt-3"
          >
            {t('welcome.title')}
          </Text>
          <Text color="textMuted">{t('welcome.subtitle')}</Text>
        </View>
        <UnreadableSettingsNotice />
        <Disclaimer />
        <ListGroup>
          <CreatinineUnitRow />
          <AnalyticsOptOutRow />
        </ListGroup>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('welcome.accept')}
          onPress={() => updateSettings({ disclaimerAcceptedAt: new Date().toISOString() })}
        />
      </ScreenFooter>
    </Screen>
  );
}
