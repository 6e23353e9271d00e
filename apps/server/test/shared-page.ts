import { randomUUID } from 'node:crypto';

import { buildShareLinkPath, type SetlistItem, type SongFields, type SongItem } from '@setlist/protocol';
import { DomUtils, parseDocument } from 'htmlparser2';

import type { ApiClient } from '../dev/api-client.ts';
import { buildCreateSetlist, buildSongItem, createSong } from './builders.ts';
import type { TestServer } from './test-server.ts';

/** Creates a setlist with `items` and a link to it. */
export async function shareSetlist(client: ApiClient, items: SetlistItem[], bandId: string | null = null) {
  const creation = buildCreateSetlist(bandId);
  const { setlistId } = creation;
  await client.applyMutations(creation, { name: 'addSetlistItems', setlistId, items });
  const token = await client.createShareLink(setlistId);
  return { setlistId, token, path: buildShareLinkPath(token) };
}

/** Signs in a new user, and shares a personal setlist with one song. */
export async function shareSong(
  testServer: TestServer,
  songFields?: Partial<SongFields>,
  itemFields?: Partial<SongItem>,
) {
  const client = await testServer.signIn();
  const songId = await createSong(client, songFields);
  const item = { ...buildSongItem(songId), ...itemFields };
  return { client, songId, item, ...(await shareSetlist(client, [item])) };
}

export function buildHeading(title: string, durationSeconds: number | null = null): SetlistItem {
  return { id: randomUUID(), kind: 'heading', title, durationSeconds };
}

/** Requests a page as a guest, and returns the response with queries on its HTML. */
export async function fetchPage(testServer: TestServer, url: string) {
  const response = await testServer.server.inject({ url: url.replace(/#.*/, '') });
  const elements = DomUtils.findAll(() => true, parseDocument(response.body));
  const getText = (element: (typeof elements)[number]) =>
    DomUtils.textContent(element).replace(/\s+/g, ' ').trim();
  return {
    response,
    elements,
    text: getText(elements.find(({ name }) => name === 'main')!),
    /** Returns the texts of the elements that have the tag or class `name`. */
    listTexts: (name: string) =>
      elements
        .filter((element) => element.name === name || element.attribs.class?.split(' ').includes(name))
        .map(getText),
    /** Returns the URL of the first link whose accessible name starts with `name`. */
    getLinkUrl: (name: string) =>
      elements.find(
        (element) =>
          element.name === 'a' && (element.attribs['aria-label'] ?? getText(element)).startsWith(name),
      )!.attribs.href!,
  };
}
