import { getBerlinDate, getBerlinDateTime, type VenueEvent } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTile } from '@/components/date-tile';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { RemotePhoto } from '@/components/venue/remote-photo';
import { joinParts } from '@/i18n/format-dates';
import { useFormat } from '@/i18n/use-format';
import { radius } from '@/theme/tokens';

export function EventList({
  events,
  isRestricted,
}: {
  events: VenueEvent[];
  isRestricted: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatInstant, formatPrice } = useFormat();

  function describeEvent({ startsAt, endsAt, priceCents }: VenueEvent): string {
    const endsSameDay = endsAt !== null && getBerlinDate(endsAt) === getBerlinDate(startsAt);
    const end =
      endsAt &&
      (endsSameDay ? `–${getBerlinDateTime(endsAt).time}` : ` – ${formatInstant(endsAt)}`);
    const price =
      priceCents !== null && (priceCents === 0 ? t('venue.free') : formatPrice(priceCents));
    return joinParts(formatInstant(startsAt) + (end ?? ''), price);
  }

  return (
    <Column gap="screen">
      {events.map((event) => (
        <Column key={event.id} accessible gap="md">
          {event.photo && (
            <RemotePhoto
              photo={event.photo}
              size="thumbnail"
              isRestricted={isRestricted}
              style={{ aspectRatio: 2.2, borderRadius: radius.card }}
            />
          )}
          <Row gap="md" align="flex-start">
            <DateTile date={getBerlinDate(event.startsAt)} caption="shortMonth" />
            <Column isFlexible>
              <Text variant="bodyStrong">{event.title}</Text>
              <Text variant="secondary">{describeEvent(event)}</Text>
              {event.description !== '' && (
                <Text variant="secondary" color="textSecondary">
                  {event.description}
                </Text>
              )}
            </Column>
          </Row>
        </Column>
      ))}
    </Column>
  );
}
