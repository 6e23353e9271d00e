// Tests the page that the phone runs in its hidden WebView, through the app's client and without the app.
import { readFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';
import { createPageClient } from '../apps/mobile/src/services/pdf/page-client.ts';
import { SCAN_CONTENT, buildPdf } from './support/build-pdf.ts';

const PAGE_URL = new URL('../apps/mobile/pdf-page/dist/pdf-page.html', import.meta.url);

/** Opens `bytes` in `page`, after `setUpScript` has run there. */
async function openPdf(page: Page, bytes: Uint8Array, setUpScript = '') {
  const client = createPageClient(() => readFile(PAGE_URL, 'utf8'));
  await page.exposeFunction('sendToApp', (json: string) =>
    client.getInstance()?.connection.receiveMessage(json),
  );
  await page.evaluate(`window.ReactNativeWebView = { postMessage: sendToApp }; ${setUpScript}`);
  client.subscribe(() => {
    const instance = client.getInstance();
    instance?.connection.attachView({
      // A request to close can outlive the test's page.
      sendRequest: (requestId, request) =>
        void page.evaluate(`receiveRequest(${requestId}, ${JSON.stringify(request)})`).catch(() => undefined),
    });
    if (instance) void page.setContent(instance.html, { waitUntil: 'commit' });
  });
  return client.openDocument({ fileName: 'test.pdf', bytes }, new AbortController().signal);
}

async function readFirstPage(page: Page, content: string, pageEntries = '') {
  return (await openPdf(page, buildPdf([content], { pageEntries }))).readPage(0);
}

test('glyphs are positioned by the transform, spacing, kerning and rise', async ({ page }) => {
  const content = 'q 2 0 0 2 10 0 cm BT /F1 10 Tf 1 0 0 1 20 300 Tm 1 Tc [(G) -1000 (D)] TJ 3 Ts (7) Tj ET Q';

  expect((await readFirstPage(page, content)).glyphs).toEqual([
    { text: 'G', x: 50, y: 200, width: 12, fontSize: 20, fontName: 'Courier' },
    { text: 'D', x: 84, y: 200, width: 12, fontSize: 20, fontName: 'Courier' },
    { text: '7', x: 98, y: 194, width: 12, fontSize: 20, fontName: 'Courier' },
  ]);
});

test('invisible and rotated text is left out', async ({ page }) => {
  const content = 'BT /F1 10 Tf 50 700 Td (G) Tj 3 Tr (X) Tj 0 Tr 0 1 -1 0 300 300 Tm (Y) Tj ET';

  expect((await readFirstPage(page, content)).glyphs).toMatchObject([{ text: 'G' }]);
});

test("text that is upright after the page's rotation is read", async ({ page }) => {
  const pdfPage = await readFirstPage(page, 'BT /F1 10 Tf 0 1 -1 0 100 50 Tm (G) Tj ET', '/Rotate 90');

  expect(pdfPage).toMatchObject({ width: 800, height: 600, glyphs: [{ text: 'G', x: 50, y: 100 }] });
});

test('a page reports its images and paths', async ({ page }) => {
  expect(await readFirstPage(page, `${SCAN_CONTENT} 0 0 m 9 9 l S`)).toMatchObject({
    imageAreaFraction: 1,
    pathCount: 1,
  });
});

/** Returns the red values of the JPEG in `bytes` near its top and its bottom. */
async function readTopAndBottom(page: Page, bytes: Uint8Array) {
  return (await page.context().newPage()).evaluate(
    async (values) => {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(values)], { type: 'image/jpeg' }));
      const canvas = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
      canvas.drawImage(bitmap, 0, 0);
      return [10, bitmap.height - 10].map((y) => canvas.getImageData(10, y, 1, 1).data[0]);
    },
    [...bytes],
  );
}

test('a page renders as a JPEG of the requested width, on white', async ({ page }) => {
  const pdf = await openPdf(page, buildPdf([`1 0 0 0.5 0 0 cm ${SCAN_CONTENT}`]));

  const { bytes, ...size } = await pdf.renderPage(0, { width: 150 });

  expect(size).toEqual({ width: 150, height: 200 });
  expect(await readTopAndBottom(page, bytes)).toEqual([255, 0]);
});

/** A codestream of 8 by 8 pixels with one empty packet, which decodes to middle grey. */
const JPEG_2000_HEX = [
  'FF4F FF51 0029 0000 00000008 00000008 00000000 00000000 00000008 00000008 00000000 00000000 0001 070101',
  'FF52 000C 00 00 0001 00 00 04 04 00 01 FF5C 0004 40 40 FF90 000A 0000 0000000F 00 01 FF93 00 FFD9',
].join(' ');

for (const [format, image, red] of [
  ['fax', '/BPC 1 /F [/AHx /CCF] /DP [null << /K -1 /Columns 8 /Rows 8 /BlackIs1 true >>] ID FF001001', 0],
  ['JPEG 2000', `/BPC 8 /F [/AHx /JPXDecode] ID ${JPEG_2000_HEX}`, 128],
] as const) {
  test(`a scan in ${format} format is decoded by the embedded WebAssembly`, async ({ page }) => {
    const pdf = await openPdf(page, buildPdf([`600 0 0 800 0 0 cm BI /W 8 /H 8 /CS /G ${image}> EI`]));

    const { bytes } = await pdf.renderPage(0, { width: 60 });

    expect(await readTopAndBottom(page, bytes)).toEqual([red, red]);
  });
}

test('a rendered page is limited to 4 megapixels', async ({ page }) => {
  const pdf = await openPdf(page, buildPdf(['']));

  expect(await pdf.renderPage(0, { width: 10_000 })).toMatchObject({ width: 1732, height: 2309 });
});

test('the page works without the two functions that iOS 16 lacks', async ({ page }) => {
  const script = 'delete Promise.withResolvers; delete ArrayBuffer.prototype.transferToFixedLength';
  const pdf = await openPdf(page, buildPdf([SCAN_CONTENT]), script);

  expect(await pdf.renderPage(0, { width: 30 })).toMatchObject({ width: 30 });
});

for (const [failure, script] of [
  ['cannot run pdf.js', 'delete window.TextEncoder'],
  ['fails the self-test', 'delete HTMLCanvasElement.prototype.getContext'],
]) {
  test(`a WebView that ${failure} is reported as outdated`, async ({ page }) => {
    await expect(openPdf(page, buildPdf(['']), script)).rejects.toMatchObject({ code: 'pdfReaderOutdated' });
  });
}
