import type { setlistsMessages as englishMessages } from '../en/setlists.ts';

export const setlistsMessages: typeof englishMessages = {};
