// The current API opens the form only with a calendar permission; the legacy API needs none.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarAdapter } from '../calendar';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

function isPermissionRequired(): boolean {
  return (
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  );
}

export const nativeCalendar: CalendarAdapter = {
  async addEvent({ startsAt, endsAt, ...details }) {
    if (isPermissionRequired()) {
      const { granted } = await requestCalendarPermissionsAsync();
      if (!granted) return 'permission_denied';
    }
    await createEventInCalendarAsync({ ...details, startDate: startsAt, endDate: endsAt });
    return 'presented';
  },
};
