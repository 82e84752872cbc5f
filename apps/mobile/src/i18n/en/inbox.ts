import type { inbox as german } from '../de/inbox';

export const inbox: typeof german = {
  title: 'Requests',
  entry: 'Requests for your venue',
  tabLabel_one: '{{title}}, 1 open request',
  tabLabel_other: '{{title}}, {{count}} open requests',
  sections: {
    open: 'Open',
    confirmed: 'Confirmed',
    done: 'Done',
  },
  showSection: {
    open: 'See open requests',
    confirmed: 'See confirmed bookings',
  },
  allVenues: 'All venues',
  allDays: 'All days',
  chooseVenue: 'Choose a venue',
  chooseDay: 'Choose a day',
  confirm: 'Confirm',
  decline: 'Decline',
  confirmed: 'Booking confirmed',
  declined: 'Request declined',
  reason: {
    declinedTitle: 'Decline this request?',
    cancelledTitle: 'Cancel this booking?',
    declinedSubmit: 'Decline request',
    cancelledSubmit: 'Send cancellation',
    label: 'Reason',
    hint: 'Your guest will see this message.',
  },
  suggestions: {
    full: {
      label: 'Fully booked',
      text: 'Sorry, we are fully booked at that time.',
    },
    privateEvent: {
      label: 'Private event',
      text: 'We are closed for a private event that day.',
    },
    partySize: {
      label: 'Group too large',
      text: 'Sorry, we don’t have room for a group of that size.',
    },
    closed: {
      label: 'Closed',
      text: 'Sorry, we are closed that day.',
    },
  },
  empty: {
    open: {
      title: 'All caught up',
      message: 'New requests show up here straight away. We’ll notify you, too.',
    },
    confirmed: {
      title: 'No confirmed bookings',
      message: 'The guests you are expecting are listed here.',
    },
    done: {
      title: 'Nothing here yet',
      message: 'Past, declined and cancelled bookings are listed here.',
    },
    day: {
      title: 'Nothing on this day',
      message: 'There are no bookings in this list for that day.',
    },
  },
};
