import type { libraryMessages as englishMessages } from '../en/library.ts';

export const libraryMessages: typeof englishMessages = {};
