import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IndividualHistory } from '@/domain/types';
import { ListGroup } from '@/ui/ListGroup';
import { ActionRow } from '@/ui/ListRow';
import { useCloseSheet } from '@/ui/overlay/Sheet';
import { SheetPage } from '@/ui/overlay/SheetPage';

import { useDeletion } from '../useDeletion';

export function IndividualMenuPage({ history }: { history: IndividualHistory }): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { confirmAndDeleteIndividual } = useDeletion();
  const { id, label } = history.individual;

  async function deleteAndLeave(): Promise<void> {
    if (await confirmAndDeleteIndividual(history)) router.dismissTo('/follow-up');
  }

  return (
    <SheetPage title={label}>
      <ListGroup isOutlined>
        <ActionRow
          icon={Pencil}
          title={t('individual.edit')}
          onPress={() => closeSheet(() => router.navigate(`/individual/${id}/edit`))}
        />
        <ActionRow
          icon={Trash}
          title={t('individual.delete')}
          titleColor="error"
          trailing={null}
          onPress={() => closeSheet(deleteAndLeave)}
        />
      </ListGroup>
    </SheetPage>
  );
}
