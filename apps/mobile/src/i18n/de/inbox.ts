export const inbox = {
  title: 'Anfragen',
  entry: 'Anfragen an Ihren Betrieb',
  tabLabel_one: '{{title}}, 1 offene Anfrage',
  tabLabel_other: '{{title}}, {{count}} offene Anfragen',
  sections: {
    open: 'Offen',
    confirmed: 'Bestätigt',
    done: 'Erledigt',
  },
  showSection: {
    open: 'Zu den offenen Anfragen',
    confirmed: 'Zu den bestätigten Buchungen',
  },
  allVenues: 'Alle Betriebe',
  allDays: 'Alle Tage',
  chooseVenue: 'Betrieb wählen',
  chooseDay: 'Tag wählen',
  confirm: 'Bestätigen',
  decline: 'Ablehnen',
  confirmed: 'Buchung bestätigt',
  declined: 'Anfrage abgelehnt',
  reason: {
    declinedTitle: 'Anfrage ablehnen',
    cancelledTitle: 'Buchung stornieren',
    declinedSubmit: 'Absage senden',
    cancelledSubmit: 'Stornierung senden',
    label: 'Grund',
    hint: 'Ihr Gast erhält diesen Text.',
  },
  suggestions: {
    full: {
      label: 'Ausgebucht',
      text: 'Zu dieser Zeit sind wir leider ausgebucht.',
    },
    privateEvent: {
      label: 'Geschlossene Gesellschaft',
      text: 'An diesem Tag haben wir eine geschlossene Gesellschaft.',
    },
    partySize: {
      label: 'Gruppe zu groß',
      text: 'Für eine Gruppe dieser Größe haben wir leider keinen Platz.',
    },
    closed: {
      label: 'Geschlossen',
      text: 'An diesem Tag haben wir leider geschlossen.',
    },
  },
  empty: {
    open: {
      title: 'Alles beantwortet',
      message: 'Neue Anfragen erscheinen hier sofort. Zusätzlich erhalten Sie eine Mitteilung.',
    },
    confirmed: {
      title: 'Keine bestätigten Buchungen',
      message: 'Hier stehen die Gäste, die Sie erwarten.',
    },
    done: {
      title: 'Noch nichts erledigt',
      message: 'Vergangene, abgelehnte und stornierte Buchungen finden Sie hier.',
    },
    day: {
      title: 'Nichts an diesem Tag',
      message: 'Für den gewählten Tag gibt es hier keine Buchungen.',
    },
  },
};
