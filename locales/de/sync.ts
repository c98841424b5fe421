import type en from '@/locales/en/sync';

export default {
  title: 'Abgleich',
  badge: {
    synced: 'Synchron',
    loading: 'Lädt',
    pending: 'Wartend {{count}}',
    offline_zero: 'Offline',
    offline_one: 'Offline · {{count}}',
    offline_other: 'Offline · {{count}}',
  },
  badgeHint: 'Zeigt, was noch gesendet werden muss',
  uploadFailed: 'Hochladen fehlgeschlagen. Es bleibt gespeichert und wird später erneut gesendet.',
  summary: {
    offline: {
      title: 'Kein Empfang. Alles ist gespeichert.',
      hint: 'Deine Einträge werden gesendet, sobald du Empfang hast.',
    },
    refused: {
      title: 'Nicht alles wurde gesendet',
      hint: 'Korrigiere, wiederhole oder verwirf die Einträge unten.',
    },
    pending: { title: 'Einträge werden gesendet', hint: 'Du kannst so lange weiterarbeiten.' },
    loading: {
      title: 'Deine Daten werden geladen',
      hint: 'Bleib im Empfang, bis deine Aufträge auf diesem Handy sind.',
    },
    synced: { title: 'Alles ist gesendet', hint: 'Das Büro hat alle deine Einträge.' },
  },
  noticesHint: 'Prüfe unten, was nicht übernommen wurde.',
  lastSynced: 'Letzter Abgleich: {{time}}',
  neverSynced: 'Noch kein Abgleich',
  syncNow: 'Jetzt abgleichen',
  pullFailed: 'Änderungen wurden nicht geladen',
  needsAttention: 'Bitte prüfen',
  notices: 'Nicht übernommen',
  noticeValues: 'Deine Änderung: {{values}}',
  dismissNotice: 'Verstanden',
  waiting: 'Wartet',
  showMore: 'Mehr anzeigen',
  retryItem: 'Wiederholen: {{title}}',
  discardTitle: '„{{title}}“ verwerfen?',
  discardMessage: 'Der Eintrag wird von diesem Handy gelöscht und erreicht das Büro nicht.',
  discardDependents:
    'Der Eintrag wird von diesem Handy gelöscht und erreicht das Büro nicht. Diese Einträge hängen davon ab und werden auch gelöscht:',
  otherUsers_one: '{{count}} nicht gesendeter Eintrag eines anderen Kontos ist auf diesem Handy',
  otherUsers_other: '{{count}} nicht gesendete Einträge eines anderen Kontos sind auf diesem Handy',
  signedOutUsers_one: '{{count}} nicht gesendeter Eintrag ist auf diesem Handy gespeichert',
  signedOutUsers_other: '{{count}} nicht gesendete Einträge sind auf diesem Handy gespeichert',
  otherUsersHint:
    'Gesendet wird nach der nächsten Anmeldung mit demselben Konto. Ein deaktiviertes Konto muss das Büro zuerst wieder aktivieren.',
} satisfies typeof en;
