import type { sheetMessages as englishMessages } from '../en/sheet.ts';

export const sheetMessages: typeof englishMessages = {};
