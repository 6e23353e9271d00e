import type { recoveryMessages as englishMessages } from '../en/recovery.ts';

export const recoveryMessages: typeof englishMessages = {};
