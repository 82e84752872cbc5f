import { MAX_RADIUS_KM } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { useFormat } from '@/i18n/use-format';

import type { Segment } from './segments';

interface WhatsOnEmptyStateProps {
  segment: Segment;
  radiusKm: number | undefined;
  onWiden: (radiusKm: number) => void;
  /** Given if specials start later today. */
  onShowLater: (() => void) | undefined;
}

export function WhatsOnEmptyState({
  segment,
  radiusKm,
  onWiden,
  onShowLater,
}: WhatsOnEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const { formatRadius } = useFormat();

  function getNextStep(): { label: string; onPress: () => void } {
    if (segment === 'now' && onShowLater)
      return { label: t('whatsOn.seeLater'), onPress: onShowLater };
    if (radiusKm === MAX_RADIUS_KM)
      return { label: t('discover.changeLocation'), onPress: () => router.push('/towns') };
    return {
      label: t('discover.empty.widen', { radius: formatRadius(MAX_RADIUS_KM) }),
      onPress: () => onWiden(MAX_RADIUS_KM),
    };
  }

  return (
    <EmptyState
      illustration={segment === 'events' ? 'calendar' : 'tag'}
      title={t(`whatsOn.empty.${segment}.title`)}
      message={t(`whatsOn.empty.${segment}.message`)}
      action={getNextStep()}
    />
  );
}
