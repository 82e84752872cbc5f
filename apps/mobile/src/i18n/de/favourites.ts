export const favourites = {
  count_one: '1 Lokal',
  count_other: '{{count}} Lokale',
  remove: 'Entfernen',
  removed: '{{name}} entfernt',
  signInHint: 'Nur auf diesem Gerät gespeichert.',
  signIn: 'Anmelden',
  empty: {
    title: 'Noch keine Favoriten',
    message: 'Tippen Sie bei einem Lokal auf das Herz. Dann finden Sie es hier, auch offline.',
  },
};
