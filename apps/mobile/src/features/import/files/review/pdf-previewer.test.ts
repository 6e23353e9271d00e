import { SCAN_PAGE } from '../../../../../../../packages/song-formats/test/pdf-pages.ts';
import { buildPickedFile } from '../../../../../test/fake-import-services.ts';
import { buildFakePdf, createFakePdfReader } from '../../../../../test/fake-pdf-reader.ts';
import { createPdfPreviewer } from './pdf-previewer.ts';

const [FIRST_FILE, SECOND_FILE] = ['a.pdf', 'b.pdf'].map((name) =>
  buildPickedFile(name, buildFakePdf([SCAN_PAGE])),
);

function createPreviewer() {
  const pdfReader = createFakePdfReader();
  const previewer = createPdfPreviewer(pdfReader);
  const renderFile = (file = FIRST_FILE) => previewer.getRenderer(file).renderPage(0, { width: 40 });
  return { pdfReader, previewer, renderFile };
}

test('the pages of one file share its document', async () => {
  const { pdfReader, renderFile } = createPreviewer();
  const openDocument = jest.spyOn(pdfReader, 'openDocument');

  await Promise.all([renderFile(), renderFile()]);

  expect(openDocument).toHaveBeenCalledTimes(1);
});

test('only one document stays open', async () => {
  const { pdfReader, renderFile } = createPreviewer();

  await Promise.all([renderFile(FIRST_FILE), renderFile(SECOND_FILE)]);

  expect(pdfReader.openDocumentCount).toBe(1);
});

test('close frees the open document', async () => {
  const { pdfReader, previewer, renderFile } = createPreviewer();
  await renderFile();

  previewer.close();
  await Promise.resolve();

  expect(pdfReader.openDocumentCount).toBe(0);
});
