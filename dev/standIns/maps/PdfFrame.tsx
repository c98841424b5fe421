import { useImperativeHandle, useRef } from 'react';

import type { PdfViewProps } from '@/types/adapters/maps';
import type { PdfViewerWindow } from '@/types/pdfViewer';

/** Runs the same page as the phone's WebView. */
export default function PdfFrame({ uri, ref, onEvent }: PdfViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const getPage = () => frameRef.current?.contentWindow as Window & PdfViewerWindow;

  useImperativeHandle(ref, () => ({ runCommand: (command) => getPage().runCommand(command) }));

  function handleLoad(): void {
    getPage().ReactNativeWebView = { postMessage: (message) => onEvent(JSON.parse(message)) };
    getPage().runCommand({ type: 'open', url: uri });
  }

  return (
    <iframe
      ref={frameRef}
      title="PDF"
      src="/bundled/pdf-viewer/index.html"
      onLoad={handleLoad}
      style={{ flex: 1, border: 0 }}
    />
  );
}
