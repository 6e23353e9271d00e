import { randomUUID } from 'node:crypto';

import { API_PATHS, type SetlistFields } from '@setlist/protocol';

import type { ApiClient } from '../../dev/api-client.ts';
import { UNLIMITED_RATE_LIMITS } from '../../dev/dev-server.ts';
import { buildAddItems, buildCreateSetlist, createBand, createSong } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { MAX_EVENT_COUNT } from './event-queries.ts';

const testServer = setUpTestServer();

async function createFeed(client: ApiClient, settings = {}): Promise<string> {
  return (
    await client.postJson(API_PATHS.calendarFeed, { language: 'en', timeZone: null, ...settings })
  ).json().url;
}

async function fetchFeedUrl(client: ApiClient) {
  return (await client.sendRequest({ url: API_PATHS.calendarFeed })).json().url;
}

async function fetchCalendar(url: string) {
  return (await testServer.server.inject(url)).body.replaceAll('\r\n ', '');
}

async function fetchStatusCode(url: string) {
  return (await testServer.server.inject(url)).statusCode;
}

async function fetchEventIds(url: string) {
  return (await fetchCalendar(url)).match(/(?<=^UID:)[\w-]+/gm) ?? [];
}

/** The test clock is at 1 January 2030. */
async function createEvent(client: ApiClient, bandId: string | null = null, fields?: Partial<SetlistFields>) {
  const creation = buildCreateSetlist(bandId, { date: '2030-01-05', startTime: '20:00', ...fields });
  await client.applyMutations(creation);
  return creation.setlistId;
}

async function createBandEvent() {
  const [owner, member] = [await testServer.signIn(), await testServer.signIn()];
  const bandId = await createBand(owner, member);
  return {
    owner,
    member,
    bandId,
    setlistId: await createEvent(owner, bandId),
    url: await createFeed(member),
  };
}

describe('the address', () => {
  test('does not exist until the user asks for it', async () => {
    expect(await fetchFeedUrl(await testServer.signIn())).toBeNull();
  });

  test('has 128 random bits, and is the same on another device', async () => {
    const client = await testServer.signIn();

    const url = await createFeed(client);

    expect(url).toMatch(/^https:\/\/setlist\.example\/calendar\/[\w-]{22}\.ics$/);
    expect(await fetchFeedUrl(await testServer.signIn(client.email))).toBe(url);
  });

  test.each([
    ['it is replaced', (client: ApiClient) => createFeed(client)],
    [
      'it is turned off',
      (client: ApiClient) => client.sendRequest({ method: 'DELETE', url: API_PATHS.calendarFeed }),
    ],
    [
      'the account is deleted',
      (client: ApiClient) => client.sendRequest({ method: 'DELETE', url: API_PATHS.account }),
    ],
  ])('stops when %s', async (_, endFeed) => {
    const client = await testServer.signIn();
    const url = await createFeed(client);
    expect(await fetchStatusCode(url)).toBe(200);

    await endFeed(client);

    expect(await fetchStatusCode(url)).toBe(404);
  });

  test('stays out of the log, indexes and shared caches', async () => {
    const url = await createFeed(await testServer.signIn());

    const { headers } = await testServer.server.inject(url);

    expect(headers).toMatchObject({
      'content-type': 'text/calendar; charset=utf-8',
      'cache-control': expect.stringContaining('private'),
      'x-robots-tag': expect.stringContaining('noindex'),
    });
    expect(testServer.logLines.join()).not.toContain(url.slice(-26, -4));
  });

  test('is rate limited', async () => {
    const url = await createFeed(await testServer.signIn());
    const rateLimits = {
      ...UNLIMITED_RATE_LIMITS,
      calendarRequestsPerFeed: { maxCount: 1, windowSeconds: 60 },
    };

    const statusCodes = await testServer.runSecondInstance(
      async ({ server }) => [(await server.inject(url)).statusCode, (await server.inject(url)).statusCode],
      { rateLimits },
    );

    expect(statusCodes).toEqual([200, 429]);
  });

  test('is refused when it is malformed', async () => {
    expect(await fetchStatusCode('/calendar/%00.ics')).toBe(400);
  });

  test('cannot be created without a public URL', async () => {
    const response = await testServer.runSecondInstance(
      async (instance) =>
        (await instance.signIn()).postJson(API_PATHS.calendarFeed, { language: 'en', timeZone: null }),
      { publicUrl: undefined },
    );

    expect(response.statusCode).toBe(404);
  });
});

