import type { NotificationTexts } from './texts';

export const germanTexts: NotificationTexts = {
  languageTag: 'de-DE',
  messages: {
    booking_requested: {
      title: 'Neue Anfrage',
      formatSentence: (venue) =>
        `Für „${venue}“ ist eine Anfrage eingegangen. Bitte sagen Sie in der App zu oder ab.`,
    },
    booking_reminder: {
      title: 'Anfrage wartet auf Antwort',
      formatSentence: (venue) =>
        `Eine Anfrage für „${venue}“ ist noch offen. Ohne Ihre Antwort läuft sie ab, sobald der Termin beginnt.`,
    },
    booking_confirmed: {
      title: 'Buchung bestätigt',
      formatSentence: (venue) => `„${venue}“ hat Ihre Buchung bestätigt.`,
    },
    booking_confirmed_instantly: {
      title: 'Neue Buchung',
      formatSentence: (venue) =>
        `Bei „${venue}“ wurde ein Tisch gebucht und sofort bestätigt. Sie müssen nichts weiter tun.`,
    },
    booking_declined: {
      title: 'Anfrage abgelehnt',
      formatSentence: (venue) => `„${venue}“ kann Ihre Anfrage leider nicht annehmen.`,
    },
    booking_cancelled_by_guest: {
      title: 'Vom Gast storniert',
      formatSentence: (venue) => `Eine Buchung bei „${venue}“ wurde vom Gast storniert.`,
    },
    booking_cancelled_by_operator: {
      title: 'Buchung storniert',
      formatSentence: (venue) => `„${venue}“ musste Ihre Buchung leider stornieren.`,
    },
    booking_expired: {
      title: 'Anfrage abgelaufen',
      formatSentence: (venue) =>
        `„${venue}“ hat nicht rechtzeitig geantwortet. Für Sie ist nichts reserviert.`,
    },
    booking_missed: {
      title: 'Anfrage verpasst',
      formatSentence: (venue) =>
        `Eine Anfrage für „${venue}“ blieb unbeantwortet und ist abgelaufen.`,
    },
    application_approved: {
      title: 'Betrieb bestätigt',
      formatSentence: (company) =>
        `Wir haben „${company}“ geprüft. Sie können Ihre Einträge jetzt veröffentlichen.`,
    },
    application_rejected: {
      title: 'Antrag abgelehnt',
      formatSentence: (company) =>
        `Wir konnten Ihren Antrag für „${company}“ leider nicht annehmen.`,
    },
    claim_approved: {
      title: 'Eintrag übertragen',
      formatSentence: (venue) => `Sie können „${venue}“ jetzt in der App verwalten.`,
    },
    claim_rejected: {
      title: 'Übernahme abgelehnt',
      formatSentence: (venue) =>
        `Wir konnten Ihnen den Eintrag „${venue}“ leider nicht übertragen.`,
    },
    content_hidden: {
      title: 'Inhalt ausgeblendet',
      formatSentence: (content) => `Unser Team hat einen Inhalt ausgeblendet: „${content}“.`,
    },
    content_restored: {
      title: 'Inhalt wieder freigegeben',
      formatSentence: (content) => `Unser Team hat einen Inhalt wieder freigegeben: „${content}“.`,
    },
  },
  bookingTypes: {
    table: 'Tisch',
    lodging: 'Übernachtung',
    catering: 'Catering',
    event_room: 'Eventraum',
  },
  labels: {
    type: 'Buchung',
    date: 'Termin',
    party: 'Gäste',
    name: 'Name',
    phone: 'Telefon',
    address: 'Adresse',
    note: 'Nachricht',
    reason: 'Grund',
  },
  formatPersons: (count) => (count === 1 ? '1 Person' : `${count} Personen`),
  formatNights: (count) => (count === 1 ? '1 Nacht' : `${count} Nächte`),
  formatRooms: (count) => `${count} Zimmer`,
  formatPhotoTitle: (venue) => `Foto von ${venue}`,
  openBooking: 'In der App ansehen',
  answerRequest: 'In der App antworten',
  venueRemovedReason: 'Der Betrieb ist nicht mehr in der App vertreten.',
  footer: 'Diese E-Mail wurde automatisch versendet. Bitte antworten Sie nicht darauf.',
};
