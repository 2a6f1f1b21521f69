import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

export function Disclaimer({ isOutlined }: { isOutlined?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup isOutlined={isOutlined}>
      <ListRow
        icon={Stethoscope}
        title={t('disclaimer.informationTitle')}
        subtitle={t('disclaimer.informationBody')}
      />
      <ListRow
        icon={User}
        title={t('disclaimer.adultsTitle')}
        subtitle={t('disclaimer.adultsBody')}
      />
      <ListRow
        icon={Lock}
        title={t('disclaimer.privacyTitle')}
        subtitle={t('disclaimer.privacyBody')}
      />
    </ListGroup>
  );
}
