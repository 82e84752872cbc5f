import type { hours as german } from '../de/hours';

export const hours: typeof german = {
  open: 'Open now',
  closesSoon: 'Closes soon',
  closed: 'Closed',
  closingDay: 'Closed',
  closingDayToday: 'Closed today',
  allDay: '24 hours',
  until: 'until {{time}}',
  reopens: 'again from {{time}}',
  opensToday: 'opens at {{time}}',
  opensTomorrow: 'opens tomorrow {{time}}',
  opensOn: 'opens {{day}} {{time}}',
  unknown: 'Opening hours unknown',
  holidays: 'Public holidays',
  exceptions: 'Special hours',
  todayIsHoliday: 'Today (public holiday)',
};
