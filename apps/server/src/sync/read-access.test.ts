import {
  API_PATHS,
  buildShareLinkPath,
  DOCUMENT_KINDS,
  documentQueryResultSchema,
  getDocumentKind,
} from '@setlist/protocol';
import type { InjectOptions } from 'fastify';

import { buildDownloadRequest, buildUploadRequest } from '../../dev/page-images.ts';
import { createAccessScenario, type AccessScenario } from '../../test/access-scenario.ts';
import { buildFormRequest } from '../../test/form-request.ts';
import { recordRoutes } from '../../test/record-routes.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { generateShareToken } from '../auth/secrets.ts';
import { CALENDAR_FILE_PATH } from '../calendar/calendar-routes.ts';
import { HEALTH_PATH } from '../operations/health-routes.ts';
import { DELETE_ACCOUNT_PATH } from '../web/delete-account/deletion-pages.ts';
import { FONT_PATH } from '../web/fonts.ts';
import { APPLE_ASSOCIATION_PATH, ASSET_LINKS_PATH } from '../web/invite/app-association-routes.ts';
import { INVITE_PAGE_PATH } from '../web/invite/invite-routes.ts';
import { REPORT_PAGE_PATH } from '../web/report/report-page-routes.ts';
import { buildReportPath } from '../web/report/report-pages.ts';
import { buildSharedImagePath, SHARE_PAGE_PATH, SHARED_IMAGE_PATH } from '../web/share/share-routes.ts';

const routes = recordRoutes();
const testServer = setUpTestServer();

describe('documents', () => {
  let clients: AccessScenario['clients'];
  let sharedIds: string[];
  let allIds: string[];

  beforeAll(async () => {
    const scenario = await createAccessScenario(testServer);
    const { bandId, songId } = scenario;
    clients = scenario.clients;
    sharedIds = [
      `band:${bandId}`,
      `artist:${scenario.artistId}`,
      `song:${songId}`,
      `repertoireEntry:${bandId}:${songId}`,
      `setlist:${scenario.bandSetlist.setlistId}`,
      `songSuggestion:${scenario.suggestionKey.suggestionId}`,
    ];
    allIds = [
      ...sharedIds,
      `profile:${clients.owner.userId}`,
      `artist:${scenario.privateArtistId}`,
      `song:${scenario.privateSongId}`,
      `songNote:${songId}`,
      `songConflict:${scenario.conflictId}`,
      `setlist:${scenario.personalSetlist.setlistId}`,
    ];
  });

  test('the scenario has every document kind', () => {
    expect(new Set(allIds.map(getDocumentKind))).toEqual(new Set(DOCUMENT_KINDS));
  });

  describe.each([
    ['owner', () => allIds],
    ['member', () => sharedIds],
    ['removedMember', (): string[] => []],
    ['nonMember', (): string[] => []],
  ] as const)('as %s', (role, getReadableIds) => {
    test('the manifest lists the readable documents and no other', async () => {
      const manifest = await clients[role].fetchManifest();

      expect(new Set(Object.keys(manifest))).toEqual(
        new Set([...getReadableIds(), `profile:${clients[role].userId}`]),
      );
    });

    test('a query returns the readable documents and reports the others as missing', async () => {
      const { documents, missingIds } = await clients[role].queryDocuments(allIds);

      expect(documents.map(({ documentId }) => documentId).sort()).toEqual(getReadableIds().toSorted());
      expect(missingIds).toEqual(allIds.filter((id) => !getReadableIds().includes(id)));
    });
  });

  test('a document has no field that the protocol does not define', async () => {
    const result = await clients.owner.queryDocuments(allIds);

    expect(documentQueryResultSchema.parse(result)).toEqual(result);
  });

  test('no document holds an email address', async () => {
    expect(JSON.stringify(await clients.owner.queryDocuments(allIds))).not.toContain('@');
  });

  test('a malformed document id is reported as missing', async () => {
    const documentIds = [
      '',
      'song:',
      "song:' or 1=1 --",
      'song:\0',
      `unknown:${clients.owner.userId}`,
      sharedIds[0]!.toUpperCase(),
    ];

    expect(await clients.owner.queryDocuments(documentIds)).toEqual({
      documents: [],
      missingIds: documentIds,
    });
  });
});

