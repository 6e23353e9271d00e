import type { BandMember, Performer } from '@setlist/protocol';
import { screen, waitFor } from '@testing-library/react-native';

import {
  buildBand,
  buildSetlist,
  buildShareLink,
  buildSong,
  buildSongItem,
  OTHER_USER_ID,
  USER_ID,
} from '../../../../test/builders.ts';
import { renderSignedInApp } from '../../../../test/render-signed-in-app.ts';
import { pressButton } from '../../../../test/user-actions.ts';

const QUESTION = 'Show your sheets in the link?';
const ALLOWED = { allowsShareLinks: true, hasAnsweredShareLinks: true };
const DECLINED = { allowsShareLinks: false, hasAnsweredShareLinks: true };
const band = buildBand();
const ownSong = buildSong();
const bandmateSong = buildSong({ title: 'Winter Radio', ownerId: OTHER_USER_ID });
const setlist = buildSetlist({
  bandId: band.id,
  items: [ownSong, bandmateSong, bandmateSong].map((song) => buildSongItem(song)),
});
const SETLIST_URL = `/setlists/${setlist.id}`;
const SETTINGS_URL = `/bands/${band.id}/settings`;
const SONG_URL = `/songs/${ownSong.id}`;

/** Renders a band whose members both have `answer`, and whose setlist has a link of `createdBy` unless that is null. */
async function renderLinkedBand({
  initialUrl = SETLIST_URL,
  createdBy = OTHER_USER_ID as string | null,
  answer = {} as Partial<BandMember>,
  isOffline = false,
  lineup = [] as Performer[],
}) {
  const app = await renderSignedInApp({
    initialUrl,
    isOffline,
    documents: {
      band: [{ ...band, members: band.members.map((member) => ({ ...member, ...answer })) }],
      song: [ownSong, bandmateSong],
      setlist: [{ ...setlist, lineup, shareLink: createdBy ? buildShareLink({ createdBy }) : null }],
    },
  });
  const expectAnswer = (expected: Partial<BandMember>) =>
    waitFor(() => expect(app.server.listContents('band')[0]!.members[0]).toMatchObject(expected));
  return { ...app, expectAnswer };
}

describe('the setlist', () => {
  test.each([
    ['Allow', ALLOWED],
    ['Not now', DECLINED],
  ])('asks a member whose song waits until they press %s', async (label, expected) => {
    const { expectAnswer } = await renderLinkedBand({});
    await screen.findByText(QUESTION);

    await pressButton(label);

    await expectAnswer(expected);
    await waitFor(() => expect(screen.queryByText(QUESTION)).toBeNull());
  });

  test("asks a member only after they have answered the lineup's question", async () => {
    await renderLinkedBand({ lineup: [{ id: USER_ID, guestName: null, part: null, attendance: 'pending' }] });
    await screen.findByText(/^Shared by link/);
    expect(screen.queryByText(QUESTION)).toBeNull();

    await pressButton('I’m in');

    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  });

  test('asks nobody while it has no link', async () => {
    await renderLinkedBand({ createdBy: null });

    await screen.findByText('Harbor Festival');

    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test("tells the link's creator how many songs wait, and does not ask them", async () => {
    await renderLinkedBand({ createdBy: USER_ID });

    expect(await screen.findByText(/1 song waits for Bruno$/)).toBeOnTheScreen();
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test.each([
    [{}, 'Waiting for Bruno'],
    [DECLINED, 'Bruno said not now'],
  ])('lists the songs of a member with the answer %j under "%s"', async (answer, expectedTitle) => {
    await renderLinkedBand({ createdBy: USER_ID, answer });

    await pressButton('Manage');

    expect((await screen.findByText(expectedTitle)).parent).toHaveTextContent(`${expectedTitle}Winter Radio`);
  });

  test('lets a member who declined allow it from the link', async () => {
    const { expectAnswer } = await renderLinkedBand({ answer: DECLINED });
    await pressButton('Manage');

    await pressButton('Allow');

    await expectAnswer(ALLOWED);
  });
});

describe("the band's settings", () => {
  const findSwitch = () => screen.findByRole('switch', { name: /^Show my sheets in links/ });

  test('have no switch until the band uses links', async () => {
    await renderLinkedBand({ initialUrl: SETTINGS_URL, createdBy: null });

    await screen.findByText('Band settings');

    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('say that a withdrawal has no effect until it is sent', async () => {
    const { user, setOffline, expectAnswer } = await renderLinkedBand({
      initialUrl: SETTINGS_URL,
      answer: ALLOWED,
      isOffline: true,
    });

    await user.press(await findSwitch());
    await screen.findByText(/^Links still show your sheets/);
    await setOffline(false);

    await expectAnswer(DECLINED);
    await waitFor(() => expect(screen.queryByText(/^Links still show your sheets/)).toBeNull());
  });
});

describe("a song's readers", () => {
  const STOP_LABEL = 'Stop sharing in the link to Harbor Festival';

  async function openReaders() {
    await pressButton('More options');
    await pressButton(/^Who can read it/);
    await screen.findByRole('button', { name: 'Stop sharing with North' });
  }

  test('include no link that waits for the consent', async () => {
    await renderLinkedBand({ initialUrl: SONG_URL });

    await openReaders();

    expect(screen.queryByRole('button', { name: STOP_LABEL })).toBeNull();
  });

  test("lose a bandmate's link only when the server has the withdrawal", async () => {
    const { setOffline, expectAnswer } = await renderLinkedBand({
      initialUrl: SONG_URL,
      answer: ALLOWED,
      isOffline: true,
    });
    await openReaders();

    await pressButton(STOP_LABEL);
    await pressButton('Stop sharing');
    await screen.findByText(/^Its link still shows this song/);
    await setOffline(false);

    await expectAnswer(DECLINED);
    await waitFor(() => expect(screen.queryByText(/^Its link still shows this song/)).toBeNull());
  });

  test("lose the owner's own link by its revocation", async () => {
    const { server } = await renderLinkedBand({ initialUrl: SONG_URL, createdBy: USER_ID });
    await openReaders();

    await pressButton(STOP_LABEL);
    await pressButton('Revoke');

    await waitFor(() => expect(server.listContents('setlist')).toMatchObject([{ shareLink: null }]));
  });
});
