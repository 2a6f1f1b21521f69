import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { getModuleDefinition } from '@/domain/modules';
import type { ModuleId } from '@/domain/types';
import { Icon } from '@/ui/Icon';
import { Message } from '@/ui/Message';
import { Sheet } from '@/ui/overlay/Sheet';
import { SheetPage } from '@/ui/overlay/SheetPage';
import { showToast } from '@/ui/overlay/Toast';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { EQUATION_INFO, type Reference } from './equationInfo';
import { Formula } from './Formula';

function ReferenceLink({ citation, url }: Reference): ReactElement {
  const { t } = useTranslation();
  if (url === undefined)
    return (
      <Text color="textMuted" className="pt-1">
        {citation}
      </Text>
    );
  return (
    <Touchable
      role="link"
      label={citation}
      feedback="opacity"
      className="flex-row items-center gap-3"
      onPress={() =>
        Linking.openURL(url).catch(() => showToast(t('info.linkFailed'), { isError: true }))
      }
    >
      <Text size="caption" font="semibold" color="primary" className="flex-1">
        {citation}
      </Text>
      <Icon icon={ExternalLink} size={16} color="primary" />
    </Touchable>
  );
}

export function InfoSheet({
  moduleId,
  onDismiss,
}: {
  moduleId: ModuleId;
  onDismiss: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { equationIds } = getModuleDefinition(moduleId);
  const limits = new Set(equationIds.flatMap((equationId) => EQUATION_INFO[equationId].limits));
  const references = new Set(
    equationIds.flatMap((equationId) => EQUATION_INFO[equationId].references),
  );

  return (
    <Sheet onDismiss={onDismiss}>
      <SheetPage
        title={t(`modules.${moduleId}.shortName`)}
        footer={<Message>{t('disclaimer.short')}</Message>}
      >
        <Text color="textMuted">{t(`modules.${moduleId}.summary`)}</Text>
        {equationIds.map((equationId) => (
          <Formula key={equationId} equationId={equationId} showsName={equationIds.length > 1} />
        ))}
        <View className="gap-1.5">
          <Text role="heading" size="rowTitle" font="semibold">
            {t('info.limits')}
          </Text>
          {[...limits].map((limit) => (
            <Text key={limit} color="textMuted">
              {t(`info.limitTexts.${limit}`)}
            </Text>
          ))}
        </View>
        <View>
          <Text role="heading" size="rowTitle" font="semibold">
            {t('info.references')}
          </Text>
          {[...references].map((reference) => (
            <ReferenceLink key={reference.citation} {...reference} />
          ))}
        </View>
      </SheetPage>
    </Sheet>
  );
}
