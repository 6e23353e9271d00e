import type { exportMessages as englishMessages } from '../en/export.ts';

export const exportMessages: typeof englishMessages = {};
