export const whatsOn = {
  segments: { now: 'Aktionen jetzt', later: 'Später heute', events: 'Events' },
  updatedAt: 'Stand {{time}}',
  minutesLeft: 'Noch {{minutes}} Min.',
  until: 'Bis {{time}}',
  untilTomorrow: 'Bis morgen {{time}}',
  untilDay: 'Bis {{day}}',

  seeLater: 'Später heute ansehen',
  empty: {
    now: {
      title: 'Gerade keine Aktionen',
      message: 'Mittagstisch, Happy Hour und mehr: Zur vollen Stunde sehen wir wieder nach.',
    },
    later: {
      title: 'Heute kommt nichts mehr',
      message: 'Für den Rest des Tages hat hier kein Lokal eine Aktion geplant.',
    },
    events: {
      title: 'Keine Events geplant',
      message: 'In dieser Gegend ist noch keine Veranstaltung eingetragen.',
    },
  },
};
