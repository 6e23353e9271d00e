import { LIMITS } from '@setlist/protocol';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildSong, buildPage } from '../../../../test/builders.ts';
import { buildFakeImage } from '../../../../test/fake-image-services.ts';
import { buildPickedFile } from '../../../../test/fake-import-services.ts';
import { buildFakePdf } from '../../../../test/fake-pdf-reader.ts';
import { renderApp } from '../../../../test/render-app.tsx';
import { renderSignedInApp } from '../../../../test/render-signed-in-app.ts';
import { fillField, pressButton } from '../../../../test/user-actions.ts';

/** A page is identified by its width. */
function buildPhoto(width) {
  return buildPickedFile(`${width}.jpg`, buildFakeImage({ width }));
}

async function renderPageEditor(widths = []) {
  const song = buildSong({ pages: widths.map((width) => buildPage({ width })) });
  const initialUrl = `/songs/${song.id}/edit?field=pages`;
  const app = await renderSignedInApp({ initialUrl, documents: { song: [song] } });
  return {
    ...app,
    initialUrl,
    async expectSavedPages(pages) {
      await pressButton('Done');
      await pressButton('Save');
      await waitFor(() => expect(app.server.listContents('song')).toMatchObject([{ pages }]));
    },
  };
}

test('photos are added after the existing pages, in the order of selection', async () => {
  const { services, expectSavedPages } = await renderPageEditor([100]);
  services.photoPicker.photos = [buildPhoto(300), buildPhoto(200)];

  await pressButton('Photos');
  await screen.findByRole('button', { name: 'Page 3' });

  await expectSavedPages([{ width: 100 }, { width: 300 }, { width: 200 }]);
});

test('a picture that cannot be opened is named, and the others are added', async () => {
  const { services, expectSavedPages } = await renderPageEditor();
  services.photoPicker.photos = [buildPickedFile('broken.jpg', 'not an image'), buildPhoto(200)];

  await pressButton('Photos');

  expect(await screen.findByText('broken.jpg')).toBeOnTheScreen();
  await screen.findByRole('button', { name: 'Page 1' });
  await expectSavedPages([{ width: 200 }]);
});

test('a denied camera offers the system settings', async () => {
  const { services } = await renderPageEditor();
  services.photoPicker.isCameraDenied = true;

  await pressButton('Camera');
  await pressButton('Open Settings');

  expect(services.photoPicker.hasOpenedSettings).toBe(true);
});

test('a range of a book is added, and the book is closed', async () => {
  const { services, expectSavedPages } = await renderPageEditor();
  const bookPages = Array.from({ length: 40 }, (_, index) => ({ width: 2400, height: 1001 + index }));
  services.filePicker.files = [buildPickedFile('hymnal.pdf', buildFakePdf(bookPages))];

  await pressButton('PDF');
  await fillField('First page', '17');
  await fillField('Last page', '18');
  await pressButton('Add 2 pages');
  await screen.findByRole('button', { name: 'Page 2' });

  await expectSavedPages([{ height: 1017 }, { height: 1018 }]);
  expect(services.pdfReader.openDocumentCount).toBe(0);
});

test('a locked PDF names its cause', async () => {
  const { services } = await renderPageEditor();
  services.filePicker.files = [buildPickedFile('hymnal.pdf', buildFakePdf('pdfLocked'))];

  await pressButton('PDF');

  expect(await screen.findByText(/This PDF has a password/)).toBeOnTheScreen();
});

test('the selected page stays selected while it is moved and rotated', async () => {
  const { expectSavedPages } = await renderPageEditor([100, 200, 300]);
  await pressButton('Page 3');

  await pressButton('Move page earlier');
  await pressButton('Move page earlier');
  await pressButton('Rotate page');

  await expectSavedPages([{ width: 300, rotation: 90 }, { width: 100 }, { width: 200, rotation: 0 }]);
});

test('Undo restores a removed page at its index', async () => {
  const { expectSavedPages } = await renderPageEditor([100, 200, 300]);
  await pressButton('Page 2');
  await pressButton('Remove page');
  await pressButton('Remove page');

  await pressButton('Undo');

  await expectSavedPages([{ width: 100 }, { width: 300 }]);
});

test('a song with the most pages possible offers no source', async () => {
  await renderPageEditor(Array(LIMITS.pagesPerSong).fill(100));

  expect(await screen.findByText(/the most pages possible, 200/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Photos' })).toBeNull();
});

test('added pages are in the draft after a restart', async () => {
  const { services, initialUrl, unmount } = await renderPageEditor();
  services.photoPicker.photos = [buildPhoto(200)];
  await pressButton('Camera');
  await screen.findByRole('button', { name: 'Page 1' });
  await act(async () => services.appState.setForeground(false));

  await unmount();
  await renderApp({ initialUrl, services });

  expect(await screen.findByText('1 page')).toBeOnTheScreen();
});
