import {
  isLiteralElement,
  isPluralElement,
  isPoundElement,
  isSelectElement,
  isTagElement,
  parse,
  type MessageFormatElement,
} from '@formatjs/icu-messageformat-parser';

import { MESSAGES_BY_LOCALE, type MessageKey } from './messages.ts';

const { en: englishMessages, pt: portugueseMessages } = MESSAGES_BY_LOCALE;
const MESSAGE_KEYS = Object.keys(englishMessages) as MessageKey[];

function flattenElements(elements: MessageFormatElement[]): MessageFormatElement[] {
  return elements.flatMap((element) => {
    if (!isPluralElement(element) && !isSelectElement(element)) return [element];
    return [element, ...Object.values(element.options).flatMap((option) => flattenElements(option.value))];
  });
}

function parseMessage(message: string) {
  try {
    return flattenElements(parse(message));
  } catch (error) {
    throw new Error(`message is not valid ICU syntax: ${message}`, { cause: error });
  }
}

function getPlaceholdersByKey(messages: Record<string, string>) {
  const entries = Object.entries(messages).map(([key, message]) => {
    const placeholders = parseMessage(message).filter(
      (element) => !isLiteralElement(element) && !isPoundElement(element),
    );
    return [key, new Set(placeholders.map((placeholder) => placeholder.value))];
  });
  return Object.fromEntries(entries);
}

test.each(Object.entries(MESSAGES_BY_LOCALE))(
  'every %s message parses as text without tags',
  (_locale, messages) => {
    expect(MESSAGE_KEYS.filter((key) => parseMessage(messages[key]).some(isTagElement))).toEqual([]);
  },
);

test('both languages have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey(portugueseMessages)).toEqual(getPlaceholdersByKey(englishMessages));
});

// CLDR puts 0 in the "one" category for Portuguese, which would give "0 música".
test('every Portuguese plural has an =0 case', () => {
  const failingKeys = MESSAGE_KEYS.filter((key) =>
    parseMessage(portugueseMessages[key]).some(
      (element) => isPluralElement(element) && !element.options['=0'],
    ),
  );

  expect(failingKeys).toEqual([]);
});
