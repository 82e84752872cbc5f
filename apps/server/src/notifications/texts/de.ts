import type { NotificationTexts } from './texts';

export const germanTexts: NotificationTexts = {
  languageTag: 'de-DE',
  messages: {
    booking_requested: {
      title: 'Neue Anfrage',
      formatSentence: (venue) =>
        `Für „${venue}“ ist eine Anfrage eingegangen. Bitte bestätigen Sie sie in der App oder lehnen Sie sie ab.`,
    },
    booking_reminder: {
      title: 'Anfrage wartet auf Antwort',
      formatSentence: (venue) =>
        `Eine Anfrage für „${venue}“ ist noch offen. Ohne Antwort verfällt sie zum Termin.`,
    },
    booking_confirmed: {
      title: 'Buchung bestätigt',
      formatSentence: (venue) => `„${venue}“ hat Ihre Buchung bestätigt.`,
    },
    booking_confirmed_instantly: {
      title: 'Neue Buchung',
      formatSentence: (venue) =>
        `Ein Tisch bei „${venue}“ wurde gebucht und sofort bestätigt. Sie müssen nichts weiter tun.`,
    },
    booking_declined: {
      title: 'Anfrage abgelehnt',
      formatSentence: (venue) => `„${venue}“ kann Ihre Anfrage leider nicht annehmen.`,
    },
    booking_cancelled_by_guest: {
      title: 'Vom Gast storniert',
      formatSentence: (venue) => `Ein Gast hat seine Buchung bei „${venue}“ storniert.`,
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
      formatSentence: (venue) => `Eine Anfrage für „${venue}“ ist ohne Antwort abgelaufen.`,
    },
    application_approved: {
      title: 'Betrieb bestätigt',
      formatSentence: (company) =>
        `Wir haben „${company}“ geprüft. Sie können Ihre Einträge jetzt veröffentlichen.`,
    },
    application_rejected: {
      title: 'Antrag abgelehnt',
      formatSentence: (company) =>
        `Wir konnten Ihren Antrag für „${company}“ leider nicht bestätigen.`,
    },
    claim_approved: {
      title: 'Eintrag übertragen',
      formatSentence: (venue) => `Sie können „${venue}“ jetzt in der App verwalten.`,
    },
    claim_rejected: {
      title: 'Übernahme abgelehnt',
      formatSentence: (venue) => `Wir konnten Ihnen „${venue}“ leider nicht übertragen.`,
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
  openBooking: 'In der App ansehen',
  answerRequest: 'In der App antworten',
  venueRemovedReason: 'Der Betrieb nimmt nicht mehr an der App teil.',
  footer: 'Diese E-Mail wurde automatisch versendet. Antworten darauf werden nicht gelesen.',
};
