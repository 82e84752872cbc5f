export const managementErrors = {
  ADDRESS_NOT_FOUND:
    'Die Markierung muss in Deutschland liegen. Bitte prüfen Sie die Lage auf der Karte.',
  OPERATOR_NOT_VERIFIED: 'Veröffentlichen können Sie, sobald wir Ihren Antrag bestätigt haben.',
  VENUE_INCOMPLETE: 'Zum Veröffentlichen fehlen noch Angaben im Profil.',
  CONTENT_HIDDEN:
    'Die Moderation hat diesen Inhalt ausgeblendet. Nur unser Team kann ihn wieder einblenden.',
  CONTENT_LIMIT_REACHED:
    'Die Höchstzahl an Einträgen ist erreicht. Bitte löschen Sie zuerst einen.',
  PHOTO_LIMIT_REACHED: 'Sie können bis zu 12 Fotos zeigen.',
  PHOTO_FORMAT_UNSUPPORTED: 'Bitte wählen Sie ein JPEG- oder PNG-Foto.',
  PHOTO_TOO_LARGE: 'Das Foto ist größer als 10 MB oder 50 Megapixel.',
  SPECIAL_NOT_ON_HOUR: 'Eine Aktion beginnt zur vollen Stunde.',
  SPECIAL_TOO_LONG: 'Eine Aktion dauert höchstens 24 Stunden.',
  START_IN_PAST: 'Der Beginn liegt in der Vergangenheit.',
  END_NOT_AFTER_START: 'Das Ende muss nach dem Beginn liegen.',
  REQUEST_ALREADY_OPEN: 'Ihr Antrag liegt uns schon vor und wird geprüft.',
  VENUE_NOT_CLAIMABLE: 'Dieser Betrieb wird bereits von jemandem verwaltet.',
  ALREADY_DECIDED: 'Darüber wurde bereits entschieden.',
};
