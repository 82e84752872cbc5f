export const moderation = {
  title: 'Moderation',
  forbidden: 'Nur für die Moderation',
  refresh: 'Aktualisieren',
  approve: 'Bestätigen',
  reject: 'Ablehnen',
  rejectTitle: 'Antrag ablehnen',
  rejectHint: 'Die Person erhält diesen Text und kann einen neuen Antrag stellen.',
  claims: 'Übernahme von „{{name}}“',
  dismiss: 'Verwerfen',
  hide: 'Ausblenden',
  unhide: 'Wieder einblenden',
  hideTitle: 'Inhalt ausblenden',
  hideHint: 'Der Betrieb erhält diesen Text.',
  reasonLabel: 'Grund',
  deletedAccount: 'Gelöschtes Konto',
  appVersion: 'Version {{version}}',
  tabs: {
    requests: 'Anträge',
    reports: 'Meldungen',
    feedback: 'Feedback',
  },
  reportStatuses: {
    open: 'Offen',
    hidden: 'Ausgeblendet',
  },
  empty: {
    requests: {
      title: 'Keine offenen Anträge',
      message: 'Neue Betriebe und Übernahmen erscheinen hier zur Prüfung.',
    },
    open: {
      title: 'Keine offenen Meldungen',
      message: 'Was Gäste melden, erscheint hier.',
    },
    hidden: {
      title: 'Nichts ausgeblendet',
      message: 'Ausgeblendete Inhalte können Sie hier wieder einblenden.',
    },
    feedback: {
      title: 'Noch kein Feedback',
      message: 'Lob, Kritik und Ideen aus der App erscheinen hier.',
    },
  },
  targetTypes: {
    venue: 'Betrieb',
    photo: 'Foto',
    special: 'Aktion',
    event: 'Event',
  },
  reasons: {
    incorrect: 'Falsche Angaben',
    closed: 'Dauerhaft geschlossen',
    offensive: 'Anstößiger Inhalt',
    rights: 'Verletzt Rechte anderer',
    spam: 'Werbung oder Spam',
    other: 'Etwas anderes',
  },
  suggestions: {
    proofMissing: {
      label: 'Nachweis fehlt',
      text: 'Bitte nennen Sie einen Nachweis, den wir prüfen können, etwa die Gewerbeanmeldung.',
    },
    notReachable: {
      label: 'Nicht erreichbar',
      text: 'Wir haben im Betrieb niemanden erreicht. Bitte nennen Sie eine Rückrufnummer.',
    },
    incorrect: {
      label: 'Falsche Angaben',
      text: 'Die Angaben treffen nicht zu.',
    },
    rights: {
      label: 'Fremde Rechte',
      text: 'Der Inhalt verletzt die Rechte anderer.',
    },
    offensive: {
      label: 'Anstößig',
      text: 'Der Inhalt ist beleidigend oder anstößig.',
    },
  },
  report: {
    title: 'Inhalt melden',
    introduction: 'Unser Team sieht sich jede Meldung an. Sie bleiben dabei anonym.',
    target: 'Worum geht es?',
    wholeVenue: 'Betrieb insgesamt',
    photo: 'Foto {{number}}',
    reason: 'Was stimmt nicht?',
    reasonRequired: 'Bitte wählen Sie einen Grund.',
    note: 'Einzelheiten (optional)',
    submit: 'Meldung senden',
    sent: 'Danke für Ihre Meldung',
  },
};
