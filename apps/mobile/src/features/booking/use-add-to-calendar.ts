import type { Booking } from '@restaurant-finder/domain';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { useLinks } from '@/components/use-links';
import { formatAddress } from '@/i18n/format-address';
import { joinParts } from '@/i18n/format-dates';

import { useBookingLabels } from './use-booking-labels';

/** Returns a function that opens the system's event form for `booking`. */
export function useAddToCalendar(booking: Booking): () => Promise<void> {
  const { t } = useTranslation();
  const { calendar, alert, toast } = useAdapters();
  const links = useLinks();
  const { scope } = useBookingLabels(booking);
  const { venue, viewerRole, contactName, contactPhone } = booking;
  const isGuest = viewerRole === 'guest';

  async function offerSettings(): Promise<void> {
    const confirmation = {
      title: t('booking.detail.calendarDenied'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.cancel'),
    };
    if (await alert.confirm(confirmation)) links.openSettings();
  }

  return async () => {
    try {
      const result = await calendar.addEvent({
        title: joinParts(t(`booking.types.${booking.type}`), isGuest ? venue.name : contactName),
        startsAt: new Date(booking.startsAt),
        endsAt: new Date(booking.endsAt),
        location: formatAddress(venue),
        notes: joinParts(scope, isGuest ? venue.phone : contactPhone),
      });
      if (result === 'permission_denied') await offerSettings();
    } catch {
      toast.show(t('common.linkUnavailable'), 'error');
    }
  };
}
