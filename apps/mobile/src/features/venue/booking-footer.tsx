import { BOOKING_TYPES, type BookingType, type VenueDetail } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { ListGroup, ListRow } from '@/components/list-group';
import { Sheet } from '@/components/sheet';
import { Row } from '@/components/stack';
import { useIsOffline } from '@/state/use-connection';
import { bookingTypeIcons } from '@/theme/booking-type-icons';

/** One button for each booking type. Past two types, the further ones move into a sheet. */
export function BookingFooter({ venue }: { venue: VenueDetail }): ReactElement | null {
  const { t } = useTranslation();
  const isDisabled = useIsOffline() || venue.status !== 'published';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [mainType, ...otherTypes] = BOOKING_TYPES.filter((type) =>
    venue.bookingTypes.includes(type),
  );
  if (!mainType) return null;

  function openForm(type: BookingType): void {
    setIsSheetOpen(false);
    router.navigate(`/venues/${venue.id}/book?type=${type}`);
  }

  return (
    <Footer>
      <Row gap="md" align="stretch">
        {otherTypes.length > 1 ? (
          <Button
            variant="secondary"
            isFlexible
            isDisabled={isDisabled}
            label={t('booking.requestOther')}
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          otherTypes.map((type) => (
            <Button
              key={type}
              variant="secondary"
              isFlexible
              isDisabled={isDisabled}
              label={t(`booking.request.${type}`)}
              onPress={() => openForm(type)}
            />
          ))
        )}
        <Button
          isFlexible
          isDisabled={isDisabled}
          label={t(`booking.request.${mainType}`)}
          onPress={() => openForm(mainType)}
        />
      </Row>
      {isSheetOpen && (
        <Sheet title={t('booking.requestOther')} onClose={() => setIsSheetOpen(false)}>
          <ListGroup>
            {otherTypes.map((type) => (
              <ListRow
                key={type}
                icon={bookingTypeIcons[type]}
                label={t(`booking.request.${type}`)}
                onPress={() => openForm(type)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </Footer>
  );
}
