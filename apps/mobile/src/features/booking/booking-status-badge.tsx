import { type Booking, type BookingStatus, getEffectiveStatus } from '@restaurant-finder/domain';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { useNow } from '@/state/use-now';
import type { Tone } from '@/theme/colors';

export const STATUS_APPEARANCES: Record<BookingStatus, { tone: Tone; icon: LucideIcon }> = {
  pending: { tone: 'warning', icon: Clock },
  confirmed: { tone: 'success', icon: CircleCheck },
  declined: { tone: 'danger', icon: CircleX },
  cancelled: { tone: 'neutral', icon: CircleSlash },
  expired: { tone: 'neutral', icon: Hourglass },
};

export function BookingStatusBadge({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const status = getEffectiveStatus(booking, useNow());
  return <Badge {...STATUS_APPEARANCES[status]} label={t(`booking.status.${status}`)} />;
}
