import { API_PATHS, lyricsMissSchema, lyricsResponseSchema, type LyricsQuery } from '@setlist/protocol';
import { buildAuthHeaders, parseResponse, sendJsonRequest } from './backend-request.ts';

const LOOKUP_TIMEOUT_MS = 10_000;

export interface Lyrics {
  /** Resolves with null when the store has no such song. Rejects with a `BackendError`. */
  findLyrics(authToken: string, query: LyricsQuery): Promise<string | null>;
}

export function createHttpLyrics(apiUrl: string): Lyrics {
  const endpointUrl = apiUrl.replace(/\/$/, '') + API_PATHS.lyrics;
  return {
    async findLyrics(authToken, query) {
      const response = await sendJsonRequest(`${endpointUrl}?${new URLSearchParams(query)}`, {
        method: 'GET',
        timeoutMs: LOOKUP_TIMEOUT_MS,
        headers: buildAuthHeaders(authToken),
      });
      if (response.status === 404 && lyricsMissSchema.safeParse(response.body).success) return null;
      return parseResponse(response, lyricsResponseSchema).lyrics;
    },
  };
}
