import { getBerlinDateTime, isSpecialActive, type Special } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { Illustration } from '@/components/illustration';
import { SplitRow } from '@/components/split-row';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { useNow } from '@/state/use-now';
import { useColors } from '@/theme/use-theme';

import { Price } from './price';

/** The active specials, or else the next one. */
export function VenueSpecials({ specials }: { specials: Special[] }): ReactElement[] {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const colors = useColors();
  const now = useNow();
  const activeSpecials = specials.filter((special) => isSpecialActive(special, now));
  const isActive = activeSpecials.length > 0;
  const upcomingSpecials = specials.filter((special) => new Date(special.startsAt) > now);

  return (isActive ? activeSpecials : upcomingSpecials.slice(0, 1)).map((special) => (
    <Card
      key={special.id}
      accessible
      variant="filled"
      style={isActive && { backgroundColor: colors.warningSurface }}
    >
      <Row gap="md">
        <Illustration name="tag" size={40} />
        <Column isFlexible>
          <SplitRow
            align="center"
            trailing={
              special.priceCents !== null && (
                <Price cents={special.priceCents} variant="cardTitle" />
              )
            }
          >
            <Text variant="label" color={isActive ? 'warning' : 'textSecondary'}>
              {isActive
                ? t('venue.specialUntil', { time: getBerlinDateTime(special.endsAt).time })
                : t('venue.specialFrom', { start: formatInstant(special.startsAt) })}
            </Text>
            <Text variant="button">{special.title}</Text>
            {special.details !== '' && (
              <Text variant="secondary" color={isActive ? 'text' : 'textSecondary'}>
                {special.details}
              </Text>
            )}
          </SplitRow>
        </Column>
      </Row>
    </Card>
  ));
}
