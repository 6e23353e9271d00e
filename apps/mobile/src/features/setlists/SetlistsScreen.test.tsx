import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  buildBand,
  buildHeadingItem,
  buildSetlist,
  buildSong,
  buildSongItem,
} from '../../../test/builders.ts';
import { createFakeServices } from '../../../test/fake-services.ts';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';
import type { DocumentsByKind } from '../../../test/synced-device.ts';
import { getCalendarDate } from '../../i18n/calendar-date.ts';
import { datePicker } from '../../services/date-picker.tsx';

// The package loads its native modules on import.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Before 06:00 the previous day's events are still current.
beforeEach(() => jest.useFakeTimers({ now: new Date(2030, 5, 12, 12) }));

const band = buildBand();
const song = buildSong({ durationSeconds: 240 });

function getRelativeDay(dayOffset: number) {
  const instant = new Date();
  instant.setDate(instant.getDate() + dayOffset);
  return instant;
}

function buildEvent(name: string, dayOffset: number) {
  return buildSetlist({
    name,
    date: getCalendarDate(getRelativeDay(dayOffset)),
    items: [buildSongItem(song)],
  });
}

async function renderScreen(initialUrl: string, documents: DocumentsByKind = {}) {
  const services = { ...createFakeServices(), datePicker };
  const app = await renderSignedInApp({ initialUrl, documents: { song: [song], ...documents }, services });
  return {
    ...app,
    pressButton: async (name: string | RegExp) => app.user.press(await screen.findByRole('button', { name })),
    expectSetlists: (expected: object[]) =>
      waitFor(() => expect(app.server.listContents('setlist')).toMatchObject(expected)),
  };
}

async function fillName(name: string) {
  await fireEvent.changeText(await screen.findByLabelText('Name'), name);
}

describe('the Setlists tab', () => {
  test('the empty state opens the form', async () => {
    const { pressButton, getPathname } = await renderScreen('/setlists');

    await pressButton('Create a setlist');

    expect(getPathname()).toBe('/setlists/new');
  });

  test('the soonest setlist is the next event', async () => {
    await renderScreen('/setlists', {
      setlist: [buildEvent('Wedding', 9), buildEvent('Festival', 1), buildEvent('Party', -1)],
    });

    expect(await screen.findByRole('button', { name: /Next · Tomorrow/ })).toHaveTextContent(
      /Festival.*1 song · 4 min/,
    );
  });

  test('the next event is ready offline when its songs are on the phone', async () => {
    await renderScreen('/setlists', { setlist: [buildEvent('Festival', 1)] });

    expect(await screen.findByText('Ready offline')).toBeVisible();
  });

  test('a next event with no song offers to add some', async () => {
    const { pressButton } = await renderScreen('/setlists', {
      setlist: [{ ...buildEvent('Festival', 1), items: [] }],
    });

    await pressButton('Add');

    expect(await screen.findByRole('button', { name: 'Add songs' })).toBeVisible();
  });

  test('the next event becomes ready when its last song is downloaded', async () => {
    const setlist = { ...buildEvent('Festival', 1), bandId: band.id };
    const { server } = await renderScreen('/setlists', { band: [band], song: [], setlist: [setlist] });
    await screen.findByText('1 song not downloaded');

    await act(async () => server.putDocument('song', song));

    expect(await screen.findByText('Ready offline')).toBeVisible();
  });

  test('the next event advances when the app returns on a later day', async () => {
    const { services } = await renderScreen('/setlists', {
      setlist: [buildEvent('Festival', 0), buildEvent('Wedding', 9)],
    });
    await screen.findByRole('button', { name: 'Start Festival' });

    jest.setSystemTime(getRelativeDay(1));
    await act(async () => services.appState.setForeground(true));

    expect(await screen.findByRole('button', { name: 'Start Wedding' })).toBeVisible();
  });

  test("a band's chip hides the other setlists", async () => {
    const setlists = [buildSetlist({ name: 'Lessons' }), buildSetlist({ name: 'Festival', bandId: band.id })];
    const { pressButton } = await renderScreen('/setlists', { band: [band], setlist: setlists });

    await pressButton('North');

    expect(screen.getByText(/Lessons|Festival/)).toHaveTextContent('Festival');
  });
});

