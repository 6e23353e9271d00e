import { englishMessages } from './en/index.ts';
import type { Locale } from './locale.ts';
import { portugueseMessages } from './pt/index.ts';

export type MessageKey = keyof typeof englishMessages;

export const MESSAGES_BY_LOCALE: Record<Locale, Record<MessageKey, string>> = {
  en: englishMessages,
  pt: portugueseMessages,
};

export function isMessageKey(text: string): text is MessageKey {
  return Object.hasOwn(englishMessages, text);
}
