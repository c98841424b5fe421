import { Paths } from 'expo-file-system';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { PdfViewProps } from '@/types/adapters/maps';
import type { PdfCommand } from '@/types/pdfViewer';

import { installPdfViewer } from './bundledFiles';

export default function PdfWebView({ uri, ref, onEvent }: PdfViewProps) {
  const webViewRef = useRef<WebView>(null);
  const [pageUri, setPageUri] = useState<string | null>(null);

  function runCommand(command: PdfCommand): void {
    webViewRef.current?.injectJavaScript(`window.runCommand(${JSON.stringify(command)}); true;`);
  }

  function handleError(): void {
    onEvent({ type: 'error', reason: 'unreadable' });
  }

  const handleInstallError = useEffectEvent(handleError);
  useEffect(() => {
    installPdfViewer().then(setPageUri, () => handleInstallError());
  }, []);
  useImperativeHandle(ref, () => ({ runCommand }));

  if (!pageUri) return null;
  return (
    <WebView
      ref={webViewRef}
      source={{ uri: pageUri }}
      allowFileAccess
      allowFileAccessFromFileURLs
      allowingReadAccessToURL={Paths.document.uri}
      // The library opens a URL outside the whitelist in the browser, so the handler refuses instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) =>
        url.startsWith('file://') && url.endsWith('/pdf-viewer/index.html')
      }
      // The page zooms itself, and its text layer must keep the size of the text below it.
      setBuiltInZoomControls={false}
      textZoom={100}
      onLoad={() => runCommand({ type: 'open', url: uri })}
      onMessage={({ nativeEvent }) => onEvent(JSON.parse(nativeEvent.data))}
      onError={handleError}
      onContentProcessDidTerminate={handleError}
      onRenderProcessGone={handleError}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
