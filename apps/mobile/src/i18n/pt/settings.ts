import type { settingsMessages as englishMessages } from '../en/settings.ts';

export const settingsMessages: typeof englishMessages = {};
