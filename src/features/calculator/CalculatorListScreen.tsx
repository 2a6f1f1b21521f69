import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DEFAULT_MODULE_ID } from '@/domain/modules';
import { MODULE_IDS, type ModuleId } from '@/domain/types';
import { BrandMark } from '@/ui/BrandMark';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Screen, ScreenScrollView } from '@/ui/layout/Screen';
import { ListGroup } from '@/ui/ListGroup';
import { ActionRow } from '@/ui/ListRow';
import { CONSTRAINED_FONT_SCALE, Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { MODULE_ICONS } from './moduleIcons';

const TILE_MODULE_IDS: ModuleId[] = ['all', 'bmi', 'bsa'];
const ROW_MODULE_IDS = MODULE_IDS.filter(
  (moduleId) => moduleId !== DEFAULT_MODULE_ID && !TILE_MODULE_IDS.includes(moduleId),
);

function openCalculator(moduleId: ModuleId): void {
  router.navigate(`/calculator/${moduleId}`);
}

function FeaturedCard(): ReactElement {
  const { t } = useTranslation();
  const title = t(`modules.${DEFAULT_MODULE_ID}.title`);
  const subtitle = t(`modules.${DEFAULT_MODULE_ID}.subtitle`);
  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      onPress={() => openCalculator(DEFAULT_MODULE_ID)}
      className="flex-row items-center gap-3 rounded-card bg-brand px-5 py-[18px]"
    >
      <View className="flex-1">
        <Text size="caption" color="onBrandMuted">
          {t('home.featured')}
        </Text>
        <Text size="subtitle" font="bold" color="onBrand">
          {title}
        </Text>
        <Text size="caption" color="onBrandMuted">
          {subtitle}
        </Text>
      </View>
      <View className="h-12 w-12 items-center justify-center rounded-full bg-on-brand">
        <Icon icon={ArrowRight} size={22} color="brand" />
      </View>
    </Touchable>
  );
}

function ModuleTile({ moduleId }: { moduleId: ModuleId }): ReactElement {
  const { t } = useTranslation();
  const name = t(`modules.${moduleId}.shortName`);
  return (
    <Touchable label={name} onPress={() => openCalculator(moduleId)} className="max-w-full grow">
      <Card className="items-center gap-1 px-3 py-2.5">
        <Icon icon={MODULE_ICONS[moduleId]} size={22} color="primary" />
        <Text font="semibold" className="text-center">
          {name}
        </Text>
      </Card>
    </Touchable>
  );
}

export function CalculatorListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <View className="min-h-16 flex-row items-center gap-2.5 px-screen-margin">
        <BrandMark size={36} />
        <Text
          role="heading"
          size="title"
          font="bold"
          color="primary"
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
        >
          {t('app.name')}
        </Text>
      </View>
      <ScreenScrollView>
        <FeaturedCard />
        <View className="flex-row flex-wrap gap-2.5">
          {TILE_MODULE_IDS.map((moduleId) => (
            <ModuleTile key={moduleId} moduleId={moduleId} />
          ))}
        </View>
        <ListGroup title={t('home.moreEquations')}>
          {ROW_MODULE_IDS.map((moduleId) => (
            <ActionRow
              key={moduleId}
              icon={MODULE_ICONS[moduleId]}
              title={t(`modules.${moduleId}.title`)}
              subtitle={t(`modules.${moduleId}.subtitle`)}
              onPress={() => openCalculator(moduleId)}
            />
          ))}
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
