import type { Booking } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile, ActionTiles } from '@/components/action-tiles';
import { Button } from '@/components/button';
import { Row } from '@/components/stack';
import { useLinks } from '@/components/use-links';

import { useAddToCalendar } from '../use-add-to-calendar';

const MIN_TILE_COUNT = 3;

/** The actions that leave a booking's status unchanged: tiles, or buttons if there are few. */
export function BookingShortcuts({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const links = useLinks();
  const addToCalendar = useAddToCalendar(booking);
  const { venue } = booking;
  const isGuest = booking.viewerRole === 'guest';
  const otherPartyPhone = isGuest ? venue.phone : booking.contactPhone;
  const shortcuts = [
    otherPartyPhone !== null && {
      icon: Phone,
      label: t('venue.call'),
      onPress: () => links.callPhoneNumber(otherPartyPhone),
    },
    isGuest && {
      icon: Navigation,
      label: t('venue.directions'),
      onPress: () => links.openDirections(venue),
    },
    booking.status === 'confirmed' && {
      icon: CalendarPlus,
      label: t('booking.form.calendar'),
      onPress: addToCalendar,
    },
    isGuest &&
      venue.id !== null && {
        icon: Store,
        label: t('booking.detail.showVenue'),
        onPress: () => router.navigate(`/venues/${venue.id}`),
      },
  ].filter((shortcut) => shortcut !== false);

  if (shortcuts.length === 0) return null;
  if (shortcuts.length < MIN_TILE_COUNT) {
    return (
      <Row gap="sm" align="stretch">
        {shortcuts.map((shortcut) => (
          <Button key={shortcut.label} variant="secondary" isCompact isFlexible {...shortcut} />
        ))}
      </Row>
    );
  }
  return (
    <ActionTiles>
      {shortcuts.map((shortcut) => (
        <ActionTile key={shortcut.label} {...shortcut} />
      ))}
    </ActionTiles>
  );
}
