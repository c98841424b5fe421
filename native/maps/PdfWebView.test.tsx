import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import PdfWebView from './PdfWebView';

const mockInjectJavaScript = jest.fn();
const mockCopy = jest.fn();

jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
      return createElement('View', { testID: 'WebView', ...props });
    },
  };
});
jest.mock('expo-file-system', () => {
  function Entry(parent, path) {
    const uri = `${parent.uri}/${path}`;
    return { uri, name: path.split('/').pop(), copy: (target) => mockCopy(uri, target.uri) };
  }
  const Paths = { bundle: { uri: 'file:///bundle' }, document: { uri: 'file:///documents' } };
  return { Paths, Directory: Entry, File: Entry };
});

async function renderWebView(props = {}) {
  render(<PdfWebView ref={null} uri="file:///documents/plan.pdf" onEvent={jest.fn()} {...props} />);
  return screen.findByTestId('WebView');
}

afterEach(() => jest.restoreAllMocks());

test('on iOS the page is copied into the directory that the WebView may read', async () => {
  const { props } = await renderWebView();

  expect(mockCopy).toHaveBeenCalledWith('file:///bundle/bundled/pdf-viewer', 'file:///documents');
  expect(props.source.uri).toBe(`${props.allowingReadAccessToURL}/pdf-viewer/index.html`);
});

test('on Android the page is loaded from the assets', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const { props } = await renderWebView();

  expect(props.source.uri).toBe('file:///android_asset/bundled/pdf-viewer/index.html');
});

test('the loaded page is told to open the document', async () => {
  fireEvent(await renderWebView(), 'load');

  expect(mockInjectJavaScript).toHaveBeenCalledWith(
    'window.runCommand({"type":"open","url":"file:///documents/plan.pdf"}); true;',
  );
});

test.each([
  ['file:///documents/pdf-viewer/index.html', true],
  ['file:///documents/plan.pdf', false],
  ['https://example.org/pdf-viewer/index.html', false],
])('navigation to %s is allowed: %s', async (url, expected) => {
  const { props } = await renderWebView();

  expect(props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test('a WebView that runs out of memory reports an unreadable document', async () => {
  const onEvent = jest.fn();

  fireEvent(await renderWebView({ onEvent }), 'renderProcessGone');

  expect(onEvent).toHaveBeenCalledWith({ type: 'error', reason: 'unreadable' });
});
