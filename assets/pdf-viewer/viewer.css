@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

/* The page is transparent, so the app's background shows around the sheets in both themes. */
:root {
  color-scheme: normal;
}

body {
  margin: 0;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
}

.pdfViewer.removePageBorders .page {
  box-shadow: 0 1px 4px rgb(0 0 0 / 25%);
}
