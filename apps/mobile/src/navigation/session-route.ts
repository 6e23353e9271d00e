import type { Href } from 'expo-router';

import type { SessionSource } from '../data/session/session-source.ts';

/** The query of `/session`. One of the first three parameters names the source. */
export type SessionParams = {
  setlistId?: string;
  bandId?: string;
  songId?: string;
  /** The item to start at, instead of the first song. */
  itemId?: string;
  /** `follow` joins the leader. `resume` restores the saved resume point. */
  startMode?: 'follow' | 'resume';
};

const PARAM_NAMES = { setlist: 'setlistId', rehearsal: 'bandId', song: 'songId' } as const;

export function getSessionSource({ setlistId, bandId, songId }: SessionParams): SessionSource | undefined {
  if (setlistId) return { kind: 'setlist', id: setlistId };
  if (bandId) return { kind: 'rehearsal', id: bandId };
  return songId ? { kind: 'song', id: songId } : undefined;
}

export function buildSessionHref(
  source: SessionSource,
  start: Pick<SessionParams, 'itemId' | 'startMode'> = {},
): Href {
  return { pathname: '/session', params: { [PARAM_NAMES[source.kind]]: source.id, ...start } };
}
