export const signIn = {
  action: 'Anmelden',
  title: 'Anmelden',
  message:
    'Statt eines Passworts schicken wir Ihnen einen Code per E-Mail. Wenn Sie neu hier sind, legen wir Ihr Konto gleich an.',
  email: 'E-Mail-Adresse',
  emailPlaceholder: 'name@example.org',
  emailInvalid: 'Bitte geben Sie eine gültige E-Mail-Adresse an.',
  sendCode: 'Code senden',
  codeTitle: 'Code eingeben',
  codeMessage: 'Er gilt 10 Minuten und ist unterwegs an',
  changeEmail: 'Ändern',
  codeLabel: 'Sechsstelliger Code',
  codeIncorrect_one: 'Der Code stimmt nicht. Noch 1 Versuch.',
  codeIncorrect_other: 'Der Code stimmt nicht. Noch {{count}} Versuche.',
  resend: 'Neuen Code senden',
  resendIn: 'Neuen Code senden in {{time}}',
  resent: 'Neuer Code gesendet',
  unavailableTitle: 'Anmeldung nicht verfügbar',
  unavailableMessage:
    'Bitte versuchen Sie es später noch einmal. Lokale können Sie auch ohne Anmeldung ansehen.',
  expiredTitle: 'Ihre Sitzung ist abgelaufen',
  expiredMessage: 'Bitte melden Sie sich erneut an. Ihre Buchungen und Favoriten sind noch da.',
};
