import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EQUATIONS } from '@/domain/modules';
import { isImplausible } from '@/domain/quantities';
import type { Result } from '@/domain/types';
import { Message } from '@/ui/Message';

export function ImplausibleCaution({ results }: { results: Result[] }): ReactElement | null {
  const { t } = useTranslation();
  const needsCaution = results.some(({ module, value }) =>
    isImplausible(EQUATIONS[module].quantity, value),
  );
  return needsCaution ? <Message kind="caution">{t('result.implausible')}</Message> : null;
}