describe('the setlist form', () => {
  test("creates a setlist for the route's band", async () => {
    const { user, pressButton, expectSetlists } = await renderScreen(`/setlists/new?bandId=${band.id}`, {
      band: [band],
    });

    await fillName(' Sunday morning ');
    await user.press(screen.getByRole('radio', { name: 'Service' }));
    await pressButton('Create');

    await expectSetlists([
      { name: 'Sunday morning', kind: 'service', bandId: band.id, date: null, notes: null },
    ]);
  });

  test('requires a name', async () => {
    const { pressButton } = await renderScreen('/setlists/new');

    await pressButton('Create');

    expect(await screen.findByRole('alert')).toHaveTextContent('Fill in this field');
  });

  test("takes the local day from the platform's picker", async () => {
    const pickedInstant = new Date(2031, 0, 1, 23, 30);
    const event = { nativeEvent: { timestamp: pickedInstant.getTime(), utcOffset: 0 } };
    const { pressButton } = await renderScreen('/setlists/new');

    if (Platform.OS === 'android') {
      jest
        .mocked(DateTimePickerAndroid.open)
        .mockImplementationOnce(({ onValueChange }) => onValueChange?.(event, pickedInstant));
      await pressButton('Date: No date');
    } else {
      await pressButton('Date: No date');
      await fireEvent(await screen.findByTestId('date-picker'), 'valueChange', event, pickedInstant);
      await pressButton('Done');
    }

    expect(await screen.findByRole('button', { name: 'Date: Wed, Jan 1, 2031' })).toBeVisible();
  });

  test('clears the date', async () => {
    const setlist = buildEvent('Festival', 1);
    const { pressButton, expectSetlists } = await renderScreen(`/setlists/${setlist.id}/edit`, {
      setlist: [setlist],
    });

    await pressButton('Clear date');
    await pressButton('Save');

    await expectSetlists([{ date: null }]);
  });

  test('the band is read-only after creation', async () => {
    const setlist = buildSetlist({ bandId: band.id });
    await renderScreen(`/setlists/${setlist.id}/edit`, { band: [band], setlist: [setlist] });

    await screen.findByLabelText('Band: North');

    expect(screen.queryByRole('button', { name: 'Band: North' })).toBeNull();
  });

  test('saving keeps a field that a bandmate changed meanwhile', async () => {
    const setlist = buildSetlist({ bandId: band.id });
    const { server, pressButton, expectSetlists } = await renderScreen(`/setlists/${setlist.id}/edit`, {
      band: [band],
      setlist: [setlist],
    });
    await fillName('Pier Festival');
    await act(async () => server.putDocument('setlist', { ...setlist, notes: 'Load in at 5' }));

    await pressButton('Save');

    await expectSetlists([{ name: 'Pier Festival', notes: 'Load in at 5' }]);
  });

  test('asks before discarding typed text', async () => {
    const { pressButton } = await renderScreen('/setlists');
    await pressButton('New setlist');
    await fillName('Open mic');

    await pressButton('Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a duplicate has the headings, keys and notes of its source, and no date', async () => {
    const items = [buildHeadingItem(), buildSongItem(song, { keyOverride: 2, note: 'Slow' })];
    const source = { ...buildEvent('Festival', -7), items };
    const { pressButton, expectSetlists } = await renderScreen(`/setlists/${source.id}/duplicate`, {
      setlist: [source],
    });

    await pressButton('Create');

    const expectedItems = [{ title: 'Set 1' }, { songId: song.id, keyOverride: 2, note: 'Slow' }];
    await expectSetlists([source, { name: 'Festival (copy)', date: null, items: expectedItems }]);
  });
});
