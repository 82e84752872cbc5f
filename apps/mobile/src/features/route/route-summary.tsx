import type { Route } from '@restaurant-finder/domain';
import type { TFunction } from 'i18next';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { joinParts } from '@/i18n/format-dates';
import { useFormat } from '@/i18n/use-format';

import { useRemainingShare } from './use-remaining-share';
import type { RouteNavigation } from './use-route-navigation';

interface RouteSummaryProps {
  route: Route;
  venueCount: number | undefined;
  navigation: RouteNavigation;
}

function formatDuration(seconds: number, t: TFunction): string {
  const totalMinutes = Math.round(seconds / 60);
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) return t('route.minutes', { minutes });
  return minutes === 0
    ? t('route.hours', { hours })
    : t('route.hoursAndMinutes', { hours, minutes });
}

export function RouteSummary({ route, venueCount, navigation }: RouteSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const remainingShare = useRemainingShare(route, navigation.progress?.position);
  const duration = formatDuration(route.durationSeconds * remainingShare, t);
  const countLabel =
    venueCount !== undefined &&
    t(navigation.progress ? 'route.venuesAhead' : 'route.venueCount', { count: venueCount });
  return (
    <Row gap="md" isInset>
      <Column isFlexible>
        <Text role="heading" variant="section" isTabular maxFontSizeMultiplier={1.4}>
          {joinParts(duration, formatDistance(route.distanceMeters * remainingShare))}
        </Text>
        <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {joinParts(route.kind === 'straight_line' && t('route.straightLine'), countLabel)}
        </Text>
      </Column>
      {navigation.progress ? (
        <Button isCompact variant="secondary" label={t('route.stop')} onPress={navigation.stop} />
      ) : (
        <Button
          isCompact
          icon={Navigation}
          label={t('route.navigate')}
          isBusy={navigation.isStarting}
          onPress={navigation.start}
        />
      )}
    </Row>
  );
}
