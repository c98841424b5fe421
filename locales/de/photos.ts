import type en from '@/locales/en/photos';

export default {
  camera: 'Kamera',
  library: 'Galerie',
  position: 'Foto {{number}} von {{total}}',
  remove: 'Foto {{number}} entfernen',
  removeTitle: 'Dieses Foto entfernen?',
  confirmRemove: 'Entfernen',
  previous: 'Vorheriges Foto',
  next: 'Nächstes Foto',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  notLoadedTitle: 'Foto nicht geladen',
  notLoadedHint: 'Es ist noch nicht auf deinem Handy und wird geladen, wenn du Empfang hast.',

  capture: 'Foto aufnehmen',
  enableFlash: 'Blitz einschalten',
  disableFlash: 'Blitz ausschalten',
  capturedCount_one: '1 Foto aufgenommen',
  capturedCount_other: '{{count}} Fotos aufgenommen',
  deniedTitle: 'Kein Zugriff auf die Kamera',
  deniedHint: 'Erlaube Waldtakt die Kamera in den Einstellungen oder wähle aus deiner Galerie.',
  cameraErrorTitle: 'Die Kamera ist nicht verfügbar',
  cameraErrorHint: 'Schließe andere Apps, die sie nutzen, und versuche es erneut.',
} satisfies typeof en;
