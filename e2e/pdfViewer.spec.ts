import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, test } from './support';
import { findChromium } from './support/chromium';
import { createPdf } from './support/generatedFiles';

// This flag is what the WebView's allowFileAccessFromFileURLs sets.
test.use({
  launchOptions: { executablePath: findChromium(), args: ['--allow-file-access-from-files'] },
});

/** Opens `content` as the phone does: the page and the document both by file://. */
async function openByFileUrl(page, environment, content) {
  const documentPath = test.info().outputPath('Hiebsplan Süd.pdf');
  await writeFile(documentPath, content);
  const pagePath = path.join(environment.previewDirectory, 'bundled/pdf-viewer/index.html');
  await page.goto(pathToFileURL(pagePath).href);
  const events = [];
  await page.exposeFunction('reportEvent', (message) => events.push(JSON.parse(message)));
  await page.evaluate(() => (window.ReactNativeWebView = { postMessage: window.reportEvent }));
  await runCommand(page, { type: 'open', url: pathToFileURL(documentPath).href });
  return events;
}

function runCommand(page, command) {
  return page.evaluate((json) => window.runCommand(json), command);
}

function createPageTexts(pageCount) {
  return Array.from({ length: pageCount }, (_, index) => `Stand ${index + 1}`);
}

test('the page shows a document and reports its page count', async ({ page, environment }) => {
  const events = await openByFileUrl(page, environment, createPdf(createPageTexts(3)));

  await expect(page.getByText('Stand 1')).toBeVisible();
  expect(events).toEqual([{ type: 'page', pageNumber: 1, pageCount: 3 }]);
});

test('of 200 pages only those near the viewport are drawn', async ({ page, environment }) => {
  await openByFileUrl(page, environment, createPdf(createPageTexts(200)));
  await expect(page.getByText('Stand 1', { exact: true })).toBeVisible();

  await runCommand(page, { type: 'showPage', pageNumber: 150 });

  await expect(page.getByText('Stand 150')).toBeInViewport();
  expect(await page.locator('canvas').count()).toBeLessThan(12);
});

test('zooming enlarges the page', async ({ page, environment }) => {
  await openByFileUrl(page, environment, createPdf(['Stand 1']));
  await expect(page.getByText('Stand 1')).toBeVisible();
  const getWidth = async () => (await page.locator('.page').boundingBox()).width;
  const initialWidth = await getWidth();

  await runCommand(page, { type: 'zoom', factor: 2 });

  expect((await getWidth()) / initialWidth).toBeCloseTo(2, 1);
});

test('a link out of the document has no target', async ({ page, environment }) => {
  await openByFileUrl(page, environment, createPdf(['Stand 1'], 'https://example.org/'));

  await expect(page.locator('.linkAnnotation a')).toHaveAttribute('href', '');
});

test('a damaged file is reported as unreadable', async ({ page, environment }) => {
  const events = await openByFileUrl(page, environment, 'not a PDF');

  await expect.poll(() => events).toEqual([{ type: 'error', reason: 'unreadable' }]);
});
