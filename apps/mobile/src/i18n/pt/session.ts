import type { sessionMessages as englishMessages } from '../en/session.ts';

export const sessionMessages: typeof englishMessages = {};
