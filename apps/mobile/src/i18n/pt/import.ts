import type { importMessages as englishMessages } from '../en/import.ts';

export const importMessages: typeof englishMessages = {};
