import {
  AnnotationMode,
  getDocument,
  GlobalWorkerOptions,
  PasswordException,
  TouchManager,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import type { PdfCommand, PdfEvent, PdfViewerWindow } from '@/types/pdfViewer';

import './viewer.css';

declare const window: Window & PdfViewerWindow;

const PINCH_DRAWING_DELAY_MS = 400;

function resolveUrl(path: string): string {
  return new URL(path, document.baseURI).href;
}

function postEvent(event: PdfEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

GlobalWorkerOptions.workerSrc = resolveUrl('pdf.worker.js');

const container = document.getElementById('container') as HTMLDivElement;
const eventBus = new EventBus();
const linkService = new PDFLinkService({ eventBus });
linkService.externalLinkEnabled = false;
// PDFViewer renders only the pages near the viewport, and runs no script without a scripting manager.
const viewer = new PDFViewer({
  container,
  eventBus,
  linkService,
  annotationMode: AnnotationMode.ENABLE,
  enableAutoLinking: false,
  removePageBorders: true,
});
linkService.setViewer(viewer);
let pageWidthScale = 1;

function postCurrentPage(): void {
  postEvent({ type: 'page', pageNumber: viewer.currentPageNumber, pageCount: viewer.pagesCount });
}

function zoomBy(factor: number, pinchOrigin?: number[]): void {
  // Half the page width is far enough out for a landscape sheet among portrait ones.
  const minimumFactor = pageWidthScale / 2 / viewer.currentScale;
  viewer.updateScale({
    scaleFactor: Math.max(factor, minimumFactor),
    origin: pinchOrigin ?? [container.clientWidth / 2, container.clientHeight / 2],
    drawingDelay: pinchOrigin ? PINCH_DRAWING_DELAY_MS : undefined,
  });
}

async function openDocument(url: string): Promise<void> {
  try {
    const loadingTask = getDocument({
      url,
      cMapUrl: resolveUrl('cmaps/'),
      iccUrl: resolveUrl('iccs/'),
      standardFontDataUrl: resolveUrl('standard_fonts/'),
      wasmUrl: resolveUrl('wasm/'),
    });
    const pdfDocument = await loadingTask.promise;
    viewer.setDocument(pdfDocument);
    linkService.setDocument(pdfDocument);
    await viewer.firstPagePromise;
  } catch (error) {
    const reason = error instanceof PasswordException ? 'password' : 'unreadable';
    postEvent({ type: 'error', reason });
  }
}

eventBus.on('pagesinit', () => {
  viewer.currentScaleValue = 'page-width';
  pageWidthScale = viewer.currentScale;
  postCurrentPage();
});
eventBus.on('pagechanging', postCurrentPage);

new TouchManager({
  container,
  signal: new AbortController().signal,
  onPinching: (origin: number[], previousDistance: number, distance: number) =>
    zoomBy(distance / previousDistance, origin),
});

window.runCommand = (command: PdfCommand) => {
  switch (command.type) {
    case 'open':
      void openDocument(command.url);
      break;
    case 'zoom':
      zoomBy(command.factor);
      break;
    case 'showPage':
      viewer.currentPageNumber = command.pageNumber;
      break;
  }
};
