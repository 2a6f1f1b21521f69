import { useNavigation } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import moment from 'moment';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useTrackEvent } from '@/features/analytics/useTrackEvent';
import { useUpdateSettings } from '@/features/settings/useUpdateSettings';
import { useFormatter } from '@/i18n/formatter';
import { useServices } from '@/services/context';
import { Spinner } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { ListGroup } from '@/ui/ListGroup';
import { ActionRow, ListRow } from '@/ui/ListRow';
import { showToast } from '@/ui/overlay/Toast';

import { playRewardedAd } from './playRewardedAd';
import { useAdsSuppressedUntil } from './useAdsSuppressedUntil';

const REWARD_HOURS = 24;

function RemoveAdsRow(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { ads } = useServices();
  const navigation = useNavigation();
  const trackEvent = useTrackEvent();
  const updateSettings = useUpdateSettings();
  const suppressedUntil = useAdsSuppressedUntil();
  const [status, setStatus] = useState<'removeHint' | 'loading' | 'unavailable'>('removeHint');

  async function watchAd(): Promise<void> {
    setStatus('loading');
    // An ad that finishes loading after the user has left Settings must not interrupt them.
    const outcome = await playRewardedAd(ads, navigation.isFocused);
    if (outcome === 'completed') {
      updateSettings({ adsSuppressedUntil: moment().add(REWARD_HOURS, 'hours').toISOString() });
    }
    if (outcome === 'unavailable') AccessibilityInfo.announceForAccessibility(t('ads.unavailable'));
    setStatus(outcome === 'unavailable' ? 'unavailable' : 'removeHint');
    trackEvent('rewarded_result', { outcome });
  }

  if (suppressedUntil !== null) {
    const subtitle = t('ads.offUntil', { time: formatDate(suppressedUntil, 'dateTime') });
    return (
      <ListRow
        icon={CirclePlay}
        title={t('ads.remove')}
        subtitle={subtitle}
        trailing={<Icon icon={CircleCheck} color="primary" />}
      />
    );
  }
  return (
    <ActionRow
      icon={CirclePlay}
      title={t('ads.remove')}
      subtitle={t(`ads.${status}`)}
      subtitleColor={status === 'unavailable' ? 'error' : 'textMuted'}
      trailing={status === 'loading' ? <Spinner /> : undefined}
      isDisabled={status === 'loading'}
      onPress={watchAd}
    />
  );
}

export function AdSettings(): ReactElement {
  const { t } = useTranslation();
  const { ads } = useServices();
  const [hasPrivacyOptions, setHasPrivacyOptions] = useState(false);

  useEffect(() => {
    void ads.isPrivacyOptionsRequired().then(setHasPrivacyOptions);
  }, [ads]);

  function showPrivacyOptions(): void {
    ads.showPrivacyOptions().catch(() => showToast(t('ads.privacyUnavailable'), { isError: true }));
  }

  return (
    <ListGroup>
      <RemoveAdsRow />
      {hasPrivacyOptions && (
        <ActionRow
          icon={ShieldCheck}
          title={t('ads.privacyOptions')}
          onPress={showPrivacyOptions}
        />
      )}
    </ListGroup>
  );
}
