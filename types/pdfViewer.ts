/** The protocol between the app and the bundled page in assets/pdf-viewer. */
export type PdfCommand =
  | { type: 'open'; url: string }
  | { type: 'zoom'; factor: number }
  | { type: 'showPage'; pageNumber: number };

export type PdfEvent =
  | { type: 'page'; pageNumber: number; pageCount: number }
  | { type: 'error'; reason: 'password' | 'unreadable' };

/** What the page and its host see on the page's `window`. */
export type PdfViewerWindow = {
  runCommand: (command: PdfCommand) => void;
  ReactNativeWebView: { postMessage: (message: string) => void };
};
