export const towns = {
  title: 'Ihre Orte',
  prompt: 'Wählen Sie einen Ort, um Lokale zu sehen',
  searchPlaceholder: 'Ort oder Postleitzahl',
  saved: 'Gespeicherte Orte',
  savedCount: '{{count}} von {{max}}',
  usePosition: 'Aktuellen Standort verwenden',
  locationOff: 'Der Standortzugriff ist aus. Zum Erlauben tippen.',
  positionUnavailable: 'Ihr Standort ist gerade nicht verfügbar.',
  remove: '{{town}} entfernen',
  empty: {
    title: 'Noch kein Ort gespeichert',
    message:
      'Suchen Sie Ihren Wohnort oder Ihr nächstes Reiseziel. Bis zu 10 Orte können Sie sich merken.',
  },
  noMatch: {
    title: 'Kein Ort gefunden',
    message: 'Prüfen Sie die Schreibweise oder suchen Sie mit der Postleitzahl.',
  },
};
