import type { BookingType } from '@restaurant-finder/domain';
import type { LucideIcon } from 'lucide-react-native';

import { areaIcons } from './area-icons';

export const bookingTypeIcons: Record<BookingType, LucideIcon> = {
  table: areaIcons.restaurant,
  lodging: areaIcons.guesthouse,
  catering: areaIcons.catering,
  event_room: areaIcons.event_room,
};
