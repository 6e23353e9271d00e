import type { repertoireMessages as englishMessages } from '../en/repertoire.ts';

export const repertoireMessages: typeof englishMessages = {};
