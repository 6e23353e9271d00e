import type { authMessages as englishMessages } from '../en/auth.ts';

export const authMessages: typeof englishMessages = {};
