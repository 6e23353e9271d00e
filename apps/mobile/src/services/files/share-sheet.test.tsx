import { PRINT_MARGIN } from '@setlist/song-formats/writers';
import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { strToU8 } from 'fflate';
import { Share } from 'react-native';

import { getNativeModuleMock, writeNativeFile } from '../../../test/native-modules.ts';
import { shareSheet } from './share-sheet.ts';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

/** The characters that RFC 2396, and so Java's `URI.create`, allows in a path. */
const VALID_FILE_URI_PATTERN = /^file:\/\/([\w\-.!~*'():@&=+$,;/]|%[0-9A-F]{2})+$/;
const PRINTED_URI = 'file:///mock/cache/Print/0A1B.pdf';

const { shareAsync } = getNativeModuleMock('ExpoSharing');
const { printToFileAsync } = getNativeModuleMock('ExpoPrint');

function setRegion(regionCode: string | null) {
  jest.mocked(getLocales).mockReturnValue([{ regionCode }] as never);
}

function readLastShare() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  return { fileName: file.name, mimeType, content: file.textSync() };
}

function listExports() {
  return new Directory(Paths.cache, 'exports').list().map(({ name }) => name);
}

beforeEach(() => {
  jest.clearAllMocks();
  shareSheet.deleteSharedFiles();
  setRegion('BR');
  printToFileAsync.mockImplementation(async () => ({ uri: writeNativeFile(PRINTED_URI, '%PDF') }));
});

test('text is shared as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await shareSheet.shareText('1. Rain Road (G)');

  expect(share).toHaveBeenCalledWith({ message: '1. Rain Road (G)' });
});

describe('a file', () => {
  const file = { fileName: 'Canção.cho', mimeType: 'text/plain', content: '[G]Coração' };

  test('is shared with its name, type and content', async () => {
    await shareSheet.shareFile(file);

    expect(readLastShare()).toEqual(file);
  });

  test('replaces an earlier export of the same name', async () => {
    await shareSheet.shareFile(file);
    await shareSheet.shareFile({ ...file, content: '[A]' });

    expect(readLastShare().content).toBe('[A]');
  });

  test.each(['Wave [Ao Vivo].txt', 'Canção {2} ^ `100%` | #1.txt'])(
    'named %s is shared by a valid URI that keeps its name',
    async (fileName) => {
      await shareSheet.shareFile({ ...file, fileName });

      const [uri] = shareAsync.mock.lastCall;
      expect(uri).toMatch(VALID_FILE_URI_PATTERN);
      expect(decodeURIComponent(uri).split('/').slice(-2)).toEqual(['exports', fileName]);
    },
  );

  test('stays for the receiving app until the shared files are deleted', async () => {
    await shareSheet.shareFile(file);
    const sharedFile = new File(shareAsync.mock.lastCall[0]);
    expect(sharedFile.exists).toBe(true);

    shareSheet.deleteSharedFiles();

    expect(sharedFile.exists).toBe(false);
  });
});

describe('a stream', () => {
  const stream = { fileName: 'backup.zip', mimeType: 'application/zip' };

  test('is shared with its chunks in order', async () => {
    await shareSheet.shareStream({
      ...stream,
      async writeContent(appendBytes) {
        await appendBytes(strToU8('first '));
        await appendBytes(strToU8('second'));
      },
    });

    expect(readLastShare()).toEqual({ ...stream, content: 'first second' });
  });

  test('that fails is not shared, and leaves no partial file', async () => {
    const sharing = shareSheet.shareStream({
      ...stream,
      async writeContent(appendBytes) {
        await appendBytes(strToU8('first '));
        throw new Error('disk full');
      },
    });

    await expect(sharing).rejects.toThrow('disk full');
    expect(shareAsync).not.toHaveBeenCalled();
    expect(listExports()).toEqual([]);
  });
});

describe('a PDF', () => {
  async function getPrintOptions() {
    await shareSheet.sharePdf('Rain Road.pdf', '<p>G D</p>');
    return printToFileAsync.mock.lastCall[0];
  }

  test('is moved from the printer’s random name to its own, and shared', async () => {
    await shareSheet.sharePdf('Wave [Ao Vivo].pdf', '<p>G D</p>');

    expect(readLastShare()).toEqual({
      fileName: 'Wave [Ao Vivo].pdf',
      mimeType: 'application/pdf',
      content: '%PDF',
    });
    expect(new File(PRINTED_URI).exists).toBe(false);
  });

  test('is printed from the HTML, with the margins of its layout', async () => {
    expect(await getPrintOptions()).toMatchObject({
      html: '<p>G D</p>',
      margins: { top: PRINT_MARGIN, right: PRINT_MARGIN, bottom: PRINT_MARGIN, left: PRINT_MARGIN },
    });
  });

  test('ignores the system’s font size', async () => {
    expect(await getPrintOptions()).toMatchObject({ textZoom: 100 });
  });

  test.each([
    ['BR', { width: 595, height: 842 }],
    ['US', { width: 612, height: 792 }],
    [null, { width: 595, height: 842 }],
  ])('in region %s has the paper size %j', async (regionCode, paperSize) => {
    setRegion(regionCode);

    expect(await getPrintOptions()).toMatchObject(paperSize);
  });

  test('that fails to print is not shared', async () => {
    printToFileAsync.mockRejectedValue(new Error('PdfWriteException'));

    await expect(shareSheet.sharePdf('Rain Road.pdf', '')).rejects.toThrow('PdfWriteException');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});
