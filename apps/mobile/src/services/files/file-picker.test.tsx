import { strFromU8 } from 'fflate';

import { getNativeModuleMock, writeNativeFile } from '../../../test/native-modules.ts';
import { filePicker } from './file-picker.ts';

const { getDocumentAsync } = getNativeModuleMock('ExpoDocumentPicker');

/** The native picker copies each file into the cache, under a random name. */
function setSelection(contentsByName: Record<string, string>) {
  const assets = Object.entries(contentsByName).map(([name, content], index) => ({
    name,
    uri: writeNativeFile(`file:///mock/cache/DocumentPicker/${index}`, content),
  }));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
}

test('the picker offers several files of any type, and copies them', async () => {
  setSelection({});

  await filePicker.pickFiles();

  expect(getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ type: ['*/*'], multiple: true, copyToCacheDirectory: true }),
  );
});

test('picked files have their original names and their sizes in bytes', async () => {
  setSelection({ 'Canção.cho': 'ção', 'set.sbp': 'PK' });

  expect(await filePicker.pickFiles()).toMatchObject([
    { fileName: 'Canção.cho', byteCount: 5 },
    { fileName: 'set.sbp', byteCount: 2 },
  ]);
});

test('a picked file is read whole', async () => {
  setSelection({ 'Canção.cho': '[G]Coração' });

  const [file] = await filePicker.pickFiles();

  expect(strFromU8(await file.readBytes())).toBe('[G]Coração');
});

test.each([
  [2, 5, '234'],
  [8, 100, '89'],
  [20, 30, ''],
])('the range from %i to %i of a file of 10 bytes is "%s"', async (start, end, expectedText) => {
  setSelection({ 'backup.zip': '0123456789' });

  const [file] = await filePicker.pickFiles();

  expect(strFromU8(file.readRange!(start, end))).toBe(expectedText);
});

test('the PDF picker offers one PDF', async () => {
  setSelection({ 'Hinário.pdf': '%PDF' });

  expect(await filePicker.pickPdf()).toMatchObject({ fileName: 'Hinário.pdf' });
  expect(getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ type: ['application/pdf'], multiple: false }),
  );
});

test('a canceled picker returns no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFiles()).toEqual([]);
  expect(await filePicker.pickPdf()).toBeUndefined();
});
