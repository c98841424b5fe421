import type en from '@/locales/en/documents';

export default {
  emptyTitle: 'Keine Dokumente',
  emptyHint: 'Hiebspläne, Karten und Verträge aus dem Büro erscheinen hier.',
  checkAgain: 'Erneut prüfen',
  savedSummary: '{{savedCount}} von {{totalCount}} offline verfügbar',
  status: {
    saved: 'Offline verfügbar',
    downloading: 'Lädt · {{percent}} %',
    waitingForWifi: 'Lädt im WLAN oder per Tipp',
    notSaved: 'Nicht geladen',
    failed: 'Fehler beim Laden',
    onlineOnly: 'Nur online',
  },
  download: 'Download',
  downloadedSize: '{{percent}} % von {{size}}',
  notSavedHint:
    'Das Dokument ist noch nicht auf deinem Handy. Es öffnet sich, sobald du Empfang hast.',
  onlineOnlyHint: 'Dokumente über 50 MB lassen sich nur online öffnen.',
  failedHint: 'Prüfe den Empfang und den freien Speicher auf deinem Handy.',
  openElsewhere: 'In anderer App öffnen',
  openElsewhereHint: 'Diese Art Datei öffnest du mit einer anderen App auf deinem Handy.',
  shareFailed: 'Das Dokument konnte nicht an eine andere App übergeben werden',
  pdfErrors: {
    password: 'Dieses PDF ist mit einem Passwort geschützt',
    unreadable: 'Dieses PDF lässt sich nicht anzeigen',
  },
  pdfErrorHint: 'Vielleicht kann eine andere App es öffnen.',
  page: 'Seite {{pageNumber}} von {{pageCount}}',
  previousPage: 'Vorherige Seite',
  nextPage: 'Nächste Seite',
} satisfies typeof en;
