import Share from 'lucide-react-native/icons/share';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Series } from '@/domain/followUp/series';
import { useShareImage } from '@/features/sharing/ImageShareProvider';
import { SHARED_IMAGE_WIDTH, SharedImage } from '@/features/sharing/SharedImage';
import { useDescribeInputs } from '@/i18n/describeInputs';
import { joinFacts, useFormatter } from '@/i18n/formatter';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { SwitchRow } from '@/ui/ListRow';
import { Message } from '@/ui/Message';
import { useCloseSheet } from '@/ui/overlay/Sheet';
import { SheetPage } from '@/ui/overlay/SheetPage';
import { SPACING } from '@/ui/theme/tokens';

import { describeRecordCount } from '../describeIndividual';
import { TrendCard } from './TrendCard';

function GraphImage({ series, label }: { series: Series; label: string | null }): ReactElement {
  const { t } = useTranslation();
  const { formatEquationName } = useFormatter();
  const describeInputs = useDescribeInputs();
  return (
    <SharedImage
      title={formatEquationName(series.equationId, series.usesRaceFactor)}
      subtitle={joinFacts(label, describeRecordCount(series.points.length, t))}
      inputsTitle={t('sharing.latestInputs')}
      inputs={describeInputs(series.equationId, series.lastPoint.inputs)}
    >
      <TrendCard
        headlineSeries={series}
        graphedSeries={series}
        width={SHARED_IMAGE_WIDTH - 2 * SPACING.screenMargin}
      />
    </SharedImage>
  );
}

export function ShareGraphPage({ series, label }: { series: Series; label: string }): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const shareImage = useShareImage();
  const [includesLabel, setIncludesLabel] = useState(false);

  function shareGraph(): void {
    shareImage({
      kind: 'graph',
      image: <GraphImage series={series} label={includesLabel ? label : null} />,
    });
  }

  return (
    <SheetPage
      title={t('sharing.graphTitle')}
      footer={
        <Button
          label={t('sharing.shareImage')}
          icon={Share}
          onPress={() => closeSheet(shareGraph)}
        />
      }
    >
      <ListGroup isOutlined>
        <SwitchRow
          icon={User}
          title={t('sharing.includeLabel')}
          subtitle={label}
          isChecked={includesLabel}
          onPress={() => setIncludesLabel(!includesLabel)}
        />
      </ListGroup>
      <Message>{t('sharing.notesExcluded')}</Message>
    </SheetPage>
  );
}
