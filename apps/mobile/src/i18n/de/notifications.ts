export const notifications = {
  title: 'Mitteilungen',
  labelWithUnread: 'Mitteilungen, {{count}} ungelesen',
  unread: 'Ungelesen',
  channelName: 'Buchungen',
  markAllRead: 'Alle als gelesen markieren',
  emptyTitle: 'Keine Mitteilungen',
  emptyMessage: 'Sobald sich bei einer Buchung etwas tut, erfahren Sie es hier.',
  signInTitle: 'Keine Antwort verpassen',
  signInMessage: 'Melden Sie sich an, um Neuigkeiten zu Ihren Buchungen zu erhalten.',
  pushOff: 'Push-Mitteilungen sind aus. Sie erhalten weiterhin E-Mails.',
  enablePush: 'Einschalten',
};
