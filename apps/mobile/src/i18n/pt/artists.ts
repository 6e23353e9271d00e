import type { artistsMessages as englishMessages } from '../en/artists.ts';

export const artistsMessages: typeof englishMessages = {};
