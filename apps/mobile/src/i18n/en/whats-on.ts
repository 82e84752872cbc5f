import type { whatsOn as german } from '../de/whats-on';

export const whatsOn: typeof german = {
  segments: { now: 'Specials now', later: 'Later today', events: 'Events' },
  updatedAt: 'Updated {{time}}',
  minutesLeft: '{{minutes}} min left',
  until: 'Until {{time}}',
  untilTomorrow: 'Until {{time}} tomorrow',
  untilDay: 'Until {{day}}',

  seeLater: 'See what’s on later',
  empty: {
    now: {
      title: 'No specials right now',
      message: 'Lunch deals, happy hours and more: we check again on the hour.',
    },
    later: {
      title: 'Nothing more today',
      message: 'No venue here has a special planned for the rest of the day.',
    },
    events: { title: 'No events coming up', message: 'No events are listed in this area yet.' },
  },
};