describe('routes', () => {
  const ROLES = ['signedOut', 'nonMember', 'removedMember', 'member', 'owner'] as const;
  const PUBLIC = [200, 200, 200, 200, 200];
  const SIGNED_IN = [401, 200, 200, 200, 200];
  const email = 'new@example.com';

  type RouteCase = [
    method: 'GET' | 'POST' | 'PUT' | 'DELETE',
    url: string,
    expectedByRole: number[],
    buildOptions: (scenario: AccessScenario) => InjectOptions,
  ];
  const CASES: RouteCase[] = [
    ['GET', HEALTH_PATH, PUBLIC, () => ({})],
    ['GET', FONT_PATH, PUBLIC, () => ({ url: '/fonts/inter-latin-400-normal.woff2' })],
    ['GET', SHARE_PAGE_PATH, PUBLIC, ({ shareToken }) => ({ url: buildShareLinkPath(shareToken) })],
    [
      'GET',
      SHARED_IMAGE_PATH,
      PUBLIC,
      ({ shareToken, songId, image }) => ({
        url: buildSharedImagePath(shareToken, { songId, hash: image.page.hash }),
      }),
    ],
    // The socket authenticates with its first message. A request that is not an upgrade gets nothing.
    ['GET', API_PATHS.live, [404, 404, 404, 404, 404], () => ({})],
    ['POST', API_PATHS.signInCodes, PUBLIC, () => ({ body: { email, language: 'en' } })],
    ['POST', API_PATHS.authTokens, [400, 400, 400, 400, 400], () => ({ body: { email, code: 'wrong' } })],
    ['DELETE', API_PATHS.currentAuthToken, SIGNED_IN, () => ({})],
    ['DELETE', API_PATHS.account, SIGNED_IN, () => ({})],
    ['POST', API_PATHS.mutations, SIGNED_IN, () => ({ body: { sentAt: 0, mutations: [] } })],
    ['POST', API_PATHS.lostMutations, SIGNED_IN, () => ({ body: { acceptedIds: [] } })],
    ['GET', API_PATHS.manifest, SIGNED_IN, () => ({})],
    ['POST', API_PATHS.documentQuery, SIGNED_IN, () => ({ body: { documentIds: [] } })],
    ['POST', API_PATHS.memberships, [401, 404, 404, 404, 404], () => ({ body: { inviteCode: 'wrong' } })],
    ['POST', API_PATHS.inviteQuery, SIGNED_IN, ({ inviteCode }) => ({ body: { inviteCode } })],
    ['GET', INVITE_PAGE_PATH, PUBLIC, ({ inviteCode }) => ({ url: `/join/${inviteCode}` })],
    ['GET', DELETE_ACCOUNT_PATH, PUBLIC, () => ({})],
    // A token does not replace the mailed code.
    [
      'POST',
      DELETE_ACCOUNT_PATH,
      [400, 400, 400, 400, 400],
      ({ clients }) =>
        buildFormRequest(DELETE_ACCOUNT_PATH, { step: 'deleteAccount', email: clients.owner.email }),
    ],
    ['GET', REPORT_PAGE_PATH, PUBLIC, ({ shareToken }) => ({ url: buildReportPath(shareToken) })],
    [
      'POST',
      REPORT_PAGE_PATH,
      PUBLIC,
      ({ shareToken }) => buildFormRequest(buildReportPath(shareToken), { reason: 'spam' }),
    ],
    [
      'POST',
      API_PATHS.songReports,
      [401, 404, 404, 200, 403],
      ({ songId }) => ({ body: { songId, reason: 'spam', details: '' } }),
    ],
    // This server has no published app.
    ['GET', APPLE_ASSOCIATION_PATH, [404, 404, 404, 404, 404], () => ({})],
    ['GET', ASSET_LINKS_PATH, [404, 404, 404, 404, 404], () => ({})],
    ['POST', API_PATHS.inviteCodes, [401, 404, 404, 403, 200], ({ bandId }) => ({ body: { bandId } })],
    [
      'POST',
      API_PATHS.bandTransfers,
      [401, 404, 404, 403, 200],
      ({ bandId, clients }) => ({ body: { bandId, ownerId: clients.member.userId } }),
    ],
    ['POST', API_PATHS.shareLinks, [401, 404, 404, 200, 200], ({ bandSetlist }) => ({ body: bandSetlist })],
    [
      'POST',
      API_PATHS.shareLinkRevocations,
      [401, 404, 404, 200, 200],
      ({ bandSetlist }) => ({ body: { ...bandSetlist, token: generateShareToken() } }),
    ],
    [
      'GET',
      API_PATHS.lyrics,
      [401, 404, 404, 404, 404],
      () => ({ query: { artist: 'North', title: 'Unknown' } }),
    ],
    ['GET', API_PATHS.calendarFeed, SIGNED_IN, () => ({})],
    ['POST', API_PATHS.calendarFeed, SIGNED_IN, () => ({ body: { language: 'en', timeZone: null } })],
    ['DELETE', API_PATHS.calendarFeed, SIGNED_IN, () => ({})],
    // Only its own token opens a feed.
    [
      'GET',
      CALENDAR_FILE_PATH,
      [404, 404, 404, 404, 404],
      () => ({ url: `/calendar/${generateShareToken()}.ics` }),
    ],
    ['GET', API_PATHS.missingPages, SIGNED_IN, () => ({})],
    [
      'GET',
      API_PATHS.pageImage,
      [401, 404, 404, 200, 200],
      ({ songId, image }) => buildDownloadRequest(songId, image),
    ],
    [
      'PUT',
      API_PATHS.pageImage,
      [401, 404, 404, 403, 200],
      ({ songId, image }) => buildUploadRequest(songId, image),
    ],
  ];

  test('the table covers every HTTP route', () => {
    expect(CASES.map(([method, url]) => `${method} ${url}`).sort()).toEqual(routes.toSorted());
  });

  test.each(CASES)(`%s %s answers %j to ${ROLES.join(', ')}`, async (method, url, expected, buildOptions) => {
    const scenario = await createAccessScenario(testServer);

    const statusCodes = [];
    for (const role of ROLES) {
      const response = await scenario.clients[role].sendRequest({ method, url, ...buildOptions(scenario) });
      statusCodes.push(response.statusCode);
    }

    expect(statusCodes).toEqual(expected);
  });
});