describe('the events', () => {
  test("are the user's own dated setlists and their bands'", async () => {
    const { owner, member, setlistId, url } = await createBandEvent();
    const personalId = await createEvent(member, null, { date: '2030-01-06' });
    await createEvent(member, null, { date: null });
    await createEvent(owner);
    await member.applyMutations({ name: 'deleteSetlist', setlistId: await createEvent(member) });

    expect(await fetchEventIds(url)).toEqual([setlistId, personalId]);
  });

  test('end with the membership', async () => {
    const { member, bandId, url } = await createBandEvent();

    await member.applyMutations({ name: 'leaveBand', bandId });

    expect(await fetchEventIds(url)).toEqual([]);
  });

  test('last as long as their songs and breaks', async () => {
    const { owner, setlistId, url } = await createBandEvent();
    const addition = buildAddItems(setlistId, [await createSong(owner, { durationSeconds: 300 })]);
    const heading = { id: randomUUID(), kind: 'heading', title: 'Break', durationSeconds: 900 } as const;

    await owner.applyMutations({ ...addition, items: [...addition.items, heading] });

    expect(await fetchCalendar(url)).toContain('DTEND:20300105T202000');
  });

  test('do not count a song that the user can no longer read', async () => {
    const { owner, member, bandId, url } = await createBandEvent();
    const songId = await createSong(owner, { durationSeconds: 300 });
    await owner.applyMutations({ name: 'addRepertoireEntry', bandId, songId });
    await member.applyMutations(buildAddItems(await createEvent(member), [songId]));

    await member.applyMutations({ name: 'leaveBand', bandId });

    expect(await fetchCalendar(url)).toContain('DTEND:20300105T210000');
  });

  test("show the user's own answer and no other", async () => {
    const { owner, member, setlistId, url } = await createBandEvent();
    const edits = [owner, member].map(({ userId }) => ({ id: userId, isListed: true }));
    await owner.applyMutations({ name: 'updateLineup', setlistId, edits });

    await member.applyMutations({
      name: 'setAttendance',
      setlistId,
      performerId: member.userId,
      attendance: 'declined',
    });

    expect(await fetchCalendar(url)).toContain('SUMMARY:Can’t make it: Harbor Festival · North');
    expect(await fetchCalendar(await createFeed(owner))).toContain('SUMMARY:Harbor Festival · North');
  });

  test('hold no note, share token, invite code or email address', async () => {
    const { owner, bandId, url } = await createBandEvent();
    const shareToken = await owner.createShareLink(
      await createEvent(owner, bandId, { notes: 'PrivateNote' }),
    );
    const { inviteCode } = (await owner.fetchContent('band', bandId))!;

    expect(await fetchCalendar(url)).not.toMatch(new RegExp(`PrivateNote|${shareToken}|${inviteCode}|@`));
  });

  test.each(['2029-10-02', '9999-12-31'])('leave out the distant date %s', async (date) => {
    const client = await testServer.signIn();
    await createEvent(client, null, { date });

    expect(await fetchEventIds(await createFeed(client))).toEqual([]);
  });

  test('past their limit are those nearest to today', async () => {
    const client = await testServer.signIn();
    const distantId = await createEvent(client, null, { date: '2029-11-01' });
    await client.applyMutations(
      ...Array.from({ length: MAX_EVENT_COUNT }, () => buildCreateSetlist(null, { date: '2030-01-20' })),
    );

    const eventIds = await fetchEventIds(await createFeed(client));

    expect(eventIds).toHaveLength(MAX_EVENT_COUNT);
    expect(eventIds).not.toContain(distantId);
  });
});

describe("the phone's settings", () => {
  test.each([
    ['system', 'Ensaio'],
    ['en', 'Rehearsal'],
  ] as const)('on a Portuguese phone, the locale %s gives %s', async (locale, expectedKind) => {
    const client = await testServer.signIn();
    await createEvent(client, null, { kind: 'rehearsal' });
    const url = await createFeed(client, { language: 'pt' });

    await client.applyMutations({
      name: 'updateProfile',
      changes: { locale: { value: locale, base: 'system' } },
    });

    expect(await fetchCalendar(url)).toContain(`DESCRIPTION:${expectedKind}`);
  });

  test.each([
    ['America/Sao_Paulo', 'X-WR-TIMEZONE:America/Sao_Paulo'],
    ['UTC\r\nX-OTHER:1', undefined],
  ])('the time zone %j gives the line %s', async (timeZone, expectedLine) => {
    const url = await createFeed(await testServer.signIn(), { timeZone });

    expect(/^X-(WR-TIMEZONE|OTHER).*/m.exec(await fetchCalendar(url))?.[0]).toBe(expectedLine);
  });
});
