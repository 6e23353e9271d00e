import type { bandsMessages as englishMessages } from '../en/bands.ts';

export const bandsMessages: typeof englishMessages = {};
